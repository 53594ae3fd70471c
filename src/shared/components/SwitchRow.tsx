import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../theme/useTheme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row of a `CardList` in which the whole row is the switch. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const { tw } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={label}
        subtitle={description}
        trailing={
          <View
            style={tw.style(
              'h-7.5 w-12.5 rounded-full p-0.5',
              value ? 'bg-primary' : 'bg-secondary/70',
            )}
          >
            <Animated.View style={[tw`size-6.5 rounded-full bg-on-image`, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}
