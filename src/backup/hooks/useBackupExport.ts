import { useFileExport, type FileExport } from '../../shared/fileExport/useFileExport';
import { useFailureHandler } from '../../shared/overlay/useFailureHandler';
import { useServices } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { describeExportFailure } from '../utils/describeBackupFailure';
import { exportBackup } from '../utils/exportBackup';
import { useExportRecorder } from './useExportRecorder';

/** Returns an action that exports a backup of the open world and resets its backup reminder. */
export function useBackupExport(): FileExport {
  const world = useWorld();
  const services = useServices();
  const recordExport = useExportRecorder();
  const handleFailure = useFailureHandler(describeExportFailure);

  return useFileExport({
    progressTitle: 'Preparing your backup',
    savedMessage: 'Backup saved to your folder',
    createFile: (control) => exportBackup(services, world, control),
    onSent: () => recordExport(world.id, services.getTime()),
    onFailure: handleFailure,
  });
}
