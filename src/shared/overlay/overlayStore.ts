import type { ReactElement } from 'react';
import { Keyboard, type HostInstance } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Overlay {
  id: number;
  element: ReactElement;
  /** The control that regains screen reader focus when the overlay closes. */
  trigger: HostInstance | null;
  close: () => void;
}

export interface OverlayState {
  /** A stack. Only the last overlay is visible; the others keep their state. */
  overlays: Overlay[];
  /** Returns the function that closes the overlay. */
  showOverlay: (element: ReactElement) => () => void;
  recordPressedControl: (control: HostInstance | null) => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  let lastOverlayId = 0;
  let lastPressedControl: HostInstance | null = null;

  return createStore<OverlayState>((set) => ({
    overlays: [],
    showOverlay(element) {
      Keyboard.dismiss();
      const id = (lastOverlayId += 1);
      const trigger = lastPressedControl;
      const close = (): void => {
        // A menu item unmounts with its sheet, so the overlay that it opens inherits `trigger`.
        lastPressedControl = trigger;
        set(({ overlays }) => ({ overlays: overlays.filter((overlay) => overlay.id !== id) }));
      };
      const overlay = { id, element, trigger, close };
      set(({ overlays }) => ({ overlays: [...overlays, overlay] }));
      return close;
    },
    recordPressedControl(control) {
      lastPressedControl = control;
    },
  }));
}
