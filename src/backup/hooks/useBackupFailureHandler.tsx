import { TaskCancelledError } from '../../domain/longTask';
import { ErrorDialog } from '../../shared/overlay/ErrorDialog';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useServices } from '../../shared/state/appContext';
import type { FailureDescription } from '../utils/describeBackupFailure';

/** Returns a function that logs an error and explains it in a dialog, unless the user cancelled. */
export function useBackupFailureHandler(
  describeFailure: (error: unknown) => FailureDescription,
): (error: unknown) => void {
  const { logError } = useServices();
  const showOverlay = useOverlay();
  return (error) => {
    if (!(error instanceof TaskCancelledError)) {
      logError(error);
      showOverlay(<ErrorDialog {...describeFailure(error)} />);
    }
  };
}
