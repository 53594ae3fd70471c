import { buildChartEdges, type ChartEdge, type ChartNode } from '../../domain/chart/chartGeometry';
import { getCenteredRect, MAX_FITTED_TEXT_SCALE } from '../../domain/chart/chartMetrics';
import { getCurvePoint } from '../../domain/chart/edgeCurves';
import { placeLabels, selectNamedNodes, type PlacedLabel } from '../../domain/chart/labelPlacement';
import { containsPoint, getCenter, type Rect } from '../../domain/geometry';
import { memoizeByReference } from '../../domain/memoize';
import { cullEdges } from './cullEdges';
import type { SceneSource } from './sceneSource';
import { getBadgeRect } from './yearMarks';

/** Below this camera scale, only the names and labels that have room are shown. */
export const MIN_DETAIL_SCALE = 0.44;
const MIN_PORTRAIT_SCALE = 0.32;
const MAX_PORTRAIT_COUNT = 160;
const MAX_LABEL_COUNT = 150;
/** A scene with at most this many nodes keeps its portraits and labels at any scale. */
const MAX_SPARSE_NODE_COUNT = 40;
const MAX_DOT_NAME_COUNT = 16;
/** The on-screen size of text below `MIN_DETAIL_SCALE`, relative to its size at 100%. */
const OVERVIEW_TEXT_ZOOM = 0.8;
/** Text grows as the camera zooms out. It does so in steps, so that most zooms keep the geometry. */
const TEXT_SCALE_STEPS = [
  { minScale: 1.45, textScale: 0.75 },
  { minScale: 0.84, textScale: 1 },
  { minScale: 0.72, textScale: 1.15 },
  { minScale: 0.53, textScale: 1.3 },
  { minScale: MIN_DETAIL_SCALE, textScale: MAX_FITTED_TEXT_SCALE },
];
const BOUNDS_MARGIN_RATIO = 1.15;

/** What is drawn for one camera position. Every list of views has a fixed upper bound. */
export interface ChartScene {
  rect: Rect;
  scale: number;
  textScale: number;
  year: number | null;
  /** The nodes that are views, with the best connected last so that they are on top. */
  nodes: ChartNode[];
  namedNodes: ReadonlySet<ChartNode>;
  /** When false, `nodes` show only their names, and each visible node is one of `dots`. */
  hasPortraits: boolean;
  dots: ChartNode[];
  edges: ChartEdge[];
  /** When false, `labels` is empty and the edges are too dense to be selected. */
  hasLabels: boolean;
  labels: PlacedLabel[];
}

export function getTextScale(scale: number): number {
  const step = TEXT_SCALE_STEPS.find(({ minScale }) => scale >= minScale);
  return step?.textScale ?? OVERVIEW_TEXT_ZOOM / scale;
}

const addMargin = memoizeByReference((bounds: Rect) =>
  getCenteredRect(getCenter(bounds), {
    width: bounds.width * BOUNDS_MARGIN_RATIO,
    height: bounds.height * BOUNDS_MARGIN_RATIO,
  }),
);

/** A chart that is no larger than `windowRect` is drawn whole, so that a pan never redraws it. */
export function getSceneRect(bounds: Rect, windowRect: Rect): Rect {
  const chartRect = addMargin(bounds);
  const isSmaller = chartRect.width <= windowRect.width && chartRect.height <= windowRect.height;
  return isSmaller ? chartRect : windowRect;
}

/** Builds curves only for the relationships in `rect`, because a chart can have tens of thousands. */
export function buildChartScene(
  source: SceneSource,
  rect: Rect,
  scale: number,
  year: number | null,
): ChartScene {
  const { nodesById } = source;
  const textScale = getTextScale(scale);
  const visibleNodes = [...nodesById.values()].filter((node) => containsPoint(rect, node));
  const relationships = cullEdges(source.straightEdges, rect).map((edge) => edge.relationship);
  const edges = buildChartEdges(relationships, nodesById, source.textScale);
  const isSparse = visibleNodes.length <= MAX_SPARSE_NODE_COUNT;
  const hasPortraits =
    isSparse || (scale >= MIN_PORTRAIT_SCALE && visibleNodes.length <= MAX_PORTRAIT_COUNT);
  const commonParts = { rect, scale, textScale, year, hasPortraits, edges };

  if (!hasPortraits) {
    const candidates = visibleNodes.slice(0, MAX_PORTRAIT_COUNT);
    const nodes = selectNamedNodes(candidates, textScale).slice(0, MAX_DOT_NAME_COUNT);
    const namedNodes = new Set(nodes);
    return { ...commonParts, nodes, namedNodes, dots: visibleNodes, hasLabels: false, labels: [] };
  }

  const isDetailed = scale >= MIN_DETAIL_SCALE;
  const hasLabels = isDetailed || isSparse;
  const labeledEdges = edges
    .filter(({ curve }) => hasLabels && containsPoint(rect, getCurvePoint(curve, 0.5)))
    .slice(0, MAX_LABEL_COUNT);
  const badgeRects = visibleNodes.flatMap((node) => getBadgeRect(node, year, textScale) ?? []);
  return {
    ...commonParts,
    nodes: [...visibleNodes].reverse(),
    namedNodes: new Set(isDetailed ? visibleNodes : selectNamedNodes(visibleNodes, textScale)),
    dots: [],
    hasLabels,
    labels: placeLabels(visibleNodes, labeledEdges, textScale, badgeRects),
  };
}
