import { useWindowDimensions } from 'react-native';

import { getChartBounds } from '../../domain/chart/chartBounds';
import type { ChartPositions } from '../../domain/chart/chartPositions';
import { usePreferences } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { useViewport, type ViewportController } from '../../shared/viewport/useViewport';
import { filterChart, type ChartFilter } from '../utils/filterChart';

const MAX_SCALE = 2;
const MAX_FIT_SCALE = 1.2;
const PADDING = { top: 14, right: 4, bottom: 4, left: 4 };
const YEAR_CONTROL_CLEARANCE = 72;
const TIP_CLEARANCE = 90;

/** The camera fits the chart again after a change of focus, tags or `layoutVersion`. */
export function useChartViewport(
  positions: ChartPositions,
  { year, tags, focusCharacterId }: ChartFilter,
  layoutVersion: number,
): ViewportController {
  const { characters, relationships } = useWorld();
  const { fontScale } = useWindowDimensions();
  const hasTip = usePreferences(({ dismissedTipIds }) => !dismissedTipIds.includes('chart'));
  const tipClearance = hasTip ? TIP_CLEARANCE * fontScale : PADDING.bottom;

  // The bounds ignore `year`, so that the camera stays still while the slider moves.
  const graph = filterChart({ characters, relationships }, { year: null, tags, focusCharacterId });
  const contentBounds = getChartBounds(
    graph.characters.flatMap(({ id }) => positions.get(id) ?? []),
  );
  return useViewport({
    contentBounds,
    maxScale: MAX_SCALE,
    maxFitScale: MAX_FIT_SCALE,
    padding: { ...PADDING, bottom: year === null ? tipClearance : YEAR_CONTROL_CLEARANCE },
    fitKey: JSON.stringify([focusCharacterId, tags, layoutVersion]),
  });
}
