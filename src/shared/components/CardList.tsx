import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';

/** A card of rows with a divider between each two. */
export function CardList({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={tw`surface overflow-hidden rounded-card`}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && tw`border-t border-divider`}>
          {row}
        </View>
      ))}
    </View>
  );
}
