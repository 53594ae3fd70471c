import { useIsFocused } from '@react-navigation/native';

import { useOverlayStore } from '../state/appContext';

/** Returns false while another screen or an overlay, which can change stored data, is on top. */
export function useIsScreenUncovered(): boolean {
  const isFocused = useIsFocused();
  const hasOverlay = useOverlayStore((state) => state.overlays.length > 0);
  return isFocused && !hasOverlay;
}
