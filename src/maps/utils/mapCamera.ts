import {
  containsPoint,
  getCenter,
  inflateRect,
  type Point,
  type Rect,
} from '../../domain/geometry';
import {
  getCenteredCamera,
  getFitCamera,
  toScreenPoint,
  type Camera,
  type CameraLimits,
} from '../../shared/viewport/camera';
import type { PinnedEntry } from './pinnedEntries';

export const MAX_MAP_SCALE = 5;
/** Both zooms are multiples of the fit scale. */
export const FOCUSED_PIN_ZOOM = 2.5;
const MAX_FILL_ZOOM = 1.5;
/** The screen space that a marker and its label need on each side of the tip. */
const MARKER_MARGIN = 36;
/** The typical height of the pin card plus the year bar. */
const BOTTOM_PANEL_HEIGHT = 290;

function getMidpoint(values: readonly number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** Returns the camera at which the image covers the frame, as near to `points` as it can be. */
function getFillCamera(points: readonly Point[], limits: CameraLimits): Camera {
  const { contentBounds, frame } = limits;
  const scale = Math.max(frame.width / contentBounds.width, frame.height / contentBounds.height);
  const center =
    points.length === 0
      ? getCenter(contentBounds)
      : { x: getMidpoint(points.map(({ x }) => x)), y: getMidpoint(points.map(({ y }) => y)) };
  return getCenteredCamera(center, scale, { ...limits, stopsAtEdges: true });
}

/**
 * Centres on the selected pin. Without one, the map fills the viewport if that crops little of the
 * image and none of its pins, and is fitted otherwise.
 */
export function getOpeningCamera(
  pinnedEntries: readonly PinnedEntry[],
  selectedPinId: string | null,
  limits: CameraLimits,
): Camera {
  const { frame, fitScale } = limits;
  const selected = pinnedEntries.find(({ pin }) => pin.id === selectedPinId);
  if (selected) {
    return getCenteredCamera(selected.point, fitScale * FOCUSED_PIN_ZOOM, limits);
  }
  const points = pinnedEntries.map(({ point }) => point);
  const fillCamera = getFillCamera(points, limits);
  const innerFrame = inflateRect(frame, -MARKER_MARGIN);
  const canFill =
    fillCamera.scale <= fitScale * MAX_FILL_ZOOM &&
    points.every((point) => containsPoint(innerFrame, toScreenPoint(fillCamera, point)));
  return canFill ? fillCamera : getFitCamera(limits);
}

/** Returns the part of `frame` in which a marker's tip leaves the marker clear of the panel. */
export function getUncoveredRect(frame: Rect): Rect {
  // Centring a marker from the upper half would move it towards the panel.
  const height = Math.max(frame.height - BOTTOM_PANEL_HEIGHT, frame.height / 2 + MARKER_MARGIN);
  return inflateRect({ ...frame, height }, -MARKER_MARGIN);
}
