import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

/** Clears the header at the top of the screen and the tab bar at the bottom. */
const BAR_CLEARANCE = 68;

export function ToastHost(): ReactElement {
  const safeArea = useSafeAreaInsets();
  return (
    <Toaster
      fullWindowOverlay={false}
      offset={Math.max(safeArea.top, safeArea.bottom) + BAR_CLEARANCE}
      visibleToasts={2}
      swipeToDismissDirection="left"
    />
  );
}
