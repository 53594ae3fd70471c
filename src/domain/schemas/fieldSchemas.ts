import * as z from 'zod';

import * as limits from '../limits';
import { exceedsLength, formatNumber } from '../text';
import { parseInteger } from '../years';

export const PERIOD_ORDER_MESSAGE = 'End year is before start year';
const YEAR_RANGE_MESSAGE = `Use a year from −${formatNumber(-limits.MIN_YEAR)} to ${formatNumber(limits.MAX_YEAR)}`;
const DATE_PART_MESSAGE = `Use a whole number from 1 to ${formatNumber(limits.MAX_DATE_PART)}`;
const MAX_IDENTIFIER_LENGTH = 255;

function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.refine(
    (text) => !exceedsLength(text, maxLength),
    `Use at most ${formatNumber(maxLength)} characters`,
  );
}

/** Reads the text of an optional integer input; blank text is null. */
function createIntegerTextSchema(
  valueSchema: z.ZodNumber,
  formatMessage: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .refine((text) => text.trim() === '' || parseInteger(text) !== null, formatMessage)
    .transform(parseInteger)
    .pipe(valueSchema.nullable());
}

export const idSchema = z.string().min(1).max(MAX_IDENTIFIER_LENGTH);
export const imagePathSchema = z.string().min(1).max(MAX_IDENTIFIER_LENGTH);
/** Milliseconds since the Unix epoch, within the range of `Date`. */
export const timestampSchema = z.number().min(0).max(8.64e15);

export const nameSchema = limitLength(
  z.string().trim().min(1, 'Enter a name'),
  limits.MAX_NAME_LENGTH,
);
export const summarySchema = limitLength(z.string(), limits.MAX_SUMMARY_LENGTH);
export const notesSchema = limitLength(z.string(), limits.MAX_NOTES_LENGTH);
export const categoryTextSchema = limitLength(z.string().trim(), limits.MAX_CATEGORY_LENGTH);
export const yearLabelSchema = limitLength(z.string().trim(), limits.MAX_YEAR_LABEL_LENGTH);
export const roleSchema = limitLength(z.string().trim(), limits.MAX_ROLE_LENGTH);
export const pinNoteSchema = limitLength(z.string(), limits.MAX_PIN_NOTE_LENGTH);
export const relationshipLabelSchema = limitLength(
  z.string().trim(),
  limits.MAX_RELATIONSHIP_LABEL_LENGTH,
);
export const mentionLabelSchema = limitLength(z.string().min(1), limits.MAX_MENTION_LABEL_LENGTH);
export const tagSchema = limitLength(
  z.string().trim().min(1, 'Enter a tag'),
  limits.MAX_TAG_LENGTH,
);
export const customFieldLabelSchema = limitLength(
  z.string().trim().min(1, 'Enter a label'),
  limits.MAX_CUSTOM_FIELD_LABEL_LENGTH,
);
export const customFieldValueSchema = limitLength(z.string(), limits.MAX_CUSTOM_FIELD_VALUE_LENGTH);

export const CUSTOM_FIELD_COUNT_MESSAGE = `Use at most ${limits.MAX_CUSTOM_FIELD_COUNT} custom fields`;
export const aliasesSchema = z
  .array(nameSchema)
  .max(limits.MAX_ALIAS_COUNT, `Use at most ${limits.MAX_ALIAS_COUNT} other names`);
export const tagsSchema = z
  .array(tagSchema)
  .max(limits.MAX_TAG_COUNT, `Use at most ${limits.MAX_TAG_COUNT} tags`);

export const yearSchema = z
  .int(YEAR_RANGE_MESSAGE)
  .min(limits.MIN_YEAR, YEAR_RANGE_MESSAGE)
  .max(limits.MAX_YEAR, YEAR_RANGE_MESSAGE);
export const datePartSchema = z
  .int(DATE_PART_MESSAGE)
  .min(1, DATE_PART_MESSAGE)
  .max(limits.MAX_DATE_PART, DATE_PART_MESSAGE);

export const yearTextSchema = createIntegerTextSchema(
  yearSchema,
  'Enter a whole year, such as 120 or −300',
);
/** Reads the text of a year input that cannot be left blank. */
export const requiredYearTextSchema = yearTextSchema.pipe(z.number('Enter a year'));
export const datePartTextSchema = createIntegerTextSchema(datePartSchema, DATE_PART_MESSAGE);
