import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { MAX_RELATIONSHIP_LABEL_LENGTH } from '../../domain/limits';
import { putRecords } from '../../domain/mutations/recordMutations';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import { FieldMessage } from '../forms/FieldMessage';
import { FormPeriodInputs } from '../forms/FormPeriodInputs';
import { FormSheet } from '../forms/FormSheet';
import { FormTextField } from '../forms/FormTextField';
import { useSaveResultHandler } from '../forms/useSaveResultHandler';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useCurrentOverlay } from '../overlay/useOverlay';
import { useServices } from '../state/appContext';
import { useWorld } from '../state/useWorld';
import { useWorldUpdate } from '../state/useWorldUpdate';
import { CharacterPairField } from './CharacterPairField';
import { ColorField } from './ColorField';
import { DeleteRelationshipButton } from './DeleteRelationshipButton';
import { DirectionField } from './DirectionField';
import { LabelSuggestions } from './LabelSuggestions';
import {
  findLabelConflict,
  relationshipFormSchema,
  toFormValues,
  type RelationshipFields,
} from './relationshipForm';
import type { LabelSuggestion } from './suggestLabels';

interface RelationshipSheetProps {
  /** The record to edit. Without it, the sheet creates a relationship. */
  relationship?: Relationship;
  /** The initial ends of a new relationship. */
  sourceCharacterId?: string;
  targetCharacterId?: string;
}

export function RelationshipSheet({
  relationship,
  ...initialEnds
}: RelationshipSheetProps): ReactElement {
  const world = useWorld();
  const updateWorld = useWorldUpdate();
  const { createId, getTime } = useServices();
  const { close } = useCurrentOverlay();
  const { control, getValues, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(relationshipFormSchema),
    defaultValues: toFormValues(relationship ?? initialEnds),
  });
  const { isDirty, errors } = useFormState({ control });
  const closeIfSaved = useSaveResultHandler(setError);

  function applySuggestion({ label, color, directed }: LabelSuggestion): void {
    setValue('label', label, { shouldDirty: true, shouldValidate: true });
    setValue('color', color, { shouldDirty: true });
    if (getValues('direction') !== 'fromSecond') {
      setValue('direction', directed ? 'fromFirst' : 'both', { shouldDirty: true });
    }
  }

  async function saveRelationship(fields: RelationshipFields): Promise<void> {
    const id = relationship?.id ?? createId();
    const record = { id, worldId: world.id, ...fields, updatedAt: getTime() };
    const conflict = findLabelConflict(world, record);
    if (conflict !== null) {
      setError('label', { message: conflict }, { shouldFocus: true });
      return;
    }
    closeIfSaved(await updateWorld((current) => putRecords(current, 'relationships', [record])));
  }

  const submission = useAsyncAction(handleSubmit(saveRelationship));

  return (
    <FormSheet
      title={relationship ? 'Edit relationship' : 'New relationship'}
      submitLabel={relationship ? 'Save' : 'Add relationship'}
      leadingAction={
        relationship && (
          <DeleteRelationshipButton
            relationship={relationship}
            isDisabled={submission.isPending}
            onDeleted={close}
          />
        )
      }
      isDirty={isDirty}
      isBusy={submission.isPending}
      onSubmit={submission.run}
    >
      <CharacterPairField control={control} />
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder="Such as rivals or mother of"
        autoCapitalize="none"
        returnKeyType="done"
        lengthLimit={MAX_RELATIONSHIP_LABEL_LENGTH}
      />
      <LabelSuggestions control={control} onSelect={applySuggestion} />
      <DirectionField control={control} />
      <ColorField control={control} />
      <FormPeriodInputs
        control={control}
        startName="fromYear"
        endName="toYear"
        startLabel="From (optional)"
        endLabel="Until (optional)"
      />
      <FieldMessage message={errors.root?.message} />
    </FormSheet>
  );
}
