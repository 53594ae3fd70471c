import type { KeyValueStore } from '../../src/services/keyValueStore';
import type { BlobFileStore } from './blobFileStore';

/** The state of the simulated device. */
export interface DeviceConditions {
  isPermissionDenied: boolean;
  rejectsWrites: boolean;
  /** Rejects each listing of the key-value store's keys or of a directory. */
  rejectsListings: boolean;
  /** Delay of each key-value write and each file write. */
  writeDelayMs: number;
  /** Delay of each key-value read. */
  readDelayMs: number;
  availableBytes: number | null;
  fontScale: number;
  /** Difference between the clock of the app and the real clock. */
  clockOffsetMs: number;
}

/** What the end-to-end tests can reach in the page. The stores here ignore `conditions`. */
export interface PreviewControls {
  conditions: DeviceConditions;
  keyValueStore: KeyValueStore;
  documentFiles: BlobFileStore;
  systemSettingsOpenCount: number;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
    /** Defined by the end-to-end tests. The app starts after it resolves. */
    preparePreview?: () => Promise<void>;
  }
}
