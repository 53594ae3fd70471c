import { MAX_IMAGE_SIDE } from '../../../domain/limits';
import type { World } from '../../../domain/schemas/worldSchemas';
import type { Services } from '../../../services/services';
import { storePickedImage } from '../../../shared/images/storePickedImage';
import type { DraftStore } from '../../../storage/drafts/draftStore';
import type { ImageFile } from '../../../storage/imageFiles';
import type { FormValues } from '../form/formValues';
import { entryDraftSchema, restoreDraftValues } from './entryDraft';

/** Stores the image that the user picked while Android had destroyed the activity. */
async function storePendingImage(services: Services, worldId: string): Promise<ImageFile | null> {
  const uri = await services.imagePicker.takePendingImageUri().catch(services.logError);
  return uri ? storePickedImage(services, worldId, uri, MAX_IMAGE_SIDE) : null;
}

/** Resolves to the unsaved values of `entryId`, or to null if it has no readable draft. */
export async function loadDraftValues(
  services: Services,
  drafts: DraftStore,
  world: World,
  entryId: string,
): Promise<FormValues | null> {
  try {
    const storedDraft = await drafts.readDraft(world.id, entryId);
    if (!storedDraft) {
      return null;
    }
    const draft = entryDraftSchema.parse(storedDraft.values);
    const values = restoreDraftValues(world, entryId, draft);
    const image = draft.isAwaitingImage ? await storePendingImage(services, world.id) : null;
    return image ? { ...values, imagePath: image.imagePath } : values;
  } catch (error) {
    // An unreadable draft must not make its entry uneditable.
    services.logError(error);
    return null;
  }
}
