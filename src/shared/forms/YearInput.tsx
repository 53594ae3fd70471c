import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { Platform, Text, View } from 'react-native';

import { toggleIntegerSign } from '../../domain/years';
import { Touchable } from '../components/Touchable';
import { BAR_FONT_SCALE_LIMIT } from '../layout/fontScaleLimits';
import { useWorld } from '../state/useWorld';
import { useTheme } from '../theme/useTheme';
import { FramedInput, type FramedInputProps } from './FramedInput';
import { TextField, type TextFieldProps } from './TextField';

interface YearInputProps extends TextFieldProps {
  onChangeText: (text: string) => void;
}

/**
 * The input for every year. `value` is text; `yearTextSchema` parses it. With `isPill`, `label` is
 * the placeholder, `leading` is an icon, and the caller displays `error`.
 */
export function YearInput({ label, hint, error, ...inputProps }: YearInputProps): ReactElement {
  const { tw, colors } = useTheme();
  const { yearLabel } = useWorld();
  const { value, onChangeText, editable = true, isPill = false } = inputProps;

  const yearProps: FramedInputProps = {
    // The numeric keypads of iOS have no minus key.
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    autoCorrect: false,
  };
  const signButton = (
    <Touchable
      aria-label={`Switch sign of ${label.toLowerCase()}`}
      disabled={!editable}
      onPress={() => onChangeText(toggleIntegerSign(value))}
      style={tw`size-11 items-center justify-center`}
    >
      <View style={tw.style('size-9 items-center justify-center rounded-lg', !isPill && 'bg-page')}>
        <Diff size={16} color={colors.text} />
      </View>
    </Touchable>
  );

  if (isPill) {
    return (
      <FramedInput
        aria-label={label}
        placeholder={label}
        isInvalid={Boolean(error)}
        trailing={signButton}
        {...yearProps}
        {...inputProps}
      />
    );
  }
  return (
    <View aria-disabled={!editable} style={!editable && tw`opacity-50`}>
      <TextField
        label={label}
        hint={hint}
        error={error}
        leading={signButton}
        trailing={
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            style={tw`type-caption max-w-[28%] pr-2.5`}
          >
            {yearLabel}
          </Text>
        }
        {...yearProps}
        {...inputProps}
      />
    </View>
  );
}
