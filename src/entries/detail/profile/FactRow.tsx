import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

import { useIsLargeText } from '../../../shared/layout/useIsLargeText';
import { useTheme } from '../../../shared/theme/useTheme';

interface FactRowProps {
  label: string;
  /** Puts the value below the label. Large text always does. */
  isStacked?: boolean;
  /** The value, with its own vertical padding. */
  children: ReactNode;
}

export function FactRow({ label, isStacked = false, children }: FactRowProps): ReactElement {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const isRow = !isStacked && !isLargeText;
  return (
    <View style={tw.style('px-3.5', isRow && 'flex-row gap-3')}>
      <Text
        style={tw.style(
          'type-secondary pt-2.5 text-[15px] leading-[22px]',
          isRow ? 'w-1/3 max-w-40 pb-2.5' : '-mb-2',
        )}
      >
        {label}
      </Text>
      <View style={isRow && tw`flex-1`}>{children}</View>
    </View>
  );
}
