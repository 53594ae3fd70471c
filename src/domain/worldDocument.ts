import * as z from 'zod';

import { InvalidWorldError, NewerVersionError } from './errors';
import { assertWorldIntegrity } from './integrity/assertWorldIntegrity';
import {
  collectionsSchema,
  worldDetailsSchema,
  type World,
  type WorldCollections,
  type WorldDetails,
} from './schemas/worldSchemas';

export const SCHEMA_VERSION = 1;

/** The serialised form of a world, shared by storage, snapshots and backups. */
export type WorldDocument = {
  schemaVersion: typeof SCHEMA_VERSION;
  world: WorldDetails;
} & WorldCollections;

const versionSchema = z.object({ schemaVersion: z.int().min(1) });
const documentSchema = collectionsSchema.extend({ world: worldDetailsSchema });

function parseWithSchema<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new InvalidWorldError(`document.${issue?.path.join('.')} is invalid: ${issue?.message}`);
  }
  return result.data;
}

/** Throws `NewerVersionError`, or `InvalidWorldError` if `value` has no `schemaVersion`. */
export function assertSupportedVersion(value: unknown): void {
  const { schemaVersion } = parseWithSchema(versionSchema, value);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new NewerVersionError(
      `schemaVersion ${schemaVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
  }
}

/** Validates parsed JSON as a world. Throws `NewerVersionError` or `InvalidWorldError`. */
export function parseWorldDocument(value: unknown): World {
  assertSupportedVersion(value);
  const { world: details, ...collections } = parseWithSchema(documentSchema, value);
  const world = { ...details, ...collections };
  assertWorldIntegrity(world);
  return world;
}

export function toWorldDocument(world: World): WorldDocument {
  const {
    id,
    name,
    coverImagePath,
    yearLabel,
    currentYear,
    fieldTemplates,
    createdAt,
    updatedAt,
    ...collections
  } = world;
  return {
    schemaVersion: SCHEMA_VERSION,
    world: {
      id,
      name,
      coverImagePath,
      yearLabel,
      currentYear,
      fieldTemplates,
      createdAt,
      updatedAt,
    },
    ...collections,
  };
}
