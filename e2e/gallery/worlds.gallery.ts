import { buildCharacter, buildWorld, TEST_TIME } from '../../dev/testing/builders';
import { loadSampleWorld } from '../../dev/testing/loadSampleWorld';
import { MAX_NAME_LENGTH } from '../../src/domain/limits';
import { expect, test } from '../support/fixtures';

const LONGEST_NAME = 'Wyrmwood'.repeat(13).slice(0, MAX_NAME_LENGTH);

test('first world', async ({ app, page, captureScreen }) => {
  await app.launch();
  await expect(page.getByText('No worlds yet')).toBeVisible();
  await captureScreen('worlds-empty');

  await page.getByRole('button', { name: 'Create world' }).click();
  await page.getByRole('textbox', { name: 'World name' }).fill('Greenwater Campaign');
  await captureScreen('worlds-create');

  await app.setConditions({ rejectsWrites: true });
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('worlds-create-error');

  await app.setConditions({ rejectsWrites: false, writeDelayMs: 60_000 });
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen('worlds-create-saving');

  await app.setConditions({ writeDelayMs: 0 });
  await expect(page.getByText('Start here')).toBeVisible();
  await captureScreen('hub-empty');
});

test('populated worlds', async ({ app, page, captureScreen }) => {
  const { world, files } = loadSampleWorld();
  const olderWorld = buildWorld({ name: 'Greenwater Campaign', updatedAt: TEST_TIME - 2e8 });
  await app.launch({ worlds: [world, olderWorld], files });
  await expect(page.getByText('Choose a world to open')).toBeVisible();
  await captureScreen('worlds-list');

  await page.getByRole('button', { name: `More actions for ${world.name}` }).click();
  await captureScreen('worlds-menu');
  await page.getByRole('button', { name: 'Rename' }).click();
  await captureScreen('worlds-rename');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await app.openWorld(world.name);
  await captureScreen('hub');
  await page.getByRole('button', { name: /^Pip Thorn/ }).scrollIntoViewIfNeeded();
  await captureScreen('hub-scrolled');
  await page.getByRole('button', { name: 'Add entry' }).click();
  await captureScreen('hub-quick-add');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Open menu' }).click();
  await expect(page.getByRole('button', { name: 'All worlds' })).toBeInViewport({ ratio: 1 });
  await captureScreen('hub-drawer');

  await page.getByRole('link', { name: 'World settings' }).click();
  await captureScreen('world-settings');
  await page.getByRole('button', { name: /^Year label/ }).click();
  await captureScreen('world-settings-details');
  await page.getByRole('textbox', { name: 'Year label' }).fill('BE');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureScreen('world-settings-discard');
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Delete world' }).click();
  await captureScreen('world-settings-delete');
});

test('longest world name', async ({ app, page, captureScreen }) => {
  const characters = [LONGEST_NAME, '我', '𠮷田', 'Иван', 'ليلى بنت طريف', '🐉'].map((name) =>
    buildCharacter({ name }),
  );
  const world = buildWorld({
    name: LONGEST_NAME,
    createdAt: 0,
    coverImagePath: 'images/world-1/missing.jpg',
    characters,
  });
  await app.launch({ worlds: [world] });
  await expect(page.getByText('Choose a world to open')).toBeVisible();
  await captureScreen('worlds-longest-name');

  await app.openWorld(LONGEST_NAME);
  await captureScreen('hub-longest-name');

  await page.getByRole('button', { name: 'World settings' }).click();
  await expect(page.getByText('The cover image is missing')).toBeVisible();
  await captureScreen('world-settings-missing-cover');
});

test('world list that fails to load', async ({ app, page, captureScreen }) => {
  await app.setConditions({ rejectsListings: true });
  await app.launch({ worlds: [buildWorld()] });
  await expect(page.getByText('Your worlds couldn’t be listed')).toBeVisible();
  await captureScreen('worlds-listing-error');

  await app.setConditions({ rejectsListings: false, readDelayMs: 60_000 });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('progressbar', { name: 'Finding your worlds' })).toBeVisible();
  await captureScreen('worlds-loading');
});

test('render error', async ({ app, page, captureScreen }) => {
  // Formatting the edit time of the world throws for an invalid clock.
  await app.setTime(Number.NaN);
  await app.launch({ worlds: [buildWorld()] });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('error-boundary');
});

test('app settings', async ({ app, page, captureScreen }) => {
  await app.launch();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('switch', { name: 'Haptics' })).toBeVisible();
  await captureScreen('settings');

  await page.getByRole('button', { name: /^Privacy/ }).click();
  await captureScreen('settings-privacy');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^What’s new/ }).click();
  await captureScreen('settings-release-notes');
});
