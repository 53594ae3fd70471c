import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { findEntryOfType } from '../../domain/queries/entryQueries';
import { Button } from '../../shared/components/Button';
import { IconBadge } from '../../shared/components/IconBadge';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { HubButton } from '../../shared/layout/HubButton';
import { Screen } from '../../shared/layout/Screen';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { SubjectTimeline } from '../components/SubjectTimeline';

export function EntryTimelineScreen({ route }: StackScreenProps<'EntryTimeline'>): ReactElement {
  const { entryId } = route.params;
  const world = useWorld();
  const { push } = useAppNavigation();
  const subject =
    findEntryOfType(world, 'character', entryId) ?? findEntryOfType(world, 'organisation', entryId);

  if (!subject) {
    return (
      <Screen title="Timeline">
        <EmptyPage
          illustration={<IconBadge icon={Trash} size={64} />}
          title="This entry was deleted"
          message="Restore it to see its history again."
        >
          <Button label="Open Recently deleted" onPress={() => push('Trash')} />
        </EmptyPage>
      </Screen>
    );
  }
  return (
    <Screen
      title={subject.type === 'character' ? 'A life in order' : 'A history in order'}
      right={<HubButton />}
    >
      <SubjectTimeline subject={subject} />
    </Screen>
  );
}
