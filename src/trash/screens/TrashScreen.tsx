import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { TRASH_RETENTION_DAYS } from '../../domain/limits';
import { listTrashSubjects } from '../../domain/trash/trashRecords';
import { CardFan } from '../../shared/components/CardFan';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { Screen } from '../../shared/layout/Screen';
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
        <EmptyPage
          illustration={
            <CardFan
              left="character"
              center={{ icon: RotateCcw, accent: 'organisation' }}
              right="item"
            />
          }
          title="Nothing to restore"
          message={`Entries and maps that you delete wait here for ${TRASH_RETENTION_DAYS} days, in case you change your mind.`}
        />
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
