import { memoizeByReference } from '../memoize';

/**
 * Returns a function that lists the records of a collection for which `listIds` includes an id.
 * It indexes each collection once, so a lookup for every entry of a world takes linear time.
 */
export function createIdLookup<Value>(
  listIds: (record: Value) => readonly string[],
): (records: readonly Value[], id: string) => Value[] {
  const indexRecords = memoizeByReference((records: readonly Value[]) => {
    const recordsById = new Map<string, Value[]>();
    for (const record of records) {
      for (const id of listIds(record)) {
        const group = recordsById.get(id);
        if (!group) {
          recordsById.set(id, [record]);
        } else if (group.at(-1) !== record) {
          group.push(record);
        }
      }
    }
    return recordsById;
  });
  return (records, id) => [...(indexRecords(records).get(id) ?? [])];
}
