import { useDeferredValue, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { suggestFieldLabels } from '../../../domain/queries/suggestTexts';
import { useWorld } from '../../../shared/state/useWorld';
import { SuggestionChips } from '../../components/SuggestionChips';
import type { SectionProps } from '../form/formSchema';

interface FieldSuggestionsProps extends SectionProps {
  /** The indexes of the displayed rows. */
  order: readonly number[];
  onSelect: (label: string) => void;
}

export function FieldSuggestions({
  form,
  subject,
  order,
  onSelect,
}: FieldSuggestionsProps): ReactElement {
  // Counting the labels of a large world must not delay the first frame of the editor.
  const world = useDeferredValue(useWorld(), null);
  const usedLabels = useWatch({
    control: form.control,
    name: order.map((rowIndex) => `customFields.rows.${rowIndex}.label` as const),
  });
  const suggestions = world ? suggestFieldLabels(world, subject.type, usedLabels) : [];
  return <SuggestionChips suggestions={suggestions} onSelect={onSelect} />;
}
