import type { Locator, Page } from '@playwright/test';

import { openWorldSetting } from './controls';

/** Navigates from the hub to an export screen, and returns its export button. */
export async function openExportScreen(
  page: Page,
  title: 'World book' | 'Markdown',
): Promise<Locator> {
  await openWorldSetting(page, title);
  return page.getByRole('button', { name: /^Export (PDF|Markdown)$/ });
}
