import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '../components/ButtonRow';
import { usePageInsets } from './usePageInsets';

/** Buttons that stay at the bottom of a screen. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const { horizontal, bottom } = usePageInsets();
  return (
    <View style={{ paddingTop: 10, paddingHorizontal: horizontal, paddingBottom: bottom - 6 }}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}
