import type { YieldPoint } from './longTask';

const VALUES_PER_STEP = 250;

/**
 * A computation that pauses between short steps. It is written once, and its caller chooses between
 * `runSteps` and `runStepsInSlices`.
 */
export type Steps<Result = void> = Generator<void, Result, void>;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

export async function runStepsInSlices<Result>(
  steps: Steps<Result>,
  yieldPoint: YieldPoint,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await yieldPoint();
    step = steps.next();
  }
  return step.value;
}

/** Calls `visitChunk` once per step. `startIndex` is the index of `chunk` in `values`. */
export function* visitChunks<Value>(
  values: readonly Value[],
  visitChunk: (chunk: Value[], startIndex: number) => void,
): Steps {
  for (let startIndex = 0; startIndex < values.length; startIndex += VALUES_PER_STEP) {
    visitChunk(values.slice(startIndex, startIndex + VALUES_PER_STEP), startIndex);
    yield;
  }
}

export function* mapInSteps<Value, Result>(
  values: readonly Value[],
  mapValue: (value: Value) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  yield* visitChunks(values, (chunk) => results.push(...chunk.map(mapValue)));
  return results;
}

/** Like `memoizeByReference`, for steps. A run that is abandoned caches nothing. */
export function memoizeSteps<Source extends object, Result extends object>(
  computeInSteps: (source: Source) => Steps<Result>,
): (source: Source) => Steps<Result> {
  const cache = new WeakMap<Source, Result>();
  return function* (source) {
    const result = cache.get(source) ?? (yield* computeInSteps(source));
    cache.set(source, result);
    return result;
  };
}
