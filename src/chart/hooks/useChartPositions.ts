import { useEffect } from 'react';

import {
  resolveChartPositions,
  storeChartPositions,
  type ChartPositions,
} from '../../domain/chart/chartPositions';
import { useServices, useWorldStore } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';

/** Returns a position for every character, and saves the new ones so that they stay fixed. */
export function useChartPositions(): ChartPositions {
  const world = useWorld();
  const { logError } = useServices();
  const commitMutation = useWorldStore((state) => state.commitMutation);
  const positions = resolveChartPositions(world);
  const unsavedCount = positions.size - world.chartPositions.length;

  useEffect(() => {
    if (unsavedCount > 0) {
      // The user made no edit, so a failure shows no toast. The next drag saves these positions.
      commitMutation(world.id, (current) =>
        storeChartPositions(current, resolveChartPositions(current)),
      ).catch(logError);
    }
  }, [unsavedCount, world.id, commitMutation, logError]);

  return positions;
}
