import { strFromU8 } from 'fflate/browser';

import type { ReadHandle } from '../../services/fileStore';
import { assertWithinLimit, MAX_ARCHIVE_SIZE, MAX_MEMBER_COUNT } from './zipLimits';
import {
  CENTRAL_HEADER,
  DamagedArchiveError,
  END_RECORD,
  findLastRecord,
  getRecord,
  getUint64,
  hasRecord,
  LOCAL_HEADER,
  readRange,
  readRecord,
  NotArchiveError,
  ZIP64_END_LOCATOR,
  ZIP64_END_RECORD,
} from './zipRecords';

const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_SIZE = 32_000_000;
const ENCRYPTED_FLAG = 1;
/** A 32-bit field with this value has its real value in the Zip64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_EXTRA_FIELD_ID = 1;
const EXTRA_FIELD_HEADER_LENGTH = 4;

export interface ZipMember {
  /** Uses "/" as the separator. Untrusted: never use it as a file path. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  size: number;
  compressedSize: number;
  dataOffset: number;
}

type DirectoryEntry = Omit<ZipMember, 'dataOffset'> & { headerOffset: number; entryLength: number };

interface DirectoryLocation {
  memberCount: number;
  size: number;
  offset: number;
}

async function locateDirectory(input: ReadHandle): Promise<DirectoryLocation> {
  const tailLength = Math.min(
    input.size,
    ZIP64_END_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH,
  );
  const tail = await readRange(input, input.size - tailLength, tailLength);
  const endOffset = findLastRecord(tail, END_RECORD);
  if (endOffset === null) {
    const startsAsZip = hasRecord(await input.read(0, LOCAL_HEADER.length), 0, LOCAL_HEADER);
    const ErrorType = startsAsZip ? DamagedArchiveError : NotArchiveError;
    throw new ErrorType(`file of size ${input.size} has no end of central directory record`);
  }

  const locatorOffset = endOffset - ZIP64_END_LOCATOR.length;
  if (hasRecord(tail, locatorOffset, ZIP64_END_LOCATOR)) {
    const locator = getRecord(tail, locatorOffset, ZIP64_END_LOCATOR);
    const record = await readRecord(input, getUint64(locator, 8), ZIP64_END_RECORD);
    return {
      memberCount: getUint64(record, 32),
      size: getUint64(record, 40),
      offset: getUint64(record, 48),
    };
  }
  const record = getRecord(tail, endOffset, END_RECORD);
  return {
    memberCount: record.getUint16(10, true),
    size: record.getUint32(12, true),
    offset: record.getUint32(16, true),
  };
}

function decodeName(bytes: Uint8Array): string {
  return strFromU8(bytes).replaceAll('\\', '/');
}

function listZip64Values(extraFields: Uint8Array): number[] {
  const view = new DataView(extraFields.buffer, extraFields.byteOffset, extraFields.length);
  for (let offset = 0; offset + EXTRA_FIELD_HEADER_LENGTH <= view.byteLength;) {
    const dataOffset = offset + EXTRA_FIELD_HEADER_LENGTH;
    const dataLength = Math.min(view.getUint16(offset + 2, true), view.byteLength - dataOffset);
    if (view.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      const valueCount = Math.floor(dataLength / 8);
      return Array.from({ length: valueCount }, (_, index) =>
        getUint64(view, dataOffset + 8 * index),
      );
    }
    offset = dataOffset + dataLength;
  }
  return [];
}

function parseDirectoryEntry(directory: Uint8Array, offset: number): DirectoryEntry {
  const header = getRecord(directory, offset, CENTRAL_HEADER);
  const nameOffset = offset + CENTRAL_HEADER.length;
  const extraOffset = nameOffset + header.getUint16(28, true);
  const commentOffset = extraOffset + header.getUint16(30, true);
  const zip64Values = listZip64Values(directory.subarray(extraOffset, commentOffset));

  /** The extra field lists its values in the order of the calls below. */
  function readWideField(fieldOffset: number): number {
    const value = header.getUint32(fieldOffset, true);
    return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
  }

  return {
    name: decodeName(directory.subarray(nameOffset, extraOffset)),
    isEncrypted: (header.getUint16(8, true) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: header.getUint16(10, true),
    crc: header.getUint32(16, true),
    size: readWideField(24),
    compressedSize: readWideField(20),
    headerOffset: readWideField(42),
    entryLength: commentOffset + header.getUint16(32, true) - offset,
  };
}

/** No checksum covers a name, so its two copies are compared. A changed name would hide a file. */
async function findDataOffset(input: ReadHandle, entry: DirectoryEntry): Promise<number> {
  const header = await readRecord(input, entry.headerOffset, LOCAL_HEADER);
  const nameOffset = entry.headerOffset + LOCAL_HEADER.length;
  const nameLength = header.getUint16(26, true);
  const localName = decodeName(await readRange(input, nameOffset, nameLength));
  if (localName !== entry.name) {
    throw new DamagedArchiveError(`local name ${localName} differs from name ${entry.name}`);
  }
  return nameOffset + nameLength + header.getUint16(28, true);
}

/**
 * Returns the members of a ZIP file by name. It seeks to the central directory, because fflate's
 * streaming reader cuts a member short at any content that resembles a signature. Throws
 * `NotArchiveError`, `DamagedArchiveError` or `ArchiveTooLargeError`.
 */
export async function readZipDirectory(
  input: ReadHandle,
  onMember: () => Promise<void>,
): Promise<Map<string, ZipMember>> {
  assertWithinLimit('archive size', input.size, MAX_ARCHIVE_SIZE);
  const location = await locateDirectory(input);
  assertWithinLimit('memberCount', location.memberCount, MAX_MEMBER_COUNT);
  assertWithinLimit('directory size', Math.min(location.size, input.size), MAX_DIRECTORY_SIZE);
  const directory = await readRange(input, location.offset, location.size);

  const members = new Map<string, ZipMember>();
  for (let offset = 0; offset < directory.length;) {
    const entry = parseDirectoryEntry(directory, offset);
    if (members.has(entry.name)) {
      throw new DamagedArchiveError(`member name ${entry.name} occurs twice`);
    }
    members.set(entry.name, { ...entry, dataOffset: await findDataOffset(input, entry) });
    offset += entry.entryLength;
    await onMember();
  }
  if (members.size !== location.memberCount) {
    throw new DamagedArchiveError(
      `directory has ${members.size} members, but memberCount is ${location.memberCount}`,
    );
  }
  return members;
}
