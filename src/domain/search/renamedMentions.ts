import { resolveMention } from '../mentions/mentionBindings';
import { formatMention, MENTION_PATTERN, toMentionLabel } from '../mentions/mentionSyntax';
import { findEntry, listEntries } from '../queries/entryQueries';
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { memoizeSteps, visitChunks } from '../steps';

function hasRenamedMention(world: World, entry: Entry): boolean {
  return entry.mentions.some(({ label, entryId }) => {
    const target = findEntry(world, entryId);
    return target !== undefined && target.name !== label;
  });
}

/** Returns `entry` with the current name of each mention's target in place of its stored label. */
export function relabelMentions(world: World, entry: Entry): Entry {
  if (!hasRenamedMention(world, entry)) {
    return entry;
  }
  const notes = entry.notes.replace(MENTION_PATTERN, (mentionText, label: string) => {
    const target = resolveMention(world, entry.mentions, label.trim());
    return target ? formatMention(toMentionLabel(target.name)) : mentionText;
  });
  return { ...entry, notes, mentions: [] };
}

/** Maps each entry that `relabelMentions` changes to its relabelled copy. */
export const indexRelabelledEntriesInSteps = memoizeSteps(function* (world: World) {
  const relabelledEntries = new Map<Entry, Entry>();

  function addEntry(entry: Entry): void {
    const relabelledEntry = relabelMentions(world, entry);
    if (relabelledEntry !== entry) {
      relabelledEntries.set(entry, relabelledEntry);
    }
  }

  yield* visitChunks(listEntries(world), (chunk) => chunk.forEach(addEntry));
  return relabelledEntries;
});
