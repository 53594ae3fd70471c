import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface VirtualListCellProps extends ViewProps {
  ref: Ref<View>;
  index: number;
}

/**
 * The container of a row. FlashList discards the layouts of removed rows during a render, and
 * throws if a layout event for one of them arrives before that render commits.
 */
export function VirtualListCell({
  index,
  onLayout,
  ...viewProps
}: VirtualListCellProps): ReactElement {
  const list = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
