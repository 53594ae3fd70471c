import type { HostInstance } from 'react-native';

import type { DirectoryExporter, DocumentPicker, PdfPrinter, ShareSheet } from './documentServices';
import type { FileStore } from './fileStore';
import type { ImagePicker, ImageProcessor } from './imageServices';
import type { KeyValueStore } from './keyValueStore';

export type HapticEvent = 'pickUp' | 'drop';

/** Every dependency of the app on the device. An entry point passes one instance to `App`. */
export interface Services {
  keyValueStore: KeyValueStore;
  /** Permanent files: images, snapshots and drafts. */
  documentFiles: FileStore;
  /** Temporary files, which the system can remove at any time. */
  cacheFiles: FileStore;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  /** Null on iOS, where the share sheet always offers a local directory. */
  directoryExporter: DirectoryExporter | null;
  pdfPrinter: PdfPrinter;
  appVersion: string;
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
  createId: () => string;
  /** Returns a URI of the bundled asset `assetModule` that `FileStore.copyFromUri` accepts. */
  loadAssetUri: (assetModule: number) => Promise<string>;
  /** Removes the app's own temporary file behind a URI from a picker, encoder or printer. */
  releaseTemporaryFile: (uri: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  playHaptic: (event: HapticEvent) => void;
  /** Moves the cursor of the screen reader to `element`. */
  moveAccessibilityFocus: (element: HostInstance) => void;
  /** Writes a handled error to the device log. */
  logError: (error: unknown) => void;
}
