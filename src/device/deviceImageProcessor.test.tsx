import { File, Paths } from 'expo-file-system';

import { deviceImageProcessor } from './deviceImageProcessor';

const SOURCE_URI = 'file:///source';
/** The first bytes of a ThumbHash, with bit 23 clear and set. */
const OPAQUE_THUMBHASH = btoa('\xff\xff\x7f');
const TRANSPARENT_THUMBHASH = btoa('\x00\x00\x80');
const JPEG_END = Uint8Array.of(0x00, 0xff, 0xd9);
const PNG_END = Uint8Array.of(0x42, 0x60, 0x82);

// Both libraries are native code, and neither ships a working mock.
const mockLoadImage = jest.fn();
const mockGenerateThumbhash = jest.fn();
const mockManipulate = jest.fn();
jest.mock('expo-image', () => ({
  Image: {
    loadAsync: () => mockLoadImage(),
    generateThumbhashAsync: () => mockGenerateThumbhash(),
    clearDiskCache: async () => true,
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: (source: unknown) => mockManipulate(source) },
}));

function stubNativeImage({
  width = 400,
  height = 300,
  isAnimated = false,
  thumbhash = OPAQUE_THUMBHASH,
  outputBytes = JPEG_END,
} = {}): void {
  const outputFile = new File(Paths.cache, 'output');
  outputFile.write(outputBytes);
  const image = { width, height, release: jest.fn() };
  mockLoadImage.mockResolvedValue({ ...image, isAnimated });
  mockGenerateThumbhash.mockResolvedValue(thumbhash);
  mockManipulate.mockReturnValue({
    release: jest.fn(),
    renderAsync: async () => ({
      ...image,
      saveAsync: async () => ({ uri: outputFile.uri, width, height }),
    }),
  });
}

describe('deviceImageProcessor', () => {
  it.each([
    ['an opaque image', 'jpg', {}],
    ['a transparent image', 'png', { thumbhash: TRANSPARENT_THUMBHASH, outputBytes: PNG_END }],
    ['an image that is too narrow to sample', 'png', { height: 1, outputBytes: PNG_END }],
  ])('encodes %s as %s', async (_description, expectedExtension, nativeImage) => {
    stubNativeImage(nativeImage);

    const { extension } = await deviceImageProcessor.encodeImage(SOURCE_URI, 2048);

    expect(extension).toBe(expectedExtension);
  });

  it('passes an animated image to the manipulator by URI', async () => {
    stubNativeImage({ isAnimated: true });

    await deviceImageProcessor.encodeImage(SOURCE_URI, 2048);

    expect(mockManipulate).toHaveBeenLastCalledWith(SOURCE_URI);
  });

  it('rejects output that a full disk truncated', async () => {
    stubNativeImage({ outputBytes: JPEG_END.slice(0, -1) });

    await expect(deviceImageProcessor.encodeImage(SOURCE_URI, 2048)).rejects.toThrow('truncated');
  });
});
