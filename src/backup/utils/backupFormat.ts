export const DATA_MEMBER_NAME = 'data.json';
/** In bytes. It is parsed as one string, and Hermes limits a string to about 268 million units. */
export const MAX_DATA_SIZE = 200_000_000;

/** Maps `images/<worldId>/<file>` to `images/<file>`. */
export function toArchiveImagePath(imagePath: string): string {
  return `images/${imagePath.slice(imagePath.lastIndexOf('/') + 1)}`;
}
