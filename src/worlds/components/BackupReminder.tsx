import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { formatRelativeTime } from '../../domain/relativeTime';
import { Banner } from '../../shared/components/Banner';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { useAppNavigation, usePreferences } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { isBackupDue } from '../utils/isBackupDue';

export function BackupReminder(): ReactElement | null {
  const world = useWorld();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const lastExportedAt = usePreferences(
    (preferences) => preferences.lastExportedAtByWorldId[world.id],
  );
  if (!isBackupDue(world, lastExportedAt, now)) {
    return null;
  }
  const message =
    lastExportedAt === undefined
      ? 'Keep a copy of this world: export a backup'
      : `Changed since you last exported it, ${formatRelativeTime(lastExportedAt, now)}`;
  return <Banner icon={Archive} message={message} onPress={() => navigation.push('Backup')} />;
}
