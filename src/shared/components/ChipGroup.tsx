import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';

/** Chips that wrap onto several lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  return <View style={tw`flex-row flex-wrap gap-x-2`}>{children}</View>;
}
