import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/useTheme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` with no frame or label. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      keyboardAppearance={colors.isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[tw`type-input min-h-11 min-w-0 px-0`, style]}
    />
  );
}
