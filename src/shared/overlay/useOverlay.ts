import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { useOverlayStore } from '../state/appContext';
import type { OverlayState } from './overlayStore';

interface CurrentOverlay {
  close: () => void;
  isVisible: boolean;
}

export const CurrentOverlayContext = createContext<CurrentOverlay | null>(null);

/**
 * Returns `showOverlay`, which takes an element that renders a `Dialog` or a `Sheet`. The element's
 * props are fixed at the call, so it owns its state and reads the world through hooks.
 */
export function useOverlay(): OverlayState['showOverlay'] {
  return useOverlayStore((state) => state.showOverlay);
}

/** Returns the overlay that contains the calling component. */
export function useCurrentOverlay(): CurrentOverlay {
  return useRequiredContext(CurrentOverlayContext, 'CurrentOverlayContext');
}
