import { memoizeByReference } from '../../domain/memoize';
import type { Entry, EntryCategory } from '../../domain/schemas/entrySchemas';
import { createTagMatcher } from '../../domain/tags/tagQueries';

export interface ListOptions {
  sortOrder: 'name' | 'lastEdited';
  category: EntryCategory | null;
  tags: readonly string[];
}

export const DEFAULT_LIST_OPTIONS: ListOptions = { sortOrder: 'name', category: null, tags: [] };

const sortByLastEdited = memoizeByReference((entries: readonly Entry[]): readonly Entry[] =>
  [...entries].sort((first, second) => second.updatedAt - first.updatedAt),
);

export function hasFilters({ category, tags }: ListOptions): boolean {
  return category !== null || tags.length > 0;
}

/** `matches` come from `searchEntries`, whose order is kept for the sort order "name". */
export function applyListOptions(
  matches: readonly Entry[],
  options: ListOptions,
): readonly Entry[] {
  const { sortOrder, category, tags } = options;
  const sortedEntries = sortOrder === 'lastEdited' ? sortByLastEdited(matches) : matches;
  if (!hasFilters(options)) {
    return sortedEntries;
  }
  return sortedEntries
    .filter((entry) => category === null || ('category' in entry && entry.category === category))
    .filter(createTagMatcher(tags));
}
