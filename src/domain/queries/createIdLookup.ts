import { memoizeSteps, runSteps, visitChunks, type Steps } from '../steps';

interface IdLookup<Value> {
  /** Returns the `records` for which `listIds` includes `id`. */
  listRecords: (records: readonly Value[], id: string) => Value[];
  /** Builds in advance the index that the first `listRecords` would build in one block. */
  indexInSteps: (records: readonly Value[]) => Steps<unknown>;
}

/** A lookup indexes each collection once, so calling it for every entry takes linear time. */
export function createIdLookup<Value>(
  listIds: (record: Value) => readonly string[],
): IdLookup<Value> {
  const indexInSteps = memoizeSteps(function* (records: readonly Value[]) {
    const recordsById = new Map<string, Value[]>();

    function addRecord(record: Value): void {
      for (const id of listIds(record)) {
        const group = recordsById.get(id);
        if (!group) {
          recordsById.set(id, [record]);
        } else if (group.at(-1) !== record) {
          group.push(record);
        }
      }
    }

    yield* visitChunks(records, (chunk) => chunk.forEach(addRecord));
    return recordsById;
  });
  return {
    listRecords: (records, id) => [...(runSteps(indexInSteps(records)).get(id) ?? [])],
    indexInSteps,
  };
}
