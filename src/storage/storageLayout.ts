export const INDEX_KEY = 'worlds:index';

/** Each of these directories has one child per world, named by the world's id. */
export const SNAPSHOTS_DIRECTORY = 'snapshots';
export const DRAFTS_DIRECTORY = 'drafts';
export const DAMAGED_DATA_DIRECTORY = 'damaged';
export const MARKERS_DIRECTORY = 'pending';

const ROOT_KEY_PATTERN = /^world:([^:]+)$/;
/** iOS replaces a value atomically only while it stays longer than 1,024 UTF-16 units. */
const MIN_ATOMIC_VALUE_LENGTH = 1025;

export function getRootKey(worldId: string): string {
  return `world:${worldId}`;
}

export function getSegmentKey(worldId: string, segmentId: string): string {
  return `${getRootKey(worldId)}:segment:${segmentId}`;
}

export function filterSegmentKeys(keys: readonly string[], worldId: string): string[] {
  const prefix = getSegmentKey(worldId, '');
  return keys.filter((key) => key.startsWith(prefix));
}

/** Returns the world id of each root key in `keys`. */
export function listRootWorldIds(keys: readonly string[]): string[] {
  return keys.flatMap((key) => ROOT_KEY_PATTERN.exec(key)?.[1] ?? []);
}

/** Returns the name of the file that holds a copy of the root or segment `key`. */
export function getCopyFileName(key: string): string {
  return `${key.slice(key.lastIndexOf(':') + 1)}.json`;
}

/** Pads the JSON of a key that is overwritten in place. */
export function padValue(json: string): string {
  return json.padEnd(MIN_ATOMIC_VALUE_LENGTH);
}
