import { loadSampleWorld } from '../../dev/testing/loadSampleWorld';
import { test } from '../support/fixtures';
import {
  chooseSpreadsheet,
  confirmSpreadsheetImport,
  openSpreadsheetImport,
} from '../support/spreadsheetImport';

const CAST_CSV = `Cast of book two
Name,Born,Died,Faction,Description,Tags,Eye colour,Fears
Ada Quill,120,181,Tide Guild,Pilot who knows every sandbank by its sound,"smuggler, narrator",Grey,Open water
Tobin Ash,c. 118,,"Ember Watch, Tide Guild",Sergeant with a forged commission,soldier,Brown,
Maren Voss,120,180,Lantern Guild,Mapmaker,,Green,Deep water
Isolde Fenn,131,129,None,Bell-ringer of the drowned chapel,,Hazel,Silence
Corin Hale,118,,Ember Watch,Captain,,Blue,
,140,,,The stranger on the quay,,,`;

const RELATIONSHIPS_CSV = `From,To,Relationship,Chapter
Ada Quill,Maren Voss,pilots for,2
Tobin Ash,Corin Hale,rivals,3
Corin Hale,Tobin Ash,rivals,9
Isolde Fenn,Ada Quill,daughter of,11`;

const LONG_TEXT = 'Her Most Serene Majesty the Keeper of the Nine Drowned Lanterns '.repeat(3);

test.beforeEach(async ({ app, page }) => {
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });
  await openSpreadsheetImport(page);
});

test('import of characters', async ({ app, page, captureScreen }) => {
  await page.getByRole('button', { name: 'Choose a file' }).waitFor();
  await captureScreen('import-start');

  await app.setConditions({ writeDelayMs: 60_000 });
  await chooseSpreadsheet(app, page, CAST_CSV);
  await page.getByRole('dialog', { name: 'Reading your file' }).waitFor();
  await captureScreen('import-progress');

  await app.setConditions({ writeDelayMs: 0 });
  await page.getByRole('button', { name: 'Name: Name' }).waitFor();
  await captureScreen('import-mapping');

  await page.getByRole('button', { name: 'Header row' }).tap();
  await page.getByRole('dialog').waitFor();
  await captureScreen('import-header-row');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await page.getByRole('button', { name: 'Born: Year born' }).tap();
  await page.getByRole('dialog').waitFor();
  await captureScreen('import-column-target');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await page.getByRole('button', { name: 'Preview' }).tap();
  await page.getByRole('radio', { name: 'Add anyway' }).first().waitFor();
  await captureScreen('import-matches');

  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByText('Ada Quill').waitFor();
  await captureScreen('import-preview');

  await app.setConditions({ writeDelayMs: 60_000 });
  await page.getByRole('button', { name: 'Import 3 characters' }).tap();
  await captureScreen('import-saving');

  await app.setConditions({ writeDelayMs: 0 });
  await page.getByText('Row 4 · Adjusted').waitFor();
  await captureScreen('import-result');
});

test('import of relationships', async ({ app, page, captureScreen }) => {
  await chooseSpreadsheet(app, page, RELATIONSHIPS_CSV, 'Who knows whom.csv');
  await page.getByRole('alert').waitFor();
  await captureScreen('import-no-name-column');

  await page.getByRole('radio', { name: 'Relationships' }).tap();
  await captureScreen('import-relationship-mapping');

  await page.getByRole('button', { name: 'Preview' }).tap();
  await page.getByRole('button', { name: 'Import 3 relationships' }).waitFor();
  await captureScreen('import-relationship-preview');
});

test('import of thousands of rows with long text', async ({ app, page, captureScreen }) => {
  const lines = Array.from({ length: 3_000 }, (_, index) => `Guard ${index},${index}`);
  const longLine = `${LONG_TEXT},-999999,${LONG_TEXT.slice(0, 100)},${LONG_TEXT}`;
  const content = [`Name,Born,Faction,${LONG_TEXT}`, longLine, ...lines].join('\n');
  await chooseSpreadsheet(app, page, content, `${LONG_TEXT}.csv`);
  await page.getByRole('button', { name: 'Name: Name' }).waitFor();
  await captureScreen('import-long-mapping');

  await confirmSpreadsheetImport(page);
  await captureScreen('import-long-report');

  await page.getByRole('radio', { name: 'Added' }).tap();
  await captureScreen('import-long-rows');
});

test('files that import nothing', async ({ app, page, captureScreen }) => {
  await chooseSpreadsheet(app, page, 'PK\x03\x04', 'Cast list.xlsx');
  await page.getByRole('button', { name: 'OK', exact: true }).waitFor();
  await captureScreen('import-error');
  await page.getByRole('button', { name: 'OK', exact: true }).tap();

  await chooseSpreadsheet(app, page, 'Name\nMaren Voss');
  await page.getByRole('button', { name: 'Preview' }).tap();
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('button', { name: 'Nothing to import' }).waitFor();
  await captureScreen('import-nothing-new');
});
