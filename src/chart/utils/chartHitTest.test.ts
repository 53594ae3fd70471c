import { buildRelationship } from '../../../dev/testing/builders';
import { buildScene } from '../../../dev/testing/buildScene';
import {
  ADA,
  BRAM,
  buildRandomChartWorld,
  buildTriangleWorld,
} from '../../../dev/testing/chartWorlds';
import { findEdgeAt, findNameAt, listHitTargets } from './chartHitTest';

const LARGE_WORLD = buildRandomChartWorld(1_000, 3_000);
const RIVALS = buildRelationship(ADA, BRAM);
const TRIANGLE_WORLD = buildTriangleWorld({ relationships: [RIVALS] });

describe('findEdgeAt', () => {
  it('finds an edge 22 dp from the point', () => {
    expect(findEdgeAt(buildScene(TRIANGLE_WORLD, 2), { x: 50, y: -11 })?.relationship).toBe(RIVALS);
  });

  it('finds no edge 24 dp from the point', () => {
    expect(findEdgeAt(buildScene(TRIANGLE_WORLD, 2), { x: 50, y: -12 })).toBeNull();
  });

  it('finds an edge by its label', () => {
    expect(findEdgeAt(buildScene(TRIANGLE_WORLD, 1), { x: 120, y: -30 })?.relationship).toBe(
      RIVALS,
    );
  });

  it('finds no edge in a dense overview', () => {
    expect(findEdgeAt(buildScene(LARGE_WORLD, 0.05), { x: 0, y: 0 })).toBeNull();
  });
});

describe('findNameAt', () => {
  it('finds a character by the name below the portrait', () => {
    expect(findNameAt(buildScene(TRIANGLE_WORLD, 1), { x: 250, y: 40 })).toBe(BRAM.id);
  });
});

describe('listHitTargets', () => {
  it('keeps a 44 dp target for a small portrait', () => {
    expect(listHitTargets(buildScene(TRIANGLE_WORLD, 0.3))[0]?.radius).toBe(22);
  });

  it('makes no node draggable in a dense overview', () => {
    const targets = listHitTargets(buildScene(LARGE_WORLD, 0.05));

    expect(new Set(targets.map(({ isDraggable }) => isDraggable))).toEqual(new Set([false]));
  });
});
