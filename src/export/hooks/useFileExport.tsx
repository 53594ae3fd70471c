import type { TaskControl } from '../../domain/longTask';
import { formatCount } from '../../domain/text';
import type { DirectoryExporter } from '../../services/documentServices';
import { useAsyncAction, type AsyncAction } from '../../shared/hooks/useAsyncAction';
import { ErrorDialog } from '../../shared/overlay/ErrorDialog';
import { showToast } from '../../shared/overlay/showToast';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useProgressDialog } from '../../shared/overlay/useProgressDialog';
import { useServices } from '../../shared/state/appContext';
import type { ExportedFile } from '../exportedFile';

type Destination = 'shareSheet' | DirectoryExporter;

export type FileExport = AsyncAction<[destination: Destination]>;

interface FileExportOptions {
  progressTitle: string;
  createFile: (control: TaskControl) => Promise<ExportedFile>;
  onFailure: (error: unknown) => void;
}

/** Returns an action that creates a file behind a progress dialog and sends it to a destination. */
export function useFileExport({
  progressTitle,
  createFile,
  onFailure,
}: FileExportOptions): FileExport {
  const { shareSheet } = useServices();
  const showOverlay = useOverlay();
  const runWithProgress = useProgressDialog();

  async function exportFile(destination: Destination): Promise<void> {
    const { file, mimeType, missingImageCount } = await runWithProgress(progressTitle, createFile);
    if (destination === 'shareSheet') {
      await shareSheet.shareFile(file.uri, mimeType);
    } else if ((await destination.saveFile(file.uri).finally(file.remove)) === 'saved') {
      showToast({ message: 'Saved to your folder' });
    } else {
      return;
    }
    if (missingImageCount > 0) {
      showOverlay(
        <ErrorDialog
          title={`Exported without ${formatCount(missingImageCount, 'image')}`}
          message="Everything else is in the file. Where you see a placeholder, choose the picture again, then export once more."
        />,
      );
    }
  }

  return useAsyncAction((destination: Destination) => exportFile(destination).catch(onFailure));
}
