import { buildChartPosition, buildRelationship } from '../../../dev/testing/builders';
import {
  ADA,
  BRAM,
  buildRandomChartWorld,
  buildTriangleWorld,
  CLEO,
} from '../../../dev/testing/chartWorlds';
import { loadSampleWorld } from '../../../dev/testing/loadSampleWorld';
import { buildChartGeometry } from '../../domain/chart/chartGeometry';
import { getCenteredRect } from '../../domain/chart/chartMetrics';
import { resolveChartPositions } from '../../domain/chart/chartPositions';
import { getCenter } from '../../domain/geometry';
import type { World } from '../../domain/schemas/worldSchemas';
import { findEdgeAt, findNameAt, listHitTargets } from './chartHitTest';
import { buildChartScene, getSceneRect, type ChartScene } from './chartScene';
import { getDraggedCurve, toDraggedEdge } from './draggedEdges';
import { groupEdgesByColor } from './edgeStyles';

const LARGE_WORLD = buildRandomChartWorld(1_000, 3_000);
const RIVALS = buildRelationship(ADA, BRAM);
const TRIANGLE_WORLD = buildTriangleWorld({ relationships: [RIVALS] });

/** Builds the scene of a phone-sized window at the centre of the chart. */
function buildScene(world: World, scale: number): ChartScene {
  const geometry = buildChartGeometry(world, resolveChartPositions(world));
  const windowSize = { width: 660 / scale, height: 1_050 / scale };
  return buildChartScene(
    geometry,
    getCenteredRect(getCenter(geometry.bounds), windowSize),
    scale,
    null,
  );
}

describe('buildChartScene', () => {
  it('shows every name of the sample world at its fitted scale', () => {
    const { world } = loadSampleWorld();

    expect(buildScene(world, 0.75).namedNodes.size).toBe(world.characters.length);
  });

  it('shows every label of the sample world at its fitted scale', () => {
    const { world } = loadSampleWorld();

    expect(buildScene(world, 0.75).labels).toHaveLength(world.relationships.length);
  });

  it.each([0.05, 0.35, 0.5, 1, 2])('limits the views for 1,000 nodes at scale %d', (scale) => {
    const { nodes, labels } = buildScene(LARGE_WORLD, scale);

    expect(nodes.length + labels.length).toBeLessThanOrEqual(310);
  });

  it('draws every node as a dot when a large chart is zoomed out', () => {
    expect(buildScene(LARGE_WORLD, 0.05).dots).toHaveLength(1_000);
  });

  it('names the best connected character when a large chart is zoomed out', () => {
    const world = buildRandomChartWorld(500, 0);
    const relationships = world.characters
      .slice(0, 5)
      .map((other) => buildRelationship(CLEO, other));

    const scene = buildScene(
      { ...world, characters: [...world.characters, CLEO], relationships },
      0.05,
    );

    expect([...scene.namedNodes].map(({ character }) => character)).toContain(CLEO);
  });

  it('keeps an edge that crosses the window with both ends outside it', () => {
    const chartPositions = [buildChartPosition(ADA, -2_000), buildChartPosition(BRAM, 2_000)];

    expect(buildScene({ ...TRIANGLE_WORLD, chartPositions }, 1).edges).toHaveLength(1);
  });

  it('culls an edge that is far from the window', () => {
    const chartPositions = [
      buildChartPosition(ADA, 0),
      buildChartPosition(BRAM, 200),
      buildChartPosition(CLEO, 9_000),
    ];

    expect(buildScene({ ...TRIANGLE_WORLD, chartPositions }, 1).edges).toEqual([]);
  });
});

describe('getSceneRect', () => {
  const windowRect = { x: 0, y: 0, width: 600, height: 600 };

  it('returns the same rectangle after a pan if the chart is smaller than the window', () => {
    const bounds = { x: 0, y: 0, width: 300, height: 300 };

    expect(getSceneRect(bounds, { ...windowRect, x: 200 })).toBe(getSceneRect(bounds, windowRect));
  });

  it('returns the window if the chart is larger', () => {
    expect(getSceneRect({ x: 0, y: 0, width: 300, height: 900 }, windowRect)).toBe(windowRect);
  });
});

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

describe('groupEdgesByColor', () => {
  it('merges the edges of a large chart into 12 groups', () => {
    expect(groupEdgesByColor(buildScene(LARGE_WORLD, 0.05).edges, null)).toHaveLength(12);
  });

  it('makes the edge of a dead character translucent', () => {
    const characters = [{ ...ADA, endYear: 151, alive: false }, BRAM, CLEO];
    const { edges } = buildScene({ ...TRIANGLE_WORLD, characters }, 1);

    expect(groupEdgesByColor(edges, 152)).toEqual([[`${RIVALS.color}66`, edges]]);
  });
});

describe('getDraggedCurve', () => {
  it('ends the edge at the dragged position', () => {
    const edge = buildScene(TRIANGLE_WORLD, 1).edges[0]!;

    const curve = getDraggedCurve(toDraggedEdge(edge, edge.target), { x: 500, y: 0 });

    expect(curve).toMatchObject({ start: { x: 31, y: 0 }, end: { x: 469, y: 0 } });
  });
});
