// Lengths are in chart units: one unit is one dp at a zoom of 100%.
import type { Point, Rect, Size } from '../geometry';
import { memoizeByReference } from '../memoize';
import type { Relationship } from '../schemas/connectionSchemas';
import type { Character } from '../schemas/entrySchemas';
import { estimateTextWidth } from '../textWidth';

export const NODE_RADIUS = 31;
export const CHART_FONT_SIZE = 13;
export const NAME_HEIGHT = 18;
export const LABEL_HEIGHT = 24;
export const LABEL_PADDING = 9;
export const EDGE_WIDTH = 2.5;
export const NAME_PADDING = 4;
const MAX_NAME_WIDTH = 132;
/** Up to this `textScale`, a name is truncated to its node's footprint. */
export const MAX_FITTED_TEXT_SCALE = 1.5;

const estimateNameWidth = memoizeByReference(
  ({ name }: Character) => estimateTextWidth(name, CHART_FONT_SIZE) + 2 * NAME_PADDING,
);
const estimateLabelWidth = memoizeByReference(
  ({ label }: Relationship) => estimateTextWidth(label, CHART_FONT_SIZE) + 2 * LABEL_PADDING,
);

export function getMaxNameWidth(textScale: number): number {
  return MAX_NAME_WIDTH * Math.max(1, textScale / MAX_FITTED_TEXT_SCALE);
}

export function getLabelSize(relationship: Relationship, textScale: number): Size {
  return { width: estimateLabelWidth(relationship) * textScale, height: LABEL_HEIGHT * textScale };
}

export function getCenteredRect({ x, y }: Point, { width, height }: Size): Rect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function getPortraitRect(center: Point): Rect {
  return getCenteredRect(center, { width: 2 * NODE_RADIUS, height: 2 * NODE_RADIUS });
}

export function getNameRect(node: Point & { character: Character }, textScale: number): Rect {
  const width = Math.min(estimateNameWidth(node.character) * textScale, getMaxNameWidth(textScale));
  return { x: node.x - width / 2, y: node.y + NODE_RADIUS, width, height: NAME_HEIGHT * textScale };
}

/** Returns the area that a node at `center` needs for its portrait and for any name. */
export function getFootprint(center: Point): Rect {
  return {
    x: center.x - MAX_NAME_WIDTH / 2,
    y: center.y - NODE_RADIUS,
    width: MAX_NAME_WIDTH,
    height: 2 * NODE_RADIUS + NAME_HEIGHT * MAX_FITTED_TEXT_SCALE,
  };
}
