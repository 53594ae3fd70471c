import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import * as z from 'zod';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { WorldMutation } from '../../domain/mutations/mutation';
import { putRecords, removeRecords } from '../../domain/mutations/recordMutations';
import { nameSchema } from '../../domain/schemas/fieldSchemas';
import type { Era } from '../../domain/schemas/historySchemas';
import { toIntegerText } from '../../domain/years';
import { requiredYearTextSchema } from '../../domain/yearView/requiredYearTextSchema';
import { Button } from '../../shared/components/Button';
import { FieldMessage } from '../../shared/forms/FieldMessage';
import { FormTextField } from '../../shared/forms/FormTextField';
import { FormYearInput } from '../../shared/forms/FormYearInput';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { Sheet } from '../../shared/overlay/Sheet';
import { showToast } from '../../shared/overlay/showToast';
import { useGuardedClose } from '../../shared/overlay/useGuardedClose';
import { useCurrentOverlay } from '../../shared/overlay/useOverlay';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';

const formSchema = z.object({ name: nameSchema, startYear: requiredYearTextSchema });

/** Edits or deletes `era`. Without `era`, it creates one. */
export function EraSheet({ era }: { era?: Era }): ReactElement {
  const updateWorld = useWorldUpdate();
  const { close } = useCurrentOverlay();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: era?.name ?? '', startYear: toIntegerText(era?.startYear ?? null) },
  });
  const { isDirty, errors } = useFormState({ control });
  const dismiss = useGuardedClose(isDirty);

  async function commitChange(mutation: WorldMutation): Promise<boolean> {
    const result = await updateWorld(mutation);
    if (result.isSaved) {
      close();
    } else {
      setError('root', { message: result.message });
    }
    return result.isSaved;
  }

  const submission = useAsyncAction(
    handleSubmit((values) =>
      commitChange((world, { createId }) =>
        putRecords(world, 'eras', [{ id: era?.id ?? createId(), worldId: world.id, ...values }]),
      ),
    ),
  );

  const deletion = useAsyncAction(async (deletedEra: Era) => {
    const isSaved = await commitChange((world) =>
      removeRecords(world, 'eras', ({ id }) => id === deletedEra.id),
    );
    if (isSaved) {
      showToast({
        message: `Deleted ${deletedEra.name}`,
        action: {
          label: 'Undo',
          onPress: () => updateWorld((world) => putRecords(world, 'eras', [deletedEra])),
        },
      });
    }
  });

  return (
    <Sheet
      title={era ? 'Edit era' : 'New era'}
      onDismiss={dismiss}
      actions={
        <>
          <Button label="Cancel" onPress={dismiss} />
          <Button
            label="Save"
            variant="primary"
            isBusy={submission.isPending}
            onPress={submission.run}
          />
        </>
      }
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
    </Sheet>
  );
}
