import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../layout/fontScaleLimits';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row rounded-full bg-card px-1`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={tw`shrink grow py-1`}
          >
            <View
              collapsable={false}
              style={tw.style(
                'min-h-9 grow justify-center rounded-full px-2.5 py-1',
                isSelected ? 'bg-page' : 'bg-card',
              )}
            >
              <Text
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={tw.style(
                  'type-label text-center',
                  isSelected ? 'font-extrabold' : 'font-semibold text-secondary',
                )}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
