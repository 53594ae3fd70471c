import { getCenter, type Point, type Rect } from '../../domain/geometry';
import { getCenteredCamera, type Camera, type CameraLimits } from '../../shared/viewport/camera';
import type { PinnedEntry } from './pinnedEntries';

export const MAX_MAP_SCALE = 5;
export const FOCUSED_PIN_SCALE = 1.2;
/** A multiple of the fit scale. */
const MAX_FILL_ZOOM = 1.5;
/** The screen space that a marker and its label need on each side of the tip. */
const MARKER_MARGIN = 50;
/** The typical height of the pin card plus the year bar. */
const BOTTOM_PANEL_HEIGHT = 320;

/** Returns the largest scale at which a centred map shows the whole marker at `point`. */
function getMaxScaleShowing(point: Point, { contentBounds, frame }: CameraLimits): number {
  const center = getCenter(contentBounds);
  return Math.min(
    (frame.width / 2 - MARKER_MARGIN) / Math.abs(point.x - center.x),
    (frame.height / 2 - MARKER_MARGIN) / Math.abs(point.y - center.y),
  );
}

/**
 * Centres on the selected pin. Without one, a map of about the viewport's shape fills it as far as
 * that hides no pin, and any other map is fitted.
 */
export function getOpeningCamera(
  pinnedEntries: readonly PinnedEntry[],
  selectedPinId: string | null,
  limits: CameraLimits,
): Camera {
  const { contentBounds, frame, fitScale } = limits;
  const selected = pinnedEntries.find(({ pin }) => pin.id === selectedPinId);
  if (selected) {
    return getCenteredCamera(selected.point, Math.max(fitScale, FOCUSED_PIN_SCALE), limits);
  }
  const fillScale = Math.max(
    frame.width / contentBounds.width,
    frame.height / contentBounds.height,
  );
  const scale = pinnedEntries.reduce(
    (maxScale, { point }) => Math.min(maxScale, getMaxScaleShowing(point, limits)),
    fillScale <= fitScale * MAX_FILL_ZOOM ? fillScale : fitScale,
  );
  return getCenteredCamera(getCenter(contentBounds), Math.max(scale, fitScale), limits);
}

/** Returns the part of `frame` in which a marker's tip leaves the marker clear of the panel. */
export function getUncoveredRect(frame: Rect): Rect {
  return {
    ...frame,
    y: frame.y + MARKER_MARGIN,
    height: frame.height - MARKER_MARGIN - BOTTOM_PANEL_HEIGHT,
  };
}
