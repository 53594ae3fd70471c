import type { Locator, Page } from '@playwright/test';

import type { Rect } from '../../src/domain/geometry';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function getBox(locator: Locator): Promise<Rect> {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`locator ${locator} is not visible`);
  }
  return box;
}

/** From the hub, taps the row of World settings whose name starts with `title`. */
export async function openWorldSetting(page: Page, title: string): Promise<void> {
  await getButton(page, 'World settings').tap();
  await getButton(page, new RegExp(`^${title}`)).tap();
}
