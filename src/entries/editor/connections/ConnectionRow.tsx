import type { ReactElement } from 'react';

import { getCategoryLabel } from '../../../domain/entryTypes';
import { formatEntryYears } from '../../../domain/entryYears';
import { joinDetails } from '../../../domain/text';
import { EntryThumbnail } from '../../../shared/entries/EntryThumbnail';
import { RemovableRow } from '../../components/RemovableRow';
import { MARK_DIRTY, type SectionProps } from '../form/formSchema';
import { removeConnection, type ResolvedConnection } from './connectionChanges';
import { getConnectionKind } from './connectionKinds';
import { MembershipRow } from './MembershipRow';

export function ConnectionRow({
  form,
  subject,
  connection,
  target,
}: SectionProps & ResolvedConnection): ReactElement {
  function removeRow(): void {
    const changes = removeConnection(form.getValues('connections'), connection.id);
    form.setValue('connections', changes, MARK_DIRTY);
  }

  if (getConnectionKind(subject.type).isMembership) {
    return (
      <MembershipRow form={form} connection={connection} target={target} onRemove={removeRow} />
    );
  }
  return (
    <RemovableRow
      title={target.name}
      subtitle={joinDetails([getCategoryLabel(target), formatEntryYears(target)])}
      leading={<EntryThumbnail entry={target} />}
      onRemove={removeRow}
    />
  );
}
