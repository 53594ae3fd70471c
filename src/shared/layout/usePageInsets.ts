import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CurrentOverlayContext } from '../overlay/useOverlay';

const GUTTER = 16;
const MAX_CONTENT_WIDTH = 680;
const FLOATING_BUTTON_CLEARANCE = 72;

interface PageInsets {
  /** Padding on each side that centres the content at no more than `MAX_CONTENT_WIDTH`. */
  horizontal: number;
  /** Padding below the content that clears the home indicator and any floating button. */
  bottom: number;
}

export function usePageInsets(hasFloatingButton = false): PageInsets {
  const { width } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isInOverlay = useContext(CurrentOverlayContext) !== null;
  if (isInOverlay) {
    return { horizontal: GUTTER, bottom: GUTTER };
  }
  return {
    horizontal: Math.max(
      GUTTER + Math.max(safeArea.left, safeArea.right),
      (width - MAX_CONTENT_WIDTH) / 2,
    ),
    bottom:
      GUTTER +
      (isAboveTabBar ? 0 : safeArea.bottom) +
      (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
  };
}
