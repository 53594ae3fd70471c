import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DrawerParams } from '../../src/shared/navigation/routes';
import { useTheme } from '../../src/shared/theme/useTheme';
import { WorldDrawer } from '../../src/worlds/components/WorldDrawer';
import { TabNavigator } from './TabNavigator';

const Drawer = createDrawerNavigator<DrawerParams>();

const MAX_DRAWER_WIDTH = 340;

export function HubNavigator(): ReactElement {
  const { tw } = useTheme();
  const width = Math.min(useWindowDimensions().width * 0.8, MAX_DRAWER_WIDTH);
  return (
    <Drawer.Navigator
      drawerContent={({ navigation }) => <WorldDrawer onClose={() => navigation.closeDrawer()} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [tw`rounded-r-none`, { width }],
        overlayAccessibilityLabel: 'Close menu',
        // The edge swipe would take the pan of the chart.
        swipeEnabled: false,
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
