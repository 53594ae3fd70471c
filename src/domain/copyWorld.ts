import { createImagePath, mapImagePaths } from './imagePaths';
import type { Entry } from './schemas/entrySchemas';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordByCollection,
  type World,
  type WorldCollections,
} from './schemas/worldSchemas';
import { mapInSteps, runSteps, visitChunks, type Steps } from './steps';

export interface WorldCopy {
  world: World;
  /** Maps each image path of the source to its path in the copy. The caller copies the files. */
  imagePathMapping: ReadonlyMap<string, string>;
}

function* createIdMapping(world: World, createId: () => string): Steps<Map<string, string>> {
  const idMapping = new Map<string, string>();
  for (const collectionName of COLLECTION_NAMES) {
    yield* visitChunks<RecordByCollection[CollectionName]>(world[collectionName], (records) => {
      for (const record of records) {
        if ('id' in record) {
          idMapping.set(record.id, createId());
        }
      }
    });
  }
  return idMapping;
}

function* replaceIds(source: World, createId: () => string): Steps<World> {
  const worldId = createId();
  const idMapping = yield* createIdMapping(source, createId);

  function mapId(id: string): string {
    const newId = idMapping.get(id);
    if (newId === undefined) {
      throw new Error(`world ${source.id} has no record with id ${id}`);
    }
    return newId;
  }

  function copyRecord<Source extends { id: string; worldId: string }>(record: Source): Source {
    return { ...record, id: mapId(record.id), worldId };
  }

  function copyEntry<Source extends Entry>(entry: Source): Source {
    return {
      ...copyRecord(entry),
      locationId: entry.locationId === null ? null : mapId(entry.locationId),
      customFields: entry.customFields.map((field) => ({ ...field, id: createId() })),
      mentions: entry.mentions
        .filter((mention) => idMapping.has(mention.entryId))
        .map((mention) => ({ ...mention, entryId: mapId(mention.entryId) })),
    };
  }

  const collections: WorldCollections = {
    characters: yield* mapInSteps(source.characters, copyEntry),
    organisations: yield* mapInSteps(source.organisations, copyEntry),
    items: yield* mapInSteps(source.items, copyEntry),
    events: yield* mapInSteps(source.events, copyEntry),
    locations: yield* mapInSteps(source.locations, (location) => ({
      ...copyEntry(location),
      mapId: location.mapId === null ? null : mapId(location.mapId),
    })),
    memberships: yield* mapInSteps(source.memberships, (membership) => ({
      ...copyRecord(membership),
      organisationId: mapId(membership.organisationId),
      characterId: mapId(membership.characterId),
    })),
    links: yield* mapInSteps(source.links, (link) => ({
      ...copyRecord(link),
      fromId: mapId(link.fromId),
      toId: mapId(link.toId),
    })),
    relationships: yield* mapInSteps(source.relationships, (relationship) => ({
      ...copyRecord(relationship),
      sourceCharacterId: mapId(relationship.sourceCharacterId),
      targetCharacterId: mapId(relationship.targetCharacterId),
    })),
    chartPositions: yield* mapInSteps(source.chartPositions, (position) => ({
      ...position,
      worldId,
      characterId: mapId(position.characterId),
    })),
    maps: source.maps.map(copyRecord),
    pins: yield* mapInSteps(source.pins, (pin) => ({
      ...pin,
      id: mapId(pin.id),
      mapId: mapId(pin.mapId),
      entityId: mapId(pin.entityId),
    })),
    eras: source.eras.map(copyRecord),
    intendedFindings: source.intendedFindings
      .filter((finding) => finding.recordIds.every((recordId) => idMapping.has(recordId)))
      .map((finding) => ({ ...copyRecord(finding), recordIds: finding.recordIds.map(mapId) })),
    trashRecords: [],
  };
  return { ...source, ...collections, id: worldId };
}

/**
 * Returns a world that shares no id and no image path with the valid world `source`. The trash is
 * omitted, and so is each weak reference to a record that does not exist.
 */
export function* copyWorldInSteps(source: World, createId: () => string): Steps<WorldCopy> {
  const worldWithNewIds = yield* replaceIds(source, createId);
  const imagePathMapping = new Map<string, string>();
  const world = mapImagePaths(worldWithNewIds, (sourcePath) => {
    const extension = sourcePath.toLowerCase().endsWith('.png') ? 'png' : 'jpg';
    const targetPath =
      imagePathMapping.get(sourcePath) ??
      createImagePath(worldWithNewIds.id, createId(), extension);
    imagePathMapping.set(sourcePath, targetPath);
    return targetPath;
  });
  return { world, imagePathMapping };
}

export function copyWorld(source: World, createId: () => string): WorldCopy {
  return runSteps(copyWorldInSteps(source, createId));
}
