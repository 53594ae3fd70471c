import { TaskCancelledError } from '../../domain/longTask';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { ErrorDialog } from '../../shared/overlay/ErrorDialog';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useServices } from '../../shared/state/appContext';
import { SpreadsheetError } from '../utils/spreadsheetErrors';

const UNEXPECTED_FAILURE_MESSAGE =
  'Nothing has changed. Check that the file is on this device and that there’s some free storage, then try again.';

/** Returns a function that runs one task at a time and explains its failure in a dialog. */
export function useImportTask(): (task: () => Promise<void>) => Promise<void> {
  const { logError } = useServices();
  const showOverlay = useOverlay();

  function reportFailure(error: unknown): void {
    if (error instanceof TaskCancelledError) {
      return;
    }
    const isExpected = error instanceof SpreadsheetError;
    if (!isExpected) {
      logError(error);
    }
    showOverlay(
      <ErrorDialog
        title="This file can’t be imported"
        message={isExpected ? error.message : UNEXPECTED_FAILURE_MESSAGE}
      />,
    );
  }

  return useAsyncAction((task: () => Promise<void>) => task().catch(reportFailure)).run;
}
