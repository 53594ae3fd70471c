import * as z from 'zod';

import { InvalidWorldError, NewerVersionError } from './errors';
import { assertWorldIntegrityInSteps } from './integrity/assertWorldIntegrity';
import { EMPTY_COLLECTIONS } from './mutations/worldMutations';
import { getCollectionSchema } from './schemas/compiledSchemas';
import {
  COLLECTION_NAMES,
  worldDetailsSchema,
  type CollectionName,
  type RecordByCollection,
  type World,
  type WorldCollections,
  type WorldDetails,
} from './schemas/worldSchemas';
import { runSteps, visitChunks, type Steps } from './steps';

const SCHEMA_VERSION = 1;

/** The serialised form of a world, shared by storage, snapshots and backups. */
type WorldDocument = {
  schemaVersion: typeof SCHEMA_VERSION;
  world: WorldDetails;
} & WorldCollections;

const versionSchema = z.object({ schemaVersion: z.int().min(1) });
const detailsSchema = z.looseObject({ world: worldDetailsSchema });

/** `toDocumentPath` converts the path of an issue in `value` to its path in the whole document. */
function parseWithSchema<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  toDocumentPath = (path: PropertyKey[]): PropertyKey[] => path,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    const path = toDocumentPath(issue?.path ?? []).join('.');
    throw new InvalidWorldError(`document.${path} is invalid: ${issue?.message}`);
  }
  return result.data;
}

function* parseCollection<Name extends CollectionName>(
  name: Name,
  value: unknown,
): Steps<RecordByCollection[Name][]> {
  if (!Array.isArray(value)) {
    // The schema either supplies the default or throws.
    return parseWithSchema(getCollectionSchema(name), value, () => [name]);
  }
  const records: RecordByCollection[Name][] = [];
  yield* visitChunks(value, (chunk, startIndex) => {
    const parsedChunk = parseWithSchema(getCollectionSchema(name), chunk, ([offset, ...path]) => [
      name,
      startIndex + Number(offset),
      ...path,
    ]);
    records.push(...parsedChunk);
  });
  return records;
}

function* parseCollectionsInSteps(document: Record<string, unknown>): Steps<WorldCollections> {
  let collections = EMPTY_COLLECTIONS;
  for (const name of COLLECTION_NAMES) {
    collections = { ...collections, [name]: yield* parseCollection(name, document[name]) };
  }
  return collections;
}

/** Validates each record in the JSON `text`, but no reference between records. */
export function parseCollections(text: string): WorldCollections {
  return runSteps(parseCollectionsInSteps(JSON.parse(text)));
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
export function* parseWorldDocumentInSteps(value: unknown): Steps<World> {
  assertSupportedVersion(value);
  const document = parseWithSchema(detailsSchema, value);
  const world = { ...document.world, ...(yield* parseCollectionsInSteps(document)) };
  yield* assertWorldIntegrityInSteps(world);
  return world;
}

export function parseWorldDocument(value: unknown): World {
  return runSteps(parseWorldDocumentInSteps(value));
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
