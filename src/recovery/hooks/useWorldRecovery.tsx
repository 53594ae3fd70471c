import { ErrorDialog } from '../../shared/overlay/ErrorDialog';
import { useOverlay } from '../../shared/overlay/useOverlay';
import type { LoadFailure, WorldSummary } from '../../storage/worldRepositoryTypes';
import { RecoveryDialog } from '../components/RecoveryDialog';

/** Returns a function that shows the dialog for a world that failed to open. */
export function useWorldRecovery(): (summary: WorldSummary, failure: LoadFailure) => void {
  const showOverlay = useOverlay();
  return (summary, failure) => {
    showOverlay(
      failure === 'newerVersion' ? (
        <ErrorDialog
          title="Update Realmfolio first"
          message={`“${summary.name}” was saved by a newer version of the app. It’s safe, and nothing in it has been changed.`}
        />
      ) : (
        <RecoveryDialog summary={summary} />
      ),
    );
  };
}
