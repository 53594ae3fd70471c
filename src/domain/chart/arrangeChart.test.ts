import { buildCharacter, buildRelationship } from '../../../dev/testing/builders';
import { cancelWhen } from '../../../dev/testing/cancelWhen';
import { buildRandomChartWorld, countOverlaps } from '../../../dev/testing/chartWorlds';
import { TaskCancelledError } from '../longTask';
import { arrangeChart } from './arrangeChart';
import { buildChartGeometry, type ChartGraph } from './chartGeometry';
import { getFootprint } from './chartMetrics';
import { resolveChartPositions, type ChartPositions } from './chartPositions';
import { countCrossings } from './countCrossings';

function buildTree(characterCount: number, childCount: number): ChartGraph {
  const characters = Array.from({ length: characterCount }, () => buildCharacter());
  const relationships = characters
    .slice(1)
    .map((child, index) => buildRelationship(characters[Math.floor(index / childCount)]!, child));
  return { characters, relationships };
}

function countEdgeCrossings(graph: ChartGraph, positions: ChartPositions): number {
  return countCrossings(buildChartGeometry(graph, positions).edges);
}

describe('arrangeChart', () => {
  it.each([
    ['a sparse graph', buildRandomChartWorld(150, 70)],
    ['a dense graph', buildRandomChartWorld(100, 900)],
    ['a star', buildTree(200, 200)],
  ])('leaves no overlapping nodes in %s', async (_, graph) => {
    const positions = await arrangeChart(graph);

    expect(countOverlaps([...positions.values()].map(getFootprint))).toBe(0);
  });

  it('positions every character of a component that exceeds one cluster', async () => {
    const positions = await arrangeChart(buildTree(1_300, 3));

    expect(positions.size).toBe(1_300);
  });

  it('draws a family tree without crossings', async () => {
    const graph = buildTree(25, 3);

    const positions = await arrangeChart(graph);

    expect(countEdgeCrossings(graph, positions)).toBe(0);
  });

  it('removes most crossings of a random graph', async () => {
    const world = buildRandomChartWorld(100, 150);
    const initialCount = countEdgeCrossings(world, resolveChartPositions(world));

    const positions = await arrangeChart(world);

    expect(countEdgeCrossings(world, positions)).toBeLessThan(initialCount / 5);
  });

  it('returns no position for an empty graph', async () => {
    expect((await arrangeChart({ characters: [], relationships: [] })).size).toBe(0);
  });

  it('rejects after a cancellation', async () => {
    const control = cancelWhen(() => true);

    await expect(arrangeChart(buildTree(10, 2), control)).rejects.toThrow(TaskCancelledError);
  });
});
