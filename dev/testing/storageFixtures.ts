import { putEntries } from '../../src/domain/mutations/entryMutations';
import type { WorldMutation } from '../../src/domain/mutations/mutation';
import { getEntry } from '../../src/domain/queries/entryQueries';
import type { Character } from '../../src/domain/schemas/entrySchemas';
import { COLLECTION_NAMES, type World } from '../../src/domain/schemas/worldSchemas';
import { compareText } from '../../src/domain/text';
import type { Services } from '../../src/services/services';
import { createWorldRepository } from '../../src/storage/worldRepository';
import type { WorldRepository } from '../../src/storage/worldRepositoryTypes';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { buildCharacter, buildWorld, TEST_WORLD_ID } from './builders';

export const TEST_ROOT_KEY = `world:${TEST_WORLD_ID}`;
const MAX_SORT_KEY_PART_LENGTH = 64;

/** Builds characters "character-0" onwards with full notes. Six of them fill one segment. */
export function buildSegmentedWorld(characterCount = 14): World {
  const notes = '灯'.repeat(20_000);
  return buildWorld({
    characters: Array.from({ length: characterCount }, (_, index) =>
      buildCharacter({ id: `character-${index}`, notes }),
    ),
  });
}

export function createCharacterEdit(
  characterId: string,
  changes: Partial<Character>,
): WorldMutation {
  return (world) =>
    putEntries(world, [{ ...getEntry(world, 'character', characterId), ...changes }]);
}

/** Stores `world` on a new device. Each of `imagePaths` is a file that contains its own path. */
export async function setUpRepository(
  world: World,
  imagePaths: readonly string[] = [],
): Promise<{ services: FakeServices; repository: WorldRepository }> {
  const services = createFakeServices();
  const repository = createWorldRepository(services);
  await repository.addWorld(world, async () => {
    for (const imagePath of imagePaths) {
      await services.documentFiles.writeText(imagePath, imagePath);
    }
  });
  return { services, repository };
}

function getSortKey(value: unknown): string {
  return typeof value === 'object' && value !== null
    ? Object.values(value).map(getSortKey).sort().join()
    : String(value).slice(0, MAX_SORT_KEY_PART_LENGTH);
}

/** Sorts each collection, so that worlds can be compared regardless of record order. */
export function sortRecords(world: World): World {
  const collections = COLLECTION_NAMES.map((name) => [
    name,
    [...world[name]].sort((first, second) => compareText(getSortKey(first), getSortKey(second))),
  ]);
  return { ...world, ...Object.fromEntries(collections) };
}

/** Loads a world as a new process does, with its records sorted. Throws if it does not load. */
export async function loadAfterRestart(
  services: Services,
  worldId = TEST_WORLD_ID,
): Promise<World> {
  const repository = createWorldRepository(services);
  await repository.completePendingOperations();
  const result = await repository.loadWorld(worldId);
  if (result.status !== 'loaded') {
    throw new Error(`world ${worldId} has load status ${result.status}`);
  }
  return sortRecords(result.world);
}

export function listSegmentKeys(services: FakeServices): string[] {
  return [...services.keyValueStore.values.keys()].filter((key) => key.includes(':segment:'));
}
