import type { TaskControl } from '../../src/domain/longTask';

/** Returns a control that cancels its task as soon as `isCancelled` returns true. */
export function cancelWhen(isCancelled: () => boolean): TaskControl {
  return { isCancelled, reportProgress: () => {} };
}
