import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { RelationshipColor } from '../../domain/relationshipColors';
import { COMPACT_FONT_SCALE_LIMIT } from '../layout/fontScaleLimits';
import { useTheme } from '../theme/useTheme';

interface RelationshipPillProps {
  label: string;
  color: RelationshipColor;
}

export function RelationshipPill({ label, color }: RelationshipPillProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`surface min-h-7.5 shrink flex-row items-center gap-1.5 rounded-card px-2.5 py-0.5`,
        { borderColor: color },
      ]}
    >
      <View style={[tw`size-2 rounded-full`, { backgroundColor: color }]} />
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={tw`type-label shrink text-[13px]`}
      >
        {label}
      </Text>
    </View>
  );
}
