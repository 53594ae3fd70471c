import { copyWorld, type WorldCopy } from '../../domain/copyWorld';
import { putEntries } from '../../domain/mutations/entryMutations';
import type { MutationContext } from '../../domain/mutations/mutation';
import { listEntries } from '../../domain/queries/entryQueries';
import { parseWorldDocument } from '../../domain/worldDocument';
import sampleDocument from '../sampleWorld.json';

/** The entries that introduce the story under "Recently edited", first to last. */
const FEATURED_ENTRY_IDS = [
  'maren-voss',
  'the-tide-atlas',
  'lantern-guild',
  'siege-of-highmere',
  'corin-hale',
  'greenhollow',
  'queen-sabe',
  'pip-thorn',
];

function getFeaturedRank(entryId: string): number {
  const index = FEATURED_ENTRY_IDS.indexOf(entryId);
  return index === -1 ? FEATURED_ENTRY_IDS.length : index;
}

/** Returns the sample with fresh ids. `imagePathMapping` is keyed by file name in assets/sample. */
export function createSampleWorld({ now, createId }: MutationContext): WorldCopy {
  const template = { ...parseWorldDocument(sampleDocument), createdAt: now, updatedAt: now };
  const entries = listEntries(template).map((entry) => ({
    ...entry,
    updatedAt: now - getFeaturedRank(entry.id),
  }));
  return copyWorld(putEntries(template, entries), createId);
}
