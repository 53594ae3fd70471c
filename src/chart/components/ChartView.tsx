import Info from 'lucide-react-native/icons/info';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatYear } from '../../domain/years';
import { Banner } from '../../shared/components/Banner';
import { TipCard } from '../../shared/components/TipCard';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { YearControl } from '../../shared/yearView/YearControl';
import { useChartActions } from '../hooks/useChartActions';
import { useChartArrangement } from '../hooks/useChartArrangement';
import type { ChartFilterState } from '../hooks/useChartFilter';
import { useChartGraphs } from '../hooks/useChartGraphs';
import { useChartPositions } from '../hooks/useChartPositions';
import { useChartScene } from '../hooks/useChartScene';
import { useChartViewport } from '../hooks/useChartViewport';
import { getEmptyFilterMessage } from '../utils/chartDescriptions';
import { ChartCanvas } from './ChartCanvas';
import { ChartToolbar } from './ChartToolbar';
import { SelectionPrompt } from './SelectionPrompt';

/** The chart of a world with at least two characters, with its controls. */
export function ChartView({ filterState }: { filterState: ChartFilterState }): ReactElement {
  const { tw } = useTheme();
  const { yearLabel } = useWorld();
  const { filter, focusCharacter } = filterState;
  const positions = useChartPositions();
  const { graph, allYearsGraph } = useChartGraphs(filter, positions);
  const actions = useChartActions(graph);
  const { startArrangement, layoutVersion } = useChartArrangement();
  const viewport = useChartViewport(allYearsGraph, positions, filter, layoutVersion);
  const scene = useChartScene(graph, positions, viewport.renderWindow, filter.year);
  const yearText = filter.year === null ? null : formatYear(filter.year, yearLabel);
  const emptyMessage = getEmptyFilterMessage(graph, focusCharacter?.name ?? null, yearText);

  return (
    <>
      {actions.selectedCharacter ? (
        <SelectionPrompt character={actions.selectedCharacter} onCancel={actions.clearSelection} />
      ) : (
        <ChartToolbar filterState={filterState} viewport={viewport} onArrange={startArrangement} />
      )}
      <View style={tw`mt-1 flex-1`}>
        <ChartCanvas viewport={viewport} scene={scene} actions={actions} />
        <View
          pointerEvents="box-none"
          style={tw`absolute bottom-3 w-full max-w-170 gap-2.5 self-center px-4`}
        >
          {emptyMessage !== null && <Banner icon={Info} message={emptyMessage} />}
          {filter.year === null && (
            <TipCard
              tipId="chart"
              icon={Pointer}
              title="Connect two characters"
              message="Hold one, then the other. Drag to move."
            />
          )}
          <YearControl />
        </View>
      </View>
    </>
  );
}
