import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useTheme } from '../../../shared/theme/useTheme';
import { findMentionQuery } from './mentionQuery';
import { MentionSuggestions } from './MentionSuggestions';
import type { NotesProps } from './notesStore';

/** Sits on top of the keyboard while a mention is being typed. */
export function MentionBar(props: NotesProps): ReactElement | null {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const notes = useWatch({ control: props.form.control, name: 'notes' });
  const caretIndex = useStore(props.notesStore, (state) =>
    state.isFocused ? state.caretIndex : null,
  );
  const query = caretIndex === null ? null : findMentionQuery(notes, caretIndex);
  if (!query) {
    return null;
  }
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        role="toolbar"
        aria-label="Mention suggestions"
        style={[tw`floating border-t border-outline bg-card pt-1.5`, { paddingBottom: bottom + 6 }]}
      >
        <MentionSuggestions {...props} query={query} />
      </View>
    </KeyboardStickyView>
  );
}
