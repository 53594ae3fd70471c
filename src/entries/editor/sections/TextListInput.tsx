import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton } from '../../../shared/components/IconButton';
import { FieldMessage } from '../../../shared/forms/FieldMessage';
import { FramedInput } from '../../../shared/forms/FramedInput';
import { useTextController } from '../../../shared/forms/useTextController';
import { useWorld } from '../../../shared/state/useWorld';
import { useTheme } from '../../../shared/theme/useTheme';
import { SuggestionChips } from '../../components/SuggestionChips';
import { ErrorAnchor } from '../components/ErrorAnchor';
import { MARK_DIRTY, entryFormSchema } from '../form/formSchema';
import { TEXT_LISTS, type TextListProps } from './textLists';

export function TextListInput({
  form,
  name,
  items,
}: TextListProps & { items: string[] }): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const { addLabel, inputLabel, autoCapitalize, suggest } = TEXT_LISTS[name];
  const textName = `${name}.text` as const;
  const { error, value, ...inputProps } = useTextController({
    control: form.control,
    name: textName,
  });

  function addItem(text: string): void {
    const result = entryFormSchema.shape[name].safeParse({ items, text });
    if (result.success) {
      form.setValue(`${name}.items`, result.data, MARK_DIRTY);
      form.setValue(textName, '', MARK_DIRTY);
      form.clearErrors(textName);
    } else {
      form.setError(textName, { message: result.error.issues[0]?.message });
    }
  }

  return (
    <ErrorAnchor names={[textName]} style={tw`gap-1.5`}>
      <FramedInput
        {...inputProps}
        value={value}
        aria-label={inputLabel}
        placeholder={inputLabel}
        isInvalid={Boolean(error)}
        autoFocus={value === ''}
        autoCapitalize={autoCapitalize}
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior={value === '' ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={() => addItem(value)}
        trailing={
          <IconButton
            icon={Plus}
            label={addLabel}
            isDisabled={value.trim() === ''}
            onPress={() => addItem(value)}
          />
        }
      />
      <FieldMessage message={error} />
      <SuggestionChips suggestions={suggest(world, items, value)} onSelect={addItem} />
    </ErrorAnchor>
  );
}
