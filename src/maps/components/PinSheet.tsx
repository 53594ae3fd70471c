import { zodResolver } from '@hookform/resolvers/zod';
import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Text } from 'react-native';

import { MAX_PIN_NOTE_LENGTH } from '../../domain/limits';
import { getEntry } from '../../domain/queries/entryQueries';
import { PINNABLE_ENTRY_TYPES, pinSchema, type Pin } from '../../domain/schemas/mapSchemas';
import { CardList } from '../../shared/components/CardList';
import { ListRow } from '../../shared/components/ListRow';
import { MenuList } from '../../shared/components/MenuList';
import { EntryPickerSheet } from '../../shared/entries/EntryPickerSheet';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { FieldMessage } from '../../shared/forms/FieldMessage';
import { FormSheet } from '../../shared/forms/FormSheet';
import { FormTextField } from '../../shared/forms/FormTextField';
import { useSaveResultHandler } from '../../shared/forms/useSaveResultHandler';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useCurrentOverlay, useOverlay } from '../../shared/overlay/useOverlay';
import { useUndoableUpdate } from '../../shared/state/useUndoableUpdate';
import { useWorld } from '../../shared/state/useWorld';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';
import { useTheme } from '../../shared/theme/useTheme';
import { putPin, removePin } from '../utils/mapMutations';
import { PinnedEntryCaption } from './PinnedEntryCaption';

const formSchema = pinSchema.pick({ note: true });

interface PinSheetProps {
  pin: Pin;
  onSave?: () => void;
  /** Given only for a stored pin. Called after the form is saved. */
  onMove?: () => void;
  onRemove?: () => void;
}

/** Edits the entry and the note of a new or stored pin. */
export function PinSheet({ pin, onSave, onMove, onRemove }: PinSheetProps): ReactElement {
  const isNew = onMove === undefined;
  const { tw } = useTheme();
  const world = useWorld();
  const updateWorld = useWorldUpdate();
  const updateWithUndo = useUndoableUpdate();
  const showOverlay = useOverlay();
  const { close } = useCurrentOverlay();
  const [entry, setEntry] = useState(() => getEntry(world, pin.entityType, pin.entityId));
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: pin.note },
  });
  const { isDirty, errors } = useFormState({ control });
  const closeIfSaved = useSaveResultHandler(setError);

  const submission = useAsyncAction((onSaved?: () => void) =>
    handleSubmit(async ({ note }) => {
      const editedPin = { ...pin, entityType: entry.type, entityId: entry.id, note: note.trim() };
      const result = await updateWorld((current) => putPin(current, editedPin));
      closeIfSaved(result);
      if (result.isSaved) {
        onSaved?.();
      }
    })(),
  );

  const removal = useAsyncAction(async () => {
    const result = await updateWithUndo({
      message: 'Pin removed',
      apply: (current) => removePin(current, pin.id),
      revert: (current) => putPin(current, pin),
    });
    if (result.isSaved) {
      close();
      onRemove?.();
    }
  });

  function showEntryPicker(): void {
    showOverlay(
      <EntryPickerSheet
        title="What goes here?"
        types={PINNABLE_ENTRY_TYPES}
        onSelect={([selectedEntry]) => setEntry(selectedEntry)}
      />,
    );
  }

  return (
    <FormSheet
      title={isNew ? 'New pin' : 'Edit pin'}
      submitLabel="Save pin"
      isDirty={isDirty || entry.id !== pin.entityId}
      isBusy={submission.isPending || removal.isPending}
      onSubmit={() => submission.run(onSave)}
    >
      <CardList>
        <ListRow
          title={entry.name}
          subtitle={<PinnedEntryCaption entry={entry} />}
          accessibleName={`${entry.name}. Change entry`}
          leading={<EntryThumbnail entry={entry} />}
          trailing={
            <Text maxFontSizeMultiplier={1.3} style={tw`type-label text-primary`}>
              Change
            </Text>
          }
          onPress={showEntryPicker}
        />
      </CardList>
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What happens here?"
        multiline
        lengthLimit={MAX_PIN_NOTE_LENGTH}
      />
      <FieldMessage message={errors.root?.message} />
      {!isNew && (
        <MenuList
          items={[
            { label: 'Move pin', icon: Move, onPress: () => submission.run(onMove) },
            { label: 'Remove pin', icon: Trash, tone: 'danger', onPress: removal.run },
          ]}
        />
      )}
    </FormSheet>
  );
}
