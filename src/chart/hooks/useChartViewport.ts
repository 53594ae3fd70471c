import { useWindowDimensions } from 'react-native';

import { measureChart, type ChartGraph } from '../../domain/chart/chartGeometry';
import type { ChartPositions } from '../../domain/chart/chartPositions';
import { usePreferences } from '../../shared/state/appContext';
import { useViewport, type ViewportController } from '../../shared/viewport/useViewport';
import type { ChartFilter } from '../utils/filterChart';

const MAX_SCALE = 2;
const MAX_FIT_SCALE = 1.2;
/** `bottom` clears the year control even while it is hidden, so that showing it covers no node. */
const PADDING = { top: 14, right: 4, bottom: 70, left: 4 };
const TIP_CLEARANCE = 90;

/** The camera fits the chart again after a change of focus, tags or `layoutVersion`. */
export function useChartViewport(
  allYearsGraph: ChartGraph,
  positions: ChartPositions,
  { tags, focusCharacterId }: ChartFilter,
  layoutVersion: number,
): ViewportController {
  const { fontScale } = useWindowDimensions();
  const hasTip = usePreferences(({ dismissedTipIds }) => !dismissedTipIds.includes('chart'));

  // The bounds ignore the year, so that the camera stays still while the slider moves.
  const contentBounds = measureChart(allYearsGraph, positions);
  return useViewport({
    contentBounds,
    maxScale: MAX_SCALE,
    maxFitScale: MAX_FIT_SCALE,
    padding: hasTip ? { ...PADDING, bottom: TIP_CLEARANCE * fontScale } : PADDING,
    fitKey: JSON.stringify([focusCharacterId, tags, layoutVersion]),
  });
}
