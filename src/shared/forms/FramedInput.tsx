import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { BareInput, type BareInputProps } from './BareInput';

export interface FramedInputProps extends BareInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  isPill?: boolean;
}

/** An input in an outlined frame that shows focus and errors. */
export function FramedInput({
  leading,
  trailing,
  isInvalid = false,
  isPill = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: FramedInputProps): ReactElement {
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={tw.style(
        'surface min-h-12 flex-row items-center',
        isPill ? 'rounded-full' : 'rounded-control',
        isFocused && 'border-primary',
        isInvalid && 'border-danger',
      )}
    >
      {leading}
      <BareInput
        {...inputProps}
        style={[
          tw.style('flex-1 self-stretch', leading ? 'pl-1' : 'pl-3', trailing ? 'pr-1' : 'pr-3'),
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
