import { countTexts, type TextCount } from '../countTexts';
import { memoizeByReference } from '../memoize';
import { listEntries } from '../queries/entryQueries';
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { foldText, toMatchKey } from '../text';

/** Returns the tags of `entries`, most used first. Tags that differ only in case are one tag. */
export const listTags = memoizeByReference((entries: readonly Entry[]): readonly TextCount[] =>
  countTexts(entries.flatMap((entry) => entry.tags)),
);

export function listWorldTags(world: World): readonly TextCount[] {
  return listTags(listEntries(world));
}

/** Returns the `tags` whose names contain `query`. */
export function searchTags(tags: readonly TextCount[], query: string): TextCount[] {
  const foldedQuery = foldText(query.trim());
  return tags.filter(({ name }) => foldText(name).includes(foldedQuery));
}

const listTagKeys = memoizeByReference((tags: readonly string[]) => tags.map(toMatchKey));

/** Returns a predicate for the entries that have any of `tags`. With no `tags`, all entries match. */
export function createTagMatcher(tags: readonly string[]): (entry: Entry) => boolean {
  const tagKeys = new Set(tags.map(toMatchKey));
  return (entry) => tagKeys.size === 0 || listTagKeys(entry.tags).some((key) => tagKeys.has(key));
}
