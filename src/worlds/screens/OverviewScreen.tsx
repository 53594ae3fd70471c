import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FloatingAddButton } from '../../shared/components/FloatingAddButton';
import { EntryTypeSheet } from '../../shared/entries/EntryTypeSheet';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useAppNavigation } from '../../shared/state/appContext';
import { useTheme } from '../../shared/theme/useTheme';
import { BackupReminder } from '../components/BackupReminder';
import { ContinuityBanner } from '../components/ContinuityBanner';
import { CountTiles } from '../components/CountTiles';
import { HubCover } from '../components/HubCover';
import { HubHeader } from '../components/HubHeader';
import { RecentEntries } from '../components/RecentEntries';

/** The scroll offset at which the world's name reaches the header. */
const COVER_SCROLL_LIMIT = 44;

export function OverviewScreen(): ReactElement {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const showOverlay = useOverlay();
  const [isOverCover, setIsOverCover] = useState(true);

  function showQuickAdd(): void {
    showOverlay(
      <EntryTypeSheet
        title="Add to this world"
        onSelect={(type) => navigation.push('EntryEditor', { type })}
      />,
    );
  }

  return (
    <View style={tw`flex-1 bg-page`}>
      <HubHeader isOverCover={isOverCover} />
      <ScreenScrollView
        hasFloatingButton
        bounces={false}
        scrollEventThrottle={16}
        contentContainerStyle={tw`pt-0`}
        onScroll={(event) => setIsOverCover(event.nativeEvent.contentOffset.y < COVER_SCROLL_LIMIT)}
      >
        <HubCover />
        <CountTiles />
        <ContinuityBanner />
        <BackupReminder />
        <RecentEntries />
      </ScreenScrollView>
      <FloatingAddButton label="Add entry" onPress={showQuickAdd} />
    </View>
  );
}
