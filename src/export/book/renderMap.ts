import type { WorldMap } from '../../domain/schemas/mapSchemas';
import { listPinnedEntries, type PinnedEntry } from '../utils/pinnedEntries';
import { renderName, type Book } from './bookContext';
import { formatPercentage, getFigureWidth } from './bookStyles';
import { markup, type Markup } from './markup';

/** Leaves room on the page for the section heading and the first rows of the legend. */
const MAX_MAP_HEIGHT_RATIO = 1.05;

function renderPin({ pin, entry }: PinnedEntry, index: number): Markup {
  const position = `left: ${formatPercentage(pin.x)}; top: ${formatPercentage(pin.y)}`;
  return markup`<span class="badge pin ${entry.type}" style="${position}">${index + 1}</span>`;
}

function renderLegendItem(book: Book, { pin, entry }: PinnedEntry, index: number): Markup {
  const note =
    book.options.includesNotes && markup`<small class="text" dir="auto">${pin.note}</small>`;
  return markup`<li><span class="badge ${entry.type}">${index + 1}</span>${renderName(book, entry)}${note}</li>`;
}

export function renderMap(book: Book, map: WorldMap): Markup {
  const articleNumber = book.articleNumbers.get(map);
  const imageUri = book.findImageUri(map.imagePath);
  const image =
    imageUri === undefined
      ? markup`<figcaption>The picture of this map is missing.</figcaption>`
      : markup`<img alt="" src="${imageUri}">`;
  const pins = listPinnedEntries(book.world, map).filter(({ entry }) => book.isIncluded(entry));
  return markup`
<article id="article-${articleNumber}" class="map-page">
  <h3><span class="kicker article-number">${articleNumber}</span><bdi>${map.name}</bdi></h3>
  <figure style="width: ${getFigureWidth(map, MAX_MAP_HEIGHT_RATIO)}">
    <div style="padding-top: ${formatPercentage(map.height / map.width)}"></div>
    ${image}${pins.map(renderPin)}
  </figure>
  <ol class="legend">${pins.map((pinnedEntry, index) => renderLegendItem(book, pinnedEntry, index))}</ol>
</article>`;
}
