import { InvalidWorldError, NewerVersionError } from '../../domain/errors';
import { MAX_MAP_IMAGE_SIDE } from '../../domain/limits';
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
import {
  DamagedArchiveError,
  NotArchiveError,
  UnsupportedArchiveError,
} from '../../storage/archive/zipRecords';
import { ImageTooLargeError, NotBackupError } from './backupErrors';
import { MAX_DATA_SIZE } from './backupFormat';

const BYTES_PER_GIGABYTE = 1_000_000_000;
const LIMITS_TEXT = `${MAX_ARCHIVE_SIZE / BYTES_PER_GIGABYTE} GB, ${formatNumber(MAX_MEMBER_COUNT)} files and ${MAX_DATA_SIZE / BYTES_PER_MEGABYTE} MB of text`;

const REFUSALS = [
  {
    errorTypes: [NotArchiveError, NotBackupError],
    message: 'This file is not a backup of a Realmfolio world. Choose the .zip file you exported.',
  },
  {
    errorTypes: [DamagedArchiveError, InvalidWorldError],
    message: 'The file is damaged or incomplete. Download it again, or try an earlier backup.',
  },
  {
    errorTypes: [UnsupportedArchiveError],
    message: 'The file has a password or unusual compression. Unzip it, then zip it again.',
  },
  {
    errorTypes: [NewerVersionError],
    message: 'It was made by a newer version of Realmfolio. Update the app, then try again.',
  },
  {
    errorTypes: [ArchiveTooLargeError],
    message: `The file is too large. A backup can hold up to ${LIMITS_TEXT}.`,
  },
  {
    errorTypes: [ImageTooLargeError],
    message: `An image in it is too large. Images can be up to ${formatNumber(MAX_MAP_IMAGE_SIDE)} pixels on each side.`,
  },
];

export function describeImportFailure(error: unknown): FailureDescription {
  const title = 'This backup could not be read';
  const refusal = REFUSALS.find(({ errorTypes }) =>
    errorTypes.some((type) => error instanceof type),
  );
  if (refusal !== undefined) {
    return { title, message: refusal.message };
  }
  return (
    describeLowStorage(error) ?? {
      title,
      message: 'Check that the file is downloaded and this device has free space, then try again.',
    }
  );
}

export function describeExportFailure(error: unknown): FailureDescription {
  const title = 'The backup could not be exported';
  if (error instanceof ArchiveTooLargeError) {
    return { title, message: `This world is too large. A backup can hold up to ${LIMITS_TEXT}.` };
  }
  return (
    describeLowStorage(error) ?? {
      title,
      message: 'Your world is unchanged. Check that there is free space, then try again.',
    }
  );
}
