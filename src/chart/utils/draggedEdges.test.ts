import { buildRelationship } from '../../../dev/testing/builders';
import { buildScene } from '../../../dev/testing/buildScene';
import { ADA, BRAM, buildTriangleWorld } from '../../../dev/testing/chartWorlds';
import { getDraggedCurve, toDraggedEdge } from './draggedEdges';

const RIVALS = buildRelationship(ADA, BRAM);
const TRIANGLE_WORLD = buildTriangleWorld({ relationships: [RIVALS] });

describe('getDraggedCurve', () => {
  it('ends the edge at the dragged position', () => {
    const edge = buildScene(TRIANGLE_WORLD, 1).edges[0]!;

    const curve = getDraggedCurve(toDraggedEdge(edge, edge.target), { x: 500, y: 0 });

    expect(curve).toMatchObject({ start: { x: 31, y: 0 }, end: { x: 469, y: 0 } });
  });
});
