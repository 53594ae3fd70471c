import { clamp, type Point, type Size } from '../../domain/geometry';
import type { Pin } from '../../domain/schemas/mapSchemas';

/** Fractions of the width and height of the map image. */
export type PinPosition = Pick<Pin, 'x' | 'y'>;

export function toMapPoint(position: PinPosition, contentSize: Size): Point {
  return { x: position.x * contentSize.width, y: position.y * contentSize.height };
}

/** Returns the position on the image that is nearest to the content point `point`. */
export function toPinPosition(point: Point, contentSize: Size): PinPosition {
  return {
    x: clamp(point.x / contentSize.width, 0, 1),
    y: clamp(point.y / contentSize.height, 0, 1),
  };
}

export function describePinPosition({ x, y }: PinPosition): string {
  return `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`;
}
