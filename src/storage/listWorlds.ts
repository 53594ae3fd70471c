import type { Services } from '../services/services';
import { listMarkedWorldIds } from './pendingOperations';
import { inspectRoot } from './segments/inspectRoot';
import { listSnapshots } from './snapshots/readSnapshots';
import { listRootWorldIds, SNAPSHOTS_DIRECTORY } from './storageLayout';
import { createIndexRow, readIndex, writeIndex, type IndexRow } from './worldIndex';
import type { WorldSummary } from './worldRepositoryTypes';

/** Describes a world that has neither a readable root nor an index row. */
async function rebuildIndexRow(services: Services, worldId: string): Promise<IndexRow> {
  const [newestSnapshot] = await listSnapshots(services, worldId);
  if (newestSnapshot) {
    return createIndexRow(newestSnapshot.world, newestSnapshot.entryCounts);
  }
  return {
    id: worldId,
    name: 'Unknown world',
    coverImagePath: null,
    updatedAt: 0,
    entryCounts: { character: 0, organisation: 0, item: 0, event: 0, location: 0 },
  };
}

/**
 * Lists each world that has a root, an index row or a snapshot, and repairs the index. A readable
 * root takes precedence over its row, because a process can end between a commit and its index write.
 */
export async function listWorlds(services: Services): Promise<WorldSummary[]> {
  const keys = await services.keyValueStore.getAllKeys();
  const storedKeys = new Set(keys);
  const indexRows = await readIndex(services);
  const worldIds = new Set([
    ...indexRows.map((row) => row.id),
    ...listRootWorldIds(keys),
    ...(await services.documentFiles.listNames(SNAPSHOTS_DIRECTORY)),
  ]);
  for (const worldId of await listMarkedWorldIds(services)) {
    worldIds.delete(worldId);
  }

  const rows: IndexRow[] = [];
  const summaries: WorldSummary[] = [];
  for (const worldId of worldIds) {
    const { header, loadFailure } = await inspectRoot(services, worldId, storedKeys);
    const row = header
      ? createIndexRow(header.world, header.entryCounts)
      : (indexRows.find(({ id }) => id === worldId) ?? (await rebuildIndexRow(services, worldId)));
    rows.push(row);
    summaries.push({ ...row, loadFailure });
  }

  if (JSON.stringify(rows) !== JSON.stringify(indexRows)) {
    await writeIndex(services, rows).catch(services.logError);
  }
  return summaries.sort((first, second) => second.updatedAt - first.updatedAt);
}
