import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { Text } from 'react-native';

import { describeMarker } from '../../domain/timeline/describeMarker';
import type { TimelineRow } from '../../domain/timeline/timelineRows';
import { TextButton } from '../../shared/components/TextButton';
import { NoMatches } from '../../shared/entries/NoMatches';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import type { JumpTarget } from '../utils/jumpTargets';
import { EMPTY_FILTER, listFilteredRows, type TimelineFilter } from '../utils/timelineFilter';
import { JumpField } from './JumpField';
import { TimelineFilterBar } from './TimelineFilterBar';
import { TimelineList } from './TimelineList';

/** The history of the whole world, with its jump field and filters. */
export function WorldTimeline(): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [jumpTarget, setJumpTarget] = useState<JumpTarget | null>(null);
  const rows = listFilteredRows(world, filter);

  function changeFilter(changedFilter: TimelineFilter): void {
    setFilter(changedFilter);
    setJumpTarget(null);
  }

  async function changeJumpTarget(target: JumpTarget | null): Promise<void> {
    setJumpTarget(target);
    if (target) {
      await listRef.current?.scrollToIndex({ index: target.rowIndex, animated: false });
    }
  }

  return (
    <>
      <JumpField rows={rows} target={jumpTarget} onTargetChange={changeJumpTarget} />
      <TimelineFilterBar filter={filter} onChange={changeFilter} />
      {rows.length > 0 ? (
        <TimelineList
          // A new list starts at the top, with no row measurements from the previous filter.
          key={JSON.stringify(filter)}
          ref={listRef}
          rows={rows}
          describeMarker={describeMarker}
          highlightedYear={jumpTarget?.year}
          header={
            <Text style={tw`type-caption px-1 pb-1.5`}>Tap a year to see who was alive then.</Text>
          }
        />
      ) : (
        <NoMatches message="No entry on the timeline fits these filters.">
          <TextButton label="Clear filters" onPress={() => changeFilter(EMPTY_FILTER)} />
        </NoMatches>
      )}
    </>
  );
}
