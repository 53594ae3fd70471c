import { compareByName } from './nameOrder';
import { toMatchKey } from './text';

export interface TextCount {
  /** The most used spelling. */
  name: string;
  count: number;
}

function compareByCount(first: TextCount, second: TextCount): number {
  return second.count - first.count || compareByName(first, second);
}

/** Counts `texts`, ignoring case. The result is ordered by count, highest first, then by name. */
export function countTexts(texts: readonly string[]): TextCount[] {
  // Exact spellings are counted first, so that `toMatchKey` runs once per distinct text.
  const countsBySpelling = new Map<string, number>();
  texts.forEach((text) => countsBySpelling.set(text, (countsBySpelling.get(text) ?? 0) + 1));
  const spellings = [...countsBySpelling].map(([name, count]) => ({ name, count }));

  const countsByKey = new Map<string, TextCount>();
  for (const { name, count } of spellings.sort(compareByCount)) {
    const key = toMatchKey(name);
    const total = countsByKey.get(key) ?? { name, count: 0 };
    countsByKey.set(key, { name: total.name, count: total.count + count });
  }
  return [...countsByKey.values()].sort(compareByCount);
}

/** Keeps the first of each group of `texts` that differ only in case or surrounding whitespace. */
export function removeDuplicateTexts(texts: readonly string[]): string[] {
  const keys = texts.map(toMatchKey);
  return texts.filter((text, index) => keys.indexOf(toMatchKey(text)) === index);
}
