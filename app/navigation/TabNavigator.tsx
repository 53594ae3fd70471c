import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';

import { ChartScreen } from '../../src/chart/screens/ChartScreen';
import { MapListScreen } from '../../src/maps/screens/MapListScreen';
import { SearchScreen } from '../../src/search/screens/SearchScreen';
import type { TabParams } from '../../src/shared/navigation/routes';
import { TimelineScreen } from '../../src/timeline/screens/TimelineScreen';
import { OverviewScreen } from '../../src/worlds/screens/OverviewScreen';
import { FocusedWorldProvider } from './FocusedWorldProvider';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function createTabOptions(Icon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> };
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedWorldProvider>{children}</FocusedWorldProvider>}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tabs.Screen
        name="Overview"
        component={OverviewScreen}
        options={createTabOptions(LayoutGrid)}
      />
      <Tabs.Screen name="Chart" component={ChartScreen} options={createTabOptions(Waypoints)} />
      <Tabs.Screen
        name="Timeline"
        component={TimelineScreen}
        options={createTabOptions(Hourglass)}
      />
      <Tabs.Screen name="Maps" component={MapListScreen} options={createTabOptions(MapIcon)} />
      <Tabs.Screen name="Search" component={SearchScreen} options={createTabOptions(Search)} />
    </Tabs.Navigator>
  );
}
