import { useState } from 'react';

import { arrangeChart } from '../../domain/chart/arrangeChart';
import {
  resolveChartPositions,
  storeChartPositions,
  type ChartPositions,
} from '../../domain/chart/chartPositions';
import { TaskCancelledError } from '../../domain/longTask';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { showToast } from '../../shared/overlay/showToast';
import { useProgressDialog } from '../../shared/overlay/useProgressDialog';
import { useWorld } from '../../shared/state/useWorld';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';

/** A smaller chart is arranged so quickly that a progress dialog would only flash. */
const MIN_CHARACTER_COUNT_FOR_PROGRESS = 16;

interface ChartArrangement {
  startArrangement: () => void;
  /** Increases after each arrangement and each undo. */
  layoutVersion: number;
}

function ignoreCancellation(error: unknown): null {
  if (error instanceof TaskCancelledError) {
    return null;
  }
  throw error;
}

export function useChartArrangement(): ChartArrangement {
  const world = useWorld();
  const updateWorld = useWorldUpdate();
  const runWithProgress = useProgressDialog();
  const [layoutVersion, setLayoutVersion] = useState(0);

  async function saveLayout(positions: ChartPositions): Promise<boolean> {
    const { isSaved } = await updateWorld((current) => storeChartPositions(current, positions));
    if (isSaved) {
      setLayoutVersion((version) => version + 1);
    }
    return isSaved;
  }

  const arrangement = useAsyncAction(async () => {
    const previousPositions = resolveChartPositions(world);
    const pendingPositions =
      world.characters.length < MIN_CHARACTER_COUNT_FOR_PROGRESS
        ? arrangeChart(world)
        : runWithProgress('Arranging the chart', (control) => arrangeChart(world, control));
    const positions = await pendingPositions.catch(ignoreCancellation);
    if (positions && (await saveLayout(positions))) {
      showToast({
        message: 'Chart arranged',
        action: { label: 'Undo', onPress: () => saveLayout(previousPositions) },
      });
    }
  });

  return { startArrangement: arrangement.run, layoutVersion };
}
