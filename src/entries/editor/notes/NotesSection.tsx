import AtSign from 'lucide-react-native/icons/at-sign';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';

import { ENTRY_TYPES } from '../../../domain/entryTypes';
import { Section } from '../../../shared/components/Section';
import { EntryPickerSheet } from '../../../shared/entries/EntryPickerSheet';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { useWorld } from '../../../shared/state/useWorld';
import { ErrorAnchor } from '../components/ErrorAnchor';
import { findMentionQuery } from './mentionQuery';
import { NotesInput } from './NotesInput';
import { insertMention, type NotesProps } from './notesStore';

export function NotesSection(props: NotesProps): ReactElement {
  const { form, subject, notesStore } = props;
  const world = useWorld();
  const showOverlay = useOverlay();

  function showPicker(): void {
    const notes = form.getValues('notes');
    const caretIndex = notesStore.getState().caretIndex ?? notes.length;
    const query = findMentionQuery(notes, caretIndex);
    const range = query?.text === '' ? query.range : { start: caretIndex, end: caretIndex };
    showOverlay(
      <EntryPickerSheet
        title="Mention"
        types={ENTRY_TYPES}
        excludedIds={[subject.entryId]}
        onSelect={([target]) => insertMention(props, world, target, range)}
      />,
    );
  }

  return (
    <ErrorAnchor names={['notes']}>
      <Section
        icon={NotebookText}
        title="Notes"
        action={{ label: 'Mention', icon: AtSign, onPress: showPicker }}
      >
        <NotesInput {...props} />
      </Section>
    </ErrorAnchor>
  );
}
