import { useState, type ReactElement } from 'react';

import type { Entry } from '../../../domain/schemas/entrySchemas';
import { LoadingState } from '../../../shared/components/LoadingState';
import { NoMatches } from '../../../shared/entries/NoMatches';
import { useEntrySearch } from '../../../shared/entries/useEntrySearch';
import { SearchField } from '../../../shared/forms/SearchField';
import { HubButton } from '../../../shared/layout/HubButton';
import { PageBlock } from '../../../shared/layout/PageBlock';
import { Screen } from '../../../shared/layout/Screen';
import { VirtualList } from '../../../shared/layout/VirtualList';

interface ConnectionListProps<Row> {
  title: string;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
}

/** A searchable, virtualised list that keeps the order of `rows`. */
export function ConnectionList<Row extends { key: string; entry: Entry }>({
  title,
  rows,
  renderRow,
}: ConnectionListProps<Row>): ReactElement {
  const [query, setQuery] = useState('');
  const entries = rows.map((row) => row.entry);
  const { matches, searchedQuery, isIndexing } = useEntrySearch(entries, query);
  const matchSet = new Set(matches);
  return (
    <Screen title={title} right={<HubButton />}>
      <PageBlock>
        <SearchField placeholder="Search this list" value={query} onChangeText={setQuery} />
      </PageBlock>
      <VirtualList
        data={rows.filter((row) => matchSet.has(row.entry))}
        scrollResetKey={searchedQuery}
        keyExtractor={(row) => row.key}
        renderItem={({ item: row }) => renderRow(row)}
        ListEmptyComponent={isIndexing ? <LoadingState label="Searching…" /> : <NoMatches />}
      />
    </Screen>
  );
}
