import * as z from 'zod';

import { listCustomFields } from '../../../domain/queries/entryQueries';
import type { CustomField, Entry } from '../../../domain/schemas/entrySchemas';
import {
  customFieldLabelSchema,
  customFieldValueSchema,
} from '../../../domain/schemas/fieldSchemas';

const fieldRowSchema = z.object({
  /** Null until the field is stored. */
  id: z.string().nullable(),
  label: z.string(),
  value: z.string(),
  /** A label that the user did not type. With this label and no value, the row is empty. */
  presetLabel: z.string(),
});

/**
 * `rows` only grows, so the form path of an input never changes while it is mounted. `order` has
 * the indexes of the displayed rows.
 */
export const fieldListSchema = z.object({
  rows: z.array(fieldRowSchema),
  order: z.array(z.int()),
});

type FieldRow = z.infer<typeof fieldRowSchema>;
type FieldList = z.infer<typeof fieldListSchema>;

function createPresetRow(label: string): FieldRow {
  return { id: null, label, value: '', presetLabel: label };
}

export function isRowEmpty({ label, value, presetLabel }: FieldRow): boolean {
  return value.trim() === '' && ['', presetLabel].includes(label.trim());
}

const filledRowSchema = z.object({ label: customFieldLabelSchema, value: customFieldValueSchema });

export const validFieldListSchema = fieldListSchema.extend({
  rows: z.array(
    fieldRowSchema.superRefine((row, context) => {
      if (!isRowEmpty(row)) {
        filledRowSchema
          .safeParse(row)
          .error?.issues.forEach(({ path, message }) =>
            context.addIssue({ code: 'custom', path, message }),
          );
      }
    }),
  ),
});

export function toFieldList(entry: Entry): FieldList {
  const rows = listCustomFields(entry).map(({ id, label, value }) => ({
    id,
    label,
    value,
    // A field that is stored without a value must survive a save that does not touch it.
    presetLabel: value.trim() === '' ? '' : label,
  }));
  return { rows, order: rows.map((_, rowIndex) => rowIndex) };
}

export function addPresetRows({ rows, order }: FieldList, labels: readonly string[]): FieldList {
  return {
    rows: [...rows, ...labels.map(createPresetRow)],
    order: [...order, ...labels.map((_, index) => rows.length + index)],
  };
}

/** Also empties the row, so that it cannot fail validation. */
export function removeRow({ rows, order }: FieldList, rowIndex: number): FieldList {
  return {
    rows: rows.map((row, index) => (index === rowIndex ? createPresetRow('') : row)),
    order: order.filter((index) => index !== rowIndex),
  };
}

export function toCustomFields({ rows, order }: FieldList, createId: () => string): CustomField[] {
  return order
    .flatMap((rowIndex) => rows[rowIndex] ?? [])
    .filter((row) => !isRowEmpty(row))
    .map(({ id, label, value }, index) => ({ id: id ?? createId(), label, value, order: index }));
}
