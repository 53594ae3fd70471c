import type { ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { EncodedImage } from '../services/imageServices';
import { fitImageSize } from './fitImageSize';

const JPEG_QUALITY = 0.85;
const FORMAT_BY_EXTENSION = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Writes `source` to a temporary file, upright and at most `maxSide` pixels on its long side. */
export async function saveResizedImage(
  source: ImageRef | string,
  maxSide: number,
  extension: EncodedImage['extension'],
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(source);
  // A bitmap occupies up to 64 MiB, so its release cannot wait for the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxSide) {
      image = await context.resize(fitImageSize(image, maxSide)).renderAsync();
      nativeObjects.push(image);
    }
    const { uri, width, height } = await image.saveAsync({
      format: FORMAT_BY_EXTENSION[extension],
      compress: JPEG_QUALITY,
    });
    return { uri, width, height, extension };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
