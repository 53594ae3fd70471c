import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Chip } from '../../shared/components/Chip';
import { ChipGroup } from '../../shared/components/ChipGroup';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  onSelect: (suggestion: string) => void;
}

export function SuggestionChips({
  suggestions,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipGroup>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          accessibleName={`Add ${suggestion}`}
          icon={Plus}
          isDashed
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipGroup>
  );
}
