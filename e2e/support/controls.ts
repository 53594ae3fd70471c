import type { Locator, Page } from '@playwright/test';

import type { Rect } from '../../src/domain/geometry';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Taps the first button with each of `names`, in order. */
export async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await getButton(page, name).first().tap();
  }
}

export async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.parentElement?.scrollIntoView());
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
