import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { ErrorDialog } from '../../shared/overlay/ErrorDialog';
import { showToast } from '../../shared/overlay/showToast';
import { useFailureHandler } from '../../shared/overlay/useFailureHandler';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useProgressDialog } from '../../shared/overlay/useProgressDialog';
import { useRepository, useServices } from '../../shared/state/appContext';
import { useWorldOpener } from '../../shared/state/useWorldOpener';
import { describeImportFailure } from '../utils/describeBackupFailure';
import { importBackup } from '../utils/importBackup';
import { useExportRecorder } from './useExportRecorder';

/** Returns a function that asks for a backup file, imports it as a new world and opens that. */
export function useBackupImport(): () => void {
  const services = useServices();
  const repository = useRepository();
  const showOverlay = useOverlay();
  const runWithProgress = useProgressDialog();
  const openWorld = useWorldOpener();
  const recordExport = useExportRecorder();
  const handleFailure = useFailureHandler(describeImportFailure);

  async function importPickedBackup(): Promise<void> {
    const document = await services.documentPicker.pickDocument();
    if (document === null) {
      return;
    }
    const { world, missingImageCount } = await runWithProgress('Importing your backup', (control) =>
      importBackup(services, repository, document, control),
    );
    // The file holds this very state, so no backup reminder is due before the next edit.
    recordExport(world.id, world.updatedAt);
    await openWorld(world.id);
    if (missingImageCount === 0) {
      showToast({ message: 'Backup imported as a new world' });
      return;
    }
    showOverlay(
      <ErrorDialog
        title={`Imported without ${formatCount(missingImageCount, 'image')}`}
        message="Everything else is here. Where the backup had no picture you’ll see a placeholder, and you can choose the picture again."
      />,
    );
  }

  return useAsyncAction(() => importPickedBackup().catch(handleFailure)).run;
}
