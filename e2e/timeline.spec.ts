import type { Locator, Page } from '@playwright/test';

import {
  buildCharacter,
  buildEra,
  buildEvent,
  buildItem,
  buildLink,
  buildOrganisation,
  buildWorld,
} from '../dev/testing/builders';
import { EditorPage } from './support/EditorPage';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/Touchscreen';

const MAX_MOUNTED_ROW_COUNT = 40;

const maren = buildCharacter({ name: 'Maren Voss', startYear: 120, endYear: 180 });
const corin = buildCharacter({ name: 'Corin Hale', startYear: 118, endYear: 200 });
const longHistoryWorld = buildWorld({
  eras: [buildEra({ name: 'The Long Peace', startYear: 8000 })],
  events: Array.from({ length: 2000 }, (_, index) =>
    buildEvent({ name: `Skirmish ${index}`, startYear: index * 10 - 10_000 }),
  ),
});

async function jumpToYear(page: Page, yearText: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Jump to year' }).fill(yearText);
  await page.keyboard.press('Enter');
}

function getMarkers(page: Page): Locator {
  return page.getByRole('button', { name: / · −?\d+ · / });
}

test('acceptance 6: "Events only" leaves just the linked event of year 150', async ({
  app,
  page,
}) => {
  const guild = buildOrganisation({ name: 'Northern Guild', startYear: 100 });
  const blade = buildItem({ name: 'Ember Blade', year: 140 });
  await app.launchInWorld(
    buildWorld({ characters: [maren], organisations: [guild], items: [blade] }),
  );
  await page.getByRole('tab', { name: 'Timeline' }).tap();
  await page.getByRole('button', { name: 'Add to the timeline' }).tap();
  await page.getByRole('button', { name: 'Event', exact: true }).tap();
  const editorPage = new EditorPage(page);
  const linkedNames = [maren.name, guild.name, blade.name];
  await editorPage.getInput('Name').fill('Siege of Highmere');
  await editorPage.getInput('Start year').fill('150');
  await editorPage.addConnections('Add link', linkedNames);
  await editorPage.save();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  const eventMarker = page.getByRole('button', { name: 'Siege of Highmere · 150 · Event' });

  await jumpToYear(page, '150');

  await expect(eventMarker).toBeInViewport();
  await expect(getMarkers(page)).toHaveCount(5);

  await page.getByRole('checkbox', { name: 'Events only' }).tap();

  await expect(getMarkers(page)).toHaveText([/Siege of Highmere/]);

  await eventMarker.tap();

  for (const name of linkedNames) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test.describe('a history of 2,000 events', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchInWorld(longHistoryWorld);
    await page.getByRole('tab', { name: 'Timeline' }).tap();
  });

  test('a jump scrolls to the nearest year with a marker', async ({ page }) => {
    await jumpToYear(page, '4903');

    await expect(
      page.getByText('Nothing in 4903. Jumped to the nearest year, 4900.'),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: 'Summary of 4900' })).toBeInViewport({
      ratio: 1,
    });
  });

  test('a jump scrolls to the chosen era', async ({ page }) => {
    await page.getByRole('button', { name: 'Jump to an era' }).tap();
    await page.getByRole('button', { name: 'The Long Peace' }).tap();

    await expect(page.getByRole('heading', { name: 'The Long Peace' })).toBeInViewport({
      ratio: 1,
    });
  });

  test('only the rows near the screen are mounted', async ({ page }) => {
    await jumpToYear(page, '-4500');

    await expect(page.getByRole('button', { name: 'Summary of −4500' })).toBeInViewport();
    expect(await getMarkers(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });
});

test('the timeline of a character has only its own markers', async ({ app, page }) => {
  const siege = buildEvent({ startYear: 150 });
  await app.launchInWorld(
    buildWorld({ characters: [maren, corin], events: [siege], links: [buildLink(siege, maren)] }),
  );
  await page.getByRole('tab', { name: 'Timeline' }).tap();
  await page.getByRole('button', { name: 'Maren Voss · 120' }).tap();

  await page.getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('button', { name: 'Show on timeline' }).tap();

  await expect(getMarkers(page)).toHaveText([/Born/, /Event · aged\s30/, /Died · aged\s60/]);
});

test.describe('the year view, opened from the summary of 120', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchInWorld(buildWorld({ characters: [maren, corin] }));
    await page.getByRole('tab', { name: 'Timeline' }).tap();
    await page.getByRole('button', { name: 'Summary of 120' }).tap();
    await page.getByRole('button', { name: 'See on chart' }).tap();
    await expect(page.getByRole('button', { name: 'Showing 120.' })).toBeVisible();
  });

  test('the slider ends at the last year in which something changes', async ({ page, touch }) => {
    const sliderCenter = await getCenter(page.getByRole('slider', { name: 'Year' }));
    const sliderEnd = await getCenter(page.getByRole('button', { name: 'Clear year' }));

    await touch.drag(sliderCenter, sliderEnd);

    await expect(page.getByRole('button', { name: 'Showing 200.' })).toBeVisible();
  });

  test('a typed year need not be a step of the slider', async ({ page }) => {
    await page.getByRole('button', { name: 'Type a year' }).tap();
    await page.getByRole('textbox', { name: 'Year' }).fill('171');
    await page.getByRole('button', { name: 'Show year' }).tap();

    await expect(page.getByRole('button', { name: 'Showing 171.' })).toBeVisible();
  });
});
