import type { LucideIcon } from 'lucide-react-native';
import LinkIcon from 'lucide-react-native/icons/link';
import UsersRound from 'lucide-react-native/icons/users-round';

import { LINK_TARGET_TYPES } from '../../../domain/schemas/connectionSchemas';
import type { EntryType } from '../../../domain/schemas/entrySchemas';
import { ENTRY_ICONS } from '../../../shared/entries/entryIcons';

interface ConnectionKind {
  icon: LucideIcon;
  title: string;
  addLabel: string;
  pickerTitle: string;
  targetTypes: readonly EntryType[];
  isMembership: boolean;
}

/** Describes the connections that the editor of `type` changes. */
export function getConnectionKind(type: EntryType): ConnectionKind {
  switch (type) {
    case 'character':
      return {
        icon: ENTRY_ICONS.organisation,
        title: 'Organisations',
        addLabel: 'Join',
        pickerTitle: 'Join organisations',
        targetTypes: ['organisation'],
        isMembership: true,
      };
    case 'organisation':
      return {
        icon: UsersRound,
        title: 'Members',
        addLabel: 'Add member',
        pickerTitle: 'Add members',
        targetTypes: ['character'],
        isMembership: true,
      };
    case 'item':
    case 'event':
      return {
        icon: LinkIcon,
        title: 'Links',
        addLabel: 'Add link',
        pickerTitle: 'Link to',
        targetTypes: LINK_TARGET_TYPES[type],
        isMembership: false,
      };
    default:
      throw new Error(`type ${type} has no editable connections`);
  }
}
