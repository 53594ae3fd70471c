import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { listEntries } from '../../domain/queries/entryQueries';
import type { Entry, EntryType } from '../../domain/schemas/entrySchemas';
import { IconButton } from '../../shared/components/IconButton';
import { LoadingState } from '../../shared/components/LoadingState';
import { EntryTypeSheet } from '../../shared/entries/EntryTypeSheet';
import { useEntrySearch } from '../../shared/entries/useEntrySearch';
import { SearchField } from '../../shared/forms/SearchField';
import { MenuButton } from '../../shared/layout/MenuButton';
import { PageBlock } from '../../shared/layout/PageBlock';
import { Screen } from '../../shared/layout/Screen';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { RecentlyOpened } from '../components/RecentlyOpened';
import { SearchResults } from '../components/SearchResults';
import { useSearchFocus } from '../hooks/useSearchFocus';

export function SearchScreen(): ReactElement {
  const world = useWorld();
  const navigation = useAppNavigation();
  const showOverlay = useOverlay();
  const { inputRef, releaseFocus } = useSearchFocus();
  const [query, setQuery] = useState('');
  const { matches, searchedQuery, isIndexing } = useEntrySearch(listEntries(world), query);

  function openEntry(entry: Entry): void {
    releaseFocus();
    navigation.push('EntryDetail', { entryId: entry.id });
  }

  function openEditor(type: EntryType): void {
    releaseFocus();
    navigation.push('EntryEditor', { type, initialName: searchedQuery });
  }

  function showTypeSheet(): void {
    const title = searchedQuery === '' ? 'Add to this world' : `Create “${searchedQuery}”`;
    showOverlay(<EntryTypeSheet title={title} onSelect={openEditor} />);
  }

  return (
    <Screen
      title="Search"
      left={<MenuButton />}
      right={<IconButton icon={Plus} label="New entry" onPress={showTypeSheet} />}
    >
      <PageBlock>
        <SearchField
          ref={inputRef}
          placeholder="Search this world"
          autoCapitalize="words"
          selectTextOnFocus
          value={query}
          onChangeText={setQuery}
        />
      </PageBlock>
      {searchedQuery === '' && <RecentlyOpened onOpen={openEntry} />}
      {isIndexing && <LoadingState label="Searching…" />}
      {searchedQuery !== '' && !isIndexing && (
        <SearchResults
          query={searchedQuery}
          matches={matches}
          onOpen={openEntry}
          onCreate={showTypeSheet}
        />
      )}
    </Screen>
  );
}
