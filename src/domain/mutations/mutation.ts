import type * as z from 'zod';

import { RuleViolationError } from '../errors';
import type { World } from '../schemas/worldSchemas';

/** The impure inputs of a mutation. */
export interface MutationContext {
  /** Milliseconds since the Unix epoch. */
  now: number;
  createId: () => string;
}

/** Returns the changed world, or throws `RuleViolationError`. It never modifies `world`. */
export type WorldMutation = (world: World, context: MutationContext) => World;

/** Parses `value` with `schema`, and throws the first issue as a `RuleViolationError`. */
export function parseOrReject<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new RuleViolationError(result.error.issues[0]?.message);
  }
  return result.data;
}
