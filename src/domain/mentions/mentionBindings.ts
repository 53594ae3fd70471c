import { ENTRY_TYPES } from '../entryTypes';
import { groupBy } from '../groupBy';
import { memoizeByReference } from '../memoize';
import { findEntry, listEntriesOfType } from '../queries/entryQueries';
import type { Entry, Mention } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { foldText } from '../text';
import { findMentionSpans, toMentionLabel } from './mentionSyntax';

/** An entry, or the values of its editor. */
interface MentionSource {
  notes: string;
  mentions: readonly Mention[];
}

export function toLabelKey(nameOrLabel: string): string {
  return foldText(toMentionLabel(nameOrLabel));
}

const getNameLabelKey = memoizeByReference((entry: Entry) => toLabelKey(entry.name));
const indexByLabelKey = memoizeByReference((entries: readonly Entry[]) =>
  groupBy(entries, getNameLabelKey),
);

/** Returns the one entry that `label` names, or undefined if there are none or several. */
export function findEntryByLabel(world: World, label: string): Entry | undefined {
  const labelKey = toLabelKey(label);
  const matches = ENTRY_TYPES.flatMap(
    (type) => indexByLabelKey(listEntriesOfType(world, type)).get(labelKey) ?? [],
  );
  const exactMatches = matches.filter((entry) => entry.name === label);
  const bestMatches = exactMatches.length > 0 ? exactMatches : matches;
  return bestMatches.length === 1 ? bestMatches[0] : undefined;
}

export function findBinding(mentions: readonly Mention[], label: string): Mention | undefined {
  return mentions.find((mention) => mention.label === label);
}

function listLabels(notes: string): string[] {
  return [...new Set(findMentionSpans(notes).map((span) => span.label))];
}

/** Returns the labels in `notes` that `mentions` does not bind. */
export function listUnboundLabels({ notes, mentions }: MentionSource): string[] {
  return listLabels(notes).filter((label) => !findBinding(mentions, label));
}

/** Returns the target of `label`, or undefined if it is unbound or its target is deleted. */
export function resolveMention(
  world: World,
  mentions: readonly Mention[],
  label: string,
): Entry | undefined {
  const binding = findBinding(mentions, label);
  return binding && findEntry(world, binding.entryId);
}

export function listUnresolvedLabels(world: World, { notes, mentions }: MentionSource): string[] {
  return listLabels(notes).filter((label) => !resolveMention(world, mentions, label));
}

/** Returns a binding to `target`. Its label is numbered if the name means another entry. */
export function createMention(world: World, target: Entry, source: MentionSource): Mention {
  const usedLabels = listLabels(source.notes);
  function isLabelAvailable(label: string): boolean {
    const binding = findBinding(source.mentions, label);
    if (binding) {
      return binding.entryId === target.id;
    }
    return !usedLabels.includes(label) || findEntryByLabel(world, label)?.id === target.id;
  }

  const baseLabel = toMentionLabel(target.name);
  let label = baseLabel;
  for (let suffix = 2; !isLabelAvailable(label); suffix += 1) {
    label = `${baseLabel} (${suffix})`;
  }
  return { label, entryId: target.id };
}

/**
 * Returns the bindings to store with `notes`: the existing binding of each label that is in use,
 * and a new one for each hand-typed label that names exactly one entry.
 */
export function bindMentions(world: World, { notes, mentions }: MentionSource): Mention[] {
  return listLabels(notes).flatMap((label) => {
    const entryId = findBinding(mentions, label)?.entryId ?? findEntryByLabel(world, label)?.id;
    return entryId === undefined ? [] : { label, entryId };
  });
}
