import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Banner } from '../../shared/components/Banner';
import { TextButton } from '../../shared/components/TextButton';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { ColumnGrid } from '../../shared/layout/ColumnGrid';
import { useIsWideScreen } from '../../shared/layout/useIsWideScreen';
import { useAppNavigation } from '../../shared/state/appContext';
import { useTheme } from '../../shared/theme/useTheme';
import { SNAPSHOT_RETENTION_DAYS } from '../../storage/snapshots/pruneSnapshots';
import type { SnapshotSummary } from '../../storage/worldRepositoryTypes';
import { useSnapshotRestore } from '../hooks/useSnapshotRestore';
import { formatSnapshotTime } from '../utils/snapshotText';
import { SnapshotDetails } from './SnapshotDetails';

export function SnapshotList({ snapshots }: { snapshots: SnapshotSummary[] }): ReactElement {
  const { tw } = useTheme();
  const now = useCurrentTime();
  const isWideScreen = useIsWideScreen();
  const navigation = useAppNavigation();
  const restoreSnapshot = useSnapshotRestore();
  return (
    <>
      <Text style={tw`type-secondary px-1`}>
        Saved automatically as you work: the newest, plus one a day for your last{' '}
        {SNAPSHOT_RETENTION_DAYS} days of editing.
      </Text>
      <ColumnGrid columnCount={isWideScreen && snapshots.length > 1 ? 2 : 1}>
        {snapshots.map((snapshot, index) => (
          <View key={snapshot.id} style={tw`surface rounded-card`}>
            <View style={tw`gap-2.5 p-3.5`}>
              <SnapshotDetails snapshot={snapshot} isNewest={index === 0} />
            </View>
            <View style={tw`border-t border-divider px-3.5`}>
              <TextButton
                label="Restore as a new world"
                accessibleName={`Restore as a new world: ${formatSnapshotTime(snapshot.createdAt, now)}`}
                icon={RotateCcw}
                onPress={() => restoreSnapshot(snapshot)}
              />
            </View>
          </View>
        ))}
      </ColumnGrid>
      <Banner
        icon={Smartphone}
        message="These stay on this device. Export a backup to keep a copy elsewhere."
        onPress={() => navigation.push('Backup')}
      />
    </>
  );
}
