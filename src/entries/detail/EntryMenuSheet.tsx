import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';

import { duplicateEntry } from '../../domain/mutations/duplicateEntry';
import type { Entry } from '../../domain/schemas/entrySchemas';
import type { MenuItem } from '../../shared/components/MenuList';
import { MenuSheet } from '../../shared/overlay/MenuSheet';
import { showToast } from '../../shared/overlay/showToast';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useAppNavigation, useServices } from '../../shared/state/appContext';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';
import { DeleteEntryDialog } from './DeleteEntryDialog';

interface EntryMenuSheetProps {
  entry: Entry;
  onDelete: () => Promise<void>;
}

export function EntryMenuSheet({ entry, onDelete }: EntryMenuSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const showOverlay = useOverlay();
  const updateWorld = useWorldUpdate();
  const { createId } = useServices();

  async function openDuplicate(): Promise<void> {
    const copyId = createId();
    const { isSaved } = await updateWorld((world, context) =>
      duplicateEntry(world, entry, copyId, context),
    );
    if (isSaved) {
      navigation.push('EntryDetail', { entryId: copyId });
      showToast({ message: `Made a copy of ${entry.name}` });
    }
  }

  const items: MenuItem[] = [];
  if (entry.type === 'character' || entry.type === 'organisation') {
    items.push({
      label: 'Show on timeline',
      icon: Hourglass,
      onPress: () => navigation.push('EntryTimeline', { entryId: entry.id }),
    });
  }
  if (entry.type === 'character') {
    items.push({
      label: 'Show on chart',
      icon: Waypoints,
      onPress: () =>
        navigation.popToTab({ screen: 'Chart', params: { focusCharacterId: entry.id } }),
    });
  }
  items.push(
    { label: 'Duplicate', icon: Copy, onPress: openDuplicate },
    {
      label: 'Delete',
      icon: Trash,
      tone: 'danger',
      onPress: () => showOverlay(<DeleteEntryDialog entry={entry} onConfirm={onDelete} />),
    },
  );
  return <MenuSheet title={entry.name} items={items} />;
}
