import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ENTRY_TYPE_DEFINITIONS } from '../../../domain/entryTypes';
import { MAX_CATEGORY_LENGTH, MAX_NAME_LENGTH, MAX_SUMMARY_LENGTH } from '../../../domain/limits';
import type { EntryType } from '../../../domain/schemas/entrySchemas';
import { FormTextField } from '../../../shared/forms/FormTextField';
import { useTheme } from '../../../shared/theme/useTheme';
import { ErrorAnchor } from '../components/ErrorAnchor';
import { CategoryChips } from './CategoryChips';
import { ImageField, type ImageFieldProps } from './ImageField';

const PLACEHOLDERS: Record<EntryType, { summary: string; category: string }> = {
  character: { summary: 'Who are they, in a line or two?', category: 'Hero, villain, deity…' },
  organisation: { summary: 'What holds it together?', category: 'Cult, noble house, crew…' },
  item: { summary: 'What is it, and who wants it?', category: 'Relic, book, vehicle…' },
  event: { summary: 'What happened?', category: 'Battle, treaty, disaster…' },
  location: { summary: 'What would a traveller notice?', category: 'Port, ruin, forest…' },
};

export function CommonFields({ form, subject, onBeforeLeavingApp }: ImageFieldProps): ReactElement {
  const { tw } = useTheme();
  const { control } = form;
  const placeholders = PLACEHOLDERS[subject.type];
  const { categories } = ENTRY_TYPE_DEFINITIONS[subject.type];
  const hasCategories = categories.length > 0;
  return (
    <>
      <ErrorAnchor names={['name']}>
        <ImageField form={form} subject={subject} onBeforeLeavingApp={onBeforeLeavingApp}>
          <View style={tw`flex-1`}>
            <FormTextField
              control={control}
              name="name"
              label="Name"
              lengthLimit={MAX_NAME_LENGTH}
              autoFocus={form.getValues('name') === ''}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('summary')}
            />
          </View>
        </ImageField>
      </ErrorAnchor>
      <ErrorAnchor names={['summary']}>
        <FormTextField
          control={control}
          name="summary"
          label="Summary"
          placeholder={placeholders.summary}
          lengthLimit={MAX_SUMMARY_LENGTH}
          multiline
        />
      </ErrorAnchor>
      {hasCategories && <CategoryChips form={form} categories={categories} />}
      <ErrorAnchor names={['categoryText']}>
        <FormTextField
          control={control}
          name="categoryText"
          label={hasCategories ? 'Your own category' : 'Category'}
          placeholder={placeholders.category}
          lengthLimit={MAX_CATEGORY_LENGTH}
        />
      </ErrorAnchor>
    </>
  );
}
