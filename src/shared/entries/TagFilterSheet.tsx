import { useState, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { Entry } from '../../domain/schemas/entrySchemas';
import { listTags, searchTags } from '../../domain/tags/tagQueries';
import { formatCount, formatNumber } from '../../domain/text';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { ChipGroup } from '../components/ChipGroup';
import { SearchField } from '../forms/SearchField';
import { Sheet } from '../overlay/Sheet';
import { useCurrentOverlay } from '../overlay/useOverlay';
import { useTheme } from '../theme/useTheme';

const MAX_VISIBLE_TAG_COUNT = 30;

export interface TagFilterProps {
  /** The entries whose tags are offered. */
  entries: readonly Entry[];
  selectedTags: readonly string[];
  onChange: (tags: string[]) => void;
}

/** Applies each choice at once, so that the filtered screen changes behind the sheet. */
export function TagFilterSheet({ entries, selectedTags, onChange }: TagFilterProps): ReactElement {
  const { tw } = useTheme();
  const { close } = useCurrentOverlay();
  const [checkedTags, setCheckedTags] = useState(selectedTags);
  const [query, setQuery] = useState('');

  const tags = listTags(entries);
  const matchingTags = searchTags(tags, query);
  const visibleTags = matchingTags.filter(
    ({ name }, index) => index < MAX_VISIBLE_TAG_COUNT || checkedTags.includes(name),
  );
  const hiddenCount = matchingTags.length - visibleTags.length;

  function toggleTag(name: string): void {
    const updatedTags = checkedTags.includes(name)
      ? checkedTags.filter((tag) => tag !== name)
      : [...checkedTags, name];
    setCheckedTags(updatedTags);
    onChange(updatedTags);
  }

  function clearTags(): void {
    onChange([]);
    close();
  }

  return (
    <Sheet
      title="Filter by tag"
      actions={
        <>
          <Button label="Clear" isDisabled={checkedTags.length === 0} onPress={clearTags} />
          <Button label="Done" variant="primary" onPress={close} />
        </>
      }
    >
      {tags.length > MAX_VISIBLE_TAG_COUNT && (
        <SearchField placeholder="Search tags" value={query} onChangeText={setQuery} />
      )}
      <Text style={tw`type-secondary text-center`}>
        {visibleTags.length > 0
          ? 'Show entries with any of the tags you choose.'
          : 'No tags found.'}
      </Text>
      <ChipGroup>
        {visibleTags.map(({ name, count }) => (
          <Chip
            key={name}
            label={name}
            detail={formatNumber(count)}
            accessibleName={`${name}, ${formatCount(count, 'entry', 'entries')}`}
            isSelected={checkedTags.includes(name)}
            onPress={() => toggleTag(name)}
          />
        ))}
      </ChipGroup>
      {hiddenCount > 0 && (
        <Text style={tw`type-secondary text-center`}>
          {`Search to find ${formatCount(hiddenCount, 'more tag')}.`}
        </Text>
      )}
    </Sheet>
  );
}
