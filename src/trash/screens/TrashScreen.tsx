import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { TRASH_RETENTION_DAYS } from '../../domain/limits';
import { listTrashSubjects } from '../../domain/trash/trashRecords';
import { CardFan } from '../../shared/components/CardFan';
import { EmptyState } from '../../shared/components/EmptyState';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { Screen } from '../../shared/layout/Screen';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { VirtualList } from '../../shared/layout/VirtualList';
import { useWorld } from '../../shared/state/useWorld';
import { TrashCard } from '../components/TrashCard';
import { TrashListHeader } from '../components/TrashListHeader';

export function TrashScreen(): ReactElement {
  const subjects = listTrashSubjects(useWorld());
  const now = useCurrentTime();
  return (
    <Screen title="Recently deleted">
      {subjects.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            illustration={
              <CardFan
                left={{ icon: ENTRY_ICONS.character, accent: 'character' }}
                center={{ icon: RotateCcw, accent: 'organisation' }}
                right={{ icon: ENTRY_ICONS.item, accent: 'item' }}
              />
            }
            title="Nothing to restore"
            message={`Entries and maps that you delete wait here for ${TRASH_RETENTION_DAYS} days, in case you change your mind.`}
          />
        </ScreenScrollView>
      ) : (
        <VirtualList
          data={subjects}
          keyExtractor={({ record }) => record.id}
          renderItem={({ item }) => <TrashCard subject={item} now={now} />}
          ListHeaderComponent={<TrashListHeader subjects={subjects} />}
        />
      )}
    </Screen>
  );
}
