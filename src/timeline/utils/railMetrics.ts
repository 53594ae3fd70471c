import type { TimelineRow } from '../../domain/timeline/timelineRows';
import { formatYear } from '../../domain/years';

/** The strip between the years and the cards, with the rail at its centre. */
export const RAIL_WIDTH = 28;
export const YEAR_FONT_SCALE_LIMIT = 1.3;

const DIGIT_WIDTH = 11;
const LABEL_CHARACTER_WIDTH = 8;
const MIN_TEXT_WIDTH = 36;
const MAX_LABEL_WIDTH = 60;

/** Returns the width of a column that fits every year of `rows` on one line, and the rail. */
export function getYearColumnWidth(
  rows: readonly TimelineRow[],
  yearLabel: string,
  fontScale: number,
): number {
  let minYear = 0;
  let maxYear = 0;
  for (const row of rows) {
    const year = row.kind === 'marker' ? (row.marker.year ?? 0) : 0;
    minYear = Math.min(minYear, year);
    maxYear = Math.max(maxYear, year);
  }
  const textWidth = Math.max(
    MIN_TEXT_WIDTH,
    formatYear(minYear).length * DIGIT_WIDTH,
    formatYear(maxYear).length * DIGIT_WIDTH,
    Math.min(yearLabel.length * LABEL_CHARACTER_WIDTH, MAX_LABEL_WIDTH),
  );
  return Math.ceil(textWidth * Math.min(fontScale, YEAR_FONT_SCALE_LIMIT)) + RAIL_WIDTH;
}
