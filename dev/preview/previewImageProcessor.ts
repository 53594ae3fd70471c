import { saveResizedImage } from '../../src/device/saveResizedImage';
import type { ImageProcessor } from '../../src/services/imageServices';

const SAMPLE_SIDE = 100;
const CHANNEL_COUNT = 4;
const ALPHA_CHANNEL_INDEX = 3;
const OPAQUE_ALPHA = 255;

async function hasTransparentPixel(uri: string): Promise<boolean> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const context = new OffscreenCanvas(SAMPLE_SIDE, SAMPLE_SIDE).getContext('2d');
  if (context === null) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.drawImage(image, 0, 0, SAMPLE_SIDE, SAMPLE_SIDE);
  const { data } = context.getImageData(0, 0, SAMPLE_SIDE, SAMPLE_SIDE);
  return data.some(
    (value, index) => index % CHANNEL_COUNT === ALPHA_CHANNEL_INDEX && value < OPAQUE_ALPHA,
  );
}

/** Resizes with the device adapter. Only the transparency check has no web implementation. */
export const previewImageProcessor: ImageProcessor = {
  async encodeImage(sourceUri, maxSide) {
    const extension = (await hasTransparentPixel(sourceUri)) ? 'png' : 'jpg';
    return saveResizedImage(sourceUri, maxSide, extension);
  },
};
