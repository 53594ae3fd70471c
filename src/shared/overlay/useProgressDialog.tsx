import { createStore } from 'zustand/vanilla';

import type { TaskControl } from '../../domain/longTask';
import { ProgressDialog, type TaskProgress } from './ProgressDialog';
import { useOverlay } from './useOverlay';

type TaskRunner = <Result>(
  title: string,
  task: (control: TaskControl) => Promise<Result>,
) => Promise<Result>;

/** Returns `runWithProgress`, which shows a cancellable dialog and settles as `task` does. */
export function useProgressDialog(): TaskRunner {
  const showOverlay = useOverlay();
  return (title, task) => {
    const progressStore = createStore<TaskProgress>(() => ({ fraction: 0, isCancelled: false }));
    const close = showOverlay(<ProgressDialog title={title} progressStore={progressStore} />);
    return task({
      isCancelled: () => progressStore.getState().isCancelled,
      reportProgress: (fraction) => progressStore.setState({ fraction }),
    }).finally(close);
  };
}
