import { useDeferredValue } from 'react';

import { containsPoint, type Point, type Rect } from '../../domain/geometry';
import type { WorldMap } from '../../domain/schemas/mapSchemas';
import { useWorldStore } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { toScreenPoint } from '../../shared/viewport/camera';
import { getImageBounds } from '../../shared/viewport/imageBounds';
import { useViewport, type ViewportController } from '../../shared/viewport/useViewport';
import { clusterPins, type PinCluster } from '../utils/clusterPins';
import {
  FOCUSED_PIN_ZOOM,
  getOpeningCamera,
  getUncoveredRect,
  MAX_MAP_SCALE,
} from '../utils/mapCamera';
import { filterPinsByYear, listPinnedEntries, type PinnedEntry } from '../utils/pinnedEntries';

/** A tall card reaches the centre of the view, so a selected pin is shown this far above it. */
const CARD_CLEARANCE = 64;

export interface MapScene {
  viewport: ViewportController;
  contentBounds: Rect;
  /** Null while the year view is off. */
  year: number | null;
  /** Every pin of the map, in any year. */
  pinnedEntries: PinnedEntry[];
  /** The pins of `year`, grouped for the current scale. */
  clusters: PinCluster[];
  /** Pans to the content point `point` if it is off screen or where a card can cover it. */
  revealPoint: (point: Point) => void;
  /** Pans to the content point `point` and zooms in on it. */
  focusPoint: (point: Point) => void;
}

export function useMapScene(map: WorldMap, selectedPinId: string | null): MapScene {
  const world = useWorld();
  const year = useDeferredValue(useWorldStore((state) => state.selectedYear));
  const contentBounds = getImageBounds(map);
  const pinnedEntries = listPinnedEntries(world, map);
  const viewport = useViewport({
    contentBounds,
    maxScale: MAX_MAP_SCALE,
    fitKey: map.imagePath,
    getInitialCamera: (limits) => getOpeningCamera(pinnedEntries, selectedPinId, limits),
  });
  const { camera, limits, renderWindow, centerOn } = viewport;
  const scale = renderWindow?.camera.scale;
  const clusters = scale
    ? clusterPins(filterPinsByYear(pinnedEntries, year, selectedPinId), scale)
    : [];

  function showAboveCard(point: Point, minScale = 0): void {
    const targetScale = Math.max(camera.get().scale, minScale);
    centerOn({ x: point.x, y: point.y + CARD_CLEARANCE / targetScale }, targetScale);
  }

  function revealPoint(point: Point): void {
    const screenPoint = toScreenPoint(camera.get(), point);
    if (limits && !containsPoint(getUncoveredRect(limits.frame), screenPoint)) {
      showAboveCard(point);
    }
  }

  function focusPoint(point: Point): void {
    showAboveCard(point, (limits?.fitScale ?? 0) * FOCUSED_PIN_ZOOM);
  }

  return { viewport, contentBounds, year, pinnedEntries, clusters, revealPoint, focusPoint };
}
