import { useMemo } from 'react';

import { buildChartGeometry, type ChartGraph } from '../../domain/chart/chartGeometry';
import { MAX_FITTED_TEXT_SCALE } from '../../domain/chart/chartMetrics';
import type { ChartPositions } from '../../domain/chart/chartPositions';
import type { RenderWindow } from '../../shared/viewport/renderWindow';
import { buildChartScene, getSceneRect, getTextScale, type ChartScene } from '../utils/chartScene';

/** Returns null until the viewport has a size. */
export function useChartScene(
  graph: ChartGraph,
  positions: ChartPositions,
  renderWindow: RenderWindow | null,
  year: number | null,
): ChartScene | null {
  const scale = renderWindow?.camera.scale ?? null;
  const textScale = scale === null ? null : Math.min(getTextScale(scale), MAX_FITTED_TEXT_SCALE);

  // The dependencies are explicit because neither result may be rebuilt for each `renderWindow`.
  const geometry = useMemo(
    () => (textScale === null ? null : buildChartGeometry(graph, positions, textScale)),
    [graph, positions, textScale],
  );
  const rect = geometry && renderWindow && getSceneRect(geometry.bounds, renderWindow.contentRect);
  return useMemo(
    () => (geometry && rect && scale ? buildChartScene(geometry, rect, scale, year) : null),
    [geometry, rect, scale, year],
  );
}
