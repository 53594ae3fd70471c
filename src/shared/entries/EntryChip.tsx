import type { ReactElement } from 'react';

import type { Entry } from '../../domain/schemas/entrySchemas';
import { Chip } from '../components/Chip';
import { useAppNavigation } from '../state/appContext';
import { ENTRY_ICONS } from './entryIcons';

/** A chip that opens the detail screen of `entry`. */
export function EntryChip({ entry, detail }: { entry: Entry; detail?: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Chip
      label={entry.name}
      detail={detail}
      icon={ENTRY_ICONS[entry.type]}
      accent={entry.type}
      onPress={() => navigation.push('EntryDetail', { entryId: entry.id })}
    />
  );
}
