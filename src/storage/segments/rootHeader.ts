import * as z from 'zod';

import { ENTRY_TYPES } from '../../domain/entryTypes';
import { worldDetailsSchema } from '../../domain/schemas/worldSchemas';
import { assertSupportedVersion } from '../../domain/worldDocument';

export const entryCountsSchema = z.record(z.enum(ENTRY_TYPES), z.int().min(0));

const rootHeaderSchema = z.object({
  world: worldDetailsSchema,
  entryCounts: entryCountsSchema,
  segmentKeys: z.array(z.string()),
});

/** The part of a root that describes the whole world without its segments. */
export type RootHeader = z.infer<typeof rootHeaderSchema>;

/** Throws `NewerVersionError` for a newer root, and another error for an invalid one. */
export function parseRootHeader(rootText: string): RootHeader {
  const rootJson: unknown = JSON.parse(rootText);
  assertSupportedVersion(rootJson);
  return rootHeaderSchema.parse(rootJson);
}
