import { Inflate, ZipPassThrough } from 'fflate/browser';

import type { ReadHandle } from '../../services/fileStore';
import type { ZipMember } from './readZipDirectory';
import { DamagedArchiveError, readRange, UnsupportedArchiveError } from './zipRecords';

const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
const STORED_CHUNK_SIZE = 256 * 1024;
/** Deflate expands at most 1,032-fold, so one chunk inflates to at most 9 MB. */
const DEFLATED_CHUNK_SIZE = 8 * 1024;
/** A deflate block gives output within 64 KiB. fflate buffers trailing data in quadratic time. */
const MAX_INPUT_WITHOUT_OUTPUT = 1024 * 1024;

interface Decoder {
  chunkSize: number;
  decodeChunk(chunk: Uint8Array, isLast: boolean): Uint8Array[];
}

function createInflater(memberName: string): Decoder {
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => outputChunks.push(chunk));
  let bufferedSize = 0;
  return {
    chunkSize: DEFLATED_CHUNK_SIZE,
    decodeChunk(chunk, isLast) {
      try {
        inflate.push(chunk, isLast);
      } catch (cause) {
        throw new DamagedArchiveError(`member ${memberName} has invalid deflate data`, { cause });
      }
      const decodedChunks = outputChunks.splice(0).filter(({ length }) => length > 0);
      bufferedSize = decodedChunks.length > 0 ? 0 : bufferedSize + chunk.length;
      if (bufferedSize > MAX_INPUT_WITHOUT_OUTPUT) {
        throw new DamagedArchiveError(`member ${memberName} has data after its deflate stream`);
      }
      return decodedChunks;
    },
  };
}

function createDecoder({ name, isEncrypted, compressionMethod }: ZipMember): Decoder {
  if (isEncrypted) {
    throw new UnsupportedArchiveError(`member ${name} is encrypted`);
  }
  switch (compressionMethod) {
    case STORED_METHOD:
      return { chunkSize: STORED_CHUNK_SIZE, decodeChunk: (chunk) => [chunk] };
    case DEFLATED_METHOD:
      return createInflater(name);
    default:
      throw new UnsupportedArchiveError(
        `member ${name} has compressionMethod ${compressionMethod}`,
      );
  }
}

/** fflate exposes its CRC-32 only as a property of a member that is being written. */
function createChecksum(): ZipPassThrough {
  const checksum = new ZipPassThrough('');
  checksum.ondata = () => {};
  return checksum;
}

/**
 * Streams the content of `member` to `onChunk`, and never more than `member.size` bytes. The
 * content is valid only once this resolves, because the CRC-32 is compared at the end.
 */
export async function readZipMember(
  input: ReadHandle,
  member: ZipMember,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const { name, size, compressedSize, dataOffset } = member;
  const decoder = createDecoder(member);
  const checksum = createChecksum();
  for (let offset = 0; offset < compressedSize; offset += decoder.chunkSize) {
    const length = Math.min(decoder.chunkSize, compressedSize - offset);
    const inputChunk = await readRange(input, dataOffset + offset, length);
    for (const chunk of decoder.decodeChunk(inputChunk, offset + length === compressedSize)) {
      if (checksum.size + chunk.length > size) {
        throw new DamagedArchiveError(`member ${name} exceeds its declared size ${size}`);
      }
      checksum.push(chunk);
      await onChunk(chunk);
    }
  }
  checksum.push(new Uint8Array(), true);
  if (checksum.size !== size || checksum.crc >>> 0 !== member.crc) {
    throw new DamagedArchiveError(`member ${name} does not match its declared size or CRC-32`);
  }
}
