import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { IconBadge } from '../../shared/components/IconBadge';
import { EntryCountPills } from '../../shared/entries/EntryCountPills';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { useTheme } from '../../shared/theme/useTheme';
import type { SnapshotSummary } from '../../storage/worldRepositoryTypes';
import { formatSnapshotTime } from '../utils/snapshotText';

interface SnapshotDetailsProps {
  snapshot: SnapshotSummary;
  isNewest: boolean;
}

export function SnapshotDetails({ snapshot, isNewest }: SnapshotDetailsProps): ReactElement {
  const { tw } = useTheme();
  const now = useCurrentTime();
  const { createdAt, world, entryCounts } = snapshot;
  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        <IconBadge icon={Clock} tone={isNewest ? 'primary' : 'neutral'} />
        <View style={tw`flex-1`}>
          <Text style={tw`type-name`}>{formatSnapshotTime(createdAt, now)}</Text>
          <Text numberOfLines={2} style={tw`type-caption`}>
            {isNewest ? `Newest · ${world.name}` : world.name}
          </Text>
        </View>
      </View>
      <EntryCountPills entryCounts={entryCounts} />
    </>
  );
}
