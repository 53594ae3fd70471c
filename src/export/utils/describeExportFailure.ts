import { formatNumber } from '../../domain/text';
import {
  describeLowStorage,
  type FailureDescription,
} from '../../shared/overlay/describeLowStorage';
import { BYTES_PER_MEGABYTE } from '../../storage/archive/freeSpace';
import {
  ArchiveTooLargeError,
  MAX_ARCHIVE_SIZE,
  MAX_MEMBER_COUNT,
} from '../../storage/archive/zipLimits';

export function describeExportFailure(error: unknown): FailureDescription {
  if (error instanceof ArchiveTooLargeError) {
    return {
      title: 'Too much for one archive',
      message: `An archive holds up to ${formatNumber(MAX_MEMBER_COUNT)} files and ${formatNumber(MAX_ARCHIVE_SIZE / BYTES_PER_MEGABYTE)} MB. Switch off “Include pictures”, then try again.`,
    };
  }
  return (
    describeLowStorage(error) ?? {
      title: 'The export didn’t finish',
      message:
        'Your world is unchanged. Check that there is free space, or include less, then try again.',
    }
  );
}
