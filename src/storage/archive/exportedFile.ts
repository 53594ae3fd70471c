import type { TransferFile } from './transferFiles';

export interface ExportedFile {
  file: TransferFile;
  mimeType: string;
  /** The number of images that were left out because their file is missing or damaged. */
  missingImageCount: number;
}
