import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { useTheme } from '../theme/useTheme';
import { OverlayBackdrop } from './OverlayBackdrop';

type AnimationProps = Pick<ComponentProps<typeof Animated.View>, 'entering' | 'exiting'>;

interface OverlayFrameProps extends AnimationProps {
  keyboardVerticalOffset?: number;
  /** Positions `children` in the area above the keyboard. */
  style: StyleProp<ViewStyle>;
  onDismiss: () => void;
  children: ReactNode;
}

/** The backdrop, animation and keyboard avoidance of a sheet or a dialog. */
export function OverlayFrame({
  entering,
  exiting,
  keyboardVerticalOffset,
  style,
  onDismiss,
  children,
}: OverlayFrameProps): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      <OverlayBackdrop onDismiss={onDismiss} />
      {/* `entering` ends on the view's first layout, so the keyboard must not move this view. */}
      <Animated.View
        entering={entering}
        exiting={exiting}
        pointerEvents="box-none"
        style={tw`flex-1`}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={keyboardVerticalOffset}
          pointerEvents="box-none"
          style={[tw`flex-1 items-center`, style]}
        >
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}
