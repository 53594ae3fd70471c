import * as z from 'zod';

import * as fields from './fieldSchemas';

/** An era lasts until the year before the next era's `startYear`. */
export const eraSchema = z.object({
  id: fields.idSchema,
  worldId: fields.idSchema,
  name: fields.nameSchema,
  startYear: fields.yearSchema,
});

/**
 * A continuity finding that the user marked as intended. It applies only while `ruleId`,
 * `recordIds` and `years` all equal those of the finding. `recordIds` are weak references.
 */
export const intendedFindingSchema = z.object({
  id: fields.idSchema,
  worldId: fields.idSchema,
  ruleId: fields.idSchema,
  recordIds: z.array(fields.idSchema),
  years: z.array(fields.yearSchema),
});

export type Era = z.infer<typeof eraSchema>;
export type IntendedFinding = z.infer<typeof intendedFindingSchema>;
