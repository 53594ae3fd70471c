import { formatNumber } from '../../domain/text';
import { BYTES_PER_MEGABYTE, LowStorageError } from '../../storage/archive/freeSpace';

/** How the file systems and SQLite report a full disk. Their errors have no common code. */
const FULL_DISK_PATTERN = /ENOSPC|SQLITE_FULL|disk is full|(no|out of|enough) space/i;

export interface FailureDescription {
  title: string;
  message: string;
}

/** Returns null if `error` has another cause. */
export function describeLowStorage(error: unknown): FailureDescription | null {
  const title = 'Not enough storage';
  if (error instanceof LowStorageError) {
    const megabytes = Math.ceil((error.requiredBytes - error.availableBytes) / BYTES_PER_MEGABYTE);
    return {
      title,
      message: `Free up at least ${formatNumber(megabytes)} MB on this device, then try again. Nothing was changed.`,
    };
  }
  if (FULL_DISK_PATTERN.test(String(error))) {
    return {
      title,
      message: 'Free up some space on this device, then try again. Nothing was changed.',
    };
  }
  return null;
}
