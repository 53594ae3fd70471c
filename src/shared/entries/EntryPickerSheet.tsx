import { useState, type ReactElement } from 'react';
import { Text } from 'react-native';

import { listEntries, listEntriesOfType } from '../../domain/queries/entryQueries';
import type { Entry, EntryByType, EntryType } from '../../domain/schemas/entrySchemas';
import { isNameMatch } from '../../domain/search/searchEntries';
import { Button } from '../components/Button';
import { LoadingState } from '../components/LoadingState';
import { SearchField } from '../forms/SearchField';
import { PageBlock } from '../layout/PageBlock';
import { VirtualList } from '../layout/VirtualList';
import { Sheet } from '../overlay/Sheet';
import { useCurrentOverlay, useOverlay } from '../overlay/useOverlay';
import { useWorld } from '../state/useWorld';
import { useTheme } from '../theme/useTheme';
import { CreateEntryButton } from './CreateEntryButton';
import { EntryRow } from './EntryRow';
import { EntryTypeSheet } from './EntryTypeSheet';
import { NoMatches } from './NoMatches';
import { useEntrySearch } from './useEntrySearch';
import { useQuickCreate } from './useQuickCreate';

/** In a longer list, typing is quicker than scrolling, so the search field takes the focus. */
const MAX_BROWSED_COUNT = 20;

interface EntryPickerSheetProps<Type extends EntryType> {
  title: string;
  types: readonly Type[];
  excludedIds?: readonly string[];
  /** Offers to save a new entry with the typed name. */
  canCreate?: boolean;
  isMultiple?: boolean;
  /** Called after the sheet closes. */
  onSelect: (entries: [EntryByType[Type], ...EntryByType[Type][]]) => void;
}

function listChoices<Type extends EntryType>(
  entries: readonly Entry[],
  types: readonly Type[],
  excludedIds: readonly string[] = [],
): EntryByType[Type][] {
  const typeSet = new Set<EntryType>(types);
  const excludedIdSet = new Set(excludedIds);
  return entries.filter(
    (entry): entry is EntryByType[Type] => typeSet.has(entry.type) && !excludedIdSet.has(entry.id),
  );
}

export function EntryPickerSheet<Type extends EntryType>({
  title,
  types,
  excludedIds,
  canCreate = true,
  isMultiple = false,
  onSelect,
}: EntryPickerSheetProps<Type>): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const showOverlay = useOverlay();
  const { close } = useCurrentOverlay();
  const [query, setQuery] = useState('');
  const [checkedEntries, setCheckedEntries] = useState<EntryByType[Type][]>([]);

  const onlyType = types.length === 1 ? types[0] : undefined;
  const entries = onlyType ? listEntriesOfType(world, onlyType) : listEntries(world);
  const { matches, searchedQuery, isIndexing } = useEntrySearch(entries, query);
  const choices = listChoices(matches, types, excludedIds);
  const checkedIds = new Set(checkedEntries.map((entry) => entry.id));
  const typedName = query.trim();

  function confirmSelection([firstEntry, ...otherEntries]: EntryByType[Type][]): void {
    close();
    if (firstEntry) {
      onSelect([firstEntry, ...otherEntries]);
    }
  }

  function chooseEntry(entry: EntryByType[Type]): void {
    if (!isMultiple) {
      confirmSelection([entry]);
    } else if (checkedIds.has(entry.id)) {
      setCheckedEntries((current) => current.filter(({ id }) => id !== entry.id));
    } else {
      setCheckedEntries((current) => [...current, entry]);
      if (choices.length === 1) {
        setQuery('');
      }
    }
  }

  const creation = useQuickCreate(typedName, (entry) => {
    setQuery('');
    listChoices([entry], types).forEach(chooseEntry);
  });

  function startCreation(): void {
    if (onlyType) {
      void creation.run(onlyType);
    } else {
      showOverlay(
        <EntryTypeSheet title={`Create “${typedName}”`} types={types} onSelect={creation.run} />,
      );
    }
  }

  const createButton = canCreate ? (
    <CreateEntryButton name={typedName} isBusy={creation.isPending} onPress={startCreation} />
  ) : null;
  // Matches in notes can be numerous, and must not hide the button when no name matches.
  const hasNameMatch = choices[0] !== undefined && isNameMatch(choices[0], searchedQuery);

  return (
    <Sheet
      title={title}
      isFullHeight
      actions={
        <>
          <Button label="Cancel" onPress={close} />
          {isMultiple && (
            <Button
              label={checkedIds.size > 0 ? `Done · ${checkedIds.size}` : 'Done'}
              accessibleName="Done"
              variant="primary"
              isDisabled={creation.isPending}
              onPress={() => confirmSelection(checkedEntries)}
            />
          )}
        </>
      }
    >
      <PageBlock>
        <SearchField
          placeholder="Search by name"
          autoCapitalize="words"
          autoFocus={choices.length === 0 ? canCreate : choices.length > MAX_BROWSED_COUNT}
          value={query}
          onChangeText={setQuery}
        />
      </PageBlock>
      {isIndexing ? (
        <LoadingState label="Searching…" />
      ) : (
        <VirtualList
          data={choices}
          scrollResetKey={searchedQuery}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item: entry }) => (
            <EntryRow
              entry={entry}
              isChecked={isMultiple ? checkedIds.has(entry.id) : undefined}
              onPress={() => chooseEntry(entry)}
            />
          )}
          ListHeaderComponent={hasNameMatch ? null : createButton}
          ListFooterComponent={hasNameMatch ? createButton : null}
          ListEmptyComponent={
            searchedQuery === '' ? (
              <Text style={tw`type-secondary px-4 py-6 text-center`}>
                Nothing to choose yet.{canCreate && ' Type a name to create it.'}
              </Text>
            ) : (
              <NoMatches />
            )
          }
        />
      )}
    </Sheet>
  );
}
