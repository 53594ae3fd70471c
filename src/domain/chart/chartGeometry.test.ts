import { buildRelationship } from '../../../dev/testing/builders';
import { ADA, BRAM, CLEO, countOverlaps } from '../../../dev/testing/chartWorlds';
import { loadSampleWorld } from '../../../dev/testing/loadSampleWorld';
import { getDistance, type Point, type Rect } from '../geometry';
import type { Relationship } from '../schemas/connectionSchemas';
import { buildChartGeometry, type ChartGeometry } from './chartGeometry';
import {
  getCenteredRect,
  getNameRect,
  getPortraitRect,
  NAME_HEIGHT,
  NODE_RADIUS,
} from './chartMetrics';
import { resolveChartPositions } from './chartPositions';
import { getCurvePoint, toArrowheadPath, toCurvePath, type EdgeCurve } from './edgeCurves';
import { placeLabels, selectNamedNodes } from './labelPlacement';

const ARROW = buildRelationship(ADA, BRAM, { label: 'likes', directed: true });
const PARALLEL_ARROWS = [
  ARROW,
  buildRelationship(ADA, BRAM, { label: 'owes', directed: true }),
  buildRelationship(BRAM, ADA, { label: 'distrusts', directed: true }),
];
const RIGHT = { x: 200, y: 0 };

/** `ADA` is at the origin. */
function buildGeometry(
  relationships: Relationship[],
  bramPosition: Point,
  cleoPosition = { x: 900, y: 900 },
): ChartGeometry {
  const positions = new Map([
    [ADA.id, { x: 0, y: 0 }],
    [BRAM.id, bramPosition],
    [CLEO.id, cleoPosition],
  ]);
  return buildChartGeometry({ characters: [ADA, BRAM, CLEO], relationships }, positions);
}

function getFirstCurve({ edges }: ChartGeometry): EdgeCurve {
  return edges[0]!.curve;
}

function listLabelRects({ nodes, edges }: ChartGeometry): Rect[] {
  return placeLabels(nodes, edges).map((label) => getCenteredRect(label, label));
}

describe('buildChartGeometry', () => {
  it('draws a single edge straight from portrait to portrait', () => {
    const curve = getFirstCurve(buildGeometry([buildRelationship(ADA, BRAM)], RIGHT));

    expect(toCurvePath(curve)).toBe('M31 0Q100 0 169 0');
  });

  it('gives an undirected edge no arrowhead', () => {
    const curve = getFirstCurve(buildGeometry([buildRelationship(ADA, BRAM)], RIGHT));

    expect(toArrowheadPath(curve)).toBe('');
  });

  it('points the arrowhead at the target', () => {
    const curve = getFirstCurve(buildGeometry([ARROW], RIGHT));

    expect(toArrowheadPath(curve)).toBe('M167 0L154 -6L154 7Z');
  });

  it('ends an arrow from below under the name of the target', () => {
    const curve = getFirstCurve(buildGeometry([ARROW], { x: 0, y: -200 }));

    expect(curve.arrowTip?.y).toBeGreaterThan(-200 + NODE_RADIUS + NAME_HEIGHT);
  });

  it('bends an edge around a node between its ends', () => {
    const curve = getFirstCurve(buildGeometry([ARROW], { x: 400, y: 0 }, RIGHT));

    expect(getDistance(getCurvePoint(curve, 0.5), RIGHT)).toBeGreaterThan(2 * NODE_RADIUS);
  });

  it('returns a valid path for two nodes at one point', () => {
    const curve = getFirstCurve(buildGeometry([ARROW], { x: 0, y: 0 }));

    expect(toCurvePath(curve) + toArrowheadPath(curve)).not.toMatch(/NaN|Infinity/);
  });

  it('does not depend on the order of the relationships', () => {
    const { edges } = buildGeometry([...PARALLEL_ARROWS].reverse(), RIGHT);

    expect(edges).toEqual(buildGeometry(PARALLEL_ARROWS, RIGHT).edges);
  });
});

describe('placeLabels', () => {
  describe.each([
    ['horizontal', { x: 170, y: 0 }],
    ['vertical', { x: 0, y: 164 }],
    ['diagonal', { x: -170, y: 82 }],
  ])('with three %s parallel edges', (_, bramPosition) => {
    const geometry = buildGeometry(PARALLEL_ARROWS, bramPosition);

    it('places every label', () => {
      expect(listLabelRects(geometry)).toHaveLength(3);
    });

    it('keeps the labels apart', () => {
      expect(countOverlaps(listLabelRects(geometry))).toBe(0);
    });
  });

  it('lifts a label that is wider than the gap above its nodes', () => {
    const relationship = buildRelationship(ADA, BRAM, { label: 'swore an oath of vengeance on' });
    const { nodes, edges } = buildGeometry([relationship], { x: 150, y: 0 });

    const [label] = placeLabels(nodes, edges);

    expect(label?.y).toBeLessThan(-NODE_RADIUS);
  });

  it('moves a label along its edge to avoid an obstacle', () => {
    const { nodes, edges } = buildGeometry([ARROW], { x: 400, y: 0 });

    const [label] = placeLabels(nodes, edges, 1, [{ x: 180, y: -20, width: 200, height: 40 }]);

    expect(label?.x).toBeLessThan(160);
  });

  it('omits a label whose edge has no free space', () => {
    const { nodes, edges } = buildGeometry([ARROW], RIGHT);

    expect(placeLabels(nodes, edges, 1, [{ x: 0, y: -20, width: 200, height: 40 }])).toEqual([]);
  });

  it('omits an empty label', () => {
    expect(listLabelRects(buildGeometry([{ ...ARROW, label: '' }], RIGHT))).toEqual([]);
  });

  it('overlaps nothing in the sample world', () => {
    const { world } = loadSampleWorld();
    const geometry = buildChartGeometry(world, resolveChartPositions(world));
    const nodeRects = geometry.nodes.flatMap((node) => [
      getPortraitRect(node),
      getNameRect(node, 1),
    ]);

    expect(countOverlaps([...nodeRects, ...listLabelRects(geometry)])).toBe(0);
  });
});

describe('selectNamedNodes', () => {
  it('keeps the earlier of two overlapping names', () => {
    const { nodes } = buildGeometry([], { x: 20, y: 0 });

    expect(selectNamedNodes(nodes, 1).map(({ character }) => character)).toEqual([ADA, CLEO]);
  });
});
