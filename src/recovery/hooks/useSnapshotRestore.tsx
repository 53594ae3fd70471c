import { ConfirmDialog } from '../../shared/overlay/ConfirmDialog';
import { showToast } from '../../shared/overlay/showToast';
import { useFailureHandler } from '../../shared/overlay/useFailureHandler';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useProgressDialog } from '../../shared/overlay/useProgressDialog';
import { useRepository } from '../../shared/state/appContext';
import { useWorldOpener } from '../../shared/state/useWorldOpener';
import type { SnapshotSummary } from '../../storage/worldRepositoryTypes';
import { createRestoredName } from '../utils/snapshotText';

const RESTORE_FAILURE = {
  title: 'Couldn’t restore',
  message:
    'Nothing has changed. Free up some storage and try again, or choose another restore point.',
};

/** Returns a function that asks for confirmation, adds a snapshot as a new world, and opens it. */
export function useSnapshotRestore(): (snapshot: SnapshotSummary) => void {
  const repository = useRepository();
  const showOverlay = useOverlay();
  const runWithProgress = useProgressDialog();
  const openWorld = useWorldOpener();
  const handleFailure = useFailureHandler(() => RESTORE_FAILURE);

  async function restoreSnapshot(snapshot: SnapshotSummary, name: string): Promise<void> {
    await runWithProgress('Restoring your world', async (control) => {
      const world = await repository.copySnapshot(snapshot.world.id, snapshot.id, {
        name,
        control,
      });
      await openWorld(world.id);
    });
    showToast({ message: 'Restored as a new world' });
  }

  return (snapshot) => {
    const name = createRestoredName(snapshot.world.name);
    showOverlay(
      <ConfirmDialog
        title="Restore as a new world?"
        message={`“${name}” will be added to your worlds, with its own copies of the pictures. This world stays as it is.`}
        confirmLabel="Restore"
        onConfirm={() => void restoreSnapshot(snapshot, name).catch(handleFailure)}
      />,
    );
  };
}
