import type { CDPSession, Locator, Page } from '@playwright/test';

import type { Point } from '../../src/domain/geometry';
import { getBox } from './controls';

/** A locator stands for the centre of its element. */
type TouchTarget = Locator | Point;

const LONG_PRESS_DURATION_MS = 700;
const MOVE_STEP_COUNT = 12;
/** A pause before release brings the velocity to 0, so that no fling follows. */
const RELEASE_DELAY_MS = 120;
const MAX_PINCH_RADIUS = 120;

export async function getCenter(target: TouchTarget): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  const box = await getBox(target);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function interpolate(start: number, end: number, progress: number): number {
  return start + (end - start) * progress;
}

/** Sends real touch input. A gesture loses its activation distance, so assert with a tolerance. */
export class Touchscreen {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async tap(target: TouchTarget): Promise<void> {
    const { x, y } = await getCenter(target);
    await this.page.touchscreen.tap(x, y);
  }

  async doubleTap(target: TouchTarget): Promise<void> {
    const point = await getCenter(target);
    await this.tap(point);
    await this.tap(point);
  }

  async longPress(target: TouchTarget): Promise<void> {
    await this.sendTouch('touchStart', [await getCenter(target)]);
    await this.waitInPage(LONG_PRESS_DURATION_MS);
    // Chromium would otherwise click whatever the long press opened under the pointer.
    await this.page.evaluate(() =>
      addEventListener('touchend', (event) => event.preventDefault(), {
        once: true,
        capture: true,
      }),
    );
    await this.sendTouch('touchEnd', []);
  }

  async drag(from: TouchTarget, to: TouchTarget, { afterLongPress = false } = {}): Promise<void> {
    const start = await getCenter(from);
    const end = await getCenter(to);
    await this.sendGesture(afterLongPress ? LONG_PRESS_DURATION_MS : 0, (progress) => [
      { x: interpolate(start.x, end.x, progress), y: interpolate(start.y, end.y, progress) },
    ]);
  }

  /** Moves two pointers horizontally about `target`. A `scale` above 1 zooms in. */
  async pinch(target: TouchTarget, scale: number): Promise<void> {
    const { x, y } = await getCenter(target);
    const startRadius = MAX_PINCH_RADIUS / Math.max(1, scale);
    await this.sendGesture(0, (progress) => {
      const radius = interpolate(startRadius, startRadius * scale, progress);
      return [
        { x: x - radius, y },
        { x: x + radius, y },
      ];
    });
  }

  private async sendGesture(
    holdDurationMs: number,
    getPoints: (progress: number) => Point[],
  ): Promise<void> {
    await this.sendTouch('touchStart', getPoints(0));
    if (holdDurationMs > 0) {
      await this.waitInPage(holdDurationMs);
    }
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      await this.sendTouch('touchMove', getPoints(step / MOVE_STEP_COUNT));
    }
    await this.waitInPage(RELEASE_DELAY_MS);
    await this.sendTouch('touchEnd', []);
  }

  private async sendTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** A timer in the page fires after the app's own gesture timers, however slow the machine is. */
  private async waitInPage(durationMs: number): Promise<void> {
    await this.page.evaluate(
      (timeout) => new Promise((resolve) => setTimeout(resolve, timeout)),
      durationMs,
    );
  }
}
