import { memoizeByReference } from './memoize';
import { compareText, foldText } from './text';

const PADDED_NUMBER_LENGTH = 12;

interface NamedRecord {
  name: string;
}

/** Returns a key under which "Earl 2" precedes "Earl 10" and "É" sorts with "E". */
export const getNameSortKey = memoizeByReference((record: NamedRecord): string =>
  foldText(record.name).replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0')),
);

export function compareByName(first: NamedRecord, second: NamedRecord): number {
  return (
    compareText(getNameSortKey(first), getNameSortKey(second)) ||
    compareText(first.name, second.name)
  );
}
