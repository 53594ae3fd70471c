import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../state/appContext';
import { useTheme } from '../theme/useTheme';
import type { Overlay } from './overlayStore';
import { CurrentOverlayContext } from './useOverlay';

interface OverlayLayerProps {
  overlay: Overlay;
  isVisible: boolean;
}

export function OverlayLayer({ overlay, isVisible }: OverlayLayerProps): ReactElement {
  const { tw } = useTheme();
  const { moveAccessibilityFocus } = useServices();
  const { element, trigger, close } = overlay;

  useEffect(
    () => () => {
      if (trigger) {
        moveAccessibilityFocus(trigger);
      }
    },
    [trigger, moveAccessibilityFocus],
  );

  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      // On iOS, `display: none` deletes the native views, which starts their exit animations.
      style={tw.style('absolute inset-0', !isVisible && 'opacity-0')}
    >
      <CurrentOverlayContext value={{ close, isVisible }}>{element}</CurrentOverlayContext>
    </View>
  );
}
