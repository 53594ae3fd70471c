import Papa from 'papaparse';

import { groupBy } from '../../domain/groupBy';

/**
 * In order of preference. A form with a space wins only where quoted cells follow the space,
 * because Papa Parse recognises a quote only directly after the delimiter.
 */
const DELIMITERS = ['\t', ';', ',', '; ', ', '];
const SAMPLE_LENGTH = 100_000;
const SAMPLE_ROW_COUNT = 100;

interface DelimiterFit {
  delimiter: string;
  /** The rows that `delimiter` splits, plus those that it splits into `columnCount` cells. */
  score: number;
  columnCount: number;
}

function measureFit(sample: string, delimiter: string): DelimiterFit {
  const { data } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
  });
  const cellCounts = data.map((cells) => cells.length).filter((cellCount) => cellCount > 1);
  const groups = [...groupBy(cellCounts, (cellCount) => cellCount).values()];
  const [largestGroup = []] = groups.sort((first, second) => second.length - first.length);
  return {
    delimiter,
    score: cellCounts.length + largestGroup.length,
    columnCount: largestGroup[0] ?? 1,
  };
}

/**
 * Returns the delimiter that splits `text` most evenly. Papa Parse's own guess uses the average
 * cell count, which a title row or unquoted commas in a semicolon file distort.
 */
export function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(/^\n+/, '');
  const [bestFit] = DELIMITERS.map((delimiter) => measureFit(sample, delimiter))
    .filter((fit) => fit.score > 0)
    .sort((first, second) => second.score - first.score || second.columnCount - first.columnCount);
  return bestFit?.delimiter ?? ',';
}
