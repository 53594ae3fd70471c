import type { Locator, Page } from '@playwright/test';

/** Navigates from the hub to an export screen, and returns its export button. */
export async function openExportScreen(
  page: Page,
  title: 'World book' | 'Markdown',
): Promise<Locator> {
  await page.getByRole('button', { name: 'World settings' }).tap();
  await page.getByRole('button', { name: title }).tap();
  return page.getByRole('button', { name: /^Export (PDF|Markdown)$/ });
}
