import * as z from 'zod';

import { RELATIONSHIP_COLORS } from '../relationshipColors';
import { getConnectionPeriod, isPeriodOrdered } from '../years';
import * as fields from './fieldSchemas';

const PERIOD_ORDER_ISSUE = { message: fields.PERIOD_ORDER_MESSAGE, path: ['toYear'] };

const linkSourceTypeSchema = z.enum(['item', 'event']);
const linkTargetTypeSchema = z.enum(['character', 'organisation', 'item']);

type LinkSourceType = z.infer<typeof linkSourceTypeSchema>;
type LinkTargetType = z.infer<typeof linkTargetTypeSchema>;

export const LINK_TARGET_TYPES: Record<LinkSourceType, readonly LinkTargetType[]> = {
  item: ['character', 'organisation'],
  event: ['character', 'organisation', 'item'],
};

export const membershipSchema = z
  .object({
    id: fields.idSchema,
    worldId: fields.idSchema,
    organisationId: fields.idSchema,
    characterId: fields.idSchema,
    role: fields.roleSchema,
    fromYear: fields.yearSchema.nullable(),
    toYear: fields.yearSchema.nullable(),
  })
  .refine((membership) => isPeriodOrdered(getConnectionPeriod(membership)), PERIOD_ORDER_ISSUE);

export const linkSchema = z
  .object({
    id: fields.idSchema,
    worldId: fields.idSchema,
    fromType: linkSourceTypeSchema,
    fromId: fields.idSchema,
    toType: linkTargetTypeSchema,
    toId: fields.idSchema,
  })
  .refine((link) => LINK_TARGET_TYPES[link.fromType].includes(link.toType), {
    message: 'An item can link only to characters and organisations',
    path: ['toType'],
  });

export const relationshipSchema = z
  .object({
    id: fields.idSchema,
    worldId: fields.idSchema,
    sourceCharacterId: fields.idSchema,
    targetCharacterId: fields.idSchema,
    label: fields.relationshipLabelSchema,
    color: z.string().toUpperCase().pipe(z.enum(RELATIONSHIP_COLORS)),
    directed: z.boolean(),
    fromYear: fields.yearSchema.nullable().default(null),
    toYear: fields.yearSchema.nullable().default(null),
    updatedAt: fields.timestampSchema.default(0),
  })
  .refine((relationship) => isPeriodOrdered(getConnectionPeriod(relationship)), PERIOD_ORDER_ISSUE)
  .refine((relationship) => relationship.sourceCharacterId !== relationship.targetCharacterId, {
    message: 'Choose two different characters',
    path: ['targetCharacterId'],
  });

export const chartPositionSchema = z.object({
  worldId: fields.idSchema,
  characterId: fields.idSchema,
  x: z.number(),
  y: z.number(),
});

export type Membership = z.infer<typeof membershipSchema>;
export type Link = z.infer<typeof linkSchema>;
export type Relationship = z.infer<typeof relationshipSchema>;
export type ChartPosition = z.infer<typeof chartPositionSchema>;
