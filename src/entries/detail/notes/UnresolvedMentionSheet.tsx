import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { ENTRY_TYPES, getCategoryLabel } from '../../../domain/entryTypes';
import { findBinding, findEntryByLabel } from '../../../domain/mentions/mentionBindings';
import { putMention } from '../../../domain/mentions/mentionMutations';
import { addNamedEntry } from '../../../domain/mutations/addNamedEntry';
import type { Entry, EntryType } from '../../../domain/schemas/entrySchemas';
import { restoreFromTrash } from '../../../domain/trash/restoreFromTrash';
import type { MenuItem } from '../../../shared/components/MenuList';
import { ENTRY_ICONS } from '../../../shared/entries/entryIcons';
import { EntryPickerSheet } from '../../../shared/entries/EntryPickerSheet';
import { EntryTypeSheet } from '../../../shared/entries/EntryTypeSheet';
import { MenuSheet } from '../../../shared/overlay/MenuSheet';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { useServices } from '../../../shared/state/appContext';
import { useWorld } from '../../../shared/state/useWorld';
import { useWorldUpdate } from '../../../shared/state/useWorldUpdate';
import { findDeletedEntry } from '../findDeletedEntry';

interface UnresolvedMentionSheetProps {
  source: Entry;
  label: string;
}

/** The ways to give the mention `label` in the notes of `source` a target. */
export function UnresolvedMentionSheet({
  source,
  label,
}: UnresolvedMentionSheetProps): ReactElement {
  const currentWorld = useWorld();
  const updateWorld = useWorldUpdate();
  const showOverlay = useOverlay();
  const { createId } = useServices();

  function createTarget(type: EntryType): void {
    const entryId = createId();
    void updateWorld((world, { now }) => {
      const worldWithTarget = addNamedEntry(world, { id: entryId, type, name: label }, now);
      return putMention(worldWithTarget, source, { label, entryId });
    });
  }

  function linkTarget(target: Entry): void {
    void updateWorld((world) => putMention(world, source, { label, entryId: target.id }));
  }

  const createLabel = `Create “${label}”`;
  const items: MenuItem[] = [
    {
      label: createLabel,
      icon: Plus,
      tone: 'primary',
      onPress: () => showOverlay(<EntryTypeSheet title={createLabel} onSelect={createTarget} />),
    },
    {
      label: 'Link to an existing entry',
      icon: Link,
      onPress: () =>
        showOverlay(
          <EntryPickerSheet
            title="Link to an entry"
            types={ENTRY_TYPES}
            excludedIds={[source.id]}
            onSelect={([target]) => linkTarget(target)}
          />,
        ),
    },
  ];
  const namedEntry = findEntryByLabel(currentWorld, label);
  if (namedEntry) {
    items.unshift({
      label: `Link to ${namedEntry.name}`,
      description: getCategoryLabel(namedEntry),
      icon: ENTRY_ICONS[namedEntry.type],
      tone: namedEntry.type,
      onPress: () => linkTarget(namedEntry),
    });
  }
  const binding = findBinding(source.mentions, label);
  const deletedTarget = binding && findDeletedEntry(currentWorld, binding.entryId);
  if (deletedTarget) {
    items.unshift({
      label: `Restore ${deletedTarget.name}`,
      description: 'From Recently deleted',
      icon: RotateCcw,
      onPress: () => updateWorld((world) => restoreFromTrash(world, deletedTarget.id)),
    });
  }
  return <MenuSheet title="This mention isn’t linked" items={items} />;
}
