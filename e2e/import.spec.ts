import { buildWorld } from '../dev/testing/builders';
import { expect, test } from './support/fixtures';
import {
  chooseSpreadsheet,
  confirmSpreadsheetImport,
  openSpreadsheetImport,
} from './support/spreadsheetImport';

const CAST_CSV = 'Name;Born;Faction\r\nAda;120;Tide Guild\r\nBo;c. 118;None\r\n';

test.beforeEach(async ({ app, page }) => {
  await app.launchInWorld(buildWorld());
  await openSpreadsheetImport(page);
});

test('imported characters survive a restart', async ({ app, page }) => {
  await chooseSpreadsheet(app, page, CAST_CSV);
  await confirmSpreadsheetImport(page);

  await app.restart();
  await app.openWorld('Test World');

  await expect(page.getByRole('button', { name: 'Characters: 2' })).toBeVisible();
});

test('the result gives the reason for an adjusted row', async ({ app, page }) => {
  await chooseSpreadsheet(app, page, CAST_CSV);

  await confirmSpreadsheetImport(page);

  await expect(page.getByText('Row 3 · Adjusted')).toBeVisible();
  await expect(page.getByText('“c. 118” can’t be read as a year')).toBeVisible();
});

test('Undo removes the imported characters', async ({ app, page }) => {
  await chooseSpreadsheet(app, page, CAST_CSV);
  await confirmSpreadsheetImport(page);

  await page.getByRole('button', { name: 'Undo import' }).tap();
  await page.getByText('Import undone').waitFor();
  await app.restart();
  await app.openWorld('Test World');

  await expect(page.getByRole('button', { name: 'Characters: 0' })).toBeVisible();
});

test('an import of relationships can be undone from the chart', async ({ app, page }) => {
  await chooseSpreadsheet(app, page, 'From,To,Label\nAda,Bo,owes');
  await page.getByRole('radio', { name: 'Relationships' }).tap();
  await confirmSpreadsheetImport(page);
  await page.getByRole('button', { name: 'Open the chart' }).tap();

  await page.getByRole('button', { name: 'Undo', exact: true }).tap();
  await page.getByText('Import undone').waitFor();
  await app.restart();
  await app.openWorld('Test World');

  await expect(page.getByRole('button', { name: 'Characters: 0' })).toBeVisible();
});

test('the first row is imported when the header row is set to none', async ({ app, page }) => {
  await chooseSpreadsheet(app, page, 'Ada,spy\nBo,cook');

  await page.getByRole('button', { name: 'Header row' }).tap();
  await page.getByRole('radio', { name: 'No header' }).tap();
  await page.getByRole('button', { name: 'Preview' }).tap();

  await expect(page.getByRole('button', { name: 'Import 2 characters' })).toBeVisible();
});

test('Back from the preview keeps the column choices', async ({ app, page }) => {
  await chooseSpreadsheet(app, page, CAST_CSV);
  await page.getByRole('button', { name: 'Faction: Member of' }).tap();
  await page.getByRole('radio', { name: 'Tags' }).tap();
  await page.getByRole('button', { name: 'Preview' }).tap();
  await page.getByRole('heading', { name: 'Preview', exact: true }).waitFor();

  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await expect(page.getByRole('button', { name: 'Faction: Tags' })).toBeVisible();
});

test('a report of thousands of rows mounts at most 40', async ({ app, page }) => {
  const lines = Array.from({ length: 2_000 }, (_, index) => `Guard ${index},unknown`);
  await chooseSpreadsheet(app, page, ['Name,Born', ...lines].join('\n'));

  await confirmSpreadsheetImport(page);

  await expect(page.getByText('Row 2 · Adjusted')).toBeVisible();
  expect(await page.getByText(/^Row \d+ · Adjusted/).count()).toBeLessThanOrEqual(40);
});
