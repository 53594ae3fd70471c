import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { usePageInsets } from './usePageInsets';
import { VirtualListCell } from './VirtualListCell';

/** FlashList otherwise keeps the old first row in view after a sort, a filter or an insertion. */
const NO_SCROLL_ANCHORING = { disabled: true };

export interface VirtualListProps<Row> extends Omit<FlashListProps<Row>, 'contentContainerStyle'> {
  ref?: Ref<FlashListRef<Row>>;
  hasFloatingButton?: boolean;
  /** The list scrolls to its start when this changes, for example with the search query. */
  scrollResetKey?: string;
}

function RowGap(): ReactElement {
  const { tw } = useTheme();
  return <View style={tw`h-2`} />;
}

/** A virtualised list with the page's gutters, row gaps and safe area. */
export function VirtualList<Row>({
  ref,
  hasFloatingButton,
  scrollResetKey,
  ...listProps
}: VirtualListProps<Row>): ReactElement {
  const { horizontal, bottom } = usePageInsets(hasFloatingButton);
  const listRef = useRef<FlashListRef<Row>>(null);
  useImperativeHandle<FlashListRef<Row> | null, FlashListRef<Row> | null>(
    ref,
    () => listRef.current,
  );

  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={VirtualListCell}
      ItemSeparatorComponent={RowGap}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...listProps}
      contentContainerStyle={{
        paddingTop: 6,
        paddingHorizontal: horizontal,
        paddingBottom: bottom,
      }}
    />
  );
}
