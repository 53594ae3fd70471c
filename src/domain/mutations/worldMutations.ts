import {
  worldDetailsSchema,
  type World,
  type WorldCollections,
  type WorldDetails,
} from '../schemas/worldSchemas';
import { parseOrReject, type MutationContext } from './mutation';

export const EMPTY_COLLECTIONS: WorldCollections = {
  characters: [],
  organisations: [],
  memberships: [],
  items: [],
  events: [],
  links: [],
  relationships: [],
  chartPositions: [],
  maps: [],
  pins: [],
  locations: [],
  eras: [],
  intendedFindings: [],
  trashRecords: [],
};

export function createWorld(name: string, { now, createId }: MutationContext): World {
  const details = parseOrReject(worldDetailsSchema, {
    id: createId(),
    name,
    coverImagePath: null,
    yearLabel: '',
    createdAt: now,
    updatedAt: now,
  });
  return { ...details, ...EMPTY_COLLECTIONS };
}

export function updateWorldDetails(
  world: World,
  changes: Partial<Omit<WorldDetails, 'id' | 'createdAt' | 'updatedAt'>>,
): World {
  return { ...world, ...parseOrReject(worldDetailsSchema, { ...world, ...changes }) };
}
