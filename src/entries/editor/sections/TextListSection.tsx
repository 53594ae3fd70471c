import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip } from '../../../shared/components/Chip';
import { ChipGroup } from '../../../shared/components/ChipGroup';
import { Section } from '../../../shared/components/Section';
import { MARK_DIRTY } from '../form/formSchema';
import { TextListInput } from './TextListInput';
import { TEXT_LISTS, type TextListProps } from './textLists';

/** The aliases or the tags of an entry, as removable chips. */
export function TextListSection({ form, name }: TextListProps): ReactElement {
  const { icon, title, addLabel } = TEXT_LISTS[name];
  const items = useWatch({ control: form.control, name: `${name}.items`, exact: true });
  const [hasInput, setHasInput] = useState(() => form.getValues(`${name}.text`) !== '');

  function removeItem(removedIndex: number): void {
    const keptItems = items.filter((_, index) => index !== removedIndex);
    form.setValue(`${name}.items`, keptItems, MARK_DIRTY);
  }

  return (
    <Section
      icon={icon}
      title={title}
      action={hasInput ? undefined : { label: addLabel, onPress: () => setHasInput(true) }}
    >
      {items.length > 0 && (
        <ChipGroup>
          {items.map((item, index) => (
            <Chip
              key={index}
              label={item}
              accessibleName={`Remove ${item}`}
              trailingIcon={X}
              onPress={() => removeItem(index)}
            />
          ))}
        </ChipGroup>
      )}
      {hasInput && <TextListInput form={form} name={name} items={items} />}
    </Section>
  );
}
