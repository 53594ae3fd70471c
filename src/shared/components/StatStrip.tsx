import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../layout/fontScaleLimits';
import { useTheme } from '../theme/useTheme';

interface Stat {
  label: string;
  value: string;
}

export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`surface flex-row rounded-card py-2.5`}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={tw.style('flex-1 px-2', index > 0 && 'border-l border-divider')}
        >
          <Text
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={tw`type-caption text-center`}
          >
            {label}
          </Text>
          <Text
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={tw`type-button text-center text-[17px]`}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
