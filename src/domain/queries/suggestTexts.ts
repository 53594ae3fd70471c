import { countTexts, type TextCount } from '../countTexts';
import { memoizeByReference } from '../memoize';
import type { Entry, EntryType } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { foldText, toMatchKey } from '../text';
import { listEntries, listEntriesOfType } from './entryQueries';

const MAX_SUGGESTION_COUNT = 6;

const getFoldedName = memoizeByReference(({ name }: TextCount) => foldText(name));

const countFieldLabels = memoizeByReference((entries: readonly Entry[]) =>
  countTexts(entries.flatMap((entry) => entry.customFields.map((field) => field.label))),
);

export const listWorldAliases = memoizeByReference((world: World): readonly TextCount[] =>
  countTexts(listEntries(world).flatMap((entry) => entry.aliases)),
);

/** Returns the first `candidates` that contain `query` and are not among `usedTexts`. */
export function suggestTexts(
  candidates: readonly TextCount[],
  usedTexts: readonly string[],
  query = '',
): string[] {
  const usedKeys = new Set(usedTexts.map(toMatchKey));
  const foldedQuery = foldText(query.trim());
  const suggestions: string[] = [];
  for (const candidate of candidates) {
    if (suggestions.length === MAX_SUGGESTION_COUNT) {
      break;
    }
    if (
      getFoldedName(candidate).includes(foldedQuery) &&
      !usedKeys.has(toMatchKey(candidate.name))
    ) {
      usedKeys.add(toMatchKey(candidate.name));
      suggestions.push(candidate.name);
    }
  }
  return suggestions;
}

/** Returns the custom field labels of `type`, most used first, then those of its template. */
export function suggestFieldLabels(
  world: World,
  type: EntryType,
  usedLabels: readonly string[],
): string[] {
  const storedLabels = countFieldLabels(listEntriesOfType(world, type));
  const templateLabels = world.fieldTemplates[type].map((name) => ({ name, count: 0 }));
  return suggestTexts([...storedLabels, ...templateLabels], usedLabels);
}
