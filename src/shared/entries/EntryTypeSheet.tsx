import type { ReactElement } from 'react';

import { ENTRY_TYPE_DEFINITIONS, ENTRY_TYPES } from '../../domain/entryTypes';
import type { EntryType } from '../../domain/schemas/entrySchemas';
import { MenuSheet } from '../overlay/MenuSheet';
import { ENTRY_ICONS } from './entryIcons';

interface EntryTypeSheetProps {
  title: string;
  types?: readonly EntryType[];
  onSelect: (type: EntryType) => void;
}

/** Asks which type of entry to create. */
export function EntryTypeSheet({
  title,
  types = ENTRY_TYPES,
  onSelect,
}: EntryTypeSheetProps): ReactElement {
  const items = types.map((type) => ({
    label: ENTRY_TYPE_DEFINITIONS[type].label,
    icon: ENTRY_ICONS[type],
    tone: type,
    onPress: () => onSelect(type),
  }));
  return <MenuSheet title={title} items={items} />;
}
