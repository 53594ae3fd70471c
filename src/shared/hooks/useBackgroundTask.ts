import { useEffect, useState } from 'react';

import { createYieldPoint, TaskCancelledError, type YieldPoint } from '../../domain/longTask';
import { useServices } from '../state/appContext';

/**
 * Runs `task` in time slices for each new `input`, and cancels the run for the previous one.
 * Returns whether any run has completed. `task` must have a stable identity.
 */
export function useBackgroundTask<Input>(
  task: (input: Input, yieldPoint: YieldPoint) => Promise<void>,
  input: Input,
): boolean {
  const { logError } = useServices();
  const [hasCompleted, setHasCompleted] = useState(false);

  useEffect(() => {
    let isCancelled = false;
    const yieldPoint = createYieldPoint({ isCancelled: () => isCancelled, reportProgress() {} });
    task(input, yieldPoint).then(
      () => setHasCompleted(true),
      (error: unknown) => {
        if (!(error instanceof TaskCancelledError)) {
          logError(error);
        }
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [task, input, logError]);

  return hasCompleted;
}
