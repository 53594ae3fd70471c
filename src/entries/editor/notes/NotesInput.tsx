import { useEffect, useRef, type ReactElement } from 'react';
import { Text, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { MAX_NOTES_LENGTH } from '../../../domain/limits';
import { FieldMessage } from '../../../shared/forms/FieldMessage';
import { FramedInput } from '../../../shared/forms/FramedInput';
import { LengthCounter } from '../../../shared/forms/LengthCounter';
import { useTextController } from '../../../shared/forms/useTextController';
import { useTheme } from '../../../shared/theme/useTheme';
import type { NotesProps } from './notesStore';

/** A suggestion can take the focus before its press completes, so the bar outlives the blur. */
const BLUR_DELAY_MS = 300;

export function NotesInput({ form, notesStore }: NotesProps): ReactElement {
  const { tw } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const blurTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const { value, error, onChangeText } = useTextController({
    control: form.control,
    name: 'notes',
  });
  const requestedSelection = useStore(notesStore, (state) => state.requestedSelection);

  useEffect(() => {
    if (requestedSelection) {
      inputRef.current?.focus();
    }
  }, [requestedSelection]);

  function handleFocus(): void {
    clearTimeout(blurTimeoutRef.current);
    notesStore.setState({ isFocused: true });
  }

  function handleBlur(): void {
    blurTimeoutRef.current = setTimeout(
      () => notesStore.setState({ isFocused: false }),
      BLUR_DELAY_MS,
    );
  }

  return (
    <View style={tw`gap-1.5`}>
      {/* Above the input, because notes that exceed the limit are many screens tall. */}
      <FieldMessage message={error} />
      <FramedInput
        ref={inputRef}
        aria-label="Notes"
        placeholder="Write freely. Type @ to mention another entry."
        value={value}
        selection={requestedSelection}
        isInvalid={Boolean(error)}
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        style={tw`min-h-32 py-2.5 leading-[24px]`}
        onChangeText={(text) => {
          notesStore.setState({ requestedSelection: undefined });
          onChangeText(text);
        }}
        onSelectionChange={({ nativeEvent }) =>
          notesStore.setState({
            caretIndex: nativeEvent.selection.end,
            requestedSelection: undefined,
          })
        }
        onFocus={handleFocus}
        onBlur={handleBlur}
      />
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <Text style={tw`type-caption`}>
          {'# Heading    **bold**    *italic*    - list    > quote'}
        </Text>
        <LengthCounter text={value} limit={MAX_NOTES_LENGTH} />
      </View>
    </View>
  );
}
