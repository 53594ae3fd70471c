import type { Page } from '@playwright/test';

import { openWorldSetting } from './controls';
import type { PreviewApp } from './PreviewApp';

/** Opens the import screen from the hub. */
export async function openSpreadsheetImport(page: Page): Promise<void> {
  await openWorldSetting(page, 'Import a spreadsheet');
}

export function chooseSpreadsheet(
  app: PreviewApp,
  page: Page,
  content: string | Uint8Array,
  name = 'Cast list.csv',
): Promise<void> {
  return app.chooseFile(page.getByRole('button', { name: 'Choose a file' }), { name, content });
}

/** Continues from the column mapping to the result, for a file that matches no entry. */
export async function confirmSpreadsheetImport(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Preview' }).tap();
  await page.getByRole('button', { name: /^Import \d/ }).tap();
  await page.getByRole('button', { name: 'Undo import' }).waitFor();
}
