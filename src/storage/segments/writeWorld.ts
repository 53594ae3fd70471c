import { countEntries } from '../../domain/queries/entryQueries';
import type { World } from '../../domain/schemas/worldSchemas';
import { toWorldDocument } from '../../domain/worldDocument';
import type { Services } from '../../services/services';
import { getRootKey, getSegmentKey, padValue } from '../storageLayout';
import { assertImagePaths } from './assertImagePaths';
import { packRecords, type RecordPack } from './packRecords';
import { planSave } from './planSave';
import type { Segment, StoredWorld } from './storedWorld';

function serializeRoot(world: World, segments: readonly Segment[], rootPack: RecordPack): string {
  const { schemaVersion, world: details } = toWorldDocument(world);
  const headerMembers = JSON.stringify({
    schemaVersion,
    world: details,
    entryCounts: countEntries(world),
    segmentKeys: segments.map((segment) => segment.key),
  }).slice(1, -1);
  return padValue(`{${headerMembers},${rootPack.jsonMembers}}`);
}

/** A segment that cannot be removed is an orphan, which the next launch removes. */
async function removeSegments(services: Services, segments: readonly Segment[]): Promise<void> {
  for (const { key } of segments) {
    await services.keyValueStore.removeItem(key).catch(services.logError);
  }
}

/**
 * Commits `world` over `previous`: writes the new segments, replaces the root, then removes the
 * replaced segments. If it rejects, `previous` is still the stored world.
 */
export async function writeWorld(
  services: Services,
  previous: StoredWorld | null,
  world: World,
): Promise<StoredWorld> {
  const { keyValueStore } = services;
  const { keptSegments, replacedSegments, pendingRecords } = planSave(previous, world);
  assertImagePaths(world, pendingRecords);

  const newSegments: Segment[] = [];
  let rootPack: RecordPack;
  try {
    rootPack = await packRecords(pendingRecords, async ({ records, jsonMembers }) => {
      const key = getSegmentKey(world.id, services.createId());
      newSegments.push({ key, records });
      await keyValueStore.setItem(key, `{${jsonMembers}}`);
    });
  } catch (error) {
    await removeSegments(services, newSegments);
    throw error;
  }

  const segments = [...keptSegments, ...newSegments];
  const rootText = serializeRoot(world, segments, rootPack);
  try {
    await keyValueStore.setItem(getRootKey(world.id), rootText);
  } catch (error) {
    // On iOS a rejected root can still take effect, so its segments stay until it is overwritten.
    if (previous !== null) {
      await keyValueStore
        .setItem(getRootKey(world.id), previous.rootText)
        .then(() => removeSegments(services, newSegments), services.logError);
    }
    throw error;
  }

  await removeSegments(services, replacedSegments);
  return { world, rootText, rootRecords: rootPack.records, segments };
}
