import type { ReactElement } from 'react';
import { ActivityIndicator, Text, View } from 'react-native';

import { useTheme } from '../theme/useTheme';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-3 p-8`}>
      {/* The native indicator is not a `View`, so it does not convert `aria-label`. */}
      <ActivityIndicator
        accessible
        accessibilityLabel={label}
        size="large"
        color={colors.primary}
      />
      <Text aria-hidden style={tw`type-secondary text-center`}>
        {label}
      </Text>
    </View>
  );
}
