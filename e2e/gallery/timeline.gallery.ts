import {
  buildCharacter,
  buildEra,
  buildEvent,
  buildItem,
  buildWorld,
} from '../../dev/testing/builders';
import { loadSampleWorld } from '../../dev/testing/loadSampleWorld';
import { MAX_NAME_LENGTH, MAX_YEAR, MIN_YEAR } from '../../src/domain/limits';
import { expect, test } from '../support/fixtures';

const LONGEST_NAME = 'The Unending Wyrmwood '.repeat(5).slice(0, MAX_NAME_LENGTH);

test('timeline', async ({ app, page, captureScreen }) => {
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.getByRole('heading', { name: /The Return/ })).toBeVisible();
  await captureScreen('timeline');

  const jumpField = page.getByRole('textbox', { name: 'Jump to year' });
  await jumpField.fill('148');
  await jumpField.press('Enter');
  await expect(page.getByRole('heading', { name: /The Sundering/ })).toBeInViewport();
  await captureScreen('timeline-jump');

  await page.getByRole('button', { name: 'Jump to an era' }).click();
  await captureScreen('timeline-eras');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Summary of 149 AE' }).click();
  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
  await captureScreen('year-summary');

  await page.getByRole('heading', { name: 'Events' }).hover();
  await page.mouse.wheel(0, 900);
  await expect(page.getByRole('heading', { name: 'Events' })).not.toBeInViewport();
  await captureScreen('year-summary-scrolled');
});

test('a life in order', async ({ app, page, captureScreen }) => {
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });
  await page.getByRole('button', { name: /^Characters:/ }).click();
  await page.getByRole('button', { name: /^Corin Hale/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Show on timeline' }).click();
  await expect(page.getByRole('button', { name: /Born/ })).toBeVisible();
  await captureScreen('entry-timeline');
});

test('a life with no years', async ({ app, page, captureScreen }) => {
  await app.launchInWorld(buildWorld({ characters: [buildCharacter()] }));
  await page.getByRole('button', { name: /^Maren Voss/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Show on timeline' }).click();
  await expect(page.getByText('No years yet')).toBeVisible();
  await captureScreen('entry-timeline-empty');
});

test('history of a deleted entry', async ({ app, page, captureScreen }) => {
  await app.launchInWorld(buildWorld({ characters: [buildCharacter({ startYear: 120 })] }));
  await page.getByRole('button', { name: /^Maren Voss/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Show on timeline' }).click();
  await page.getByRole('button', { name: /^Summary of 120/ }).click();
  await page
    .getByRole('button', { name: /^Maren Voss/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('A quiet year')).toBeVisible();
  await captureScreen('year-summary-empty');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'This entry was deleted' })).toBeVisible();
  await captureScreen('entry-timeline-deleted');
});

test('timeline at its limits', async ({ app, page, captureScreen }) => {
  const world = buildWorld({
    yearLabel: 'After the Long Night',
    eras: [buildEra({ name: LONGEST_NAME, startYear: MIN_YEAR })],
    events: [buildEvent({ name: LONGEST_NAME, startYear: MIN_YEAR, endYear: MAX_YEAR, month: 13 })],
    items: [buildItem({ year: 0 })],
    characters: [buildCharacter()],
  });
  await app.launchInWorld(world);
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.getByRole('heading', { name: /Wyrmwood/ })).toBeVisible();
  await captureScreen('timeline-long-text');

  await page.getByRole('checkbox', { name: 'Organisations only' }).click();
  await page.getByRole('textbox', { name: 'Jump to year' }).fill('soon');
  await page.keyboard.press('Enter');
  await captureScreen('timeline-no-results');
});

test('first era', async ({ app, page, captureScreen }) => {
  await app.launchInWorld(buildWorld({ yearLabel: 'AE' }));
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.getByText('No history yet')).toBeVisible();
  await captureScreen('timeline-empty');

  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('link', { name: 'World settings' }).click();
  await page.getByRole('button', { name: /^Eras/ }).click();
  await expect(page.getByText('No eras yet')).toBeVisible();
  await captureScreen('eras-empty');

  await page.getByRole('button', { name: 'Add era' }).click();
  await page.getByRole('textbox', { name: 'Era name' }).fill('Age of Lanterns');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('era-new-error');

  await page.getByRole('textbox', { name: 'Start year' }).fill('100');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('eras');

  await page.getByRole('button', { name: /Age of Lanterns/ }).click();
  await captureScreen('era-edit');
});
