import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import Sortable from 'react-native-sortables';

import { IconButton } from '../../shared/components/IconButton';

interface DragHandleProps {
  rowName: string;
  showMoveMenu: (title: string) => void;
}

/** Drags its row of a `SortableCard`. A tap opens the same moves as a menu. */
export function DragHandle({ rowName, showMoveMenu }: DragHandleProps): ReactElement {
  const label = `Reorder ${rowName}`;
  return (
    <Sortable.Handle>
      <IconButton
        icon={GripVertical}
        label={label}
        variant="subtle"
        onPress={() => showMoveMenu(label)}
      />
    </Sortable.Handle>
  );
}
