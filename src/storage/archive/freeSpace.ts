import type { FileStore } from '../../services/fileStore';

export const BYTES_PER_MEGABYTE = 1_000_000;

export class LowStorageError extends Error {
  constructor(
    readonly requiredBytes: number,
    readonly availableBytes: number,
  ) {
    super(`requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`);
  }
}

/** The free space is an estimate, so a write can still fail after this check. */
export async function assertFreeSpace(files: FileStore, requiredBytes: number): Promise<void> {
  const availableBytes = await files.getAvailableBytes();
  if (availableBytes !== null && requiredBytes > availableBytes) {
    throw new LowStorageError(requiredBytes, availableBytes);
  }
}
