import { createEntry } from '../../domain/entryTypes';
import type { YieldPoint } from '../../domain/longTask';
import type { MutationContext } from '../../domain/mutations/mutation';
import { listEntries } from '../../domain/queries/entryQueries';
import type { Entry, EntryType } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import { formatCount, toMatchKey } from '../../domain/text';
import { collapseWhitespace } from '../reading/cellValues';
import { quoteText } from './rowReport';

/** The entries of a world and of an import, indexed by type and name. */
export interface EntryRegistry {
  newEntries: readonly Entry[];
  addEntry: (entry: Entry) => void;
  listByName: (type: EntryType, name: string) => readonly Entry[];
  /** Finds or creates an entry. `warnings` has a message if several entries have `name`. */
  resolveName: (type: EntryType, name: string) => { entry: Entry; warnings: string[] };
}

/** A phone keyboard types a curly apostrophe where a spreadsheet has a straight one. */
export function toNameKey(type: EntryType, name: string): string {
  return `${type}\n${toMatchKey(collapseWhitespace(name)).replaceAll('’', "'")}`;
}

export async function createEntryRegistry(
  world: World,
  { now, createId }: MutationContext,
  yieldPoint: YieldPoint,
): Promise<EntryRegistry> {
  const entriesByKey = new Map<string, Entry[]>();
  const newEntries: Entry[] = [];

  function indexEntry(entry: Entry): void {
    const key = toNameKey(entry.type, entry.name);
    const entries = entriesByKey.get(key) ?? [];
    entries.push(entry);
    entriesByKey.set(key, entries);
  }

  function addEntry(entry: Entry): void {
    indexEntry(entry);
    newEntries.push(entry);
  }

  function listByName(type: EntryType, name: string): readonly Entry[] {
    return entriesByKey.get(toNameKey(type, name)) ?? [];
  }

  const resolveName: EntryRegistry['resolveName'] = (type, name) => {
    const entries = listByName(type, name);
    let entry = entries[0];
    if (entry === undefined) {
      entry = createEntry(type, { id: createId(), worldId: world.id, name, updatedAt: now });
      addEntry(entry);
    }
    if (entries.length < 2) {
      return { entry, warnings: [] };
    }
    const warning = `${formatCount(entries.length, type)} are called ${quoteText(name)}. Check that the right one is connected.`;
    return { entry, warnings: [warning] };
  };

  for (const entry of listEntries(world)) {
    indexEntry(entry);
    await yieldPoint();
  }
  return { newEntries, addEntry, listByName, resolveName };
}
