import { createImagePath } from '../domain/imagePaths';
import type { Services } from '../services/services';

export interface ImageFile {
  imagePath: string;
  width: number;
  height: number;
}

/**
 * Re-encodes the image at `sourceUri` into a new file of the open world `worldId`. A file that no
 * record or draft comes to reference is removed after a later launch.
 */
export async function storeImage(
  services: Services,
  worldId: string,
  sourceUri: string,
  maxSide: number,
): Promise<ImageFile> {
  const { uri, width, height, extension } = await services.imageProcessor.encodeImage(
    sourceUri,
    maxSide,
  );
  const imagePath = createImagePath(worldId, services.createId(), extension);
  try {
    await services.documentFiles.copyFromUri(uri, imagePath);
  } finally {
    await services.releaseTemporaryFile(uri).catch(services.logError);
  }
  return { imagePath, width, height };
}
