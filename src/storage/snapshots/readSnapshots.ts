import { createYieldPoint } from '../../domain/longTask';
import type { World } from '../../domain/schemas/worldSchemas';
import type { Services } from '../../services/services';
import { parseStoredWorld } from '../segments/readWorld';
import { parseRootHeader } from '../segments/rootHeader';
import type { SnapshotSummary } from '../worldRepositoryTypes';
import { getSegmentPath, listSnapshotNames, readManifest } from './snapshotFiles';

/** Loads a snapshot with the same validation as a stored world. Rejects if it is invalid. */
export async function readSnapshot(
  { documentFiles }: Services,
  worldId: string,
  snapshotId: string,
  yieldPoint = createYieldPoint(),
): Promise<World> {
  const { rootText } = await readManifest(documentFiles, worldId, snapshotId);
  const { world } = await parseStoredWorld(
    worldId,
    rootText,
    (segmentKey) => documentFiles.readText(getSegmentPath(worldId, segmentKey)),
    yieldPoint,
  );
  return world;
}

/** Returns the snapshots whose manifest is readable, newest first. It reads no segment file. */
export async function listSnapshots(
  services: Services,
  worldId: string,
): Promise<SnapshotSummary[]> {
  const summaries: SnapshotSummary[] = [];
  for (const { id, createdAt } of await listSnapshotNames(services.documentFiles, worldId)) {
    try {
      const { rootText } = await readManifest(services.documentFiles, worldId, id);
      const { world, entryCounts } = parseRootHeader(rootText);
      summaries.push({ id, createdAt, world, entryCounts });
    } catch (error) {
      services.logError(error);
    }
  }
  return summaries;
}

export async function findValidSnapshot(
  services: Services,
  worldId: string,
): Promise<SnapshotSummary | null> {
  for (const summary of await listSnapshots(services, worldId)) {
    try {
      await readSnapshot(services, worldId, summary.id);
      return summary;
    } catch (error) {
      services.logError(error);
    }
  }
  return null;
}
