import { File, FileMode } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';

import type { EncodedImage, ImageProcessor } from '../services/imageServices';
import { saveResizedImage } from './saveResizedImage';

/** A ThumbHash is computed at 100 pixels, where a narrower image would have a side of 0. */
const MAX_THUMBHASH_ASPECT_RATIO = 50;
/** Bit 23 of a ThumbHash is set if any sampled pixel is not opaque. */
const ALPHA_FLAG = { byteIndex: 2, mask: 0x80 };
/** The JPEG end-of-image marker, and the end of the checksum of the PNG IEND chunk. */
const TRAILER_BY_EXTENSION = { jpg: [0xff, 0xd9], png: [0x60, 0x82] };

/** Neither image library exposes pixels, so the ThumbHash is the only evidence of opacity. */
async function isKnownOpaque(image: ImageRef): Promise<boolean> {
  const aspectRatio = Math.max(image.width / image.height, image.height / image.width);
  if (aspectRatio > MAX_THUMBHASH_ASPECT_RATIO) {
    return false;
  }
  const thumbhash = atob(await Image.generateThumbhashAsync(image));
  return (thumbhash.charCodeAt(ALPHA_FLAG.byteIndex) & ALPHA_FLAG.mask) === 0;
}

/** Android reports success after a full disk has truncated the output of the encoder. */
function assertFileComplete({ uri, extension }: EncodedImage): void {
  const expectedTrailer = TRAILER_BY_EXTENSION[extension];
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = Math.max(0, file.size - expectedTrailer.length);
    const trailer = handle.readBytes(expectedTrailer.length);
    if (expectedTrailer.some((byte, index) => byte !== trailer[index])) {
      throw new Error(`encoded image ${uri} is truncated at size ${file.size}`);
    }
  } finally {
    handle.close();
  }
}

export const deviceImageProcessor: ImageProcessor = {
  async encodeImage(sourceUri, maxSide) {
    // expo-image downsamples while decoding; the manipulator would decode at full size first.
    const image = await Image.loadAsync(sourceUri, { maxWidth: maxSide, maxHeight: maxSide });
    try {
      const extension = (await isKnownOpaque(image)) ? 'jpg' : 'png';
      // On Android the manipulator rejects a reference to an animated image.
      const source = image.isAnimated ? sourceUri : image;
      const encodedImage = await saveResizedImage(source, maxSide, extension);
      assertFileComplete(encodedImage);
      return encodedImage;
    } finally {
      image.release();
      // `loadAsync` always caches a copy on disk, which would outlive the deletion of the world.
      await Image.clearDiskCache();
    }
  },
};
