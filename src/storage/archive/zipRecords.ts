import type { ReadHandle } from '../../services/fileStore';

/** The file is not a ZIP archive. */
export class NotArchiveError extends Error {}

/** A member is encrypted, or is neither stored nor deflated. */
export class UnsupportedArchiveError extends Error {}

/** The archive contradicts itself: a record, a size or a checksum is wrong. */
export class DamagedArchiveError extends Error {}

/** The fixed-length part of a record of the ZIP format. All of its integers are little-endian. */
interface RecordType {
  signature: number;
  length: number;
}

export const LOCAL_HEADER: RecordType = { signature: 0x04034b50, length: 30 };
export const CENTRAL_HEADER: RecordType = { signature: 0x02014b50, length: 46 };
export const END_RECORD: RecordType = { signature: 0x06054b50, length: 22 };
export const ZIP64_END_RECORD: RecordType = { signature: 0x06064b50, length: 56 };
export const ZIP64_END_LOCATOR: RecordType = { signature: 0x07064b50, length: 20 };

function createView(bytes: Uint8Array, offset: number, type: RecordType): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset + offset, type.length);
}

export function hasRecord(bytes: Uint8Array, offset: number, type: RecordType): boolean {
  return (
    offset >= 0 &&
    offset + type.length <= bytes.length &&
    createView(bytes, offset, type).getUint32(0, true) === type.signature
  );
}

/** Returns the offset of the last record of `type` in `bytes`, or null. */
export function findLastRecord(bytes: Uint8Array, type: RecordType): number | null {
  for (let offset = bytes.length - type.length; offset >= 0; offset -= 1) {
    if (hasRecord(bytes, offset, type)) {
      return offset;
    }
  }
  return null;
}

export function getRecord(bytes: Uint8Array, offset: number, type: RecordType): DataView {
  if (!hasRecord(bytes, offset, type)) {
    throw new DamagedArchiveError(
      `record with signature 0x${type.signature.toString(16)} is missing`,
    );
  }
  return createView(bytes, offset, type);
}

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

export async function readRange(
  input: ReadHandle,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > input.size) {
    throw new DamagedArchiveError(
      `offset ${offset} plus length ${length} exceeds the file size ${input.size}`,
    );
  }
  return input.read(offset, length);
}

export async function readRecord(
  input: ReadHandle,
  offset: number,
  type: RecordType,
): Promise<DataView> {
  return getRecord(await readRange(input, offset, type.length), 0, type);
}
