import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { useIsLargeText } from './useIsLargeText';
import { useIsWideScreen } from './useIsWideScreen';
import { VirtualList, type VirtualListProps } from './VirtualList';

/** A `VirtualList` with two columns on a wide screen. An item needs `grow` to fill its row. */
export function VirtualGrid<Item>(listProps: VirtualListProps<Item>): ReactElement {
  const { tw } = useTheme();
  const isWide = useIsWideScreen();
  const isLargeText = useIsLargeText();

  if (!isWide || isLargeText) {
    return <VirtualList {...listProps} />;
  }
  return (
    <VirtualList
      {...listProps}
      numColumns={2}
      ItemSeparatorComponent={null}
      renderItem={(itemInfo) => (
        <View style={tw.style('grow pb-2.5', itemInfo.index % 2 === 0 ? 'pr-1.25' : 'pl-1.25')}>
          {listProps.renderItem?.(itemInfo)}
        </View>
      )}
    />
  );
}
