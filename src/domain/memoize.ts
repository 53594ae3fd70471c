/**
 * Caches `compute` by the identity of its argument. Worlds, collections and records are immutable,
 * so a cached result is valid for as long as its argument is reachable.
 */
export function memoizeByReference<Source extends object, Result extends NonNullable<unknown>>(
  compute: (source: Source) => Result,
): (source: Source) => Result {
  const cache = new WeakMap<Source, Result>();
  return (source) => {
    let result = cache.get(source);
    if (result === undefined) {
      result = compute(source);
      cache.set(source, result);
    }
    return result;
  };
}
