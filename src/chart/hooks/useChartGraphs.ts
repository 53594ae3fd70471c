import { useMemo } from 'react';

import type { ChartGraph } from '../../domain/chart/chartGeometry';
import type { ChartPositions } from '../../domain/chart/chartPositions';
import { useWorld } from '../../shared/state/useWorld';
import { filterChart, type ChartFilter } from '../utils/filterChart';
import { sortByPriority } from '../utils/sortByPriority';

/** Both graphs are in the order of `sortByPriority`. */
interface ChartGraphs {
  graph: ChartGraph;
  allYearsGraph: ChartGraph;
}

export function useChartGraphs(filter: ChartFilter, positions: ChartPositions): ChartGraphs {
  const { characters, relationships } = useWorld();
  const { tags, focusCharacterId } = filter;
  // The dependencies are explicit because the graph must not be sorted again for each year.
  const allYearsGraph = useMemo(() => {
    const allYearsFilter = { year: null, tags, focusCharacterId };
    return sortByPriority(filterChart({ characters, relationships }, allYearsFilter), positions);
  }, [characters, relationships, tags, focusCharacterId, positions]);
  return { graph: filterChart(allYearsGraph, filter), allYearsGraph };
}
