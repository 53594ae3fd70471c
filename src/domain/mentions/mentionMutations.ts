import { memoizeByReference } from '../memoize';
import { putEntries } from '../mutations/entryMutations';
import { getEntry, listEntries } from '../queries/entryQueries';
import type { Entry, Mention } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { bindMentions, listUnboundLabels, toLabelKey } from './mentionBindings';

const listUnboundLabelKeys = memoizeByReference((entry: Entry): string[] =>
  listUnboundLabels(entry).map(toLabelKey),
);

/** Binds the mentions that named `newEntry` before it existed. `world` already contains it. */
export function bindPendingMentions(world: World, newEntry: Entry): World {
  const labelKey = toLabelKey(newEntry.name);
  const boundEntries = listEntries(world)
    .filter((entry) => listUnboundLabelKeys(entry).includes(labelKey))
    .map((entry) => ({ ...entry, mentions: bindMentions(world, entry) }));
  return putEntries(world, boundEntries);
}

/** Adds `mention` to the stored version of `source`, replacing any binding of the same label. */
export function putMention(world: World, source: Entry, mention: Mention): World {
  const storedSource = getEntry(world, source.type, source.id);
  const otherMentions = storedSource.mentions.filter(({ label }) => label !== mention.label);
  return putEntries(world, [{ ...storedSource, mentions: [...otherMentions, mention] }]);
}
