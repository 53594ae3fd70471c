import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';

import { CATEGORY_LABELS } from '../../../domain/entryTypes';
import type { EntryCategory } from '../../../domain/schemas/entrySchemas';
import { Chip } from '../../../shared/components/Chip';
import { ChipGroup } from '../../../shared/components/ChipGroup';
import { useTheme } from '../../../shared/theme/useTheme';
import type { EntryForm } from '../form/formSchema';

interface CategoryChipsProps {
  form: EntryForm;
  categories: readonly EntryCategory[];
}

export function CategoryChips({ form, categories }: CategoryChipsProps): ReactElement {
  const { tw } = useTheme();
  const { field } = useController({ control: form.control, name: 'category' });
  return (
    <View role="radiogroup" aria-label="Category" style={tw`gap-0.5`}>
      <Text style={tw`type-label`}>Category</Text>
      <ChipGroup>
        {categories.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={CATEGORY_LABELS[category]}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
