import { useEffect, useRef, type ReactElement } from 'react';
import { Text } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../layout/fontScaleLimits';
import { useServices } from '../state/appContext';
import { useTheme } from '../theme/useTheme';
import { OVERLAY_DURATION_MS } from './OverlayBackdrop';

/** The heading of an overlay. It takes screen reader focus after the overlay has appeared. */
export function OverlayTitle({ title }: { title: string }): ReactElement {
  const { tw } = useTheme();
  const { moveAccessibilityFocus } = useServices();
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (titleRef.current) {
        moveAccessibilityFocus(titleRef.current);
      }
    }, OVERLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [moveAccessibilityFocus]);

  return (
    <Text
      ref={titleRef}
      role="heading"
      numberOfLines={3}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={tw`type-title text-center text-[20px]`}
    >
      {title}
    </Text>
  );
}
