import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

export interface TextControllerOptions<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Another field to validate again when this one changes. */
  dependentName?: FieldPathByValue<Values, string>;
}

interface TextControllerProps {
  ref: RefCallBack;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** Subscribes to one text field of a form and returns the props of its input. */
export function useTextController<Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
}: TextControllerOptions<Values, Output>): TextControllerProps {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, error: fieldState.error?.message, onChangeText: onChange, onBlur };
}
