import { crc32, deflateSync } from 'node:zlib';

interface PngOptions {
  width?: number;
  height?: number;
  color?: [red: number, green: number, blue: number, alpha: number];
}

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Bit depth 8, colour type RGBA, then the default compression, filter and interlace methods. */
const PIXEL_FORMAT = Buffer.from([8, 6, 0, 0, 0]);
const NO_FILTER = Buffer.from([0]);

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/** Returns a valid PNG file of one colour. */
export function createPngImage({
  width = 64,
  height = 64,
  color = [15, 110, 86, 255],
}: PngOptions = {}): Uint8Array {
  const header = Buffer.concat([encodeUint32(width), encodeUint32(height), PIXEL_FORMAT]);
  const row = Buffer.concat([NO_FILTER, Buffer.alloc(width * color.length, Buffer.from(color))]);
  return new Uint8Array(
    Buffer.concat([
      SIGNATURE,
      createChunk('IHDR', header),
      createChunk('IDAT', deflateSync(Buffer.alloc(height * row.length, row))),
      createChunk('IEND', Buffer.alloc(0)),
    ]),
  );
}
