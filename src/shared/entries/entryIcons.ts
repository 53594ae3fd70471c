import type { LucideIcon } from 'lucide-react-native';
import Castle from 'lucide-react-native/icons/castle';
import Flag from 'lucide-react-native/icons/flag';
import Gem from 'lucide-react-native/icons/gem';
import Shield from 'lucide-react-native/icons/shield';
import UserRound from 'lucide-react-native/icons/user-round';

import type { EntryType } from '../../domain/schemas/entrySchemas';

export const ENTRY_ICONS: Record<EntryType, LucideIcon> = {
  character: UserRound,
  organisation: Shield,
  item: Gem,
  event: Flag,
  location: Castle,
};
