import type { ReactElement } from 'react';

import { ENTRY_TYPE_DEFINITIONS, ENTRY_TYPES } from '../../domain/entryTypes';
import { groupBy } from '../../domain/groupBy';
import type { Entry, EntryType } from '../../domain/schemas/entrySchemas';
import { formatNumber } from '../../domain/text';
import { Chip } from '../../shared/components/Chip';
import { ChipBar } from '../../shared/components/ChipBar';

interface TypeChipsProps {
  matches: readonly Entry[];
  selectedType: EntryType | null;
  onChange: (type: EntryType | null) => void;
}

/** One chip for each type that has a match or is selected, with its count. */
export function TypeChips({ matches, selectedType, onChange }: TypeChipsProps): ReactElement {
  const matchesByType = groupBy(matches, (entry) => entry.type);
  const types = ENTRY_TYPES.filter((type) => matchesByType.has(type) || type === selectedType);
  return (
    <ChipBar>
      <Chip
        label={`All ${formatNumber(matches.length)}`}
        isSelected={selectedType === null}
        onPress={() => onChange(null)}
      />
      {types.map((type) => {
        const matchCount = matchesByType.get(type)?.length ?? 0;
        return (
          <Chip
            key={type}
            label={`${ENTRY_TYPE_DEFINITIONS[type].pluralLabel} ${formatNumber(matchCount)}`}
            isSelected={type === selectedType}
            onPress={() => onChange(type === selectedType ? null : type)}
          />
        );
      })}
    </ChipBar>
  );
}
