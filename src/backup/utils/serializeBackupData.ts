import { mapImagePaths } from '../../domain/imagePaths';
import { COLLECTION_NAMES, type World } from '../../domain/schemas/worldSchemas';
import { toWorldDocument } from '../../domain/worldDocument';
import { toArchiveImagePath } from './backupFormat';

const EXPORTED_COLLECTION_NAMES = COLLECTION_NAMES.filter((name) => name !== 'trashRecords');

export function countExportedRecords(world: World): number {
  return EXPORTED_COLLECTION_NAMES.reduce((count, name) => count + world[name].length, 0);
}

/** Yields the text of data.json in parts, with one record on each line. */
export function* serializeBackupData(world: World, onRecord?: () => void): Generator<string> {
  const document = toWorldDocument(mapImagePaths(world, toArchiveImagePath));
  yield `{"schemaVersion":${document.schemaVersion},\n"world":${JSON.stringify(document.world)}`;
  for (const name of EXPORTED_COLLECTION_NAMES) {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for (const record of document[name]) {
      yield separator + JSON.stringify(record);
      separator = ',\n';
      onRecord?.();
    }
    yield ']';
  }
  yield '}\n';
}
