import { buildRelationship } from '../../../dev/testing/builders';
import { buildScene } from '../../../dev/testing/buildScene';
import {
  ADA,
  BRAM,
  buildRandomChartWorld,
  buildTriangleWorld,
  CLEO,
} from '../../../dev/testing/chartWorlds';
import { groupEdgesByColor } from './edgeStyles';

const LARGE_WORLD = buildRandomChartWorld(1_000, 3_000);
const RIVALS = buildRelationship(ADA, BRAM);
const TRIANGLE_WORLD = buildTriangleWorld({ relationships: [RIVALS] });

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
