import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { ErrorDialog } from '../../shared/overlay/ErrorDialog';
import { showToast } from '../../shared/overlay/showToast';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useProgressDialog } from '../../shared/overlay/useProgressDialog';
import { useServices } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { describeExportFailure } from '../utils/describeBackupFailure';
import { exportBackup } from '../utils/exportBackup';
import { useBackupFailureHandler } from './useBackupFailureHandler';
import { useExportRecorder } from './useExportRecorder';

interface BackupDestination {
  /** Resolves to false if the user is known to have cancelled. */
  sendFile: (uri: string) => Promise<boolean>;
  confirmation: string;
}

/** Returns an action that writes a backup of the open world and sends it to a destination. */
export function useBackupExport({ sendFile, confirmation }: BackupDestination): {
  run: () => void;
  isPending: boolean;
} {
  const world = useWorld();
  const services = useServices();
  const showOverlay = useOverlay();
  const runWithProgress = useProgressDialog();
  const recordExport = useExportRecorder();
  const handleFailure = useBackupFailureHandler(describeExportFailure);

  async function exportWorld(): Promise<void> {
    const { file, missingImageCount } = await runWithProgress('Preparing your backup', (control) =>
      exportBackup(services, world, control),
    );
    if (!(await sendFile(file.uri))) {
      await file.remove();
      return;
    }
    recordExport(world.id, services.getTime());
    if (missingImageCount === 0) {
      showToast({ message: confirmation });
      return;
    }
    showOverlay(
      <ErrorDialog
        title={`Exported without ${formatCount(missingImageCount, 'image')}`}
        message="Everything else is in the backup. Where you see a placeholder, choose the picture again, then export once more."
      />,
    );
  }

  return useAsyncAction(() => exportWorld().catch(handleFailure));
}
