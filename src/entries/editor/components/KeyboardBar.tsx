import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../shared/theme/useTheme';

interface KeyboardBarProps {
  label: string;
  children: ReactNode;
}

/** A toolbar on top of the keyboard, or at the bottom of the screen while the keyboard is closed. */
export function KeyboardBar({ label, children }: KeyboardBarProps): ReactElement {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        role="toolbar"
        aria-label={label}
        style={[tw`floating border-t border-outline bg-card`, { paddingBottom: bottom }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
