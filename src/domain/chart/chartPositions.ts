import { getCenter, getMidpoint, type Point } from '../geometry';
import { memoizeByCollections } from '../memoizeByCollections';
import { putRecords } from '../mutations/recordMutations';
import { compareByNameAndId } from '../nameOrder';
import type { World } from '../schemas/worldSchemas';
import { getChartBounds } from './chartBounds';
import { getCenteredRect, getLabelSize } from './chartMetrics';
import { createSlotFinder, indexFootprints } from './freeSlots';
import type { RectIndex } from './rectIndex';

/** Node centres by character id. */
export type ChartPositions = ReadonlyMap<string, Point>;

const getStoredPositions = memoizeByCollections(
  ['chartPositions'],
  (world): ChartPositions =>
    new Map(world.chartPositions.map((position) => [position.characterId, position])),
);

/** Indexes the nodes, the labels, and the positions to which deleted characters are restored. */
function indexOccupiedRects(world: World): RectIndex {
  const trashedPositions = world.trashRecords.flatMap(({ kind, record }) =>
    kind === 'chartPosition' ? [record] : [],
  );
  const index = indexFootprints([...world.chartPositions, ...trashedPositions]);
  const positions = getStoredPositions(world);
  for (const relationship of world.relationships) {
    const source = positions.get(relationship.sourceCharacterId);
    const target = positions.get(relationship.targetCharacterId);
    if (source && target) {
      const midpoint = getMidpoint(source, target);
      index.add(getCenteredRect(midpoint, getLabelSize(relationship, 1)));
    }
  }
  return index;
}

/**
 * Returns the stored position of each character, or else a free one. A free position depends on
 * the other characters, so it stays fixed only after `storeChartPositions` has saved it.
 */
export const resolveChartPositions = memoizeByCollections(
  ['chartPositions', 'characters', 'relationships', 'trashRecords'],
  (world): ChartPositions => {
    const storedPositions = getStoredPositions(world);
    const unplacedCharacters = world.characters
      .filter(({ id }) => !storedPositions.has(id))
      .sort(compareByNameAndId);
    if (unplacedCharacters.length === 0) {
      return storedPositions;
    }
    const center = getCenter(getChartBounds(world.chartPositions));
    const findSlot = createSlotFinder(center, indexOccupiedRects(world));
    const positions = new Map(storedPositions);
    unplacedCharacters.forEach(({ id }) => positions.set(id, findSlot()));
    return positions;
  },
);

/** Stores `positions`, ignoring those of characters that no longer exist. */
export function storeChartPositions(world: World, positions: ChartPositions): World {
  const storedPositions = getStoredPositions(world);
  const changedRecords = world.characters.flatMap(({ id }) => {
    const position = positions.get(id);
    return position && position !== storedPositions.get(id)
      ? [{ worldId: world.id, characterId: id, x: position.x, y: position.y }]
      : [];
  });
  return putRecords(world, 'chartPositions', changedRecords);
}

/** Also stores the free positions of the other characters, which the move would otherwise change. */
export function moveChartNode(world: World, characterId: string, { x, y }: Point): World {
  const position = { x: Math.round(x), y: Math.round(y) };
  return storeChartPositions(
    world,
    new Map(resolveChartPositions(world)).set(characterId, position),
  );
}
