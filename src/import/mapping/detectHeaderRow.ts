import { parseInteger } from '../../domain/years';
import type { Spreadsheet, SpreadsheetRow } from '../reading/parseSpreadsheet';
import { listRequiredTargets, type RowType } from './columnTargets';
import { listRecognizedHeaders, toHeaderKey } from './recognizedHeaders';

const HEADER_CANDIDATE_COUNT = 30;
const MAX_RECOGNIZED_HEADER_LENGTH = 40;
/** A data cell can equal a header such as "Guild" or "NPC", but is almost never "Name". */
const HEADER_SCORES = { optional: 1, required: 2, name: 5 };
/** From this score, a row can be the header even below a row with as many cells. */
const CONCLUSIVE_SCORE = 4;

export function listHeaderCandidates({ rows }: Spreadsheet): SpreadsheetRow[] {
  return rows.slice(0, HEADER_CANDIDATE_COUNT);
}

export function listFilledCells(row: SpreadsheetRow): string[] {
  return row.cells.filter((text) => text !== '');
}

function hasMultipleCells(row: SpreadsheetRow): boolean {
  return listFilledCells(row).length > 1;
}

function createScoresByHeaderKey(rowType: RowType): Map<string, number> {
  const requiredTargets = listRequiredTargets(rowType);
  const scores = new Map([['name', HEADER_SCORES.name]]);
  for (const { headerKey, target } of listRecognizedHeaders(rowType)) {
    if (!scores.has(headerKey)) {
      scores.set(
        headerKey,
        HEADER_SCORES[requiredTargets.includes(target) ? 'required' : 'optional'],
      );
    }
  }
  return scores;
}

function scoreCells(
  cells: readonly string[],
  scoresByHeaderKey: ReadonlyMap<string, number>,
): number {
  const headerKeys = cells
    .filter((text) => text.length <= MAX_RECOGNIZED_HEADER_LENGTH)
    .map(toHeaderKey);
  return [...new Set(headerKeys)].reduce((sum, key) => sum + (scoresByHeaderKey.get(key) ?? 0), 0);
}

export function hasRecognizedHeader(row: SpreadsheetRow, rowType: RowType): boolean {
  return scoreCells(listFilledCells(row), createScoresByHeaderKey(rowType)) > 0;
}

/** Omits a value such as "NPC" that the next row repeats in the same column. */
function listPossibleHeaders(row: SpreadsheetRow, nextRow: SpreadsheetRow | undefined): string[] {
  const cells = row.cells.filter((text, index) => text !== '' && text !== nextRow?.cells[index]);
  return cells.length > 0 ? cells : listFilledCells(row);
}

function findRecognizedHeaderRow(
  candidates: readonly SpreadsheetRow[],
  rowType: RowType,
): SpreadsheetRow | undefined {
  const scoresByHeaderKey = createScoresByHeaderKey(rowType);
  const hasMultipleColumns = candidates.some(hasMultipleCells);

  /** A data row can reach `CONCLUSIVE_SCORE`, but it starts with a value such as a name. */
  function isConclusive(headers: readonly string[], score: number): boolean {
    const startsWithHeader = scoreCells(headers.slice(0, 1), scoresByHeaderKey) > 0;
    return score >= (startsWithHeader ? CONCLUSIVE_SCORE : HEADER_SCORES.name);
  }

  let best: { row: SpreadsheetRow; score: number } | undefined;
  let maxCellCount = 0;
  for (const [index, row] of candidates.entries()) {
    const cellCount = listFilledCells(row).length;
    // A single cell above a table of several columns is a title.
    const isTableStart = cellCount > maxCellCount && (cellCount > 1 || !hasMultipleColumns);
    const headers = listPossibleHeaders(row, candidates[index + 1]);
    const score = scoreCells(headers, scoresByHeaderKey);
    const isHeader = isTableStart ? score >= HEADER_SCORES.required : isConclusive(headers, score);
    if (isHeader && score > (best?.score ?? 0)) {
      best = { row, score };
    }
    maxCellCount = Math.max(maxCellCount, cellCount);
  }
  return best?.row;
}

/** A header is unlikely to be a number, or to appear again as a value. */
function isLikelyData(row: SpreadsheetRow, candidates: readonly SpreadsheetRow[]): boolean {
  const laterRows = candidates.filter(({ rowNumber }) => rowNumber > row.rowNumber);
  const laterTexts = new Set(laterRows.flatMap(listFilledCells));
  return listFilledCells(row).some((text) => laterTexts.has(text) || parseInteger(text) !== null);
}

/**
 * Returns the row with the most recognised headers. Without one, returns the first row of several
 * cells unless it looks like data. Returns null for a file that appears to have no header.
 */
export function detectHeaderRow(spreadsheet: Spreadsheet, rowType: RowType): SpreadsheetRow | null {
  const candidates = listHeaderCandidates(spreadsheet);
  const recognizedRow = findRecognizedHeaderRow(candidates, rowType);
  if (recognizedRow) {
    return recognizedRow;
  }
  const firstTableRow = candidates.find(hasMultipleCells);
  return firstTableRow && !isLikelyData(firstTableRow, candidates) ? firstTableRow : null;
}
