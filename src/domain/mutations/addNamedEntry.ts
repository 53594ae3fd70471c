import { createEntry } from '../entryTypes';
import { bindPendingMentions } from '../mentions/mentionMutations';
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { putEntries } from './entryMutations';

/** Adds an entry that has only a name. */
export function addNamedEntry(
  world: World,
  { id, type, name }: Pick<Entry, 'id' | 'type' | 'name'>,
  now: number,
): World {
  const entry = createEntry(type, { id, worldId: world.id, name: name.trim(), updatedAt: now });
  return bindPendingMentions(putEntries(world, [entry]), entry);
}
