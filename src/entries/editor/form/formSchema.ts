import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { removeDuplicateTexts } from '../../../domain/countTexts';
import * as fields from '../../../domain/schemas/fieldSchemas';
import { isPeriodOrdered } from '../../../domain/years';
import { validFieldListSchema } from '../customFields/fieldList';
import type { EditorSubject } from './editorSubject';
import { formValuesSchema, textListSchema, type FormValues } from './formValues';

/** Compares the years only if both are valid, and regardless of errors in other fields. */
const PERIOD_ORDER_ISSUE = {
  message: fields.PERIOD_ORDER_MESSAGE,
  path: ['endYear'],
  when: ({ issues }: z.core.ParsePayload): boolean =>
    !issues.some(({ path }) => path?.[0] === 'startYear' || path?.[0] === 'endYear'),
};

const periodShape = { startYear: fields.yearTextSchema, endYear: fields.yearTextSchema };

/** Adds the typed text to the items, and reports any issue of the list at the text input. */
function createTextListSchema(
  itemsSchema: z.ZodType<string[]>,
  separator?: RegExp,
): z.ZodType<string[], FormValues['tags']> {
  return textListSchema.transform(({ items, text }, context) => {
    const typedItems = separator ? text.split(separator) : [text];
    const texts = [...items, ...typedItems.filter((item) => item.trim() !== '')];
    const result = itemsSchema.safeParse(removeDuplicateTexts(texts));
    if (!result.success) {
      context.addIssue({
        code: 'custom',
        path: ['text'],
        message: result.error.issues[0]?.message,
      });
      return z.NEVER;
    }
    return result.data;
  });
}

export const entryFormSchema = formValuesSchema
  .extend({
    name: fields.nameSchema,
    categoryText: fields.categoryTextSchema,
    summary: fields.summarySchema,
    notes: fields.notesSchema,
    ...periodShape,
    year: fields.yearTextSchema,
    month: fields.datePartTextSchema,
    day: fields.datePartTextSchema,
    customFields: validFieldListSchema,
    aliases: createTextListSchema(fields.aliasesSchema),
    tags: createTextListSchema(fields.tagsSchema, /[,、，]/),
  })
  .refine(isPeriodOrdered, PERIOD_ORDER_ISSUE);

export const membershipFormSchema = z
  .object({ role: fields.roleSchema, ...periodShape })
  .refine(isPeriodOrdered, PERIOD_ORDER_ISSUE);

export type ValidFormValues = z.output<typeof entryFormSchema>;
export type EntryForm = UseFormReturn<FormValues, unknown, ValidFormValues>;

export interface SectionProps {
  form: EntryForm;
  subject: EditorSubject;
}

/** Options of `setValue` for a change that the user made. */
export const MARK_DIRTY = { shouldDirty: true };
