import * as z from 'zod';

import { countEntries, type EntryCounts } from '../domain/queries/entryQueries';
import { worldDetailsSchema, type World, type WorldDetails } from '../domain/schemas/worldSchemas';
import type { Services } from '../services/services';
import { entryCountsSchema } from './segments/rootHeader';
import { INDEX_KEY, padValue } from './storageLayout';

const indexRowSchema = worldDetailsSchema
  .pick({ id: true, name: true, coverImagePath: true, updatedAt: true })
  .extend({ entryCounts: entryCountsSchema });

export type IndexRow = z.infer<typeof indexRowSchema>;

export function createIndexRow(details: WorldDetails, entryCounts: EntryCounts): IndexRow {
  const { id, name, coverImagePath, updatedAt } = details;
  return { id, name, coverImagePath, updatedAt, entryCounts };
}

/** The index is derived data, so an unreadable one is logged and read as empty. */
export async function readIndex(services: Services): Promise<IndexRow[]> {
  try {
    const indexText = await services.keyValueStore.getItem(INDEX_KEY);
    return indexText === null ? [] : z.array(indexRowSchema).parse(JSON.parse(indexText));
  } catch (error) {
    services.logError(error);
    return [];
  }
}

export function writeIndex(services: Services, rows: readonly IndexRow[]): Promise<void> {
  return services.keyValueStore.setItem(INDEX_KEY, padValue(JSON.stringify(rows)));
}

export async function putIndexRow(services: Services, world: World): Promise<void> {
  const otherRows = (await readIndex(services)).filter((row) => row.id !== world.id);
  await writeIndex(services, [createIndexRow(world, countEntries(world)), ...otherRows]);
}

export async function removeIndexRow(services: Services, worldId: string): Promise<void> {
  const otherRows = (await readIndex(services)).filter((row) => row.id !== worldId);
  await writeIndex(services, otherRows);
}
