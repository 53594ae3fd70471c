import { compareByNameAndId } from '../../domain/nameOrder';
import type { Entry } from '../../domain/schemas/entrySchemas';
import type { WorldMap } from '../../domain/schemas/mapSchemas';

/** A record that has its own article in the book and its own file in the vault. */
export type Subject = Entry | WorldMap;

export function isEntry(subject: Subject): subject is Entry {
  return 'type' in subject;
}

/** The id orders equal names, so that each export numbers them in the same way. */
export function sortByName<Item extends Subject>(subjects: readonly Item[]): Item[] {
  return [...subjects].sort(compareByNameAndId);
}
