import { useDeferredValue } from 'react';

import type { Entry } from '../../domain/schemas/entrySchemas';
import { searchEntries } from '../../domain/search/searchEntries';
import { warmSearchKeys } from '../../domain/search/searchKeys';
import { useBackgroundTask } from '../hooks/useBackgroundTask';
import { useWorld } from '../state/useWorld';

interface EntrySearch<Value> {
  matches: readonly Value[];
  /** The trimmed query that produced `matches`. It lags behind fast typing. */
  searchedQuery: string;
  /** True while a query waits for the index. `matches` is then empty. */
  isIndexing: boolean;
}

/** Searches `entries` without blocking the input or indexing a large world in one frame. */
export function useEntrySearch<Value extends Entry>(
  entries: readonly Value[],
  query: string,
): EntrySearch<Value> {
  const world = useWorld();
  const searchedQuery = useDeferredValue(query.trim());
  const isIndexed = useBackgroundTask(warmSearchKeys, entries);
  const isIndexing = !isIndexed && searchedQuery !== '';
  const matches = isIndexing ? [] : searchEntries(entries, searchedQuery, world);
  return { matches, searchedQuery, isIndexing };
}
