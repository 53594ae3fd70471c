import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Text } from 'react-native';

import { formatCount, formatNumber } from '../../domain/text';
import { Button } from '../../shared/components/Button';
import { NoMatches } from '../../shared/entries/NoMatches';
import { SearchField } from '../../shared/forms/SearchField';
import { PageBlock } from '../../shared/layout/PageBlock';
import { VirtualList } from '../../shared/layout/VirtualList';
import { Sheet } from '../../shared/overlay/Sheet';
import { useCurrentOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { filterChart, type ChartFilter } from '../utils/filterChart';
import { listRelationshipRows, searchRelationshipRows } from '../utils/relationshipRows';
import { RelationshipCard } from './RelationshipCard';

/** The relationships that the chart shows, as rows that need no gesture. */
export function RelationshipListSheet({ filter }: { filter: ChartFilter }): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const { close } = useCurrentOverlay();
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query);
  // The dependencies are explicit so that a keystroke does not sort the rows again.
  const allRows = useMemo(() => listRelationshipRows(filterChart(world, filter)), [world, filter]);
  const rows = searchRelationshipRows(allRows, searchedQuery);
  const totalCount = world.relationships.length;
  const totalText = formatCount(totalCount, 'relationship');
  return (
    <Sheet title="On the chart" isFullHeight actions={<Button label="Close" onPress={close} />}>
      <PageBlock>
        <SearchField placeholder="Name or label" value={query} onChangeText={setQuery} />
        <Text role="status" style={tw`type-caption px-1`}>
          {rows.length === totalCount ? totalText : `${formatNumber(rows.length)} of ${totalText}`}
        </Text>
      </PageBlock>
      <VirtualList
        data={rows}
        scrollResetKey={searchedQuery}
        keyExtractor={({ relationship }) => relationship.id}
        renderItem={({ item }) => <RelationshipCard {...item} />}
        ListEmptyComponent={
          totalCount === 0 ? (
            <Text style={tw`type-secondary px-4 py-6 text-center`}>
              No relationships yet. Close this list and tap + to add the first.
            </Text>
          ) : (
            <NoMatches message="Try other words, or clear the chart’s filters." />
          )
        }
      />
    </Sheet>
  );
}
