import type { Control } from 'react-hook-form';
import * as z from 'zod';

import { findCollectionViolation } from '../../domain/integrity/collectionRules';
import { listRelationships } from '../../domain/queries/connectionQueries';
import { DEFAULT_RELATIONSHIP_COLOR, RELATIONSHIP_COLORS } from '../../domain/relationshipColors';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import * as fields from '../../domain/schemas/fieldSchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import { getConnectionPeriod, isPeriodOrdered, toIntegerText } from '../../domain/years';

export type RelationshipFields = Omit<Relationship, 'id' | 'worldId' | 'updatedAt'>;

const characterIdSchema = z.string().min(1, 'Choose two characters');

export const relationshipFormSchema = z
  .object({
    firstCharacterId: characterIdSchema,
    secondCharacterId: characterIdSchema,
    label: fields.relationshipLabelSchema,
    direction: z.enum(['both', 'fromFirst', 'fromSecond']),
    color: z.enum(RELATIONSHIP_COLORS),
    fromYear: fields.yearTextSchema,
    toYear: fields.yearTextSchema,
  })
  .refine((values) => isPeriodOrdered(getConnectionPeriod(values)), {
    message: fields.PERIOD_ORDER_MESSAGE,
    path: ['toYear'],
  })
  .transform(
    ({ firstCharacterId, secondCharacterId, direction, ...otherFields }): RelationshipFields => ({
      ...otherFields,
      sourceCharacterId: direction === 'fromSecond' ? secondCharacterId : firstCharacterId,
      targetCharacterId: direction === 'fromSecond' ? firstCharacterId : secondCharacterId,
      directed: direction !== 'both',
    }),
  );

export type RelationshipFormValues = z.input<typeof relationshipFormSchema>;

export interface RelationshipFormProps {
  control: Control<RelationshipFormValues, unknown, RelationshipFields>;
}

export function toFormValues({
  sourceCharacterId = '',
  targetCharacterId = '',
  label = '',
  color = DEFAULT_RELATIONSHIP_COLOR,
  directed = false,
  fromYear = null,
  toYear = null,
}: Partial<RelationshipFields>): RelationshipFormValues {
  return {
    firstCharacterId: sourceCharacterId,
    secondCharacterId: targetCharacterId,
    label,
    direction: directed ? 'fromFirst' : 'both',
    color,
    fromYear: toIntegerText(fromYear),
    toYear: toIntegerText(toYear),
  };
}

/** Returns the user's message if another relationship of the pair has the same label, or null. */
export function findLabelConflict(world: World, relationship: Relationship): string | null {
  const otherRelationships = listRelationships(world, relationship.sourceCharacterId).filter(
    ({ id }) => id !== relationship.id,
  );
  return findCollectionViolation('relationships', [...otherRelationships, relationship]);
}
