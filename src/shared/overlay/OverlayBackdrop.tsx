import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform, Pressable } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useTheme } from '../theme/useTheme';
import { useCurrentOverlay } from './useOverlay';

export const OVERLAY_DURATION_MS = 200;

interface OverlayBackdropProps {
  /** Called for a press on the backdrop and for Android's back button. */
  onDismiss: () => void;
}

export function OverlayBackdrop({ onDismiss }: OverlayBackdropProps): ReactElement {
  const { tw } = useTheme();
  const { isVisible } = useCurrentOverlay();

  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onDismiss]);

  return (
    <Animated.View
      entering={FadeIn.duration(OVERLAY_DURATION_MS)}
      exiting={FadeOut.duration(OVERLAY_DURATION_MS)}
      style={tw`absolute inset-0 bg-scrim/50`}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={tw`flex-1`} />
    </Animated.View>
  );
}
