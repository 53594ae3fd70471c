import { buildCharacter, buildCustomField, buildWorld } from '../dev/testing/builders';
import { createPngImage } from '../dev/testing/createPngImage';
import { openWorldSetting } from './support/controls';
import { EditorPage } from './support/EditorPage';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend<{ editor: EditorPage }>({
  editor: ({ page }, provide) => provide(new EditorPage(page)),
});

const PORTRAIT = { name: 'portrait.png', content: createPngImage(), mimeType: 'image/png' };
const CHARACTER_NAMES = ['Maren Voss', 'Corin Hale'];
const characters = CHARACTER_NAMES.map((name) => buildCharacter({ name }));

test.describe('a character with an image, a custom field and years', () => {
  test.beforeEach(async ({ app, editor }) => {
    await app.launchInWorld(buildWorld());
    await editor.startEntry('Character', 'Maren Voss');
    await editor.getButton('Add image').tap();
    await app.chooseFile(editor.getButton('Choose from library'), PORTRAIT);
    await editor.enterYears('120', '180');
    await editor.getButton('Add field').tap();
    await editor.getInput('Field label').fill('Eye colour');
    await editor.getInput('Value of Eye colour').fill('green');
    await editor.save();
  });

  test('acceptance 2: the detail screen shows everything that was entered', async ({ page }) => {
    for (const text of ['Eye colour', 'green', '120', '180']) {
      await expect(page.getByText(text, { exact: true })).toBeVisible();
    }
    await expect(page.locator('img:visible')).toHaveJSProperty('naturalWidth', 64);
  });

  test('acceptance 2: the timeline has a marker at each year', async ({ page, editor }) => {
    await editor.getButton('Back').tap();
    await page.getByRole('tab', { name: 'Timeline' }).tap();

    await expect(editor.getButton(/^Maren Voss · 120 · Born/)).toBeVisible();
    await expect(editor.getButton(/^Maren Voss · 180 · Died/)).toBeVisible();
  });
});

test('acceptance 3: an end year before the start year is not saved', async ({
  app,
  page,
  editor,
}) => {
  await app.launchInWorld(buildWorld());
  await editor.startEntry('Character', 'Maren Voss');
  await editor.enterYears('200', '150');
  await editor.getButton('Add tag').scrollIntoViewIfNeeded();

  await editor.getButton('Save').tap();

  await expect(page.getByText('End year is before start year')).toBeInViewport();
  await editor.getButton('Cancel').tap();
  await editor.getButton('Discard').tap();
  await expect(editor.getButton('Characters: 0')).toBeVisible();
});

test('acceptance 4: each member lists the guild', async ({ app, page, editor }) => {
  await app.launchInWorld(buildWorld({ characters }));
  await editor.startEntry('Organisation', 'Northern Guild');
  await page.getByRole('radio', { name: 'Guild' }).tap();
  await editor.enterYears('100', '300');
  await editor.addConnections('Add member', CHARACTER_NAMES);

  await editor.save();

  for (const name of CHARACTER_NAMES) {
    await editor.getButton(name).tap();
    await expect(editor.getButton('Northern Guild')).toBeVisible();
    await editor.getButton('Back').tap();
  }
});

test('acceptance 5: a linked character lists the item', async ({ app, page, editor }) => {
  await app.launchInWorld(buildWorld({ characters }));
  await editor.startEntry('Item', 'Ember Blade');
  await page.getByRole('radio', { name: 'Weapon' }).tap();
  await editor.addConnections('Add link', ['Maren Voss']);
  await editor.save();

  await editor.getButton('Maren Voss').tap();

  await expect(page.getByRole('heading', { name: 'Items' })).toBeVisible();
  await expect(editor.getButton('Ember Blade')).toBeVisible();
});

test('acceptance 10: denied photo access blocks only the image', async ({ app, page, editor }) => {
  await app.setConditions({ isPermissionDenied: true });
  await app.launchInWorld(buildWorld());
  await editor.startEntry('Character', 'Maren Voss');

  await editor.getButton('Add image').tap();
  await editor.getButton('Choose from library').tap();

  await expect(page.getByText('Allow photo access in Settings')).toBeVisible();
  await editor.getButton('Open settings').tap();
  await expect.poll(() => app.getSystemSettingsOpenCount()).toBe(1);
  await editor.save();
  await expect(page.getByRole('heading', { name: 'Maren Voss' })).toBeVisible();
});

test('Save scrolls back to the first error', async ({ app, page, editor }) => {
  await app.launchInWorld(buildWorld());
  await editor.startEntry('Character', '');
  await editor.getButton('Add tag').tap();
  await editor.getInput('New tag').fill('x'.repeat(41));
  await expect(editor.getInput('Name')).not.toBeInViewport();

  await editor.getButton('Save').tap();

  await expect(page.getByText('Enter a name')).toBeInViewport();
});

