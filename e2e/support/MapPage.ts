import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '../../src/domain/geometry';
import { getBox, getButton } from './controls';

/** Locates the parts of the map screens. A position is a fraction of the image's size. */
export class MapPage {
  readonly viewport: Locator;
  readonly image: Locator;
  readonly card: Locator;

  constructor(private readonly page: Page) {
    this.viewport = page.getByRole('group', { name: 'Map', exact: true });
    this.image = page.getByRole('img', { name: /^Map of / });
    this.card = page.getByRole('group', { name: 'Selected pin' });
  }

  getButton(name: string | RegExp): Locator {
    return getButton(this.page, name);
  }

  /** A marker receives no pointer events, so touch it through `Touchscreen`. */
  getMarker(entryName: string): Locator {
    return this.viewport.getByRole('button', { name: `${entryName} pin` });
  }

  async openList(): Promise<void> {
    await this.page.getByRole('tab', { name: 'Maps' }).tap();
  }

  /** Opens a map from the hub. */
  async openMap(mapName: string): Promise<void> {
    await this.openList();
    await this.page.getByRole('button', { name: `Open ${mapName},` }).tap();
    await expect(this.image).toBeVisible();
  }

  async getImageWidth(): Promise<number> {
    return (await getBox(this.image)).width;
  }

  async getScreenPoint(position: Point): Promise<Point> {
    const { x, y, width, height } = await getBox(this.image);
    return { x: x + position.x * width, y: y + position.y * height };
  }

  /** Returns the position of the tip of a marker, as it is drawn. */
  async getTipPosition(entryName: string): Promise<Point> {
    const marker = await getBox(this.getMarker(entryName));
    const image = await getBox(this.image);
    return {
      x: (marker.x + marker.width / 2 - image.x) / image.width,
      y: (marker.y + marker.height - image.y) / image.height,
    };
  }

  async expectTipAt(entryName: string, { x, y }: Point): Promise<void> {
    await expect
      .poll(() => this.getTipPosition(entryName))
      .toEqual({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
  }
}
