import type { Page } from '@playwright/test';

import { buildWorldWithText, unzipTexts } from '../dev/testing/exportFixtures';
import { loadSampleWorld } from '../dev/testing/loadSampleWorld';
import type { World } from '../src/domain/schemas/worldSchemas';
import { expect, test } from './support/fixtures';
import { openExportScreen } from './support/openExportScreen';
import type { PreviewApp } from './support/PreviewApp';

const { world: sampleWorld, files } = loadSampleWorld();

/** Replaces the app with the exported book. In the preview, the shared file holds its HTML. */
async function openExportedBook(app: PreviewApp, page: Page, world: World): Promise<void> {
  await app.launchInWorld(world, { files });
  const book = await app.captureSharedFile(await openExportScreen(page, 'World book'));
  await page.goto('about:blank');
  await page.setContent(book.content.toString());
}

test('the world book embeds a downscaled portrait', async ({ app, page }) => {
  await openExportedBook(app, page, sampleWorld);

  await expect(page.getByRole('article').first().locator('img')).toHaveJSProperty(
    'naturalWidth',
    320,
  );
});

test('the world book prints in the bundled font', async ({ app, page }) => {
  await openExportedBook(app, page, buildWorldWithText('Maren'));

  const pdf = await page.pdf({ preferCSSPageSize: true });

  expect(pdf.includes('Figtree-ExtraBold')).toBe(true);
});

test('the world book shows an HTML tag in a name as text', async ({ app, page }) => {
  await openExportedBook(app, page, buildWorldWithText('<script>'));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('<script>');
  await expect(page.locator('script')).toHaveCount(0);
});

test('a tag limits the world book to its entries', async ({ app, page }) => {
  await app.launchInWorld(sampleWorld, { files });
  const exportButton = await openExportScreen(page, 'World book');
  await page.getByRole('button', { name: 'Choose entries by tag' }).tap();
  await page.getByRole('checkbox', { name: /^viewpoint/ }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();

  const { content } = await app.captureSharedFile(exportButton);

  expect(content.includes('Mapmaker who ended a war')).toBe(true);
  expect(content.includes('Last king of the undivided Reach')).toBe(false);
});

test('the Markdown archive has a linked file for an entry', async ({ app, page }) => {
  await app.launchInWorld(sampleWorld, { files });

  const archive = await app.captureSharedFile(await openExportScreen(page, 'Markdown'));

  expect(unzipTexts(archive.content)['Characters/Maren Voss.md']).toContain(
    'she joined the [[Lantern Guild]]',
  );
});
