import { loadSampleWorld } from '../../dev/testing/loadSampleWorld';
import { expect, test } from '../support/fixtures';

test('continuity check', async ({ app, page, captureScreen }) => {
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });
  await page.getByRole('button', { name: /add up/ }).click();
  await expect(page.getByRole('button', { name: 'Fix' }).first()).toBeVisible();
  await captureScreen('continuity');

  await page.getByRole('radio', { name: /Intended/ }).click();
  await captureScreen('continuity-intended-empty');

  await page.getByRole('radio', { name: /To review/ }).click();
  await page.getByRole('button', { name: 'It’s intended' }).first().click();
  await expect(page.getByRole('radio', { name: 'To review · 1' })).toBeVisible();
  await page.getByRole('button', { name: 'It’s intended' }).click();
  await expect(page.getByText('All clear')).toBeVisible();
  await captureScreen('continuity-undo');

  await expect(page.getByRole('button', { name: 'Undo' })).toHaveCount(0);
  await captureScreen('continuity-all-clear');

  await page.getByRole('radio', { name: /Intended/ }).click();
  await expect(page.getByRole('button', { name: 'Review again' }).first()).toBeVisible();
  await captureScreen('continuity-intended');
});
