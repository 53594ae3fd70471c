import { joinDetails, truncateText } from '../../domain/text';
import { collapseWhitespace } from '../reading/cellValues';

const MAX_QUOTED_LENGTH = 60;
const MAX_SUMMARY_LINE_LENGTH = 80;

export interface ReportedRow {
  rowNumber: number;
  /** The name or names in the row. */
  title: string;
  outcome: 'skipped' | 'adjusted';
  reasons: readonly string[];
}

/** Returns `text` on one line, short enough for a report. */
export function abbreviateText(text: string): string {
  return collapseWhitespace(truncateText(text, MAX_QUOTED_LENGTH));
}

export function quoteText(text: string): string {
  return `“${abbreviateText(text)}”`;
}

/** Returns the first filled values of `cells` on one line. */
export function summarizeCells(cells: readonly string[]): string {
  return collapseWhitespace(truncateText(joinDetails(cells), MAX_SUMMARY_LINE_LENGTH));
}

export function countOutcome(
  report: readonly ReportedRow[],
  outcome: ReportedRow['outcome'],
): number {
  return report.filter((row) => row.outcome === outcome).length;
}
