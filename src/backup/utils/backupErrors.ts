import type { FileStore } from '../../services/fileStore';

/** A valid archive that does not hold exactly one world. */
export class NotBackupError extends Error {}

/** An image with a side above `MAX_MAP_IMAGE_SIDE`, which Android may be unable to draw. */
export class ImageTooLargeError extends Error {}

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
