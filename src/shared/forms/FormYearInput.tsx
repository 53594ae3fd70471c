import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { TextFieldProps } from './TextField';
import { useTextController, type TextControllerOptions } from './useTextController';
import { YearInput } from './YearInput';

/** A `YearInput` bound to a form. */
export function FormYearInput<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: TextControllerOptions<Values, Output> & Omit<TextFieldProps, 'value'>): ReactElement {
  const controllerProps = useTextController({ control, name });
  return <YearInput {...fieldProps} {...controllerProps} />;
}
