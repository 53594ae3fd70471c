import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useOverlayStore } from '../state/appContext';
import { useTheme } from '../theme/useTheme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a button role and pressed feedback. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const { tw } = useTheme();
  const controlRef = useRef<View>(null);
  const recordPressedControl = useOverlayStore((state) => state.recordPressedControl);
  return (
    <Pressable
      ref={controlRef}
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && tw`opacity-75`]}
      onPress={() => {
        recordPressedControl(controlRef.current);
        onPress();
      }}
    />
  );
}
