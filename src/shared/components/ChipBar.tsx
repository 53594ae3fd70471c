import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { usePageInsets } from '../layout/usePageInsets';
import { useTheme } from '../theme/useTheme';

/** One line of chips that scrolls across the full width of the screen. */
export function ChipBar({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const { horizontal } = usePageInsets();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`shrink-0 grow-0`}
      contentContainerStyle={[tw`items-center gap-2`, { paddingHorizontal: horizontal }]}
    >
      {children}
    </ScrollView>
  );
}
