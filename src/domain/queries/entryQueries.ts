import { ENTRY_TYPE_DEFINITIONS, ENTRY_TYPES } from '../entryTypes';
import { memoizeByReference } from '../memoize';
import type { CustomField, Entry, EntryByType, EntryType } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';

export type EntryCounts = Record<EntryType, number>;

const indexEntriesById = memoizeByReference((entries: readonly Entry[]) => {
  const entriesById = new Map<string, Entry>();
  entries.forEach((entry) => entriesById.set(entry.id, entry));
  return entriesById;
});

export function listEntriesOfType(world: World, type: EntryType): readonly Entry[] {
  return world[ENTRY_TYPE_DEFINITIONS[type].collectionName];
}

export const listEntries = memoizeByReference((world: World): readonly Entry[] =>
  ENTRY_TYPES.flatMap((type) => listEntriesOfType(world, type)),
);

function hasType<Type extends EntryType>(entry: Entry, type: Type): entry is EntryByType[Type] {
  return entry.type === type;
}

export function findEntryOfType<Type extends EntryType>(
  world: World,
  type: Type,
  entryId: string,
): EntryByType[Type] | undefined {
  const entry = indexEntriesById(listEntriesOfType(world, type)).get(entryId);
  return entry && hasType(entry, type) ? entry : undefined;
}

export function findEntry(world: World, entryId: string): Entry | undefined {
  for (const type of ENTRY_TYPES) {
    const entry = findEntryOfType(world, type, entryId);
    if (entry) {
      return entry;
    }
  }
  return undefined;
}

/** Resolves a reference that the integrity rules guarantee, such as either end of a connection. */
export function getEntry<Type extends EntryType>(
  world: World,
  type: Type,
  entryId: string,
): EntryByType[Type] {
  const entry = findEntryOfType(world, type, entryId);
  if (!entry) {
    throw new Error(`world ${world.id} has no ${type} with entryId ${entryId}`);
  }
  return entry;
}

export function countEntries(world: World): EntryCounts {
  return {
    character: world.characters.length,
    organisation: world.organisations.length,
    item: world.items.length,
    event: world.events.length,
    location: world.locations.length,
  };
}

export function listCustomFields(entry: Entry): CustomField[] {
  return [...entry.customFields].sort((first, second) => first.order - second.order);
}
