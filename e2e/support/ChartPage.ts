import type { Locator, Page } from '@playwright/test';

import type { Point } from '../../src/domain/geometry';
import { getBox, getButton } from './controls';
import { getCenter } from './Touchscreen';

/** Locates the parts of the relationship chart. */
export class ChartPage {
  readonly canvas: Locator;
  readonly sheet: Locator;

  constructor(private readonly page: Page) {
    this.canvas = page.getByRole('group', { name: 'Relationship chart' });
    this.sheet = page.getByRole('dialog');
  }

  async openTab(): Promise<void> {
    await this.page.getByRole('tab', { name: 'Chart' }).tap();
  }

  getButton(name: string): Locator {
    return getButton(this.page, name);
  }

  /** Locates the node or edge label whose accessible name starts with `text`. */
  getElement(text: string): Locator {
    return this.canvas.getByRole('button', { name: new RegExp(`^${text}`) });
  }

  /** Locates the path that holds every edge of `color`. */
  getEdgePath(color: string): Locator {
    return this.canvas.locator(`path[stroke="${color}"]`);
  }

  /** Returns the offset between two nodes in node widths, which is independent of the camera. */
  async getNodeOffset(fromName: string, toName: string): Promise<Point> {
    const from = await getCenter(this.getElement(fromName));
    const to = await getCenter(this.getElement(toName));
    const { width } = await getBox(this.getElement(fromName));
    return { x: (to.x - from.x) / width, y: (to.y - from.y) / width };
  }

  async showYear(year: number): Promise<void> {
    await this.page.getByRole('checkbox', { name: 'Year' }).tap();
    await this.page.getByRole('button', { name: /Type a year/ }).tap();
    await this.sheet.getByRole('textbox', { name: 'Year' }).fill(String(year));
    await this.getButton('Show year').tap();
  }

  async focusOn(name: string): Promise<void> {
    await this.page.getByRole('checkbox', { name: 'Focus' }).tap();
    await this.sheet.getByRole('searchbox').fill(name);
    await this.sheet.getByRole('button', { name: new RegExp(`^${name}`) }).tap();
  }
}
