import type { ReactElement } from 'react';
import { ActivityIndicator, Text, View } from 'react-native';

import { useTheme } from '../theme/useTheme';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-3 p-8`}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
      <Text aria-hidden style={tw`type-secondary text-center`}>
        {label}
      </Text>
    </View>
  );
}
