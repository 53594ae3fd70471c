import { isSameDay } from 'date-fns/isSameDay';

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

async function hasFileText(files: FileStore, path: string, text: string): Promise<boolean> {
  return (await files.getSize(path)) !== null && (await files.readText(path)) === text;
}

/**
 * Returns the size of the file of `segment`. The file is validated and written unless it still has
 * `validatedSize`, its size in the previous snapshot.
 */
async function ensureSegmentFile(
  { documentFiles: files, logError }: Services,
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
  // Older snapshots can share the file, so an intact one is never replaced.
  if (!(await hasFileText(files, path, segmentText).catch(logError))) {
    await writeVerifiedFile(files, path, segmentText);
  }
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

  // The first snapshot of a day can prune the oldest day, so it compares content, not only sizes.
  const isFirstOfDay =
    newestName !== undefined &&
    newestManifest?.rootText !== rootText &&
    !isSameDay(newestName.createdAt, services.getTime());

  const manifest: SnapshotManifest = { segmentSizes: {}, rootText };
  for (const segment of segments) {
    const validatedSize = isFirstOfDay ? undefined : newestManifest?.segmentSizes[segment.key];
    manifest.segmentSizes[segment.key] = await ensureSegmentFile(
      services,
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