test('typed text returns after the app is killed', async ({ app, editor }) => {
  await app.launchInWorld(buildWorld());
  await editor.startEntry('Character', 'Maren Voss');
  await expect
    .poll(() => app.storage.listFilePaths())
    .toContainEqual(expect.stringMatching(/^drafts\/.*\.json$/));

  await app.restart();
  await editor.getButton('Continue editing Maren Voss').tap();

  await expect(editor.getInput('Name')).toHaveValue('Maren Voss');
});

test('typing continues after a suggested mention', async ({ app, page, editor }) => {
  await app.launchInWorld(buildWorld({ characters }));
  await editor.startEntry('Item', 'Ember Blade');
  await editor.getInput('Notes').fill('Forged for .');
  await page.keyboard.press('ArrowLeft');

  await page.keyboard.type('@cor');
  await editor.getButton(/^Corin Hale/).tap();
  await page.keyboard.type(' alone');

  await expect(editor.getInput('Notes')).toHaveValue('Forged for [[Corin Hale]] alone.');
});

test('dragging a custom field changes the saved order', async ({ app, page, touch, editor }) => {
  const customFields = ['Fears', 'Voice', 'Wants'].map((label, order) =>
    buildCustomField({ label, order }),
  );
  await app.launchInWorld(buildWorld({ characters: [buildCharacter({ customFields })] }));
  await editor.editEntry('Characters', 'Maren Voss');
  await editor.getInput('Notes').scrollIntoViewIfNeeded();

  await touch.drag(editor.getButton('Reorder Fears'), editor.getInput('Notes'), {
    afterLongPress: true,
  });
  await editor.save();

  await expect(page.getByText(/^(Fears|Voice|Wants)$/)).toHaveText(['Voice', 'Wants', 'Fears']);
});

test('a new entry starts with the fields of its template', async ({ app, page, editor }) => {
  await app.launchInWorld(buildWorld());
  await openWorldSetting(page, 'Field templates');
  await editor.getButton('Add field for items').tap();
  await editor.getInput('Field label').fill('Maker');
  await editor.getButton('Add').tap();
  await editor.getButton('Back').tap();
  await editor.getButton('World').tap();

  await editor.startEntry('Item', 'Ember Blade');

  await expect(editor.getInput('Value of Maker')).toBeVisible();
});

test('renaming a tag to the name of another merges the two', async ({ app, page, editor }) => {
  const taggedCharacters = ['royal', 'crown'].map((tag) => buildCharacter({ tags: [tag] }));
  await app.launchInWorld(buildWorld({ characters: taggedCharacters }));
  await openWorldSetting(page, 'Tags');

  await editor.getButton('Rename royal, 1 entry').tap();
  await editor.getInput('Tag name').fill('crown');
  await editor.getButton('Rename').tap();

  await expect(editor.getButton('Rename crown, 2 entries')).toBeVisible();
});

test('"Write notes" opens the editor with the notes focused', async ({ app, editor }) => {
  await app.launchInWorld(buildWorld({ characters }));
  await editor.getButton(/^Maren Voss/).tap();

  await editor.getButton('Write notes').tap();

  await expect(editor.getInput('Notes')).toBeFocused();
});

test('a picker with nothing to choose focuses its search field', async ({ app, editor, page }) => {
  await app.launchInWorld(buildWorld());
  await editor.startEntry('Organisation', 'Northern Guild');

  await editor.getButton('Add member').tap();

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('search finds an entry by an added alias', async ({ app, editor, page }) => {
  await app.launchInWorld(buildWorld());
  await editor.startEntry('Character', '山田 太郎');
  await editor.getButton('Add name').tap();
  await editor.getInput('Nickname or title').fill('やまだ たろう');
  await editor.save();
  await editor.getButton('Back').tap();

  await page.getByRole('tab', { name: 'Search' }).tap();
  await page.getByRole('searchbox').fill('タロウ');

  await expect(page.getByText('Also called: やまだ たろう')).toBeVisible();
});

test('saved notes are displayed without their markup', async ({ app, editor, page }) => {
  await app.launchInWorld(buildWorld());
  await editor.startEntry('Character', 'Maren Voss');
  await editor.getInput('Notes').fill('# Early life\n> Born **at sea**');

  await editor.save();

  await expect(page.getByRole('heading', { name: 'Early life', exact: true })).toBeVisible();
  await expect(page.getByText('Born at sea', { exact: true })).toBeVisible();
});
