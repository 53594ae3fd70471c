import { copyWorldInSteps } from '../../domain/copyWorld';
import { createYieldPoint, limitToPhase } from '../../domain/longTask';
import { updateWorldDetails } from '../../domain/mutations/worldMutations';
import { runStepsInSlices } from '../../domain/steps';
import type { Services } from '../../services/services';
import { insertWorld } from '../pendingOperations';
import type { StoredWorld } from '../segments/storedWorld';
import type { SnapshotCopyOptions } from '../worldRepositoryTypes';
import { readSnapshot } from './readSnapshots';

const READ_PHASE = { start: 0, end: 0.3 };
const IMAGE_PHASE = { start: 0.3, end: 1 };

/** Stores a snapshot as a new world with its own image files. A missing image stays missing. */
export async function copySnapshot(
  services: Services,
  worldId: string,
  snapshotId: string,
  { name, control }: SnapshotCopyOptions,
): Promise<StoredWorld> {
  const files = services.documentFiles;
  const yieldPoint = createYieldPoint(control);
  const source = await readSnapshot(
    services,
    worldId,
    snapshotId,
    limitToPhase(yieldPoint, READ_PHASE),
  );
  const { world, imagePathMapping } = await runStepsInSlices(
    copyWorldInSteps(source, services.createId),
    yieldPoint,
  );

  async function copyImages(): Promise<void> {
    const imageYieldPoint = limitToPhase(yieldPoint, IMAGE_PHASE);
    let copiedCount = 0;
    for (const [sourcePath, targetPath] of imagePathMapping) {
      if ((await files.getSize(sourcePath)) !== null) {
        await files.copyFromUri(files.getUri(sourcePath), targetPath);
      }
      copiedCount += 1;
      await imageYieldPoint(copiedCount / imagePathMapping.size);
    }
  }

  const renamedWorld = { ...updateWorldDetails(world, { name }), updatedAt: services.getTime() };
  return insertWorld(services, renamedWorld, copyImages);
}
