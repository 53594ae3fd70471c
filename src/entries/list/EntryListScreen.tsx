import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import { listEntriesOfType } from '../../domain/queries/entryQueries';
import { IconButton } from '../../shared/components/IconButton';
import { BackButton } from '../../shared/layout/BackButton';
import { Screen } from '../../shared/layout/Screen';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { MenuSheet } from '../../shared/overlay/MenuSheet';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { EmptyEntryList } from './EmptyEntryList';
import { EntryList } from './EntryList';

export function EntryListScreen({ route }: StackScreenProps<'EntryList'>): ReactElement {
  const { type } = route.params;
  const entries = listEntriesOfType(useWorld(), type);
  const navigation = useAppNavigation();
  const showOverlay = useOverlay();
  const title = ENTRY_TYPE_DEFINITIONS[type].pluralLabel;

  function showMenu(): void {
    const items = [
      {
        label: 'Import a spreadsheet',
        icon: Table,
        onPress: () => navigation.push('SpreadsheetImport', { type }),
      },
      {
        label: 'Field templates',
        icon: ListPlus,
        onPress: () => navigation.push('FieldTemplates'),
      },
    ];
    showOverlay(<MenuSheet title={title} items={items} />);
  }

  return (
    <Screen
      title={title}
      left={<BackButton label="World" />}
      right={<IconButton icon={Ellipsis} label="More actions" onPress={showMenu} />}
    >
      {entries.length === 0 ? (
        <EmptyEntryList type={type} />
      ) : (
        <EntryList type={type} entries={entries} />
      )}
    </Screen>
  );
}
