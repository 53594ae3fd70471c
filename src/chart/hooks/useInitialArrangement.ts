import { useEffect, useState } from 'react';

import { arrangeChart } from '../../domain/chart/arrangeChart';
import { storeChartPositions } from '../../domain/chart/chartPositions';
import type { World } from '../../domain/schemas/worldSchemas';
import { useServices, useWorldStore } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';

/** With fewer characters, no edges can cross. */
const MIN_CHARACTER_COUNT = 4;
/** With more characters, an arrangement needs a progress dialog. */
const MAX_CHARACTER_COUNT = 150;

function needsArrangement({ characters, relationships, chartPositions }: World): boolean {
  return (
    chartPositions.length === 0 &&
    relationships.length > 0 &&
    characters.length >= MIN_CHARACTER_COUNT &&
    characters.length <= MAX_CHARACTER_COUNT
  );
}

/** Arranges a chart that has relationships but no positions. Returns true while it does so. */
export function useInitialArrangement(): boolean {
  const world = useWorld();
  const { logError } = useServices();
  const commitMutation = useWorldStore((state) => state.commitMutation);
  const [hasFailed, setHasFailed] = useState(false);
  const isArranging = !hasFailed && needsArrangement(world);

  useEffect(() => {
    if (!isArranging) {
      return;
    }
    arrangeChart(world)
      .then((positions) =>
        commitMutation(world.id, (current) => storeChartPositions(current, positions)),
      )
      .catch((error: unknown) => {
        // The chart then opens with free positions.
        logError(error);
        setHasFailed(true);
      });
  }, [isArranging, world, commitMutation, logError]);

  return isArranging;
}
