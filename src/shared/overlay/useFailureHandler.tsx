import { TaskCancelledError } from '../../domain/longTask';
import { useServices } from '../state/appContext';
import type { FailureDescription } from './describeLowStorage';
import { ErrorDialog } from './ErrorDialog';
import { useOverlay } from './useOverlay';

/** Returns a function that logs an error and explains it in a dialog, unless the user cancelled. */
export function useFailureHandler(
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
