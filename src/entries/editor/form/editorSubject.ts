import type { EntryType } from '../../../domain/schemas/entrySchemas';

/** The entry that a form edits. For a new entry, `entryId` is the id that it will have. */
export interface EditorSubject {
  type: EntryType;
  entryId: string;
}
