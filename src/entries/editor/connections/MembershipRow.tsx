import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from 'react-native';

import { joinDetails } from '../../../domain/text';
import { formatPeriod } from '../../../domain/years';
import { EntryThumbnail } from '../../../shared/entries/EntryThumbnail';
import { ConfirmDialog } from '../../../shared/overlay/ConfirmDialog';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { useTheme } from '../../../shared/theme/useTheme';
import { RemovableRow } from '../../components/RemovableRow';
import { MembershipSheet, type MembershipProps } from './MembershipSheet';
import { findMembershipWarning, getOrganisationPeriod, parsePeriod } from './membershipWarning';

export function MembershipRow({
  form,
  connection,
  target,
  onRemove,
}: MembershipProps & { onRemove: () => void }): ReactElement {
  const { tw } = useTheme();
  const showOverlay = useOverlay();
  const formPeriod = parsePeriod(
    useWatch({ control: form.control, name: ['startYear', 'endYear'] }),
  );
  const warning = findMembershipWarning(connection, getOrganisationPeriod(target, formPeriod));
  const details = joinDetails([connection.role, formatPeriod(connection)]);

  function confirmRemoval(): void {
    showOverlay(
      <ConfirmDialog
        title="Remove this membership?"
        message={joinDetails([target.name, details])}
        confirmLabel="Remove"
        isDestructive
        onConfirm={onRemove}
      />,
    );
  }

  return (
    <RemovableRow
      title={target.name}
      subtitle={
        <>
          {details || 'Add a role and years'}
          {warning !== null && <Text style={tw`font-semibold text-warning`}>{`\n${warning}`}</Text>}
        </>
      }
      leading={<EntryThumbnail entry={target} />}
      onPress={() =>
        showOverlay(<MembershipSheet form={form} connection={connection} target={target} />)
      }
      onRemove={details === '' ? onRemove : confirmRemoval}
    />
  );
}
