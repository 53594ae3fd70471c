import { useMemo } from 'react';

import type { ChartGraph } from '../../domain/chart/chartGeometry';
import { MAX_FITTED_TEXT_SCALE } from '../../domain/chart/chartMetrics';
import type { ChartPositions } from '../../domain/chart/chartPositions';
import type { RenderWindow } from '../../shared/viewport/renderWindow';
import { buildChartScene, getSceneRect, getTextScale, type ChartScene } from '../utils/chartScene';
import { buildSceneSource } from '../utils/sceneSource';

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
  const source = useMemo(
    () => (textScale === null ? null : buildSceneSource(graph, positions, textScale)),
    [graph, positions, textScale],
  );
  const rect = source && renderWindow && getSceneRect(source.bounds, renderWindow.contentRect);
  return useMemo(
    () => (source && rect && scale ? buildChartScene(source, rect, scale, year) : null),
    [source, rect, scale, year],
  );
}
