import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { MAX_ROLE_LENGTH } from '../../../domain/limits';
import { toIntegerText } from '../../../domain/years';
import { TextButton } from '../../../shared/components/TextButton';
import { FieldMessage } from '../../../shared/forms/FieldMessage';
import { FormPeriodInputs } from '../../../shared/forms/FormPeriodInputs';
import { FormSheet } from '../../../shared/forms/FormSheet';
import { FormTextField } from '../../../shared/forms/FormTextField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { showToast } from '../../../shared/overlay/showToast';
import { useCurrentOverlay, useOverlay } from '../../../shared/overlay/useOverlay';
import { useServices } from '../../../shared/state/appContext';
import { MARK_DIRTY, membershipFormSchema, type EntryForm } from '../form/formSchema';
import {
  createConnection,
  putConnections,
  type Connection,
  type ResolvedConnection,
} from './connectionChanges';
import { findMembershipWarning, getOrganisationPeriod, parsePeriod } from './membershipWarning';

export interface MembershipProps extends ResolvedConnection {
  form: EntryForm;
}

function writeConnection(form: EntryForm, connection: Connection): void {
  form.setValue(
    'connections',
    putConnections(form.getValues('connections'), [connection]),
    MARK_DIRTY,
  );
}

/** Edits one membership. Valid input goes to `form` at once, so that its draft includes it. */
export function MembershipSheet({ form, connection, target }: MembershipProps): ReactElement {
  const { createId } = useServices();
  const showOverlay = useOverlay();
  const { close } = useCurrentOverlay();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(membershipFormSchema),
    defaultValues: {
      role: connection.role,
      startYear: toIntegerText(connection.startYear),
      endYear: toIntegerText(connection.endYear),
    },
  });
  const { isDirty } = useFormState({ control });
  const [previousChanges] = useState(() => form.getValues('connections'));
  const warning = findMembershipWarning(
    parsePeriod(useWatch({ control, name: ['startYear', 'endYear'] })),
    getOrganisationPeriod(target, parsePeriod(form.getValues(['startYear', 'endYear']))),
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const result = membershipFormSchema.safeParse(values);
          if (result.success) {
            writeConnection(form, { ...connection, ...result.data });
          }
        },
      }),
    [subscribe, form, connection],
  );

  function applyDetails(details: Omit<Connection, 'id' | 'targetId'>): void {
    writeConnection(form, { ...connection, ...details });
    close();
    if (warning !== null) {
      showToast({ tone: 'warning', message: `${warning}. You can still save.` });
    }
  }

  const submission = useAsyncAction(handleSubmit(applyDetails));
  const rejoining = useAsyncAction(
    handleSubmit((details) => {
      applyDetails(details);
      const nextConnection = createConnection(createId(), target.id);
      showOverlay(<MembershipSheet form={form} connection={nextConnection} target={target} />);
    }),
  );

  return (
    <FormSheet
      title={target.name}
      submitLabel="Done"
      isDirty={isDirty}
      onSubmit={submission.run}
      onDiscard={() => form.setValue('connections', previousChanges, MARK_DIRTY)}
    >
      <FormTextField
        control={control}
        name="role"
        label="Role"
        placeholder="Founder, captain, spy…"
        lengthLimit={MAX_ROLE_LENGTH}
        autoFocus={connection.role === ''}
      />
      <FormPeriodInputs
        control={control}
        startName="startYear"
        endName="endYear"
        startLabel="Join year"
        endLabel="Leave year"
      />
      <FieldMessage isWarning message={warning} />
      <TextButton label="Add another role or period" icon={Plus} onPress={rejoining.run} />
    </FormSheet>
  );
}
