import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { FieldMessage } from './FieldMessage';
import { useTextController } from './useTextController';
import { YearInput } from './YearInput';

interface FormPeriodInputsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  startName: FieldPathByValue<Values, string>;
  endName: FieldPathByValue<Values, string>;
  startLabel: string;
  endLabel: string;
  isEndDisabled?: boolean;
}

/** Two `YearInput`s side by side, with one error line below both. */
export function FormPeriodInputs<Values extends FieldValues, Output>({
  control,
  startName,
  endName,
  startLabel,
  endLabel,
  isEndDisabled = false,
}: FormPeriodInputsProps<Values, Output>): ReactElement {
  const { tw } = useTheme();
  const { error: startError, ...startProps } = useTextController({
    control,
    name: startName,
    dependentName: endName,
  });
  const { error: endError, ...endProps } = useTextController({ control, name: endName });
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row items-end gap-2.5`}>
        <View style={tw`flex-1`}>
          <YearInput label={startLabel} isInvalid={Boolean(startError)} {...startProps} />
        </View>
        <View style={tw`flex-1`}>
          <YearInput
            label={endLabel}
            isInvalid={Boolean(endError)}
            editable={!isEndDisabled}
            {...endProps}
          />
        </View>
      </View>
      <FieldMessage message={startError ?? endError} />
    </View>
  );
}
