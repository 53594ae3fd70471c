import { createImagePath } from '../../src/domain/imagePaths';
import type { ChartPosition } from '../../src/domain/schemas/connectionSchemas';
import type { Character } from '../../src/domain/schemas/entrySchemas';
import type { World } from '../../src/domain/schemas/worldSchemas';
import { buildEra, buildMap, buildPin, buildWorld } from '../testing/builders';
import { createPngImage } from '../testing/createPngImage';
import { generateConnections } from './generateConnections';
import { FIRST_YEAR, generateEntries, LAST_YEAR } from './generateEntries';
import { createRandom } from './random';

const MIN_ENTRY_COUNT = 100;
const CONNECTIONS_PER_ENTRY = 3;
const MAX_PIN_COUNT = 500;
const CHART_SPACING = 190;
const ERA_NAMES = ['First Age', 'Second Age', 'Third Age', 'Fourth Age'];

function placeOnGrid(characters: readonly Character[]): ChartPosition[] {
  const columnCount = Math.ceil(Math.sqrt(characters.length));
  return characters.map((character, index) => ({
    worldId: character.worldId,
    characterId: character.id,
    x: (index % columnCount) * CHART_SPACING,
    y: Math.floor(index / columnCount) * CHART_SPACING,
  }));
}

/**
 * Returns a valid world that depends only on its arguments. Each entry has about 1,500 characters of
 * notes and adds 3 connections. The one map has a pin per 4 entries, and at most 500.
 */
export function generateWorld({ entryCount, seed }: { entryCount: number; seed: number }): World {
  if (entryCount < MIN_ENTRY_COUNT) {
    throw new Error(`entryCount ${entryCount} is less than MIN_ENTRY_COUNT ${MIN_ENTRY_COUNT}`);
  }
  const random = createRandom(`${seed}/${entryCount}`);
  const worldId = random.createId();
  const entries = generateEntries(random, worldId, entryCount);
  const map = buildMap({
    id: random.createId(),
    worldId,
    imagePath: createImagePath(worldId, random.createId(), 'png'),
  });
  const pinnableEntries = [...entries.locations, ...entries.characters];
  const pinCount = Math.min(MAX_PIN_COUNT, entryCount / 4);
  const eraLength = (LAST_YEAR - FIRST_YEAR) / ERA_NAMES.length;

  return buildWorld({
    id: worldId,
    name: `World of ${entryCount}`,
    yearLabel: 'AE',
    ...entries,
    ...generateConnections(random, entries, entryCount * CONNECTIONS_PER_ENTRY),
    chartPositions: placeOnGrid(entries.characters),
    maps: [map],
    pins: pinnableEntries.slice(0, pinCount).map((entry) =>
      buildPin(map, entry, {
        id: random.createId(),
        x: random.getFraction(),
        y: random.getFraction(),
      }),
    ),
    eras: ERA_NAMES.map((name, index) =>
      buildEra({ id: random.createId(), worldId, name, startYear: FIRST_YEAR + index * eraLength }),
    ),
  });
}

/** Returns the content of each image file of a generated `world`, by image path. */
export function generateImageFiles(world: World): Record<string, Uint8Array> {
  return Object.fromEntries(
    world.maps.map(({ imagePath, width, height }) => [
      imagePath,
      createPngImage({ width, height }),
    ]),
  );
}
