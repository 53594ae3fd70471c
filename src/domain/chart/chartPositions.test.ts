import {
  buildCharacter,
  buildRelationship,
  buildWorld,
  TEST_TIME,
} from '../../../dev/testing/builders';
import {
  ADA,
  BRAM,
  buildRandomChartWorld,
  buildTriangleWorld,
  CLEO,
  countOverlaps,
} from '../../../dev/testing/chartWorlds';
import { putEntries } from '../mutations/entryMutations';
import type { World } from '../schemas/worldSchemas';
import { moveToTrash } from '../trash/moveToTrash';
import { restoreFromTrash } from '../trash/restoreFromTrash';
import { getChartBounds } from './chartBounds';
import { getFootprint } from './chartMetrics';
import { moveChartNode, resolveChartPositions, storeChartPositions } from './chartPositions';

function storeFreePositions(world: World): World {
  return storeChartPositions(world, resolveChartPositions(world));
}

function countNodeOverlaps(world: World): number {
  return countOverlaps([...resolveChartPositions(world).values()].map(getFootprint));
}

describe('resolveChartPositions', () => {
  it('returns a position for every character', () => {
    expect(resolveChartPositions(buildRandomChartWorld(50, 0)).size).toBe(50);
  });

  it('places new characters clear of all other nodes', () => {
    const { characters } = buildRandomChartWorld(200, 0);

    const world = putEntries(buildTriangleWorld(), characters);

    expect(countNodeOverlaps(world)).toBe(0);
  });

  it('places a new character clear of a label', () => {
    const world = buildWorld({
      characters: [ADA, BRAM, CLEO],
      relationships: [buildRelationship(ADA, BRAM)],
    });
    const endPositions = new Map([
      [ADA.id, { x: -200, y: 0 }],
      [BRAM.id, { x: 200, y: 0 }],
    ]);

    const positions = resolveChartPositions(storeChartPositions(world, endPositions));

    expect(positions.get(CLEO.id)).not.toEqual({ x: 0, y: 0 });
  });

  it('does not depend on the order of the characters', () => {
    const characters = [buildCharacter(), buildCharacter(), ADA];

    const positions = resolveChartPositions(buildWorld({ characters: [...characters].reverse() }));

    expect(positions).toEqual(resolveChartPositions(buildWorld({ characters })));
  });

  it('fits 12 characters into three columns', () => {
    const positions = resolveChartPositions(buildRandomChartWorld(12, 0));

    expect(getChartBounds([...positions.values()]).width).toBeLessThan(480);
  });

  it.each<[string, (world: World) => World]>([
    ['added', (world) => putEntries(world, [buildCharacter({ name: 'Aaron' })])],
    ['renamed', (world) => putEntries(world, [{ ...ADA, name: 'Zelda' }])],
    ['deleted', (world) => moveToTrash(world, [ADA.id], TEST_TIME)],
  ])('keeps a stored position when another character is %s', (_, changeWorld) => {
    const world = storeFreePositions(buildWorld({ characters: [ADA, BRAM, CLEO] }));

    const positions = resolveChartPositions(changeWorld(world));

    expect(positions.get(BRAM.id)).toEqual(resolveChartPositions(world).get(BRAM.id));
  });

  it('leaves the position of a deleted character free for its restoration', () => {
    const world = storeFreePositions(buildWorld({ characters: [ADA, BRAM] }));
    const laterWorld = storeFreePositions(
      putEntries(moveToTrash(world, [BRAM.id], TEST_TIME), [CLEO]),
    );

    const restoredWorld = restoreFromTrash(laterWorld, BRAM.id);

    expect(countNodeOverlaps(restoredWorld)).toBe(0);
  });
});

describe('storeChartPositions', () => {
  it('ignores the position of a character that no longer exists', () => {
    const world = buildTriangleWorld();

    expect(storeChartPositions(world, new Map([['deleted', { x: 1, y: 2 }]]))).toBe(world);
  });
});

describe('moveChartNode', () => {
  it('stores the rounded position', () => {
    const world = moveChartNode(buildTriangleWorld(), ADA.id, { x: 10.4, y: -20.6 });

    expect(resolveChartPositions(world).get(ADA.id)).toMatchObject({ x: 10, y: -21 });
  });

  it('does not move a character whose position was not stored', () => {
    const world = buildWorld({ characters: [ADA, BRAM] });

    const movedWorld = moveChartNode(world, BRAM.id, { x: 900, y: 900 });

    expect(resolveChartPositions(movedWorld).get(ADA.id)).toMatchObject({ x: 0, y: 0 });
  });
});
