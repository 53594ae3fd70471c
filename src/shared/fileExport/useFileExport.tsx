import type { TaskControl } from '../../domain/longTask';
import { formatCount } from '../../domain/text';
import type { DirectoryExporter } from '../../services/documentServices';
import type { ExportedFile } from '../../storage/archive/exportedFile';
import { useAsyncAction, type AsyncAction } from '../hooks/useAsyncAction';
import { ErrorDialog } from '../overlay/ErrorDialog';
import { showToast } from '../overlay/showToast';
import { useOverlay } from '../overlay/useOverlay';
import { useProgressDialog } from '../overlay/useProgressDialog';
import { useServices } from '../state/appContext';

type Destination = 'shareSheet' | DirectoryExporter;

export type FileExport = AsyncAction<[destination: Destination]>;

interface FileExportOptions {
  progressTitle: string;
  savedMessage?: string;
  createFile: (control: TaskControl) => Promise<ExportedFile>;
  /** Also called after a cancelled share, which the share sheet does not report. */
  onSent?: () => void;
  onFailure: (error: unknown) => void;
}

/** Returns an action that creates a file behind a progress dialog and sends it to a destination. */
export function useFileExport({
  progressTitle,
  savedMessage = 'Saved to your folder',
  createFile,
  onSent,
  onFailure,
}: FileExportOptions): FileExport {
  const { shareSheet } = useServices();
  const showOverlay = useOverlay();
  const runWithProgress = useProgressDialog();

  async function exportFile(destination: Destination): Promise<void> {
    const { file, mimeType, missingImageCount } = await runWithProgress(progressTitle, createFile);
    if (destination === 'shareSheet') {
      await shareSheet.shareFile(file.uri, mimeType);
    } else {
      const outcome = await destination.saveFile(file.uri).finally(file.remove);
      if (outcome === 'cancelled') {
        return;
      }
      showToast({ message: savedMessage });
    }
    onSent?.();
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
