import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import * as z from 'zod';

import { MAX_NAME_LENGTH, MAX_YEAR_LABEL_LENGTH } from '../../domain/limits';
import { updateWorldDetails } from '../../domain/mutations/worldMutations';
import { nameSchema, yearLabelSchema, yearTextSchema } from '../../domain/schemas/fieldSchemas';
import { toIntegerText } from '../../domain/years';
import { FieldMessage } from '../../shared/forms/FieldMessage';
import { FormSheet } from '../../shared/forms/FormSheet';
import { FormTextField } from '../../shared/forms/FormTextField';
import { FormYearInput } from '../../shared/forms/FormYearInput';
import { useSaveResultHandler } from '../../shared/forms/useSaveResultHandler';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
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
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, yearLabel, currentYear: toIntegerText(currentYear) },
  });
  const { isDirty, errors } = useFormState({ control });
  const closeIfSaved = useSaveResultHandler(setError);

  const submission = useAsyncAction(
    handleSubmit(async (details) => {
      closeIfSaved(await updateWorld((world) => updateWorldDetails(world, details)));
    }),
  );

  return (
    <FormSheet
      title="About this world"
      isDirty={isDirty}
      isBusy={submission.isPending}
      onSubmit={submission.run}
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
    </FormSheet>
  );
}
