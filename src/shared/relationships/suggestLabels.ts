import { memoizeByReference } from '../../domain/memoize';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import { toMatchKey } from '../../domain/text';

const MAX_SUGGESTION_COUNT = 10;

export type LabelSuggestion = Pick<Relationship, 'label' | 'color' | 'directed'>;

/** Maps the match key of each label to its latest use, most recent first. */
const indexLatestUses = memoizeByReference((relationships: readonly Relationship[]) => {
  const latestUses = new Map<string, Relationship>();
  for (const relationship of relationships) {
    const key = toMatchKey(relationship.label);
    if (key !== '' && relationship.updatedAt >= (latestUses.get(key)?.updatedAt ?? 0)) {
      latestUses.set(key, relationship);
    }
  }
  return [...latestUses].sort(([, first], [, second]) => second.updatedAt - first.updatedAt);
});

/** Returns the recently used labels that contain `typedLabel`, each as it was last used. */
export function suggestLabels(
  relationships: readonly Relationship[],
  typedLabel: string,
): LabelSuggestion[] {
  const typedKey = toMatchKey(typedLabel);
  return indexLatestUses(relationships)
    .filter(([key]) => key.includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, { label, color, directed }]) => ({ label, color, directed }));
}
