import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { AccentName } from '../theme/palette';
import { useTheme } from '../theme/useTheme';

interface AccentCardProps extends ViewProps {
  accent: AccentName;
}

/** A tinted tile with an accent bar along its top edge. It has no padding. */
export function AccentCard({
  accent,
  style,
  children,
  ...viewProps
}: AccentCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        tw.style(
          `overflow-hidden rounded-control border border-${accent}-border bg-${accent}-fill`,
        ),
        style,
      ]}
    >
      <View style={tw.style(`h-1.25 bg-${accent}-accent`)} />
      {children}
    </View>
  );
}
