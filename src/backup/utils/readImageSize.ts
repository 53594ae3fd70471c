import type { Size } from '../../domain/geometry';
import type { FileStore, ReadHandle } from '../../services/fileStore';
import { withHandle } from '../../storage/archive/withHandle';

const PNG_SIGNATURE_START = 0x89504e47;
/** The signature, then the length, type, width and height of the IHDR chunk. */
const PNG_HEADER_LENGTH = 24;
const JPEG_START_MARKER = 0xffd8;
const JPEG_MARKER_LENGTH = 2;
const JPEG_MARKER_PREFIX = 0xff;
/** The marker, length, precision, height and width of a start-of-frame segment. */
const JPEG_FRAME_HEADER_LENGTH = 9;
const JPEG_FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];
/** Bounds the search in a malformed file. A camera writes about 10 segments before the frame. */
const MAX_JPEG_SEGMENT_COUNT = 1_000;

async function readView(
  input: ReadHandle,
  offset: number,
  length: number,
): Promise<DataView | null> {
  if (offset + length > input.size) {
    return null;
  }
  const bytes = await input.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

async function readPngSize(input: ReadHandle): Promise<Size | null> {
  const header = await readView(input, 0, PNG_HEADER_LENGTH);
  if (header?.getUint32(0) !== PNG_SIGNATURE_START) {
    return null;
  }
  return { width: header.getUint32(16), height: header.getUint32(20) };
}

async function readJpegSize(input: ReadHandle): Promise<Size | null> {
  const start = await readView(input, 0, JPEG_MARKER_LENGTH);
  if (start?.getUint16(0) !== JPEG_START_MARKER) {
    return null;
  }
  let offset = JPEG_MARKER_LENGTH;
  for (let segmentIndex = 0; segmentIndex < MAX_JPEG_SEGMENT_COUNT; segmentIndex += 1) {
    const segment = await readView(input, offset, JPEG_FRAME_HEADER_LENGTH);
    if (segment?.getUint8(0) !== JPEG_MARKER_PREFIX) {
      return null;
    }
    const marker = segment.getUint8(1);
    if (JPEG_FRAME_MARKERS.includes(marker)) {
      return { height: segment.getUint16(5), width: segment.getUint16(7) };
    }
    const isFillByte = marker === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : JPEG_MARKER_LENGTH + segment.getUint16(2);
  }
  return null;
}

/** Returns the pixel size in the header of a JPEG or PNG file, or null for any other file. */
export function readImageSize(files: FileStore, path: string): Promise<Size | null> {
  return withHandle(
    files.openForReading(path),
    async (input) => (await readJpegSize(input)) ?? readPngSize(input),
  );
}
