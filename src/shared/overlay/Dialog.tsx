import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '../components/ButtonRow';
import { useIsLargeText } from '../layout/useIsLargeText';
import { useTheme } from '../theme/useTheme';
import { OVERLAY_DURATION_MS } from './OverlayBackdrop';
import { OverlayFrame } from './OverlayFrame';
import { OverlayScrollView } from './OverlayScrollView';
import { OverlayTitle } from './OverlayTitle';
import { useCurrentOverlay } from './useOverlay';

interface DialogProps {
  title: string;
  message?: string;
  /** An `IconBadge` above the title. Omitted with large text, which needs the height. */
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
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const { close } = useCurrentOverlay();
  const dismiss = onDismiss ?? close;
  return (
    <OverlayFrame
      entering={FadeIn.duration(OVERLAY_DURATION_MS)}
      exiting={FadeOut.duration(OVERLAY_DURATION_MS)}
      style={tw`justify-center px-4`}
      onDismiss={dismiss}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[
          tw`surface floating w-full max-w-90 shrink rounded-dialog`,
          { marginTop: insets.top + 8, marginBottom: insets.bottom + 8 },
        ]}
      >
        <OverlayScrollView contentStyle={tw`gap-3 px-5.5 pb-1 pt-5.5`}>
          {badge && !isLargeText && <View style={tw`items-center`}>{badge}</View>}
          <OverlayTitle title={title} />
          {message !== undefined && (
            <Text style={tw`type-secondary text-center text-[15px] leading-[21px]`}>{message}</Text>
          )}
          {children}
        </OverlayScrollView>
        <View style={tw`px-5.5 pb-5.5 pt-3`}>
          <ButtonRow>{actions}</ButtonRow>
        </View>
      </View>
    </OverlayFrame>
  );
}
