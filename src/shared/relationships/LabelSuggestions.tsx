import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { getRelationshipColorName } from '../../domain/relationshipColors';
import { Touchable } from '../components/Touchable';
import { useWorld } from '../state/useWorld';
import { useTheme } from '../theme/useTheme';
import type { RelationshipFormProps } from './relationshipForm';
import { RelationshipPill } from './RelationshipPill';
import { suggestLabels, type LabelSuggestion } from './suggestLabels';

interface LabelSuggestionsProps extends RelationshipFormProps {
  onSelect: (suggestion: LabelSuggestion) => void;
}

/** Recently used labels, each with its colour. */
export function LabelSuggestions({
  control,
  onSelect,
}: LabelSuggestionsProps): ReactElement | null {
  const { tw } = useTheme();
  const { relationships } = useWorld();
  const [typedLabel, selectedColor] = useWatch({ control, name: ['label', 'color'] });
  const suggestions = suggestLabels(relationships, typedLabel).filter(
    ({ label, color }) => label !== typedLabel || color !== selectedColor,
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 -my-2 shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {suggestions.map(({ label, color, directed }) => (
        <Touchable
          key={label}
          aria-label={`Use ${label} in ${getRelationshipColorName(color)}`}
          style={tw`min-h-11 justify-center`}
          onPress={() => onSelect({ label, color, directed })}
        >
          <RelationshipPill label={label} color={color} />
        </Touchable>
      ))}
    </ScrollView>
  );
}
