import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { KeyboardBar } from '../components/KeyboardBar';
import { findMentionQuery } from './mentionQuery';
import { MentionSuggestions } from './MentionSuggestions';
import type { NotesProps } from './notesStore';

interface MentionBarProps extends NotesProps {
  /** Rendered while no mention is being typed. */
  fallback: ReactNode;
}

/** Displayed above the keyboard while a mention is being typed. */
export function MentionBar({ fallback, ...props }: MentionBarProps): ReactNode {
  const notes = useWatch({ control: props.form.control, name: 'notes' });
  const caretIndex = useStore(props.notesStore, (state) =>
    state.isFocused ? state.caretIndex : null,
  );
  const query = caretIndex === null ? null : findMentionQuery(notes, caretIndex);
  if (!query) {
    return fallback;
  }
  return (
    <KeyboardBar label="Mention suggestions">
      <MentionSuggestions {...props} query={query} />
    </KeyboardBar>
  );
}
