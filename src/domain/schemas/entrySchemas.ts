import * as z from 'zod';

import { MAX_CUSTOM_FIELD_COUNT } from '../limits';
import { isPeriodOrdered } from '../years';
import * as fields from './fieldSchemas';

const PERIOD_ORDER_ISSUE = { message: fields.PERIOD_ORDER_MESSAGE, path: ['endYear'] };

const customFieldSchema = z.object({
  id: fields.idSchema,
  label: fields.customFieldLabelSchema,
  value: fields.customFieldValueSchema,
  order: z.int(),
});

/**
 * Binds `[[label]]` in the notes to an entry. `entryId` is a weak reference: it remains when the
 * target is deleted, so that restoring the target also restores the mention.
 */
export const mentionSchema = z.object({
  label: fields.mentionLabelSchema,
  entryId: fields.idSchema,
});

const commonShape = {
  id: fields.idSchema,
  worldId: fields.idSchema,
  name: fields.nameSchema,
  categoryText: fields.categoryTextSchema.default(''),
  summary: fields.summarySchema,
  notes: fields.notesSchema,
  imagePath: fields.imagePathSchema.nullable(),
  customFields: z
    .array(customFieldSchema)
    .max(MAX_CUSTOM_FIELD_COUNT, fields.CUSTOM_FIELD_COUNT_MESSAGE)
    .default([]),
  aliases: fields.aliasesSchema.default([]),
  tags: fields.tagsSchema.default([]),
  mentions: z.array(mentionSchema).default([]),
  /** The location that contains the entry. For a location, this is its parent. */
  locationId: fields.idSchema.nullable().default(null),
  updatedAt: fields.timestampSchema,
};

const periodShape = {
  startYear: fields.yearSchema.nullable(),
  endYear: fields.yearSchema.nullable(),
};

export const characterSchema = z
  .object({
    type: z.literal('character').default('character'),
    ...commonShape,
    ...periodShape,
    alive: z.boolean(),
  })
  .refine(isPeriodOrdered, PERIOD_ORDER_ISSUE)
  .refine((character) => !character.alive || character.endYear === null, {
    message: 'A character who is still alive has no end year',
    path: ['endYear'],
  });

export const organisationSchema = z
  .object({
    type: z.literal('organisation').default('organisation'),
    ...commonShape,
    ...periodShape,
    category: z.enum(['nation', 'guild', 'army', 'other']),
  })
  .refine(isPeriodOrdered, PERIOD_ORDER_ISSUE);

export const itemSchema = z.object({
  type: z.literal('item').default('item'),
  ...commonShape,
  category: z.enum(['weapon', 'magic', 'treasure', 'other']),
  year: fields.yearSchema.nullable(),
});

export const eventSchema = z
  .object({
    type: z.literal('event').default('event'),
    ...commonShape,
    ...periodShape,
    month: fields.datePartSchema.nullable().default(null),
    day: fields.datePartSchema.nullable().default(null),
  })
  .refine(isPeriodOrdered, PERIOD_ORDER_ISSUE);

export const locationSchema = z.object({
  type: z.literal('location').default('location'),
  ...commonShape,
  category: z.enum(['region', 'settlement', 'building', 'other']),
  /** The map that depicts this location. */
  mapId: fields.idSchema.nullable().default(null),
});

export const entrySchema = z.union([
  characterSchema,
  organisationSchema,
  itemSchema,
  eventSchema,
  locationSchema,
]);

export type CustomField = z.infer<typeof customFieldSchema>;
export type Mention = z.infer<typeof mentionSchema>;
export type Character = z.infer<typeof characterSchema>;
export type Organisation = z.infer<typeof organisationSchema>;
export type Item = z.infer<typeof itemSchema>;
export type WorldEvent = z.infer<typeof eventSchema>;
export type WorldLocation = z.infer<typeof locationSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type EntryType = Entry['type'];
export type EntryByType = { [Variant in Entry as Variant['type']]: Variant };
export type EntryCategory = Extract<Entry, { category: string }>['category'];
