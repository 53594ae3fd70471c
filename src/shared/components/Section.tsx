import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';

export function Section({
  children,
  ...headingProps
}: PropsWithChildren<SectionHeadingProps>): ReactElement {
  const { tw } = useTheme();
  return (
    <View>
      <SectionHeading {...headingProps} />
      <View style={tw`gap-2.5`}>{children}</View>
    </View>
  );
}
