import * as z from 'zod';

import { ENTRY_TYPES } from '../../../domain/entryTypes';
import { findEntry } from '../../../domain/queries/entryQueries';
import type { World } from '../../../domain/schemas/worldSchemas';
import { createFormValues, formValuesSchema, type FormValues } from '../form/formValues';
import { restoreSubjects } from '../form/trashedSubjects';

const fieldNameSchema = formValuesSchema.keyof();

/** The `values` of a stored draft. */
export const entryDraftSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  formValues: formValuesSchema,
  changedNames: z.array(fieldNameSchema),
  /** True if the draft was written just before an image picker opened. */
  isAwaitingImage: z.boolean(),
});

export type EntryDraft = z.infer<typeof entryDraftSchema>;

export function listChangedNames(
  storedValues: FormValues,
  values: FormValues,
): (keyof FormValues)[] {
  return fieldNameSchema.options.filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(storedValues[name]),
  );
}

/**
 * Applies the changed fields of `draft` to the entry as it is now, so later changes to its other
 * fields are kept. Without a stored entry, the draft supplies every field.
 */
export function restoreDraftValues(
  world: World,
  entryId: string,
  { type, formValues, changedNames }: EntryDraft,
): FormValues {
  if (!findEntry(restoreSubjects(world, [entryId]), entryId)) {
    return formValues;
  }
  const changes = Object.fromEntries(changedNames.map((name) => [name, formValues[name]]));
  return { ...createFormValues(world, { type, entryId }), ...changes };
}
