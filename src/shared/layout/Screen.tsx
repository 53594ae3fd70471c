import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/useTheme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
}

/** The tinted page with its header. `children` fill the area below the header. */
export function Screen({ children, ...headerProps }: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[tw`flex-1 bg-page`, { paddingTop: insets.top }]}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}
