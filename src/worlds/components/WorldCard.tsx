import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, Text, View } from 'react-native';

import { formatRelativeTime } from '../../domain/relativeTime';
import { Banner } from '../../shared/components/Banner';
import { IconButton } from '../../shared/components/IconButton';
import { Touchable } from '../../shared/components/Touchable';
import { EntryCountPills } from '../../shared/entries/EntryCountPills';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { useTheme } from '../../shared/theme/useTheme';
import type { LoadFailure, WorldSummary } from '../../storage/worldRepositoryTypes';
import { WorldCover } from './WorldCover';

const FAILURE_MESSAGES: Record<LoadFailure, string> = {
  missing: 'This world’s data is missing. Tap to recover it.',
  unreadable: 'This world could not be read. Tap to recover it.',
  newerVersion: 'This world needs a newer version of Realmfolio.',
};

interface WorldCardProps {
  summary: WorldSummary;
  isOpening: boolean;
  onOpen: () => void;
  onShowMenu: () => void;
}

export function WorldCard({
  summary,
  isOpening,
  onOpen,
  onShowMenu,
}: WorldCardProps): ReactElement {
  const { tw, colors } = useTheme();
  const now = useCurrentTime();
  const { name, updatedAt, entryCounts, loadFailure } = summary;
  const editedText = `Edited ${formatRelativeTime(updatedAt, now)}`;
  const failureMessage = loadFailure && FAILURE_MESSAGES[loadFailure];
  return (
    <View style={tw`surface overflow-hidden rounded-card`}>
      <Touchable
        aria-label={`Open ${name}`}
        accessibilityHint={failureMessage ?? editedText}
        aria-busy={isOpening}
        onPress={onOpen}
      >
        <WorldCover world={summary} style={tw`h-40 justify-center`}>
          {isOpening && (
            <ActivityIndicator
              aria-hidden
              size="large"
              color={colors.onImage}
              style={tw`absolute inset-0 bg-scrim/40`}
            />
          )}
        </WorldCover>
        <View style={tw`gap-2 p-3.5`}>
          <View style={tw`pr-9`}>
            <Text numberOfLines={2} style={tw`type-heading text-[19px]`}>
              {name}
            </Text>
            <Text style={tw`type-caption`}>{editedText}</Text>
          </View>
          {failureMessage ? (
            <Banner icon={TriangleAlert} tone="warning" message={failureMessage} />
          ) : (
            <EntryCountPills entryCounts={entryCounts} />
          )}
        </View>
      </Touchable>
      <View style={tw`absolute right-1 top-43`}>
        <IconButton icon={Ellipsis} label={`More actions for ${name}`} onPress={onShowMenu} />
      </View>
    </View>
  );
}
