import { useDrawerStatus } from '@react-navigation/drawer';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { countFindingsToReview } from '../../domain/continuity/findingReview';
import { ENTRY_TYPE_DEFINITIONS, ENTRY_TYPES } from '../../domain/entryTypes';
import { countEntries } from '../../domain/queries/entryQueries';
import { Button } from '../../shared/components/Button';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { BAR_FONT_SCALE_LIMIT } from '../../shared/layout/fontScaleLimits';
import type { AppNavigation } from '../../shared/navigation/createAppNavigation';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { DrawerRow } from './DrawerRow';
import { WorldCover } from './WorldCover';

export function WorldDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const navigation = useAppNavigation();
  const safeArea = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const entryCounts = countEntries(world);
  const findingCount = countFindingsToReview(world);

  const openScreen: AppNavigation['push'] = (...destination) => {
    onClose();
    navigation.push(...destination);
  };
  const openTab: AppNavigation['popToTab'] = (tab) => {
    onClose();
    navigation.popToTab(tab);
  };
  const divider = <View style={tw`mx-4 my-1.5 h-px bg-divider`} />;

  return (
    <View aria-hidden={!isOpen} style={[tw`flex-1`, { paddingBottom: safeArea.bottom }]}>
      <WorldCover world={world} style={[tw`px-4 pb-4`, { paddingTop: safeArea.top + 64 }]}>
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={tw`type-title text-on-image`}
        >
          {world.name}
        </Text>
      </WorldCover>
      <ScrollView contentContainerStyle={tw`py-2`}>
        {ENTRY_TYPES.map((type) => (
          <DrawerRow
            key={type}
            label={ENTRY_TYPE_DEFINITIONS[type].pluralLabel}
            icon={ENTRY_ICONS[type]}
            tone={type}
            count={entryCounts[type]}
            onPress={() => openScreen('EntryList', { type })}
          />
        ))}
        {divider}
        <DrawerRow
          label="Relationship chart"
          icon={Waypoints}
          onPress={() => openTab({ screen: 'Chart' })}
        />
        <DrawerRow
          label="Timeline"
          icon={Hourglass}
          onPress={() => openTab({ screen: 'Timeline' })}
        />
        <DrawerRow label="Maps" icon={MapIcon} onPress={() => openTab({ screen: 'Maps' })} />
        <DrawerRow
          label="Continuity check"
          icon={ListChecks}
          count={findingCount > 0 ? findingCount : undefined}
          onPress={() => openScreen('Continuity')}
        />
        {divider}
        <DrawerRow label="Recently deleted" icon={Trash} onPress={() => openScreen('Trash')} />
        <DrawerRow
          label="World settings"
          icon={Settings}
          onPress={() => openScreen('WorldSettings')}
        />
      </ScrollView>
      <View style={tw`px-4 py-2.5`}>
        <Button label="All worlds" icon={ArrowLeft} onPress={navigation.popToWorldList} />
      </View>
    </View>
  );
}
