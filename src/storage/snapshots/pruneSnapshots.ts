import { startOfDay } from 'date-fns/startOfDay';

import { groupBy } from '../../domain/groupBy';
import { createYieldPoint } from '../../domain/longTask';
import type { FileStore } from '../../services/fileStore';
import type { Services } from '../../services/services';
import {
  getManifestDirectory,
  getManifestPath,
  getSegmentDirectory,
  getSegmentPath,
  listSnapshotNames,
  readManifest,
  type SnapshotName,
} from './snapshotFiles';

export const SNAPSHOT_RETENTION_DAYS = 5;

/** Keeps the newest of `snapshots` and, of the others, the last one of each recent day. */
function selectRetainedSnapshots(snapshots: readonly SnapshotName[]): SnapshotName[] {
  const olderSnapshotsByDay = groupBy(snapshots.slice(1), (snapshot) =>
    startOfDay(snapshot.createdAt).getTime(),
  );
  const dailySnapshots = [...olderSnapshotsByDay.values()].flatMap((group) => group.slice(0, 1));
  return [...snapshots.slice(0, 1), ...dailySnapshots.slice(0, SNAPSHOT_RETENTION_DAYS)];
}

async function listPaths(files: FileStore, directory: string): Promise<string[]> {
  return (await files.listNames(directory)).map((name) => `${directory}/${name}`);
}

/** Removes the snapshots that are not retained, then the files that no snapshot references. */
export async function pruneSnapshots(services: Services, worldId: string): Promise<void> {
  const files = services.documentFiles;
  const yieldPoint = createYieldPoint();

  async function removeOtherFiles(
    directory: string,
    keptPaths: ReadonlySet<string>,
  ): Promise<void> {
    for (const path of await listPaths(files, directory)) {
      if (!keptPaths.has(path)) {
        await files.remove(path);
        await yieldPoint();
      }
    }
  }

  const retainedSnapshots = selectRetainedSnapshots(await listSnapshotNames(files, worldId));
  const manifestPaths = retainedSnapshots.map(({ id }) => getManifestPath(worldId, id));
  await removeOtherFiles(getManifestDirectory(worldId), new Set(manifestPaths));

  const segmentPaths = new Set<string>();
  for (const { id } of retainedSnapshots) {
    const { segmentSizes } = await readManifest(files, worldId, id);
    Object.keys(segmentSizes).forEach((key) => segmentPaths.add(getSegmentPath(worldId, key)));
    await yieldPoint();
  }
  await removeOtherFiles(getSegmentDirectory(worldId), segmentPaths);
}
