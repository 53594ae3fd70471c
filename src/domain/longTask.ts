const TIME_SLICE_MS = 25;

/** Connects long work to its progress dialog. */
export interface TaskControl {
  isCancelled: () => boolean;
  /** `fraction` is from 0 to 1. */
  reportProgress: (fraction: number) => void;
}

/** Call between units of long work, with the `fraction` that is complete. */
export type YieldPoint = (fraction?: number) => Promise<void>;

export class TaskCancelledError extends Error {}

/**
 * Returns a function that yields to the event loop and reports progress once per `TIME_SLICE_MS`,
 * and throws `TaskCancelledError` after `control` is cancelled.
 */
export function createYieldPoint(control?: TaskControl): YieldPoint {
  let sliceStartTime = Date.now();
  return async (fraction) => {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      if (fraction !== undefined) {
        control?.reportProgress(fraction);
      }
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    if (control?.isCancelled()) {
      throw new TaskCancelledError('control.isCancelled() returned true');
    }
  };
}

/** Returns a yield point for one phase of a task, which fills the progress from `start` to `end`. */
export function limitToPhase(
  yieldPoint: YieldPoint,
  { start, end }: { start: number; end: number },
): YieldPoint {
  return (fraction) =>
    yieldPoint(fraction === undefined ? undefined : start + fraction * (end - start));
}
