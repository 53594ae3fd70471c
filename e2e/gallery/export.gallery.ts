import { buildWorld } from '../../dev/testing/builders';
import { buildOversizedWorld } from '../../dev/testing/exportFixtures';
import { loadSampleWorld } from '../../dev/testing/loadSampleWorld';
import { expect, test } from '../support/fixtures';
import { openExportScreen } from '../support/openExportScreen';

const { world, files } = loadSampleWorld();

test('world book', async ({ app, page, captureScreen }) => {
  await app.launchInWorld(world, { files });
  const exportButton = await openExportScreen(page, 'World book');
  await expect(exportButton).toBeVisible();
  await captureScreen('export-book');

  await page.getByRole('checkbox', { name: /^Items/ }).tap();
  await page.getByText(/^A book holds/).scrollIntoViewIfNeeded();
  await captureScreen('export-book-sections');

  await app.setConditions({ writeDelayMs: 60_000 });
  await exportButton.tap();
  await expect(page.getByText('Making your book')).toBeVisible();
  await captureScreen('export-book-progress');
});

test('world book beyond its limit', async ({ app, page, captureScreen }) => {
  const name = 'The Long Chronicle of '.repeat(5).slice(0, 100);
  await app.launchInWorld({ ...buildOversizedWorld(), name });
  const exportButton = await openExportScreen(page, 'World book');
  await expect(exportButton).toBeVisible();
  await captureScreen('export-book-too-large');

  await exportButton.tap();
  await expect(page.getByText('Too much for one book')).toBeVisible();
  await captureScreen('export-book-smaller-selection');
});

test('export of an empty world', async ({ app, page, captureScreen }) => {
  await app.launchInWorld(buildWorld());
  await openExportScreen(page, 'World book');
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await captureScreen('export-empty');
});

test('Markdown export', async ({ app, page, captureScreen }) => {
  await app.launchInWorld(world, { files });
  const exportButton = await openExportScreen(page, 'Markdown');
  await expect(exportButton).toBeVisible();
  await captureScreen('export-markdown');

  await app.setConditions({ availableBytes: 0 });
  await exportButton.tap();
  await expect(page.getByText('Not enough storage')).toBeVisible();
  await captureScreen('export-markdown-low-storage');
});
