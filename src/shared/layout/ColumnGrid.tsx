import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';

interface ColumnGridProps {
  columnCount: number;
  /** Lets a cell take more than its column when its content needs it, as with large text. */
  canCellsGrow?: boolean;
  children: ReactNode;
}

export function ColumnGrid({
  columnCount,
  canCellsGrow = false,
  children,
}: ColumnGridProps): ReactElement {
  const { tw } = useTheme();
  // Rounded down, because a sum above 100% wraps the last column.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  const cellStyle = [
    tw`max-w-full p-1.25`,
    canCellsGrow ? { minWidth: width, flexGrow: 1 } : { width },
  ];
  return (
    // Yoga resolves a cell's `minWidth` and `maxWidth` against the parent of the row.
    <View style={tw`-m-1.25`}>
      <View style={tw`flex-row flex-wrap`}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((cell) => (
            <View key={cell.key} style={cellStyle}>
              {cell}
            </View>
          ))}
      </View>
    </View>
  );
}
