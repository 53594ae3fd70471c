import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { usePageInsets } from './usePageInsets';

/** Content with the page's gutters that does not scroll, such as a search field above a list. */
export function PageBlock({ style, ...viewProps }: ViewProps): ReactElement {
  const { tw } = useTheme();
  const { horizontal } = usePageInsets();
  return <View {...viewProps} style={[tw`gap-2 py-1`, { paddingHorizontal: horizontal }, style]} />;
}
