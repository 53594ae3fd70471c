import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import * as z from 'zod';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import { putRecords, removeRecords } from '../../domain/mutations/recordMutations';
import { nameSchema, requiredYearTextSchema } from '../../domain/schemas/fieldSchemas';
import type { Era } from '../../domain/schemas/historySchemas';
import { toIntegerText } from '../../domain/years';
import { Button } from '../../shared/components/Button';
import { FieldMessage } from '../../shared/forms/FieldMessage';
import { FormSheet } from '../../shared/forms/FormSheet';
import { FormTextField } from '../../shared/forms/FormTextField';
import { FormYearInput } from '../../shared/forms/FormYearInput';
import { useSaveResultHandler } from '../../shared/forms/useSaveResultHandler';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useUndoableUpdate } from '../../shared/state/useUndoableUpdate';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';

const formSchema = z.object({ name: nameSchema, startYear: requiredYearTextSchema });

/** Edits or deletes `era`. Without `era`, it creates one. */
export function EraSheet({ era }: { era?: Era }): ReactElement {
  const updateWorld = useWorldUpdate();
  const updateWithUndo = useUndoableUpdate();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: era?.name ?? '', startYear: toIntegerText(era?.startYear ?? null) },
  });
  const { isDirty, errors } = useFormState({ control });
  const closeIfSaved = useSaveResultHandler(setError);

  async function saveEra(values: z.output<typeof formSchema>): Promise<void> {
    const result = await updateWorld((world, { createId }) =>
      putRecords(world, 'eras', [{ id: era?.id ?? createId(), worldId: world.id, ...values }]),
    );
    closeIfSaved(result);
  }

  async function deleteEra(deletedEra: Era): Promise<void> {
    const result = await updateWithUndo({
      message: `Deleted ${deletedEra.name}`,
      apply: (world) => removeRecords(world, 'eras', ({ id }) => id === deletedEra.id),
      revert: (world) => putRecords(world, 'eras', [deletedEra]),
    });
    closeIfSaved(result);
  }

  const submission = useAsyncAction(handleSubmit(saveEra));
  const deletion = useAsyncAction(deleteEra);

  return (
    <FormSheet
      title={era ? 'Edit era' : 'New era'}
      isDirty={isDirty}
      isBusy={submission.isPending}
      onSubmit={submission.run}
    >
      <FormTextField
        control={control}
        name="name"
        label="Era name"
        autoFocus={!era}
        autoCapitalize="words"
        lengthLimit={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('startYear')}
      />
      <FormYearInput
        control={control}
        name="startYear"
        label="Start year"
        hint="An era lasts until the next one starts."
      />
      <FieldMessage message={errors.root?.message} />
      {era && (
        <Button
          label="Delete era"
          icon={Trash}
          variant="danger"
          isBusy={deletion.isPending}
          onPress={() => deletion.run(era)}
        />
      )}
    </FormSheet>
  );
}
