import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { ErrorDialog } from '../../shared/overlay/ErrorDialog';
import { showToast } from '../../shared/overlay/showToast';
import { useFailureHandler } from '../../shared/overlay/useFailureHandler';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useProgressDialog } from '../../shared/overlay/useProgressDialog';
import { useServices } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { describeExportFailure } from '../utils/describeBackupFailure';
import { exportBackup } from '../utils/exportBackup';
import { useExportRecorder } from './useExportRecorder';

/** The outcome is "unknown" for the share sheet, which reports neither success nor cancellation. */
type SendFile = (uri: string) => Promise<'saved' | 'cancelled' | 'unknown'>;

/** Returns an action that writes a backup of the open world and passes it to `sendFile`. */
export function useBackupExport(sendFile: SendFile): {
  run: () => void;
  isPending: boolean;
} {
  const world = useWorld();
  const services = useServices();
  const showOverlay = useOverlay();
  const runWithProgress = useProgressDialog();
  const recordExport = useExportRecorder();
  const handleFailure = useFailureHandler(describeExportFailure);

  async function exportWorld(): Promise<void> {
    const { file, missingImageCount } = await runWithProgress('Preparing your backup', (control) =>
      exportBackup(services, world, control),
    );
    const outcome = await sendFile(file.uri);
    if (outcome === 'cancelled') {
      await file.remove();
      return;
    }
    recordExport(world.id, services.getTime());
    if (missingImageCount > 0) {
      showOverlay(
        <ErrorDialog
          title={`Exported without ${formatCount(missingImageCount, 'image')}`}
          message="Everything else is in the backup. Where you see a placeholder, choose the picture again, then export once more."
        />,
      );
    } else if (outcome === 'saved') {
      showToast({ message: 'Backup saved to your folder' });
    }
  }

  return useAsyncAction(() => exportWorld().catch(handleFailure));
}
