import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../shared/components/IconButton';
import { MenuButton } from '../../shared/layout/MenuButton';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';

/** Transparent over the cover, and an ordinary header once the cover has scrolled away. */
export function HubHeader({ isOverCover }: { isOverCover: boolean }): ReactElement {
  const { tw } = useTheme();
  const { name } = useWorld();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const safeArea = useSafeAreaInsets();
  const variant = isOverCover ? 'onImage' : undefined;
  return (
    <View
      style={[
        tw.style('absolute inset-x-0 top-0 z-10', !isOverCover && 'bg-page'),
        { paddingTop: safeArea.top },
      ]}
    >
      {isFocused && isOverCover && <StatusBar style="light" />}
      <ScreenHeader
        title={isOverCover ? undefined : name}
        left={<MenuButton variant={variant} />}
        right={
          <IconButton
            icon={Settings}
            label="World settings"
            variant={variant}
            onPress={() => navigation.push('WorldSettings')}
          />
        }
      />
    </View>
  );
}
