import type { Services } from '../../services/services';
import { storeImage, type ImageFile } from '../../storage/imageFiles';

export const IMAGE_FAILURE_MESSAGE =
  'That image couldn’t be added. Try another one, or free up some storage.';

/** Stores the picker's temporary file and releases it. Resolves to null after a logged failure. */
export async function storePickedImage(
  services: Services,
  worldId: string,
  pickedUri: string,
  maxSide: number,
): Promise<ImageFile | null> {
  try {
    return await storeImage(services, worldId, pickedUri, maxSide);
  } catch (error) {
    services.logError(error);
    return null;
  } finally {
    await services.releaseTemporaryFile(pickedUri).catch(services.logError);
  }
}
