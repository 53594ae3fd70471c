import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import * as z from 'zod';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import { nameSchema } from '../../domain/schemas/fieldSchemas';
import { mapSchema } from '../../domain/schemas/mapSchemas';
import { FieldMessage } from '../../shared/forms/FieldMessage';
import { FormSheet } from '../../shared/forms/FormSheet';
import { FormTextField } from '../../shared/forms/FormTextField';
import { useSaveResultHandler } from '../../shared/forms/useSaveResultHandler';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useAppNavigation, useServices } from '../../shared/state/appContext';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';
import { addMap } from '../utils/mapMutations';
import { MapImageField } from './MapImageField';

const formSchema = z.object({
  name: nameSchema,
  image: mapSchema
    .pick({ imagePath: true, width: true, height: true })
    .nullable()
    .refine((image) => image !== null, 'Add an image of your map'),
});

/** Asks for a name and an image, then opens the new map. */
export function NewMapSheet(): ReactElement {
  const { createId } = useServices();
  const updateWorld = useWorldUpdate();
  const navigation = useAppNavigation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', image: null },
  });
  const { value: pickedImage, onChange: setImage } = useController({
    control,
    name: 'image',
  }).field;
  const { isDirty, errors } = useFormState({ control });
  const closeIfSaved = useSaveResultHandler(setError);

  const submission = useAsyncAction(
    handleSubmit(async ({ name, image }) => {
      const mapId = createId();
      const result = await updateWorld((world) => addMap(world, { id: mapId, name, ...image }));
      closeIfSaved(result);
      if (result.isSaved) {
        navigation.push('MapView', { mapId });
      }
    }),
  );

  return (
    <FormSheet
      title="New map"
      submitLabel="Save map"
      isDirty={isDirty}
      isBusy={submission.isPending}
      onSubmit={submission.run}
    >
      <FormTextField
        control={control}
        name="name"
        label="Map name"
        autoCapitalize="words"
        returnKeyType="done"
        lengthLimit={MAX_NAME_LENGTH}
      />
      <MapImageField image={pickedImage} error={errors.image?.message} onPick={setImage} />
      <FieldMessage message={errors.root?.message} />
    </FormSheet>
  );
}
