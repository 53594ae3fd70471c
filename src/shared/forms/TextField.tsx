import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { FieldMessage } from './FieldMessage';
import { FramedInput, type FramedInputProps } from './FramedInput';
import { LengthCounter } from './LengthCounter';

export interface TextFieldProps extends FramedInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter near the limit. It never truncates the text. */
  lengthLimit?: number;
}

export function TextField({
  label,
  hint,
  error,
  lengthLimit,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row items-end justify-between gap-2`}>
        <Text aria-hidden style={tw`type-label shrink`}>
          {label}
        </Text>
        {lengthLimit !== undefined && <LengthCounter text={inputProps.value} limit={lengthLimit} />}
      </View>
      <FramedInput
        aria-label={label}
        isInvalid={Boolean(error)}
        scrollEnabled={!inputProps.multiline}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        style={[inputProps.multiline && tw`min-h-17 py-2.5 leading-[22px]`, style]}
      />
      {hint !== undefined && !error && <Text style={tw`type-caption`}>{hint}</Text>}
      <FieldMessage message={error} />
    </View>
  );
}
