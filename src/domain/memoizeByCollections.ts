import type { CollectionName, World } from './schemas/worldSchemas';

/**
 * Caches `compute` until one of the collections in `collectionNames` changes, so a save to another
 * collection costs nothing. `compute` must read no other part of the world.
 */
export function memoizeByCollections<Result>(
  collectionNames: readonly [CollectionName, ...CollectionName[]],
  compute: (world: World) => Result,
): (world: World) => Result {
  const cache = new WeakMap<object, { collections: object[]; result: Result }>();
  return (world) => {
    const cacheKey = world[collectionNames[0]];
    const collections = collectionNames.map((collectionName) => world[collectionName]);
    const cached = cache.get(cacheKey);
    if (cached?.collections.every((collection, index) => collection === collections[index])) {
      return cached.result;
    }
    const result = compute(world);
    cache.set(cacheKey, { collections, result });
    return result;
  };
}
