import { memoizeByReference } from '../memoize';
import { sortByNameInSteps } from '../nameOrder';
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { memoizeSteps, runSteps } from '../steps';
import { indexRelabelledEntriesInSteps } from './renamedMentions';
import { getSearchKey, splitQuery, type SearchKey } from './searchKeys';

/** From the best match to the worst. */
const MATCH_KINDS = [
  'wholeName',
  'nameStart',
  'nameWord',
  'insideName',
  'alias',
  'partlyName',
  'details',
  'notes',
] as const;

type MatchKind = (typeof MATCH_KINDS)[number];

export const sortEntriesInSteps = memoizeSteps(sortByNameInSteps);

export function sortEntriesByName<Value extends Entry>(
  entries: readonly Value[],
): readonly Value[] {
  return runSteps(sortEntriesInSteps(entries));
}

/** In the same `world`, a query that extends `foldedQuery` can match only `matches`. */
interface LastSearch<Value> {
  world?: World;
  foldedQuery: string;
  matches: readonly Value[];
}

const getLastSearch = memoizeByReference(
  <Value extends Entry>(entries: readonly Value[]): LastSearch<Value> => ({
    foldedQuery: '',
    matches: sortEntriesByName(entries),
  }),
);

function classifyNameMatch(name: string, words: readonly string[], firstIndex: number): MatchKind {
  if (firstIndex === 0) {
    return name === words.join(' ') ? 'wholeName' : 'nameStart';
  }
  return name[firstIndex - 1] === ' ' ? 'nameWord' : 'insideName';
}

/** Returns null unless `key` contains all of `words`. */
function classifyMatch(key: SearchKey, words: readonly string[]): MatchKind | null {
  let firstIndex = Infinity;
  let lastIndex = 0;
  for (const word of words) {
    const index = key.text.indexOf(word);
    if (index === -1) {
      return null;
    }
    firstIndex = Math.min(firstIndex, index);
    lastIndex = Math.max(lastIndex, index);
  }
  if (lastIndex < key.name.length) {
    return classifyNameMatch(key.name, words, firstIndex);
  }
  if (lastIndex < key.detailsIndex) {
    return 'alias';
  }
  if (firstIndex < key.name.length) {
    return 'partlyName';
  }
  return lastIndex < key.notesIndex ? 'details' : 'notes';
}

/**
 * Returns the `entries` that contain every word of `query`, best match first and then by name.
 * A blank `query` matches all. The name order is cached by the identity of `entries`, so filter
 * the result rather than the argument. With `world`, a mention matches the current name of its
 * target rather than its stored label.
 */
export function searchEntries<Value extends Entry>(
  entries: readonly Value[],
  query: string,
  world?: World,
): readonly Value[] {
  const sortedEntries = sortEntriesByName(entries);
  const words = splitQuery(query);
  if (words.length === 0) {
    return sortedEntries;
  }
  const foldedQuery = words.join(' ');
  const lastSearch = getLastSearch(entries);
  const relabelledEntries = world && runSteps(indexRelabelledEntriesInSteps(world));
  const candidates =
    lastSearch.world === world && foldedQuery.startsWith(lastSearch.foldedQuery)
      ? lastSearch.matches
      : sortedEntries;

  const matchesByKind = new Map<MatchKind, Value[]>(MATCH_KINDS.map((kind) => [kind, []]));
  const matches: Value[] = [];
  candidates.forEach((entry) => {
    const kind = classifyMatch(getSearchKey(relabelledEntries?.get(entry) ?? entry), words);
    if (kind !== null) {
      matchesByKind.get(kind)?.push(entry);
      matches.push(entry);
    }
  });
  Object.assign(lastSearch, { world, foldedQuery, matches });
  return [...matchesByKind.values()].flat();
}

/** Returns whether the name of `entry` contains every word of `query`. */
export function isNameMatch(entry: Entry, query: string): boolean {
  const { name } = getSearchKey(entry);
  return splitQuery(query).every((word) => name.includes(word));
}
