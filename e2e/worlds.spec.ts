import { buildWorld } from '../dev/testing/builders';
import { createPngImage } from '../dev/testing/createPngImage';
import { openWorldSetting } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install has no worlds', async ({ app, page }) => {
  await app.launch();

  await expect(page.getByRole('heading', { name: 'No worlds yet' })).toBeVisible();
});

test('acceptance 1: a new world opens with every count at 0', async ({ app, page }) => {
  await app.launch();

  await page.getByRole('button', { name: 'Create world' }).tap();
  await page.getByRole('textbox', { name: 'World name' }).fill('Test World');
  await page.getByRole('button', { name: 'Create', exact: true }).tap();

  await expect(page.getByRole('heading', { name: 'Test World' })).toBeVisible();
  for (const label of ['Characters', 'Organisations', 'Items', 'Events', 'Locations', 'Maps']) {
    await expect(page.getByRole('button', { name: `${label}: 0` })).toBeVisible();
  }
});

test('the sample world is stored with its images', async ({ app, page }) => {
  await app.launch();

  await page.getByRole('button', { name: 'Explore a sample world' }).tap();

  await expect(page.getByRole('button', { name: 'Characters: 12' })).toBeVisible();
  await expect(page.locator('img:visible').first()).toHaveJSProperty('naturalWidth', 1600);
});

test('the year settings survive a restart', async ({ app, page }) => {
  await app.launchInWorld(buildWorld());

  await openWorldSetting(page, 'Year label');
  await page.getByRole('textbox', { name: 'Year label' }).fill('AE');
  await page.getByRole('textbox', { name: 'Current year' }).fill(' 1,200 ');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.restart();
  await app.openWorld('Test World');

  await expect(page.getByText('0 entries · Now 1200 AE')).toBeVisible();
});

test('a chosen cover appears on the world card after a restart', async ({ app, page }) => {
  await app.launchInWorld(buildWorld());

  await openWorldSetting(page, 'Add cover');
  await app.chooseFile(page.getByRole('button', { name: 'Choose from library' }), {
    name: 'cover.png',
    content: createPngImage({ width: 320, height: 180 }),
  });
  await page.getByRole('button', { name: 'Change cover' }).waitFor();
  await app.restart();

  await expect(
    page.getByRole('button', { name: 'Open Test World' }).locator('img'),
  ).toHaveJSProperty('naturalWidth', 320);
});

test('the drawer selects a tab', async ({ app, page }) => {
  await app.launchInWorld(buildWorld());

  await page.getByRole('button', { name: 'Open menu' }).tap();
  await page.getByRole('link', { name: 'Timeline' }).tap();

  await expect(page.getByRole('tab', { name: 'Timeline', selected: true })).toBeVisible();
});

test('a second world replaces the first in the hub', async ({ app, page }) => {
  await app.launch({ worlds: [buildWorld(), buildWorld({ id: 'world-2', name: 'Greenwater' })] });
  await app.openWorld('Test World');

  await page.getByRole('button', { name: 'Open menu' }).tap();
  await page.getByRole('button', { name: 'All worlds' }).tap();
  await app.openWorld('Greenwater');

  await expect(page.getByRole('heading', { name: 'Greenwater' })).toBeVisible();
});

test.describe('with animations', () => {
  test.use({ reducedMotion: 'no-preference' });

  test('a dialog focuses its input', async ({ app, page }) => {
    await app.launch();

    await page.getByRole('button', { name: 'Create world' }).click();

    await expect(page.getByRole('textbox', { name: 'World name' })).toBeFocused();
  });
});
