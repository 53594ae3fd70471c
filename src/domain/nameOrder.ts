import { groupBy } from './groupBy';
import { memoizeByReference } from './memoize';
import { visitChunks, type Steps } from './steps';
import { compareText, foldText } from './text';

const PADDED_NUMBER_LENGTH = 12;

interface NamedRecord {
  name: string;
}

/** Returns a key under which "Earl 2" precedes "Earl 10" and "É" sorts with "E". */
const getNameSortKey = memoizeByReference((record: NamedRecord): string =>
  foldText(record.name).replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0')),
);

export function compareByName(first: NamedRecord, second: NamedRecord): number {
  return (
    compareText(getNameSortKey(first), getNameSortKey(second)) ||
    compareText(first.name, second.name)
  );
}

/** Gives equal names an order that does not depend on the order of their collection. */
export function compareByNameAndId(
  first: NamedRecord & { id: string },
  second: NamedRecord & { id: string },
): number {
  return compareByName(first, second) || compareText(first.id, second.id);
}

/** Has the order of `compareByName`, but is faster: the sort of the keys calls no comparator. */
export function* sortByNameInSteps<Value extends NamedRecord>(
  records: readonly Value[],
): Steps<readonly Value[]> {
  yield* visitChunks(records, (chunk) => chunk.forEach(getNameSortKey));
  const recordsByKey = groupBy(records, getNameSortKey);
  yield;
  const sortedRecords: Value[] = [];
  yield* visitChunks([...recordsByKey.keys()].sort(), (keys) => {
    for (const key of keys) {
      recordsByKey
        .get(key)
        ?.sort(compareByName)
        .forEach((record) => sortedRecords.push(record));
    }
  });
  return sortedRecords;
}
