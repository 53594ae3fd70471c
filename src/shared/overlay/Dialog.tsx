import type { ReactElement, ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '../components/ButtonRow';
import { useTheme } from '../theme/useTheme';
import { OVERLAY_DURATION_MS, OverlayBackdrop } from './OverlayBackdrop';
import { OverlayTitle } from './OverlayTitle';
import { useCurrentOverlay } from './useOverlay';

interface DialogProps {
  title: string;
  message?: string;
  /** An `IconBadge` above the title. */
  badge?: ReactNode;
  /** Buttons, which stay visible while the content scrolls. */
  actions: ReactNode;
  /** Replaces the default response to the backdrop and the back button, which is to close. */
  onDismiss?: () => void;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  badge,
  actions,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { close } = useCurrentOverlay();
  const dismiss = onDismiss ?? close;
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 items-center justify-center px-4`}>
      <OverlayBackdrop onDismiss={dismiss} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        entering={FadeIn.duration(OVERLAY_DURATION_MS)}
        exiting={FadeOut.duration(OVERLAY_DURATION_MS)}
        style={[
          tw`surface floating w-full max-w-90 shrink rounded-dialog`,
          { marginTop: insets.top + 8, marginBottom: insets.bottom + 8 },
        ]}
      >
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={tw`grow-0`}
          contentContainerStyle={tw`gap-3 px-5.5 pb-1 pt-5.5`}
        >
          {badge && <View style={tw`items-center`}>{badge}</View>}
          <OverlayTitle title={title} />
          {message !== undefined && (
            <Text style={tw`type-secondary text-center text-[15px] leading-[21px]`}>{message}</Text>
          )}
          {children}
        </ScrollView>
        <View style={tw`px-5.5 pb-5.5 pt-3`}>
          <ButtonRow>{actions}</ButtonRow>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
