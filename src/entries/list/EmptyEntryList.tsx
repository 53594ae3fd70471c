import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import type { EntryType } from '../../domain/schemas/entrySchemas';
import { Button } from '../../shared/components/Button';
import { CardFan } from '../../shared/components/CardFan';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { useAppNavigation } from '../../shared/state/appContext';

const MESSAGES: Record<EntryType, string> = {
  character: 'Who is the story about? A name is enough to begin.',
  organisation: 'Nations, guilds, armies and families: anything a character can belong to.',
  item: 'Weapons, magic and treasures: the things worth fighting over.',
  event: 'Battles, treaties and turning points. Give one a year and it joins the timeline.',
  location: 'Regions, cities and taverns. One place can sit inside another.',
};

export function EmptyEntryList({ type }: { type: EntryType }): ReactElement {
  const navigation = useAppNavigation();
  const { label, pluralLabel } = ENTRY_TYPE_DEFINITIONS[type];
  return (
    <EmptyPage
      illustration={<CardFan center={type} />}
      title={`No ${pluralLabel.toLowerCase()} yet`}
      message={MESSAGES[type]}
    >
      <Button
        label={`Add ${label.toLowerCase()}`}
        icon={Plus}
        variant="primary"
        onPress={() => navigation.push('EntryEditor', { type })}
      />
      <Button
        label="Import a spreadsheet"
        icon={Table}
        onPress={() => navigation.push('SpreadsheetImport', { type })}
      />
    </EmptyPage>
  );
}
