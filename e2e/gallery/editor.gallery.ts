import {
  buildCharacter,
  buildCustomField,
  buildMembership,
  buildOrganisation,
  buildWorld,
  TEST_WORLD_ID,
} from '../../dev/testing/builders';
import { loadSampleWorld } from '../../dev/testing/loadSampleWorld';
import { scrollToHeading } from '../support/controls';
import { EditorPage } from '../support/EditorPage';
import { expect, test } from '../support/fixtures';

test('character editor', async ({ app, page, captureScreen }) => {
  const editor = new EditorPage(page);
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });
  await editor.editEntry('Characters', 'Maren Voss');
  await captureScreen('editor-character');

  await editor.getButton('Change image').tap();
  await captureScreen('editor-image-picker');
  const brokenImage = { name: 'broken.png', content: 'not an image', mimeType: 'image/png' };
  await app.chooseFile(editor.getButton('Choose from library'), brokenImage);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('editor-image-unreadable');
  await app.setConditions({ isPermissionDenied: true });
  await editor.getButton('Choose from library').tap();
  await expect(editor.getButton('Open settings')).toBeVisible();
  await captureScreen('editor-permission');
  await editor.getButton('Not now').tap();

  await editor.enterYears('200', '150');
  await editor.getButton('Save').tap();
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureScreen('editor-year-error');
  await editor
    .getButton(/^Reorder/)
    .first()
    .tap();
  await captureScreen('editor-field-order');
  await editor.getButton('Cancel').tap();
  await editor.getButton('Remove Eye colour').tap();
  await expect(page.getByRole('dialog', { name: 'Remove this field?' })).toBeVisible();
  await captureScreen('editor-remove-field');
  await editor.getButton('Cancel').tap();

  await editor.getInput('Notes').fill('Raised above a chandler’s shop, she joined the ');
  await page.keyboard.type('@la');
  await expect(page.getByRole('toolbar').getByText('Lantern Guild')).toBeVisible();
  await scrollToHeading(page, 'Notes');
  await captureScreen('editor-mention');

  await editor.getButton('Add tag').tap();
  await expect(page.getByRole('toolbar')).toBeHidden();
  await scrollToHeading(page, 'Also called');
  await captureScreen('editor-tags');
  await editor.getButton('Cancel').tap();
  await captureScreen('editor-discard');

  await app.restart();
  await expect(page.getByText('Unsaved draft')).toBeVisible();
  await captureScreen('editor-draft-offer');
  await editor.getButton('Discard draft of Maren Voss').tap();
  await captureScreen('editor-draft-discard');
  await editor.getButton('Keep it').tap();
  await editor.getButton('Continue editing Maren Voss').tap();
  await expect(page.getByText('Your draft is back')).toBeVisible();
  await captureScreen('editor-draft-restored');
});

test('new entries', async ({ app, page, captureScreen }) => {
  const editor = new EditorPage(page);
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });
  for (const typeLabel of ['Character', 'Organisation', 'Item', 'Event']) {
    await editor.startEntry(typeLabel, '');
    await captureScreen(`editor-new-${typeLabel.toLowerCase()}`);
    await editor.getButton('Cancel').tap();
  }

  await editor.startEntry('Location', 'Eel Market');
  await editor.getButton('Choose location').tap();
  await editor.getButton(/^Highmere/).tap();
  await editor.getButton('Choose map').tap();
  await expect(editor.getButton('The Meres')).toBeVisible();
  await captureScreen('editor-map-picker');
  await editor.getButton('The Meres').tap();
  await app.setConditions({ writeDelayMs: 60_000 });
  await editor.getButton('Save').tap();
  await captureScreen('editor-saving');
  await app.setConditions({ writeDelayMs: 0, rejectsWrites: true });
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen('editor-save-error');
});

test('event editor', async ({ app, page, captureScreen }) => {
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });
  await new EditorPage(page).editEntry('Events', 'Siege of Highmere');
  await scrollToHeading(page, 'When');
  await captureScreen('editor-event');

  await page.getByRole('button', { name: 'Add link' }).tap();
  await page.getByRole('checkbox', { name: /^Brother Oum/ }).tap();
  await captureScreen('entry-picker-multiple');
});

test('editor at its limits', async ({ app, page, captureScreen }) => {
  const editor = new EditorPage(page);
  const createText = (length: number): string => ''.padEnd(length, 'Wyrmwood');
  const organisation = buildOrganisation({
    name: createText(100),
    imagePath: `images/${TEST_WORLD_ID}/missing.jpg`,
    startYear: 100,
    endYear: 300,
    customFields: [buildCustomField({ label: createText(40), value: createText(120) })],
    aliases: [createText(100)],
  });
  const characters = Array.from({ length: 1_000 }, (_, index) =>
    buildCharacter({ name: index === 1 ? createText(100) : `Warden ${index + 1}` }),
  );
  const memberships = characters.map((character, index) =>
    buildMembership(organisation, character, { role: 'Keeper', fromYear: 99 + (index % 100) }),
  );
  await app.launchInWorld(buildWorld({ organisations: [organisation], characters, memberships }));
  await editor.editEntry('Organisations', organisation.name);
  await expect(page.getByText('The image file is missing').last()).toBeVisible();
  await captureScreen('editor-missing-image');
  await scrollToHeading(page, 'Custom fields');
  await captureScreen('editor-long-text');
  await scrollToHeading(page, 'Members');
  await captureScreen('editor-members');

  await editor.getButton('Show all 1,000').tap();
  await expect(editor.getButton('Remove Warden 1')).toBeVisible();
  await captureScreen('editor-members-all');
  await editor.getButton(/^Warden 1 /).tap();
  await captureScreen('editor-membership');

  await editor.getInput('Join year').fill('98');
  await editor.getButton('Done').tap();
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen('editor-membership-warning');
});

test('tags and field templates', async ({ app, page, captureScreen }) => {
  const { world, files } = loadSampleWorld();
  const emptyWorld = buildWorld();
  await app.launch({ worlds: [world, emptyWorld], files });
  for (const [{ name }, suffix] of [
    [emptyWorld, '-empty'],
    [world, ''],
  ] as const) {
    await app.restart();
    await app.openWorld(name);
    await page.getByRole('button', { name: 'World settings' }).tap();
    await page.getByRole('button', { name: /^Field templates/ }).tap();
    await captureScreen(`field-templates${suffix}`);
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
    await page.getByRole('button', { name: /^Tags/ }).tap();
    await captureScreen(`tags${suffix}`);
  }
  await page
    .getByRole('button', { name: /^Rename/ })
    .first()
    .tap();
  await captureScreen('tags-rename');
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await page.getByRole('button', { name: 'Remove north' }).tap();
  await captureScreen('tags-remove');
});
