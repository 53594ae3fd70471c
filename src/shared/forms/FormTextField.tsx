import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { useTextController, type TextControllerOptions } from './useTextController';

/** A `TextField` bound to a form. A keystroke re-renders only this component. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: TextControllerOptions<Values, Output> & Omit<TextFieldProps, 'value'>): ReactElement {
  const controllerProps = useTextController({ control, name });
  return <TextField {...fieldProps} {...controllerProps} />;
}
