import type { World } from '../../domain/schemas/worldSchemas';
import { useAsyncAction, type AsyncAction } from '../../shared/hooks/useAsyncAction';
import { useRepository, useServices } from '../../shared/state/appContext';
import { useWorldOpener } from '../../shared/state/useWorldOpener';
import { useSaveReport } from '../../shared/state/useWorldUpdate';
import { createSampleWorld } from '../utils/createSampleWorld';
import { SAMPLE_IMAGES } from '../utils/sampleImages';

/** Returns the action that stores the sample as an ordinary world and opens it. */
export function useSampleWorld(): AsyncAction {
  const { documentFiles, loadAssetUri, getTime, createId } = useServices();
  const repository = useRepository();
  const openWorld = useWorldOpener();
  const reportSave = useSaveReport();

  async function addSampleWorld(): Promise<World> {
    const { world, imagePathMapping } = createSampleWorld({ now: getTime(), createId });
    await repository.addWorld(world, async () => {
      for (const [fileName, imagePath] of imagePathMapping) {
        const assetModule = SAMPLE_IMAGES[fileName];
        if (assetModule === undefined) {
          throw new Error(`SAMPLE_IMAGES has no asset for fileName ${fileName}`);
        }
        await documentFiles.copyFromUri(await loadAssetUri(assetModule), imagePath);
      }
    });
    await openWorld(world.id);
    return world;
  }

  return useAsyncAction(() => reportSave(addSampleWorld()));
}
