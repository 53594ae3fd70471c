import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { createPngImage } from '../../../dev/testing/createPngImage';
import { readImageSize } from './readImageSize';

const JPEG_START = 'ffd8';
const BASELINE_FRAME_300_BY_200 = 'ffc000110800c8012c';

function readSizeOf(bytes: Uint8Array): ReturnType<typeof readImageSize> {
  const files = createMemoryFileStore();
  files.writeBytes('image', bytes);
  return readImageSize(files, 'image');
}

describe('readImageSize', () => {
  it('reads the size of a PNG', async () => {
    const size = await readSizeOf(createPngImage({ width: 30, height: 20 }));

    expect(size).toEqual({ width: 30, height: 20 });
  });

  it.each([
    ['a baseline frame', BASELINE_FRAME_300_BY_200],
    ['a progressive frame', 'ffc200110800c8012c'],
    ['fill bytes', `ffff${BASELINE_FRAME_300_BY_200}`],
    ['a thumbnail in its metadata', `ffe1000bffc000110800100010${BASELINE_FRAME_300_BY_200}`],
  ])('reads the size of a JPEG with %s', async (_description, segments) => {
    const size = await readSizeOf(Buffer.from(JPEG_START + segments, 'hex'));

    expect(size).toEqual({ width: 300, height: 200 });
  });

  it('returns null for a JPEG that ends before its frame', async () => {
    const size = await readSizeOf(Buffer.from(`${JPEG_START}ffe1ffff000000000000`, 'hex'));

    expect(size).toBeNull();
  });
});
