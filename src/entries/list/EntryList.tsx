import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ENTRY_TYPE_DEFINITIONS, getCategoryLabel } from '../../domain/entryTypes';
import { formatEntryYears } from '../../domain/entryYears';
import type { Entry, EntryType } from '../../domain/schemas/entrySchemas';
import { formatCount } from '../../domain/text';
import { FloatingAddButton } from '../../shared/components/FloatingAddButton';
import { LoadingState } from '../../shared/components/LoadingState';
import { TextButton } from '../../shared/components/TextButton';
import { CreateEntryButton } from '../../shared/entries/CreateEntryButton';
import { EntryCard } from '../../shared/entries/EntryCard';
import { NoMatches } from '../../shared/entries/NoMatches';
import { useEntrySearch } from '../../shared/entries/useEntrySearch';
import { SearchField } from '../../shared/forms/SearchField';
import { PageBlock } from '../../shared/layout/PageBlock';
import { VirtualGrid } from '../../shared/layout/VirtualGrid';
import { useAppNavigation } from '../../shared/state/appContext';
import { ListControls } from './ListControls';
import {
  applyListOptions,
  DEFAULT_LIST_OPTIONS,
  hasFilters,
  type ListOptions,
} from './listOptions';

interface EntryListProps {
  type: EntryType;
  entries: readonly Entry[];
}

function getCaption(entry: Entry): string {
  return entry.type === 'location' ? getCategoryLabel(entry) : formatEntryYears(entry);
}

export function EntryList({ type, entries }: EntryListProps): ReactElement {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [options, setOptions] = useState(DEFAULT_LIST_OPTIONS);
  const { matches, searchedQuery, isIndexing } = useEntrySearch(entries, query);
  const typeName = ENTRY_TYPE_DEFINITIONS[type].label.toLowerCase();

  function changeOptions(changes: Partial<ListOptions>): void {
    setOptions((currentOptions) => ({ ...currentOptions, ...changes }));
  }

  function openEntry(entry: Entry): void {
    Keyboard.dismiss();
    navigation.push('EntryDetail', { entryId: entry.id });
  }

  function createSearchedEntry(): void {
    navigation.push('EntryEditor', { type, initialName: searchedQuery });
  }

  return (
    <>
      <PageBlock>
        <SearchField
          placeholder={`Search ${formatCount(entries.length, typeName)}`}
          value={query}
          onChangeText={setQuery}
        />
      </PageBlock>
      <ListControls type={type} entries={entries} options={options} onChange={changeOptions} />
      {isIndexing ? (
        <LoadingState label="Searching…" />
      ) : (
        <VirtualGrid
          hasFloatingButton
          data={applyListOptions(matches, options)}
          scrollResetKey={JSON.stringify([searchedQuery, options])}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item: entry }) => (
            <EntryCard
              entry={entry}
              caption={getCaption(entry)}
              query={searchedQuery}
              onPress={() => openEntry(entry)}
            />
          )}
          ListEmptyComponent={
            hasFilters(options) ? (
              <NoMatches message={`No ${typeName} fits these filters.`}>
                <TextButton
                  label="Clear filters"
                  onPress={() => changeOptions({ category: null, tags: [] })}
                />
              </NoMatches>
            ) : (
              <NoMatches />
            )
          }
          ListFooterComponent={
            <CreateEntryButton name={searchedQuery} onPress={createSearchedEntry} />
          }
        />
      )}
      <FloatingAddButton
        label={`Add ${typeName}`}
        onPress={() => navigation.push('EntryEditor', { type })}
      />
    </>
  );
}
