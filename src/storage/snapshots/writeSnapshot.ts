import { assertWorldIntegrityInSteps } from '../../domain/integrity/assertWorldIntegrity';
import { createYieldPoint } from '../../domain/longTask';
import { EMPTY_COLLECTIONS } from '../../domain/mutations/worldMutations';
import { runStepsInSlices } from '../../domain/steps';
import { parseCollections } from '../../domain/worldDocument';
import type { FileStore } from '../../services/fileStore';
import type { Services } from '../../services/services';
import { parseRootHeader } from '../segments/rootHeader';
import type { Segment, StoredWorld } from '../segments/storedWorld';
import { writeVerifiedFile } from '../writeVerifiedFile';
import { pruneSnapshots } from './pruneSnapshots';
import {
  createSnapshotName,
  getManifestPath,
  getSegmentPath,
  listSnapshotNames,
  readManifest,
  type SnapshotManifest,
} from './snapshotFiles';

/**
 * Returns the size of the file of `segment`. The file is validated and written unless it still has
 * `validatedSize`, its size in the previous snapshot.
 */
async function ensureSegmentFile(
  files: FileStore,
  worldId: string,
  segment: Segment,
  validatedSize: number | undefined,
): Promise<number> {
  const path = getSegmentPath(worldId, segment.key);
  if (validatedSize !== undefined && (await files.getSize(path)) === validatedSize) {
    return validatedSize;
  }
  const segmentText = JSON.stringify({ ...EMPTY_COLLECTIONS, ...segment.records });
  parseCollections(segmentText);
  await writeVerifiedFile(files, path, segmentText);
  const size = await files.getSize(path);
  if (size === null) {
    throw new Error(`file ${path} is missing after it was written`);
  }
  return size;
}

/**
 * Writes a validated snapshot of `storedWorld` unless the newest one equals it, then prunes the
 * older ones. It reads only memory and files, so saves can continue while it runs.
 */
export async function writeSnapshot(services: Services, storedWorld: StoredWorld): Promise<void> {
  const { world, rootText, segments } = storedWorld;
  const files = services.documentFiles;
  const yieldPoint = createYieldPoint();

  const [newestName] = await listSnapshotNames(files, world.id);
  const newestManifest =
    newestName && (await readManifest(files, world.id, newestName.id).catch(services.logError));

  const manifest: SnapshotManifest = { segmentSizes: {}, rootText };
  for (const segment of segments) {
    const validatedSize = newestManifest?.segmentSizes[segment.key];
    manifest.segmentSizes[segment.key] = await ensureSegmentFile(
      files,
      world.id,
      segment,
      validatedSize,
    );
    await yieldPoint();
  }
  if (newestManifest?.rootText === rootText) {
    return;
  }

  parseRootHeader(rootText);
  parseCollections(rootText);
  await runStepsInSlices(assertWorldIntegrityInSteps(world), yieldPoint);

  const name = createSnapshotName((newestName?.sequenceNumber ?? 0) + 1, services.getTime());
  await writeVerifiedFile(files, getManifestPath(world.id, name.id), JSON.stringify(manifest));
  await pruneSnapshots(services, world.id).catch(services.logError);
}
