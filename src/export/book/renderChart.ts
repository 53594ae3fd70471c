import {
  buildChartGeometry,
  type ChartEdge,
  type ChartNode,
} from '../../domain/chart/chartGeometry';
import {
  CHART_FONT_SIZE,
  EDGE_WIDTH,
  getMaxNameWidth,
  NAME_HEIGHT,
  NODE_RADIUS,
} from '../../domain/chart/chartMetrics';
import { resolveChartPositions } from '../../domain/chart/chartPositions';
import { formatPoint, toArrowheadPath, toCurvePath } from '../../domain/chart/edgeCurves';
import { placeLabels, type PlacedLabel } from '../../domain/chart/labelPlacement';
import { inflateRect, type Rect } from '../../domain/geometry';
import { compareByName } from '../../domain/nameOrder';
import type { Entry } from '../../domain/schemas/entrySchemas';
import { estimateTextWidth } from '../../domain/textWidth';
import { formatPeriod, getConnectionPeriod } from '../../domain/years';
import { getInitials } from '../../shared/images/getInitials';
import { renderName, type Book } from './bookContext';
import { listRelationshipsAmong } from './bookPlan';
import { getFigureWidth } from './bookStyles';
import { markup, type Markup } from './markup';

/** Each portrait repeats its data URI, and in a larger chart it is too small to recognise. */
export const MAX_PORTRAIT_COUNT = 60;
/** More labels are illegible on one page, and placing them blocks the thread. */
const MAX_LABEL_COUNT = 600;
const CHART_PADDING = 16;
/** Leaves room on the page for the section heading. */
const MAX_CHART_HEIGHT_RATIO = 1.2;
/** In CSS pixels per chart unit. It keeps a chart of two characters from filling the page. */
const MAX_SCALE = 1.25;

function truncateName(name: string): string {
  const fittingShare = getMaxNameWidth(1) / estimateTextWidth(name, CHART_FONT_SIZE);
  const codePoints = [...name];
  return fittingShare >= 1
    ? name
    : `${codePoints.slice(0, Math.floor(codePoints.length * fittingShare) - 1).join('')}…`;
}

function renderEdge({ curve, relationship: { color } }: ChartEdge): Markup {
  return markup`
<path d="${toCurvePath(curve)}" fill="none" stroke="${color}" stroke-width="${EDGE_WIDTH}"/>
<path d="${toArrowheadPath(curve)}" fill="${color}"/>`;
}

function renderLabel(label: PlacedLabel): Markup {
  const { width, height, edge } = label;
  return markup`
<g transform="translate(${formatPoint(label)})">
  <rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${height / 2}"
    stroke="${edge.relationship.color}"/>
  <text dy="0.35em">${edge.relationship.label}</text>
</g>`;
}

function renderNode(node: ChartNode, imageUri: string | undefined): Markup {
  const { name } = node.character;
  const portrait =
    imageUri === undefined
      ? markup`<text class="node-initials" dy="0.35em">${getInitials(name, 2)}</text>`
      : markup`<image x="${-NODE_RADIUS}" y="${-NODE_RADIUS}" width="${2 * NODE_RADIUS}"
          height="${2 * NODE_RADIUS}" preserveAspectRatio="xMidYMid slice"
          clip-path="url(#portrait)" href="${imageUri}"/>`;
  return markup`
<g class="character" transform="translate(${formatPoint(node)})">
  <circle r="${NODE_RADIUS}"/>${portrait}
  <text class="node-name" y="${NODE_RADIUS + NAME_HEIGHT / 2}" dy="0.45em">${truncateName(name)}</text>
</g>`;
}

function renderSvgStart(bounds: Rect): Markup {
  const { x, y, width, height } = inflateRect(bounds, CHART_PADDING);
  return markup`
<svg class="chart-drawing" viewBox="${x} ${y} ${width} ${height}"
  style="width: ${getFigureWidth({ width, height }, MAX_CHART_HEIGHT_RATIO)}; max-width: ${width * MAX_SCALE}px"
  font-size="${CHART_FONT_SIZE}">
<clipPath id="portrait"><circle r="${NODE_RADIUS - 1}"/></clipPath>`;
}

function renderTableRow(book: Book, { source, target, relationship }: ChartEdge): Markup {
  return markup`
<tr>
  <td>${renderName(book, source.character)}</td>
  <td><span class="dot" style="background: ${relationship.color}"></span>${relationship.label}
    ${relationship.directed && '→'}</td>
  <td>${renderName(book, target.character)}</td>
  <td><small>${formatPeriod(getConnectionPeriod(relationship), book.world.yearLabel)}</small></td>
</tr>`;
}

/** The table after the drawing has every name and label in full, however crowded the drawing is. */
export function* renderChart(book: Book, entries: readonly Entry[]): Generator<Markup> {
  const characters = entries.filter((entry) => entry.type === 'character');
  const relationships = listRelationshipsAmong(book.world, characters);
  const positions = resolveChartPositions(book.world);
  const { nodes, edges, bounds } = buildChartGeometry({ characters, relationships }, positions);
  const hasPortraits = nodes.length <= MAX_PORTRAIT_COUNT;

  yield renderSvgStart(bounds);
  for (const edge of edges) {
    yield renderEdge(edge);
  }
  const labels = edges.length <= MAX_LABEL_COUNT ? placeLabels(nodes, edges) : [];
  for (const label of labels) {
    yield renderLabel(label);
  }
  for (const node of nodes) {
    yield renderNode(node, hasPortraits ? book.findImageUri(node.character.imagePath) : undefined);
  }
  yield markup`</svg><h3>All relationships</h3><table class="relationships">`;
  edges.sort(
    (first, second) =>
      compareByName(first.source.character, second.source.character) ||
      compareByName(first.target.character, second.target.character),
  );
  for (const edge of edges) {
    yield renderTableRow(book, edge);
  }
  yield markup`</table>`;
}
