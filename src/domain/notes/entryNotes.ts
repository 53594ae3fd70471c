import { memoizeByReference } from '../memoize';
import { resolveMention } from '../mentions/mentionBindings';
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { flattenBlocks } from './noteTree';
import { parseNotes } from './parseNotes';

interface NoteTextRun {
  text: string;
  /** The id of the mentioned entry, for a run that is a resolved mention. */
  targetId?: string;
}

export const getNoteBlocks = memoizeByReference((entry: Entry) => parseNotes(entry.notes));

/** Returns the notes of `entry` without markup, and each mention as its target's current name. */
export function listNoteTextRuns(world: World, entry: Entry): NoteTextRun[] {
  return flattenBlocks(getNoteBlocks(entry)).map(({ text, isMention }) => {
    const target = isMention ? resolveMention(world, entry.mentions, text) : undefined;
    return target ? { text: target.name, targetId: target.id } : { text };
  });
}

export function joinTextRuns(runs: readonly { text: string }[]): string {
  return runs.map((run) => run.text).join('');
}
