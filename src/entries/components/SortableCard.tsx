import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useHaptics } from '../../shared/hooks/useHaptics';
import { MenuSheet } from '../../shared/overlay/MenuSheet';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useTheme } from '../../shared/theme/useTheme';

interface SortableCardProps<Key> {
  rowKeys: Key[];
  /** The row contains a `DragHandle`, which takes `showMoveMenu`. */
  renderRow: (rowKey: Key, showMoveMenu: (title: string) => void) => ReactElement;
  onReorder: (rowKeys: Key[]) => void;
}

/** A card of rows that are reordered by dragging, or through a menu. */
export function SortableCard<Key extends string | number>({
  rowKeys,
  renderRow,
  onReorder,
}: SortableCardProps<Key>): ReactElement | null {
  const { tw } = useTheme();
  const playHaptic = useHaptics();
  const showOverlay = useOverlay();

  function moveRow(rowKey: Key, targetIndex: number): void {
    const otherKeys = rowKeys.filter((key) => key !== rowKey);
    onReorder([...otherKeys.slice(0, targetIndex), rowKey, ...otherKeys.slice(targetIndex)]);
  }

  function showMoveMenu(rowKey: Key, title: string): void {
    const index = rowKeys.indexOf(rowKey);
    const lastIndex = rowKeys.length - 1;
    const items = [
      { label: 'Move to top', icon: ArrowUpToLine, targetIndex: 0, isOffered: index > 1 },
      { label: 'Move up', icon: ArrowUp, targetIndex: index - 1, isOffered: index > 0 },
      { label: 'Move down', icon: ArrowDown, targetIndex: index + 1, isOffered: index < lastIndex },
      {
        label: 'Move to bottom',
        icon: ArrowDownToLine,
        targetIndex: lastIndex,
        isOffered: index < lastIndex - 1,
      },
    ]
      .filter(({ isOffered }) => isOffered)
      .map((move) => ({ ...move, onPress: () => moveRow(rowKey, move.targetIndex) }));
    if (items.length > 0) {
      showOverlay(<MenuSheet title={title} items={items} />);
    }
  }

  if (rowKeys.length === 0) {
    return null;
  }
  return (
    <View style={tw`surface overflow-hidden rounded-card`}>
      {/* The negative margin hides the divider above the first row. */}
      <View style={tw`-mt-px`}>
        <Sortable.Grid
          data={rowKeys}
          keyExtractor={(rowKey) => `row:${rowKey}`}
          customHandle
          overDrag="none"
          activeItemScale={1}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          itemsLayoutTransitionMode="reorder"
          onDragStart={() => playHaptic('pickUp')}
          onDragEnd={({ data, fromIndex, toIndex }) => {
            playHaptic('drop');
            if (fromIndex !== toIndex) {
              onReorder(data);
            }
          }}
          renderItem={({ item: rowKey }) => (
            <View style={tw`border-t border-divider bg-card`}>
              {renderRow(rowKey, (title) => showMoveMenu(rowKey, title))}
            </View>
          )}
        />
      </View>
    </View>
  );
}
