import * as z from 'zod';

import { createEntry } from '../../../domain/entryTypes';
import { findEntry } from '../../../domain/queries/entryQueries';
import { mentionSchema, type Entry } from '../../../domain/schemas/entrySchemas';
import type { World } from '../../../domain/schemas/worldSchemas';
import { toIntegerText } from '../../../domain/years';
import { connectionChangesSchema } from '../connections/connectionChanges';
import { addPresetRows, fieldListSchema, toFieldList } from '../customFields/fieldList';
import type { EditorSubject } from './editorSubject';
import { restoreSubjects } from './trashedSubjects';

/** `text` is typed but not yet added to `items`. */
export const textListSchema = z.object({ items: z.array(z.string()), text: z.string() });

/**
 * The unvalidated state of the form, which is also the format of a draft. It has the fields of all
 * entry types; a type ignores those that it does not display.
 */
export const formValuesSchema = z.object({
  name: z.string(),
  category: z.string(),
  categoryText: z.string(),
  summary: z.string(),
  notes: z.string(),
  mentions: z.array(mentionSchema),
  imagePath: z.string().nullable(),
  startYear: z.string(),
  endYear: z.string(),
  alive: z.boolean(),
  year: z.string(),
  month: z.string(),
  day: z.string(),
  customFields: fieldListSchema,
  aliases: textListSchema,
  tags: textListSchema,
  locationId: z.string().nullable(),
  mapId: z.string().nullable(),
  connections: connectionChangesSchema,
});

export type FormValues = z.infer<typeof formValuesSchema>;

const TYPE_SPECIFIC_DEFAULTS = {
  category: 'other',
  startYear: null,
  endYear: null,
  alive: false,
  year: null,
  month: null,
  day: null,
  mapId: null,
};

function toFormValues(entry: Entry): FormValues {
  const fields = { ...TYPE_SPECIFIC_DEFAULTS, ...entry };
  return formValuesSchema.parse({
    ...fields,
    startYear: toIntegerText(fields.startYear),
    endYear: toIntegerText(fields.endYear),
    year: toIntegerText(fields.year),
    month: toIntegerText(fields.month),
    day: toIntegerText(fields.day),
    customFields: toFieldList(entry),
    aliases: { items: entry.aliases, text: '' },
    tags: { items: entry.tags, text: '' },
    connections: { edited: [], removedIds: [] },
  } satisfies FormValues);
}

/** Returns the values of the stored entry, or those of a new entry with its template's fields. */
export function createFormValues(world: World, { type, entryId }: EditorSubject): FormValues {
  const storedEntry = findEntry(restoreSubjects(world, [entryId]), entryId);
  if (storedEntry) {
    return toFormValues(storedEntry);
  }
  const values = toFormValues(
    createEntry(type, { id: entryId, worldId: world.id, name: '', updatedAt: 0 }),
  );
  return {
    ...values,
    customFields: addPresetRows(values.customFields, world.fieldTemplates[type]),
  };
}
