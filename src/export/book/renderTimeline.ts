import { joinDetails } from '../../domain/text';
import { describeMarker } from '../../domain/timeline/describeMarker';
import { listTimelineMarkers } from '../../domain/timeline/markerOrder';
import type { TimelineMarker } from '../../domain/timeline/markers';
import {
  listTimelineRows,
  removeEmptyEras,
  type TimelineRow,
} from '../../domain/timeline/timelineRows';
import { formatPeriod, formatYear } from '../../domain/years';
import { renderName, type Book } from './bookContext';
import { markup, type Markup } from './markup';

function renderMarker(book: Book, marker: TimelineMarker, isFirstOfYear: boolean): Markup {
  const { entry, year, boundary } = marker;
  const { label, detail } = describeMarker(marker);
  const hasSummary = entry.type === 'event' && boundary === 'start';
  return markup`
<div class="marker ${entry.type}">
  <div class="year">${isFirstOfYear && year !== null && formatYear(year, book.world.yearLabel)}</div>
  <div class="marker-text">
    ${renderName(book, entry)} <small>${joinDetails([label, detail])}</small>
    ${hasSummary && markup`<p dir="auto">${entry.summary}</p>`}
  </div>
</div>`;
}

function renderRow(book: Book, row: TimelineRow): Markup {
  switch (row.kind) {
    case 'era':
      return markup`<h3 class="era"><small>${formatPeriod(row.period, book.world.yearLabel)}</small>${row.era.name}</h3>`;
    case 'undated':
      return markup`<h3 class="era">Undated</h3>`;
    case 'marker':
      return renderMarker(book, row.marker, row.isFirstOfYear);
  }
}

export function* renderTimeline(book: Book): Generator<Markup> {
  const markers = listTimelineMarkers(book.world).filter(({ entry }) => book.isIncluded(entry));
  const rows = listTimelineRows(markers, book.world.eras);
  for (const row of book.options.tags.length > 0 ? removeEmptyEras(rows) : rows) {
    yield renderRow(book, row);
  }
}
