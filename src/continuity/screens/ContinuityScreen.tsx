import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';

import {
  getFindingKey,
  groupFindingsByStatus,
  sortFindings,
  type FindingStatus,
} from '../../domain/continuity/findingReview';
import { formatNumber } from '../../domain/text';
import { CardFan } from '../../shared/components/CardFan';
import { EmptyState } from '../../shared/components/EmptyState';
import { IconBadge } from '../../shared/components/IconBadge';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { BackButton } from '../../shared/layout/BackButton';
import { PageBlock } from '../../shared/layout/PageBlock';
import { Screen } from '../../shared/layout/Screen';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { VirtualList } from '../../shared/layout/VirtualList';
import { useWorld } from '../../shared/state/useWorld';
import { FindingCard } from '../components/FindingCard';

const EMPTY_STATES: Record<FindingStatus, ReactElement> = {
  toReview: (
    <EmptyState
      illustration={
        <CardFan
          left="character"
          center={{ icon: CircleCheck, accent: 'organisation' }}
          right="event"
        />
      }
      title="All clear"
      message="Nothing to review. Realmfolio checks the years of your events, memberships and relationships after every save."
    />
  ),
  intended: (
    <EmptyState
      illustration={<IconBadge icon={BookmarkCheck} size={64} />}
      title="Nothing marked as intended"
      message="Ghosts and time travellers are welcome. Choose “It’s intended” on a finding and it waits here until its years change."
    />
  ),
};

export function ContinuityScreen(): ReactElement {
  const findingsByStatus = groupFindingsByStatus(useWorld());
  const [status, setStatus] = useState<FindingStatus>('toReview');
  const { toReview, intended } = findingsByStatus;
  const findings = sortFindings(findingsByStatus[status]);

  return (
    <Screen title="Continuity check" left={<BackButton label="World" />}>
      <PageBlock>
        <SegmentedControl
          label="Findings"
          value={status}
          options={[
            { value: 'toReview', label: `To review · ${formatNumber(toReview.length)}` },
            { value: 'intended', label: `Intended · ${formatNumber(intended.length)}` },
          ]}
          onChange={setStatus}
        />
      </PageBlock>
      {findings.length > 0 ? (
        <VirtualList
          key={status}
          data={findings}
          keyExtractor={getFindingKey}
          renderItem={({ item }) => <FindingCard finding={item} status={status} />}
        />
      ) : (
        <ScreenScrollView>{EMPTY_STATES[status]}</ScreenScrollView>
      )}
    </Screen>
  );
}
