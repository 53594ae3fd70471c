import { buildCharacter, buildEvent } from '../dev/testing/builders';
import { buildEventLinkWorld } from '../dev/testing/twoEntryWorlds';
import { expect, test } from './support/fixtures';

const world = buildEventLinkWorld(
  buildEvent({ name: 'The Crooked Treaty', startYear: 153 }),
  buildCharacter({ name: 'Aldric IV', endYear: 151 }),
);

test.beforeEach(async ({ app, page }) => {
  await app.launchInWorld(world);
  await page.getByRole('button', { name: /add up/ }).tap();
});

test('Fix opens the editor in which the finding is resolved', async ({ page }) => {
  await page.getByRole('button', { name: 'Fix' }).tap();
  await page.getByRole('textbox', { name: 'Start year' }).fill('151');
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();
});

test('a finding stays intended after a restart', async ({ app, page }) => {
  await page.getByRole('button', { name: 'It’s intended' }).tap();
  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();

  await app.restart();
  await app.openWorld(world.name);
  await page.getByRole('button', { name: 'Open menu' }).tap();
  await page.getByRole('link', { name: 'Continuity check' }).tap();

  await expect(page.getByRole('radio', { name: 'Intended · 1' })).toBeVisible();
});
