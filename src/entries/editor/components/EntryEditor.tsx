import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FieldMessage } from '../../../shared/forms/FieldMessage';
import { useDiscardGuard } from '../../../shared/forms/useDiscardGuard';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { BackButton } from '../../../shared/layout/BackButton';
import { PageBlock } from '../../../shared/layout/PageBlock';
import { SaveButton } from '../../../shared/layout/SaveButton';
import { Screen } from '../../../shared/layout/Screen';
import type { StackParams } from '../../../shared/navigation/routes';
import { useAppNavigation } from '../../../shared/state/appContext';
import { useWorldUpdate } from '../../../shared/state/useWorldUpdate';
import { DraftNotices } from '../drafts/DraftNotices';
import { useDraftWriter } from '../drafts/useDraftWriter';
import { entryFormSchema, type ValidFormValues } from '../form/formSchema';
import { saveEntryForm } from '../form/saveEntryForm';
import type { EditorSession } from '../form/useEditorSession';
import { MentionBar } from '../notes/MentionBar';
import { createNotesStore } from '../notes/notesStore';
import { CommonFields } from '../sections/CommonFields';
import { AddAnotherBar } from './AddAnotherBar';
import { EditorSections } from './EditorSections';
import { FormScrollView, type FormScrollHandle } from './FormScrollView';

type SaveCallback = (savedName: string) => void;

interface EntryEditorProps {
  title: string;
  session: EditorSession;
  params: StackParams['EntryEditor'];
}

export function EntryEditor({ title, session, params }: EntryEditorProps): ReactElement {
  const { subject, entryStatus, storedValues, draftValues } = session;
  const screenNavigation = useNavigation();
  const navigation = useAppNavigation();
  const updateWorld = useWorldUpdate();
  const scrollViewRef = useRef<FormScrollHandle>(null);
  const [notesStore] = useState(() => createNotesStore(params.shouldFocusNotes));
  const [saveError, setSaveError] = useState<string | null>(null);

  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: draftValues ?? storedValues,
    shouldFocusError: false,
  });
  const { isDirty } = useFormState({ control: form.control });
  const { draftWriter, hasWriteFailed } = useDraftWriter(form, session);
  const allowRemoval = useDiscardGuard(isDirty || draftValues !== null, draftWriter.remove);

  function leaveEditor(): void {
    if (entryStatus === 'stored') {
      navigation.goBack();
    } else {
      navigation.replace('EntryDetail', { entryId: subject.entryId });
    }
  }

  function startAnotherEntry(lastSavedName: string): void {
    navigation.replace('EntryEditor', { type: subject.type, lastSavedName });
  }

  async function saveValues(values: ValidFormValues, onSaved: SaveCallback): Promise<void> {
    const result = await updateWorld((world, context) =>
      saveEntryForm(world, subject, values, context),
    );
    if (!result.isSaved) {
      setSaveError(result.message);
      return;
    }
    await draftWriter.remove();
    // The user can leave during a slow save.
    if (screenNavigation.isFocused()) {
      allowRemoval();
      onSaved(values.name);
    }
  }

  const submission = useAsyncAction(async (onSaved: SaveCallback) => {
    setSaveError(null);
    const keyboardDismissal = KeyboardController.dismiss();
    await form.handleSubmit(
      (values) => saveValues(values, onSaved),
      (errors) => {
        // The closing keyboard also scrolls the form.
        void keyboardDismissal.then(() => scrollViewRef.current?.scrollToFirstError(errors));
      },
    )();
  });

  return (
    <Screen
      title={title}
      left={<BackButton label="Cancel" hasArrow={false} />}
      right={
        <SaveButton isBusy={submission.isPending} onPress={() => submission.run(leaveEditor)} />
      }
    >
      {saveError !== null && (
        <PageBlock>
          <FieldMessage message={saveError} />
        </PageBlock>
      )}
      <FormScrollView ref={scrollViewRef} isDisabled={submission.isPending}>
        <DraftNotices session={session} hasWriteFailed={hasWriteFailed && saveError === null} />
        <CommonFields
          form={form}
          subject={subject}
          onBeforeLeavingApp={draftWriter.writeAwaitingImage}
        />
        <EditorSections form={form} subject={subject} notesStore={notesStore} />
      </FormScrollView>
      <MentionBar
        form={form}
        subject={subject}
        notesStore={notesStore}
        fallback={
          entryStatus === 'new' && (
            <AddAnotherBar
              lastSavedName={params.lastSavedName}
              onPress={() => submission.run(startAnotherEntry)}
            />
          )
        }
      />
    </Screen>
  );
}
