import { useDeferredValue } from 'react';

import type { YieldPoint } from '../../domain/longTask';
import type { World } from '../../domain/schemas/worldSchemas';
import { warmWorldIndexes } from '../../domain/warmWorldIndexes';
import { useBackgroundTask } from '../../shared/hooks/useBackgroundTask';
import { useWorldStore } from '../../shared/state/appContext';

async function warmOpenWorld(world: World | null, yieldPoint: YieldPoint): Promise<void> {
  if (world) {
    await warmWorldIndexes(world, yieldPoint);
  }
}

/** Indexes the open world in the background, after it opens and after each save. */
export function IndexWarmer(): null {
  // Deferred, so that the screen shows the new world before indexing starts.
  const world = useDeferredValue(useWorldStore((state) => state.world));
  useBackgroundTask(warmOpenWorld, world);
  return null;
}
