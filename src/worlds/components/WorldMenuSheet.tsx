import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { MenuItem } from '../../shared/components/MenuList';
import { MenuSheet } from '../../shared/overlay/MenuSheet';
import { useOverlay } from '../../shared/overlay/useOverlay';
import type { WorldSummary } from '../../storage/worldRepositoryTypes';
import { DeleteWorldDialog } from './DeleteWorldDialog';
import { RenameWorldDialog } from './RenameWorldDialog';

export function WorldMenuSheet({ summary }: { summary: WorldSummary }): ReactElement {
  const showOverlay = useOverlay();
  const renameItem: MenuItem = {
    label: 'Rename',
    icon: Pencil,
    onPress: () => showOverlay(<RenameWorldDialog summary={summary} />),
  };
  const deleteItem: MenuItem = {
    label: 'Delete',
    icon: Trash,
    tone: 'danger',
    onPress: () => showOverlay(<DeleteWorldDialog world={summary} />),
  };
  return (
    <MenuSheet
      title={summary.name}
      items={summary.loadFailure ? [deleteItem] : [renameItem, deleteItem]}
    />
  );
}
