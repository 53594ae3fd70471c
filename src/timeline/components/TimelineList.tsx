import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { MarkerText } from '../../domain/timeline/describeMarker';
import type { TimelineMarker } from '../../domain/timeline/markers';
import type { TimelineRow } from '../../domain/timeline/timelineRows';
import { formatPeriod, formatYear } from '../../domain/years';
import { VirtualList } from '../../shared/layout/VirtualList';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { getYearColumnWidth, RAIL_WIDTH } from '../utils/railMetrics';
import { MarkerCard } from './MarkerCard';
import { TimelineBand } from './TimelineBand';
import { YearButton } from './YearButton';

interface TimelineListProps {
  ref?: Ref<FlashListRef<TimelineRow>>;
  rows: readonly TimelineRow[];
  describeMarker: (marker: TimelineMarker) => MarkerText;
  highlightedYear?: number;
  header?: ReactElement;
}

function getRowKey(row: TimelineRow): string {
  switch (row.kind) {
    case 'era':
      return row.era.id;
    case 'undated':
      return row.kind;
    case 'marker':
      return `${(row.marker.connection ?? row.marker.entry).id}:${row.marker.boundary}`;
  }
}

/** Markers along a vertical rail, grouped by year. */
export function TimelineList({
  ref,
  rows,
  describeMarker,
  highlightedYear,
  header,
}: TimelineListProps): ReactElement {
  const { tw } = useTheme();
  const { yearLabel } = useWorld();
  const { fontScale } = useWindowDimensions();
  const yearColumnWidth = getYearColumnWidth(rows, yearLabel, fontScale);

  function renderMarker(marker: TimelineMarker, isFirstOfYear: boolean): ReactElement {
    const { entry, year } = marker;
    if (year === null) {
      return (
        <View style={tw`pb-1.5`}>
          <MarkerCard entry={entry} {...describeMarker(marker)} />
        </View>
      );
    }
    return (
      <View style={tw`flex-row`}>
        <View style={[tw`pt-1.5`, { width: yearColumnWidth }]}>
          <View style={[tw`absolute inset-y-0 w-0.5 bg-outline`, { right: RAIL_WIDTH / 2 - 1 }]} />
          {isFirstOfYear && (
            <YearButton
              year={year}
              yearLabel={yearLabel}
              isHighlighted={year === highlightedYear}
            />
          )}
        </View>
        <View style={tw.style('flex-1 pb-1.5', isFirstOfYear && 'pt-1.5')}>
          <MarkerCard
            entry={entry}
            yearText={formatYear(year, yearLabel)}
            {...describeMarker(marker)}
          />
        </View>
      </View>
    );
  }

  function renderRow({ item: row }: { item: TimelineRow }): ReactElement {
    switch (row.kind) {
      case 'era':
        return (
          <View style={tw`py-0.5`}>
            <TimelineBand title={row.era.name} detail={formatPeriod(row.period)} />
          </View>
        );
      case 'undated':
        return (
          <View style={tw`pb-2 pt-3`}>
            <TimelineBand isMuted title="Undated" detail="no year yet" />
          </View>
        );
      case 'marker':
        return renderMarker(row.marker, row.isFirstOfYear);
    }
  }

  return (
    <VirtualList
      ref={ref}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={header}
      // Each row holds its own gap, so that the rail is continuous.
      ItemSeparatorComponent={null}
    />
  );
}
