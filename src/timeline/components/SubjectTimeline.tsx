import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import {
  describeSubjectMarker,
  listSubjectMarkers,
  type TimelineSubject,
} from '../../domain/timeline/entryTimeline';
import { listTimelineRows, removeEmptyEras } from '../../domain/timeline/timelineRows';
import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { IconBadge } from '../../shared/components/IconBadge';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { SubjectCard } from './SubjectCard';
import { TimelineList } from './TimelineList';

export function SubjectTimeline({ subject }: { subject: TimelineSubject }): ReactElement {
  const world = useWorld();
  const { push } = useAppNavigation();
  const rows = removeEmptyEras(listTimelineRows(listSubjectMarkers(world, subject), world.eras));

  if (rows.length === 0) {
    return (
      <ScreenScrollView>
        <SubjectCard subject={subject} />
        <EmptyState
          illustration={<IconBadge icon={Hourglass} tone={subject.type} size={64} />}
          title="No years yet"
          message="Years, memberships and linked events appear here in order."
        >
          <Button
            label="Add years"
            variant="primary"
            onPress={() => push('EntryEditor', { type: subject.type, entryId: subject.id })}
          />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <TimelineList
      rows={rows}
      describeMarker={(marker) => describeSubjectMarker(marker, subject)}
      header={<SubjectCard subject={subject} />}
    />
  );
}
