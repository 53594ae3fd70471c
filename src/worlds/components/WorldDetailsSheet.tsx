import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import * as z from 'zod';

import { MAX_NAME_LENGTH, MAX_YEAR_LABEL_LENGTH } from '../../domain/limits';
import { updateWorldDetails } from '../../domain/mutations/worldMutations';
import { nameSchema, yearLabelSchema, yearTextSchema } from '../../domain/schemas/fieldSchemas';
import { toIntegerText } from '../../domain/years';
import { Button } from '../../shared/components/Button';
import { FieldMessage } from '../../shared/forms/FieldMessage';
import { FormTextField } from '../../shared/forms/FormTextField';
import { FormYearInput } from '../../shared/forms/FormYearInput';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { Sheet } from '../../shared/overlay/Sheet';
import { useGuardedClose } from '../../shared/overlay/useGuardedClose';
import { useCurrentOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';

const formSchema = z.object({
  name: nameSchema,
  yearLabel: yearLabelSchema,
  currentYear: yearTextSchema,
});

export type WorldDetailsField = keyof z.input<typeof formSchema>;

export function WorldDetailsSheet({
  focusedField,
}: {
  focusedField: WorldDetailsField;
}): ReactElement {
  const { name, yearLabel, currentYear } = useWorld();
  const updateWorld = useWorldUpdate();
  const { close } = useCurrentOverlay();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, yearLabel, currentYear: toIntegerText(currentYear) },
  });
  const { isDirty, errors } = useFormState({ control });
  const dismiss = useGuardedClose(isDirty);

  const submission = useAsyncAction(
    handleSubmit(async (details) => {
      const result = await updateWorld((world) => updateWorldDetails(world, details));
      if (result.isSaved) {
        close();
      } else {
        setError('root', { message: result.message });
      }
    }),
  );

  return (
    <Sheet
      title="About this world"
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
        label="World name"
        lengthLimit={MAX_NAME_LENGTH}
        autoFocus={focusedField === 'name'}
      />
      <FormTextField
        control={control}
        name="yearLabel"
        label="Year label"
        hint="Shown after each year, such as AE in 120 AE."
        autoCorrect={false}
        lengthLimit={MAX_YEAR_LABEL_LENGTH}
        autoFocus={focusedField === 'yearLabel'}
      />
      <FormYearInput
        control={control}
        name="currentYear"
        label="Current year"
        hint="Where your story stands. It gives the living their ages."
        autoFocus={focusedField === 'currentYear'}
      />
      <FieldMessage message={errors.root?.message} />
    </Sheet>
  );
}
