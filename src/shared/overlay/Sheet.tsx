import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ButtonRow } from '../components/ButtonRow';
import { useTheme } from '../theme/useTheme';
import { OVERLAY_DURATION_MS } from './OverlayBackdrop';
import { OverlayFrame } from './OverlayFrame';
import { OverlayScrollView } from './OverlayScrollView';
import { OverlayTitle } from './OverlayTitle';
import { useCurrentOverlay } from './useOverlay';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  /** An `IconBadge` above the title. */
  badge?: ReactNode;
  /** Buttons, which stay visible while the content scrolls. */
  actions?: ReactNode;
  /** Fills the screen and adds no scroll view or padding, for content with a virtualised list. */
  isFullHeight?: boolean;
  /** Replaces the default response to the backdrop, a swipe and the back button: to close. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function Sheet({
  title,
  badge,
  actions,
  isFullHeight = false,
  onDismiss,
  children,
}: SheetProps): ReactElement {
  const { tw, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { close } = useCurrentOverlay();
  const dismiss = onDismiss ?? close;

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(dismiss);
      }
      dragOffset.set(withTiming(0));
    });

  return (
    <OverlayFrame
      entering={SlideInDown.duration(OVERLAY_DURATION_MS)}
      exiting={SlideOutDown.duration(OVERLAY_DURATION_MS)}
      keyboardVerticalOffset={-insets.bottom}
      style={[tw`justify-end`, { paddingTop: insets.top + 12 }]}
      onDismiss={dismiss}
    >
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[
          tw`floating w-full max-w-170 shrink rounded-t-sheet bg-page`,
          // A shadow does not separate a dark sheet from its backdrop.
          colors.isDark && { boxShadow: `0 0 0 1.5px ${colors.border}` },
          isFullHeight && tw`max-h-220 flex-1`,
          { paddingBottom: Math.max(insets.bottom + 8, 14) },
          dragStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={tw`gap-3.5 px-4 pb-3 pt-2`}>
            <View style={tw`h-1.25 w-10 self-center rounded-full bg-outline`} />
            {badge && <View style={tw`items-center pt-1`}>{badge}</View>}
            <OverlayTitle title={title} />
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View style={tw`flex-1`}>{children}</View>
        ) : (
          <OverlayScrollView contentStyle={tw`gap-3 px-4 pb-2`}>{children}</OverlayScrollView>
        )}
        {actions && (
          <View style={tw`px-4 pt-2`}>
            <ButtonRow>{actions}</ButtonRow>
          </View>
        )}
      </Animated.View>
    </OverlayFrame>
  );
}
