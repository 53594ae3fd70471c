import * as z from 'zod';

import {
  chartPositionSchema,
  linkSchema,
  membershipSchema,
  relationshipSchema,
} from './connectionSchemas';
import { entrySchema } from './entrySchemas';
import { idSchema, timestampSchema } from './fieldSchemas';
import { mapSchema, pinSchema } from './mapSchemas';

/** The cleared value `targetId` of the `locationId` or `mapId` field of the entry `entryId`. */
const clearedReferenceSchema = z.object({ entryId: idSchema, targetId: idSchema });

/**
 * Each removed record is a separate trash record. This bounds the size of one record, and lets a
 * connection return with whichever of its two ends is restored last.
 */
export const trashRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('entry'), record: entrySchema, deletedAt: timestampSchema }),
  z.object({ kind: z.literal('map'), record: mapSchema, deletedAt: timestampSchema }),
  z.object({ kind: z.literal('membership'), record: membershipSchema }),
  z.object({ kind: z.literal('link'), record: linkSchema }),
  z.object({ kind: z.literal('relationship'), record: relationshipSchema }),
  z.object({ kind: z.literal('chartPosition'), record: chartPositionSchema }),
  z.object({ kind: z.literal('pin'), record: pinSchema }),
  z.object({ kind: z.literal('locationId'), record: clearedReferenceSchema }),
  z.object({ kind: z.literal('mapId'), record: clearedReferenceSchema }),
]);

export type TrashRecord = z.infer<typeof trashRecordSchema>;
/** An entry or map that the user deleted, as opposed to a connection removed with it. */
export type TrashSubject = Extract<TrashRecord, { kind: 'entry' | 'map' }>;
