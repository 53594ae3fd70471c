import { createStore, type StoreApi } from 'zustand/vanilla';

import { createMention } from '../../../domain/mentions/mentionBindings';
import { formatMention } from '../../../domain/mentions/mentionSyntax';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import type { World } from '../../../domain/schemas/worldSchemas';
import { MARK_DIRTY, type SectionProps } from '../form/formSchema';
import type { TextRange } from './mentionQuery';

/** Shared by the notes input and the mention bar, which is outside the scroll view. */
interface NotesState {
  /** Null until the user places the caret. */
  caretIndex: number | null;
  isFocused: boolean;
  /** Focuses the input, and controls its selection until the next input event. */
  requestedSelection: TextRange | undefined;
}

export interface NotesProps extends SectionProps {
  notesStore: StoreApi<NotesState>;
}

export function createNotesStore(shouldFocus = false): StoreApi<NotesState> {
  return createStore<NotesState>(() => ({
    caretIndex: null,
    isFocused: false,
    requestedSelection: shouldFocus ? { start: 0, end: 0 } : undefined,
  }));
}

/** Replaces `range` of the notes with a mention of `target`, and moves the caret after it. */
export function insertMention(
  { form, notesStore }: NotesProps,
  world: World,
  target: Entry,
  range: TextRange,
): void {
  const [notes, mentions] = form.getValues(['notes', 'mentions']);
  const textBefore = notes.slice(0, range.start);
  const textAfter = notes.slice(range.end);
  const mention = createMention(world, target, { notes: textBefore + textAfter, mentions });
  const mentionText = formatMention(mention.label);
  const caretIndex = textBefore.length + mentionText.length;

  form.setValue('mentions', [...mentions, mention], MARK_DIRTY);
  form.setValue('notes', textBefore + mentionText + textAfter, MARK_DIRTY);
  notesStore.setState({ caretIndex, requestedSelection: { start: caretIndex, end: caretIndex } });
}
