import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { listTimelineEntries, TIMELINE_TYPES } from '../../domain/timeline/markers';
import { Button } from '../../shared/components/Button';
import { CardFan } from '../../shared/components/CardFan';
import { IconButton } from '../../shared/components/IconButton';
import { EntryTypeSheet } from '../../shared/entries/EntryTypeSheet';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { MenuButton } from '../../shared/layout/MenuButton';
import { Screen } from '../../shared/layout/Screen';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { WorldTimeline } from '../components/WorldTimeline';

export function TimelineScreen(): ReactElement {
  const world = useWorld();
  const { push } = useAppNavigation();
  const showOverlay = useOverlay();

  function showTypeSheet(): void {
    showOverlay(
      <EntryTypeSheet
        title="Add to the timeline"
        types={TIMELINE_TYPES}
        onSelect={(type) => push('EntryEditor', { type })}
      />,
    );
  }

  return (
    <Screen
      title="Timeline"
      left={<MenuButton />}
      right={<IconButton icon={Plus} label="Add to the timeline" onPress={showTypeSheet} />}
    >
      {listTimelineEntries(world).length > 0 ? (
        <WorldTimeline />
      ) : (
        <EmptyPage
          illustration={<CardFan left="character" center="event" right="organisation" />}
          title="No history yet"
          message="Births, battles and foundings line up here as soon as you give them a year."
        >
          <Button
            label="Add an event"
            icon={Plus}
            variant="primary"
            onPress={() => push('EntryEditor', { type: 'event' })}
          />
        </EmptyPage>
      )}
    </Screen>
  );
}
