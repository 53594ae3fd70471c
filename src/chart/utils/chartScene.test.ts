import { buildChartPosition, buildRelationship } from '../../../dev/testing/builders';
import { buildScene } from '../../../dev/testing/buildScene';
import {
  ADA,
  BRAM,
  buildRandomChartWorld,
  buildTriangleWorld,
  CLEO,
} from '../../../dev/testing/chartWorlds';
import { loadSampleWorld } from '../../../dev/testing/loadSampleWorld';
import { buildChartGeometry, compareByLength } from '../../domain/chart/chartGeometry';
import { resolveChartPositions } from '../../domain/chart/chartPositions';
import { getSceneRect } from './chartScene';

const LARGE_WORLD = buildRandomChartWorld(1_000, 3_000);
const RIVALS = buildRelationship(ADA, BRAM);
const TRIANGLE_WORLD = buildTriangleWorld({ relationships: [RIVALS] });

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

  it('keeps the shortest edges when a large chart is zoomed out', () => {
    const { edges } = buildChartGeometry(LARGE_WORLD, resolveChartPositions(LARGE_WORLD));

    const scene = buildScene(LARGE_WORLD, 0.05);

    expect(scene.edges).toEqual(edges.sort(compareByLength).slice(0, 1_200));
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
