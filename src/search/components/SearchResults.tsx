import { useState, type ReactElement } from 'react';

import { getCategoryLabel } from '../../domain/entryTypes';
import type { Entry, EntryType } from '../../domain/schemas/entrySchemas';
import { TextButton } from '../../shared/components/TextButton';
import { CreateEntryButton } from '../../shared/entries/CreateEntryButton';
import { EntryCard } from '../../shared/entries/EntryCard';
import { NoMatches } from '../../shared/entries/NoMatches';
import { VirtualList } from '../../shared/layout/VirtualList';
import { TypeChips } from './TypeChips';

interface SearchResultsProps {
  query: string;
  matches: readonly Entry[];
  onOpen: (entry: Entry) => void;
  onCreate: () => void;
}

export function SearchResults({
  query,
  matches,
  onOpen,
  onCreate,
}: SearchResultsProps): ReactElement {
  const [selectedType, setSelectedType] = useState<EntryType | null>(null);
  const hasMatches = matches.length > 0;
  return (
    <>
      {hasMatches && (
        <TypeChips matches={matches} selectedType={selectedType} onChange={setSelectedType} />
      )}
      <VirtualList
        data={selectedType ? matches.filter((entry) => entry.type === selectedType) : matches}
        scrollResetKey={`${selectedType} ${query}`}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry }) => (
          <EntryCard
            entry={entry}
            caption={getCategoryLabel(entry)}
            query={query}
            onPress={() => onOpen(entry)}
          />
        )}
        ListEmptyComponent={
          hasMatches ? (
            <NoMatches message="Only entries of other types match.">
              <TextButton label="Show all types" onPress={() => setSelectedType(null)} />
            </NoMatches>
          ) : (
            <NoMatches />
          )
        }
        ListFooterComponent={<CreateEntryButton name={query} onPress={onCreate} />}
      />
    </>
  );
}
