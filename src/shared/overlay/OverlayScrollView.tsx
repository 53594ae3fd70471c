import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTheme } from '../theme/useTheme';

/** The space kept below the focused input. It fits a hint or an error. */
const INPUT_CLEARANCE = 32;

interface OverlayScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The body of a sheet or a dialog. Its focused input stays in view as the keyboard shrinks it. */
export function OverlayScrollView({
  contentStyle,
  children,
}: OverlayScrollViewProps): ReactElement {
  const { tw } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) {
      return;
    }
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + INPUT_CLEARANCE - layout.height);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      // In Yoga, a child that can grow expands a content-sized parent to all the available height.
      style={tw`grow-0`}
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
