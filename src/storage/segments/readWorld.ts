import * as z from 'zod';

import { InvalidWorldError, NewerVersionError } from '../../domain/errors';
import type { YieldPoint } from '../../domain/longTask';
import {
  COLLECTION_NAMES,
  collectionsSchema,
  type CollectionName,
  type World,
} from '../../domain/schemas/worldSchemas';
import { runStepsInSlices } from '../../domain/steps';
import { assertSupportedVersion, parseWorldDocumentInSteps } from '../../domain/worldDocument';
import type { Services } from '../../services/services';
import { getRootKey } from '../storageLayout';
import type { LoadFailure } from '../worldRepositoryTypes';
import { assertImagePaths } from './assertImagePaths';
import type { RecordGroups, StoredWorld } from './storedWorld';

export type StoredWorldResult =
  { status: 'loaded'; storedWorld: StoredWorld } | { status: LoadFailure };
type JsonObject = Record<string, unknown>;
type SegmentReader = (segmentKey: string) => Promise<string | null>;

interface UnparsedSegment {
  key: string;
  value: JsonObject;
}

const CONCURRENT_READ_COUNT = 8;

const segmentSchema = z.looseObject({});
const rootSchema = z.looseObject({ segmentKeys: z.array(z.string()) });

/** For a member that is not an array, the schema either supplies the default or throws. */
function getUnparsedRecords(value: JsonObject, name: CollectionName): unknown[] {
  const records = value[name];
  return Array.isArray(records) ? records : collectionsSchema.shape[name].parse(records);
}

function mergeCollections(values: readonly JsonObject[]): JsonObject {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      values.flatMap((value) => getUnparsedRecords(value, name)),
    ]),
  );
}

/** Returns a function that yields the validated records of each value, called in merge order. */
function createRecordCursor(world: World): (value: JsonObject) => RecordGroups {
  const offsets = new Map<string, number>();
  return (value) => {
    const groups: RecordGroups = {};
    for (const name of COLLECTION_NAMES) {
      const start = offsets.get(name) ?? 0;
      const end = start + getUnparsedRecords(value, name).length;
      groups[name] = world[name].slice(start, end);
      offsets.set(name, end);
    }
    return groups;
  };
}

async function readSegments(
  segmentKeys: readonly string[],
  readSegmentText: SegmentReader,
  yieldPoint: YieldPoint,
): Promise<UnparsedSegment[]> {
  async function readSegment(key: string): Promise<UnparsedSegment> {
    const segmentText = await readSegmentText(key);
    if (segmentText === null) {
      throw new InvalidWorldError(`segment ${key} is missing`);
    }
    return { key, value: segmentSchema.parse(JSON.parse(segmentText)) };
  }

  const segments: UnparsedSegment[] = [];
  while (segments.length < segmentKeys.length) {
    const keys = segmentKeys.slice(segments.length, segments.length + CONCURRENT_READ_COUNT);
    segments.push(...(await Promise.all(keys.map(readSegment))));
    await yieldPoint(segments.length / segmentKeys.length);
  }
  return segments;
}

/**
 * Merges a root with its segments and validates the result. Rejects if any part is invalid. Without
 * `yieldPoint`, validation runs in one block, which finishes sooner.
 */
export async function parseStoredWorld(
  worldId: string,
  rootText: string,
  readSegmentText: SegmentReader,
  yieldPoint: YieldPoint = async () => {},
): Promise<StoredWorld> {
  const rootJson: unknown = JSON.parse(rootText);
  assertSupportedVersion(rootJson);
  const root = rootSchema.parse(rootJson);
  const segments = await readSegments(root.segmentKeys, readSegmentText, yieldPoint);

  const document = { ...root, ...mergeCollections([...segments.map(({ value }) => value), root]) };
  const world = await runStepsInSlices(parseWorldDocumentInSteps(document), yieldPoint);
  if (world.id !== worldId) {
    throw new InvalidWorldError(`world.id ${world.id} differs from worldId ${worldId}`);
  }
  assertImagePaths(world, [world]);

  const takeRecords = createRecordCursor(world);
  return {
    world,
    rootText,
    segments: segments.map(({ key, value }) => ({ key, records: takeRecords(value) })),
    rootRecords: takeRecords(root),
  };
}

export function toLoadFailure(error: unknown): LoadFailure {
  return error instanceof NewerVersionError ? 'newerVersion' : 'unreadable';
}

/** Reads `worldId` from the key-value store. It never rejects and never writes. */
export async function readWorld(services: Services, worldId: string): Promise<StoredWorldResult> {
  const { keyValueStore } = services;
  try {
    const rootText = await keyValueStore.getItem(getRootKey(worldId));
    if (rootText === null) {
      return { status: 'missing' };
    }
    const storedWorld = await parseStoredWorld(worldId, rootText, (key) =>
      keyValueStore.getItem(key),
    );
    return { status: 'loaded', storedWorld };
  } catch (error) {
    services.logError(error);
    return { status: toLoadFailure(error) };
  }
}
