import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return <View {...viewProps} style={[tw`surface gap-2.5 rounded-card p-3.5`, style]} />;
}
