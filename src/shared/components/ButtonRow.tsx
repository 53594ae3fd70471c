import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';

export const IsInButtonRowContext = createContext(false);

/** Shares its width between buttons, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap-reverse gap-2.5`}>
      <IsInButtonRowContext value>{children}</IsInButtonRowContext>
    </View>
  );
}
