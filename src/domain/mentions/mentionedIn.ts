import { ENTRY_TYPES } from '../entryTypes';
import { getExcerptLead, getExcerptTail, type TextSegment } from '../excerpts';
import { compareByName } from '../nameOrder';
import { joinTextRuns, listNoteTextRuns } from '../notes/entryNotes';
import { createIdLookup } from '../queries/createIdLookup';
import { listEntriesOfType } from '../queries/entryQueries';
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';

const mentioningEntryLookup = createIdLookup((entry: Entry) =>
  entry.mentions.map((mention) => mention.entryId),
);

export const indexMentionsInSteps = mentioningEntryLookup.indexInSteps;

/** Returns the other entries whose notes mention `targetId`, by name. */
export function listMentioningEntries(world: World, targetId: string): Entry[] {
  return ENTRY_TYPES.flatMap((type) =>
    mentioningEntryLookup.listRecords(listEntriesOfType(world, type), targetId),
  )
    .filter((entry) => entry.id !== targetId)
    .sort(compareByName);
}

/** Returns the text around the first mention of `targetId` in the notes of `source`. */
export function getMentionExcerpt(world: World, source: Entry, targetId: string): TextSegment[] {
  const runs = listNoteTextRuns(world, source);
  const index = runs.findIndex((run) => run.targetId === targetId);
  const mentionRun = runs[index];
  if (!mentionRun) {
    return [];
  }
  return [
    { text: getExcerptLead(joinTextRuns(runs.slice(0, index))), isHighlighted: false },
    { text: mentionRun.text, isHighlighted: true },
    { text: getExcerptTail(joinTextRuns(runs.slice(index + 1))), isHighlighted: false },
  ];
}
