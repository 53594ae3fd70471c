import * as z from 'zod';

import { MAX_CUSTOM_FIELD_COUNT } from '../limits';
import {
  chartPositionSchema,
  linkSchema,
  membershipSchema,
  relationshipSchema,
} from './connectionSchemas';
import {
  characterSchema,
  eventSchema,
  itemSchema,
  locationSchema,
  organisationSchema,
} from './entrySchemas';
import * as fields from './fieldSchemas';
import { eraSchema, intendedFindingSchema } from './historySchemas';
import { mapSchema, pinSchema } from './mapSchemas';
import { trashRecordSchema } from './trashSchemas';

const fieldTemplateSchema = z
  .array(fields.customFieldLabelSchema)
  .max(MAX_CUSTOM_FIELD_COUNT, fields.CUSTOM_FIELD_COUNT_MESSAGE)
  .default([]);

export const worldDetailsSchema = z.object({
  id: fields.idSchema,
  name: fields.nameSchema,
  coverImagePath: fields.imagePathSchema.nullable(),
  yearLabel: fields.yearLabelSchema,
  currentYear: fields.yearSchema.nullable().default(null),
  /** Per entry type, the custom field labels that a new entry starts with. */
  fieldTemplates: z
    .object({
      character: fieldTemplateSchema,
      organisation: fieldTemplateSchema,
      item: fieldTemplateSchema,
      event: fieldTemplateSchema,
      location: fieldTemplateSchema,
    })
    .prefault({}),
  createdAt: fields.timestampSchema,
  updatedAt: fields.timestampSchema,
});

export const collectionsSchema = z.object({
  characters: z.array(characterSchema),
  organisations: z.array(organisationSchema),
  memberships: z.array(membershipSchema),
  items: z.array(itemSchema),
  events: z.array(eventSchema),
  links: z.array(linkSchema),
  relationships: z.array(relationshipSchema),
  chartPositions: z.array(chartPositionSchema),
  maps: z.array(mapSchema),
  pins: z.array(pinSchema),
  locations: z.array(locationSchema).default([]),
  eras: z.array(eraSchema).default([]),
  intendedFindings: z.array(intendedFindingSchema).default([]),
  trashRecords: z.array(trashRecordSchema).default([]),
});

type ParsedCollections = z.infer<typeof collectionsSchema>;

export type CollectionName = keyof ParsedCollections;
export type RecordByCollection = { [Name in CollectionName]: ParsedCollections[Name][number] };
/** The order of the records in a collection has no meaning, and storage does not preserve it. */
export type WorldCollections = { [Name in CollectionName]: readonly RecordByCollection[Name][] };
export type WorldDetails = z.infer<typeof worldDetailsSchema>;
/** An immutable world in memory. A mutation shares every unchanged collection and record. */
export type World = WorldDetails & WorldCollections;

export const COLLECTION_NAMES: readonly CollectionName[] = collectionsSchema.keyof().options;
