import { containsPoint, intersectsRect, type Point, type Rect } from '../../domain/geometry';
import { estimateTextWidth } from '../../domain/textWidth';
import { toScreenPoint } from '../../shared/viewport/camera';
import type { HitTarget } from '../../shared/viewport/hitTest';
import type { RenderWindow } from '../../shared/viewport/renderWindow';
import type { PinCluster } from './clusterPins';
import type { PinnedEntry } from './pinnedEntries';

export const MARKER_WIDTH = 40;
export const MARKER_HEIGHT = 48;
export const SELECTED_MARKER_SCALE = 1.25;
export const LABEL_FONT_SIZE = 12;
export const LABEL_PADDING = 7;
export const MAX_LABEL_WIDTH = 160;
export const MAX_LABEL_FONT_SCALE = 1.3;
const LABEL_HEIGHT = 21;
const HIT_RADIUS = 27;

/** The marker of a cluster. It shows the selected pin if the cluster has it, or else the first. */
export interface Marker extends PinnedEntry {
  pinCount: number;
  isSelected: boolean;
  hasLabel: boolean;
}

function getMarkerRect(tip: Point, isSelected: boolean): Rect {
  const scale = isSelected ? SELECTED_MARKER_SCALE : 1;
  const width = MARKER_WIDTH * scale;
  const height = MARKER_HEIGHT * scale;
  return { x: tip.x - width / 2, y: tip.y - height, width, height };
}

function getLabelRect(tip: Point, text: string, fontScale: number): Rect {
  const textWidth = estimateTextWidth(text, LABEL_FONT_SIZE * fontScale);
  const width = Math.min(MAX_LABEL_WIDTH, textWidth + 2 * LABEL_PADDING);
  return { x: tip.x - width / 2, y: tip.y + 1, width, height: LABEL_HEIGHT * fontScale };
}

/**
 * Returns the markers inside `renderWindow` in drawing order, with the selected marker last. Only
 * the label of the selected marker can cover another marker, and no two labels overlap.
 */
export function layoutMarkers(
  clusters: readonly PinCluster[],
  renderWindow: RenderWindow,
  selectedPinId: string | null,
  systemFontScale: number,
): Marker[] {
  const { camera, contentRect } = renderWindow;
  const fontScale = Math.min(systemFontScale, MAX_LABEL_FONT_SCALE);
  const frontToBack = clusters
    .map((cluster) => {
      const selected = cluster.find(({ pin }) => pin.id === selectedPinId);
      return {
        ...(selected ?? cluster[0]),
        pinCount: cluster.length,
        isSelected: Boolean(selected),
      };
    })
    .filter(({ point }) => containsPoint(contentRect, point))
    .sort(
      (first, second) =>
        Number(second.isSelected) - Number(first.isSelected) || second.point.y - first.point.y,
    );
  const occupiedRects = frontToBack.map(({ point, isSelected }) =>
    getMarkerRect(toScreenPoint(camera, point), isSelected),
  );

  const markers: Marker[] = [];
  for (const marker of frontToBack) {
    const tip = toScreenPoint(camera, marker.point);
    const labelRect = getLabelRect(tip, marker.entry.name, fontScale);
    const hasLabel =
      marker.isSelected || !occupiedRects.some((rect) => intersectsRect(rect, labelRect));
    if (hasLabel) {
      occupiedRects.push(labelRect);
    }
    markers.push({ ...marker, hasLabel });
  }
  return markers.reverse();
}

/** Returns the touch target of a marker whose tip is at the content point `tip`. */
export function createMarkerTarget(id: string, tip: Point, isDraggable: boolean): HitTarget {
  return { id, ...tip, radius: HIT_RADIUS, offsetY: -MARKER_HEIGHT / 2, isDraggable };
}
