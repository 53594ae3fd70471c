import {
  CommonActions,
  createNavigationContainerRef,
  DrawerActions,
  StackActions,
  type NavigationContainerRefWithCurrent,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

import type { StackParams, TabParams } from './routes';

type Destination = {
  [Name in keyof StackParams]: undefined extends StackParams[Name]
    ? [name: Name]
    : [name: Name, params: StackParams[Name]];
}[keyof StackParams];

/** Navigation through the root container, so that it works in overlays as well as in screens. */
export interface AppNavigation {
  containerRef: NavigationContainerRefWithCurrent<StackParams>;
  /** Does nothing if the destination is already on top, which makes a double tap harmless. */
  push: (...destination: Destination) => void;
  replace: (...destination: Destination) => void;
  goBack: () => void;
  openDrawer: () => void;
  /** Removes every screen above the hub and selects a tab. */
  popToTab: (tab: NavigatorScreenParams<TabParams>) => void;
  popToWorldList: () => void;
  /** Replaces every screen above the world list with a new hub. */
  resetToHub: () => void;
}

export function createAppNavigation(): AppNavigation {
  const containerRef = createNavigationContainerRef<StackParams>();
  return {
    containerRef,
    push(...[name, params]) {
      const route = containerRef.getCurrentRoute();
      if (route?.name !== name || !shallow<unknown>(route.params, params)) {
        containerRef.dispatch(StackActions.push(name, params));
      }
    },
    replace: (...[name, params]) => containerRef.dispatch(StackActions.replace(name, params)),
    goBack: () => containerRef.goBack(),
    openDrawer: () => containerRef.dispatch(DrawerActions.openDrawer()),
    popToTab: (tab) =>
      containerRef.dispatch(StackActions.popTo('WorldHub', { screen: 'Tabs', params: tab })),
    popToWorldList: () => containerRef.dispatch(StackActions.popTo('WorldList')),
    resetToHub() {
      const [worldListRoute] = containerRef.getRootState()?.routes ?? [];
      const routes = [{ name: 'WorldList', key: worldListRoute?.key }, { name: 'WorldHub' }];
      containerRef.dispatch(CommonActions.reset({ index: 1, routes }));
    },
  };
}
