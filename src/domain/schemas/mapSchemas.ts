import * as z from 'zod';

import { MAX_MAP_IMAGE_SIDE } from '../limits';
import * as fields from './fieldSchemas';

export const PINNABLE_ENTRY_TYPES = ['character', 'event', 'location'] as const;

const imageSideSchema = z.int().min(1).max(MAX_MAP_IMAGE_SIDE);
const fractionSchema = z.number().min(0).max(1);

export const mapSchema = z.object({
  id: fields.idSchema,
  worldId: fields.idSchema,
  name: fields.nameSchema,
  imagePath: fields.imagePathSchema,
  width: imageSideSchema,
  height: imageSideSchema,
});

/** `x` and `y` are fractions of the width and height of the map image. */
export const pinSchema = z.object({
  id: fields.idSchema,
  mapId: fields.idSchema,
  entityType: z.enum(PINNABLE_ENTRY_TYPES),
  entityId: fields.idSchema,
  x: fractionSchema,
  y: fractionSchema,
  note: fields.pinNoteSchema,
});

export type WorldMap = z.infer<typeof mapSchema>;
export type Pin = z.infer<typeof pinSchema>;
