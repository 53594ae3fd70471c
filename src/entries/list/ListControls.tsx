import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS, ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import type { Entry, EntryType } from '../../domain/schemas/entrySchemas';
import { Chip } from '../../shared/components/Chip';
import { ChipBar } from '../../shared/components/ChipBar';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { TagFilter } from '../../shared/entries/TagFilter';
import { PageBlock } from '../../shared/layout/PageBlock';
import { useTheme } from '../../shared/theme/useTheme';
import type { ListOptions } from './listOptions';

const SORT_OPTIONS = [
  { value: 'name', label: 'Name' },
  { value: 'lastEdited', label: 'Last edited' },
] as const;

interface ListControlsProps {
  type: EntryType;
  entries: readonly Entry[];
  options: ListOptions;
  onChange: (changes: Partial<ListOptions>) => void;
}

/** The sort order and the filters of an entry list. */
export function ListControls({
  type,
  entries,
  options,
  onChange,
}: ListControlsProps): ReactElement {
  const { tw } = useTheme();
  const { categories } = ENTRY_TYPE_DEFINITIONS[type];
  return (
    <>
      <PageBlock style={tw`flex-row flex-wrap items-center gap-y-0`}>
        <View style={tw`grow`}>
          <SegmentedControl
            label="Sort by"
            options={SORT_OPTIONS}
            value={options.sortOrder}
            onChange={(sortOrder) => onChange({ sortOrder })}
          />
        </View>
        <TagFilter
          entries={entries}
          selectedTags={options.tags}
          onChange={(tags) => onChange({ tags })}
        />
      </PageBlock>
      {categories.length > 0 && (
        <ChipBar>
          {[null, ...categories].map((category) => (
            <Chip
              key={category ?? 'all'}
              label={category ? CATEGORY_LABELS[category] : 'All'}
              isSelected={category === options.category}
              onPress={() =>
                onChange({ category: category === options.category ? null : category })
              }
            />
          ))}
        </ChipBar>
      )}
    </>
  );
}
