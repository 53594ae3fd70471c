import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatRelativeTime } from '../../domain/relativeTime';
import { AccentCard } from '../../shared/components/AccentCard';
import { IconBadge } from '../../shared/components/IconBadge';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { usePreferences } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import type { AccentName } from '../../shared/theme/palette';
import { useTheme } from '../../shared/theme/useTheme';

interface BackupStatus {
  accent: AccentName;
  title: string;
  message: string;
}

function getBackupStatus(
  updatedAt: number,
  lastExportedAt: number | undefined,
  now: number,
): BackupStatus {
  if (lastExportedAt === undefined) {
    return {
      accent: 'item',
      title: 'Not exported yet',
      message: 'This world lives only on this device. Keep a copy somewhere else.',
    };
  }
  const title = `Last exported ${formatRelativeTime(lastExportedAt, now)}`;
  if (updatedAt > lastExportedAt) {
    return {
      accent: 'item',
      title,
      message: 'You’ve made changes since then. Export again so that your backup has them too.',
    };
  }
  return {
    accent: 'organisation',
    title,
    message: 'Check that the file arrived where you sent it. You’ve made no changes since.',
  };
}

export function BackupStatusCard(): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const now = useCurrentTime();
  const lastExportedAt = usePreferences(
    (preferences) => preferences.lastExportedAtByWorldId[world.id],
  );
  const { accent, title, message } = getBackupStatus(world.updatedAt, lastExportedAt, now);
  return (
    <AccentCard accent={accent}>
      <View style={tw`items-center gap-1 px-4 pb-5 pt-4`}>
        <IconBadge icon={Archive} tone={accent} size={56} />
        <Text numberOfLines={2} style={tw.style(`type-label pt-2 text-center text-${accent}-text`)}>
          {world.name}
        </Text>
        <Text role="heading" style={tw.style(`type-title text-center text-${accent}-title`)}>
          {title}
        </Text>
        <Text style={tw.style(`type-secondary text-center text-${accent}-text`)}>{message}</Text>
      </View>
    </AccentCard>
  );
}
