import type { EntryType } from './schemas/entrySchemas';
import type { TrashRecord } from './schemas/trashSchemas';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordByCollection,
  type World,
} from './schemas/worldSchemas';

/** The fields of a world that can hold an image path. */
type ImageOwnerName = 'coverImagePath' | `${EntryType}s` | 'maps' | 'trashRecords';

/** Returns the image path of an entry or map, whether live or in the trash. */
export function getRecordImagePath(record: RecordByCollection[CollectionName]): string | null {
  const subject = 'record' in record ? record.record : record;
  return 'imagePath' in subject ? subject.imagePath : null;
}

/** Returns each distinct image path of the cover, entries, maps and trash of `world`. */
export function listImagePaths(world: World): string[] {
  const imagePaths = new Set([world.coverImagePath]);
  for (const collectionName of COLLECTION_NAMES) {
    world[collectionName].forEach((record) => imagePaths.add(getRecordImagePath(record)));
  }
  return [...imagePaths].filter((imagePath) => imagePath !== null);
}

/** Omits the images that only the trash references. */
export function listLiveImagePaths(world: World): string[] {
  return listImagePaths({ ...world, trashRecords: [] });
}

/** Replaces each path that `listImagePaths` returns with the result of `mapPath`. */
export function mapImagePaths(world: World, mapPath: (imagePath: string) => string): World {
  function mapRecord<Subject extends { imagePath: string | null }>(record: Subject): Subject {
    return record.imagePath === null ? record : { ...record, imagePath: mapPath(record.imagePath) };
  }

  function mapTrashRecord(trashRecord: TrashRecord): TrashRecord {
    switch (trashRecord.kind) {
      case 'entry':
        return { ...trashRecord, record: mapRecord(trashRecord.record) };
      case 'map':
        return { ...trashRecord, record: mapRecord(trashRecord.record) };
      default:
        return trashRecord;
    }
  }

  const mappedFields: Pick<World, ImageOwnerName> = {
    coverImagePath: world.coverImagePath === null ? null : mapPath(world.coverImagePath),
    characters: world.characters.map(mapRecord),
    organisations: world.organisations.map(mapRecord),
    items: world.items.map(mapRecord),
    events: world.events.map(mapRecord),
    locations: world.locations.map(mapRecord),
    maps: world.maps.map(mapRecord),
    trashRecords: world.trashRecords.map(mapTrashRecord),
  };
  return { ...world, ...mappedFields };
}

export function getImageDirectory(worldId: string): string {
  return `images/${worldId}`;
}

export function createImagePath(worldId: string, fileId: string, extension: 'jpg' | 'png'): string {
  return `${getImageDirectory(worldId)}/${fileId}.${extension}`;
}

const FILE_NAME_PATTERN = /^[\w-][\w.-]*$/;

/** Returns whether `imagePath` names a file directly inside the image directory of `worldId`. */
export function isWorldImagePath(worldId: string, imagePath: string): boolean {
  const prefix = `${getImageDirectory(worldId)}/`;
  return imagePath.startsWith(prefix) && FILE_NAME_PATTERN.test(imagePath.slice(prefix.length));
}
