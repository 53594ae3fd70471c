import Papa, { type ParseResult, type Parser } from 'papaparse';

import type { YieldPoint } from '../../domain/longTask';
import { formatCount } from '../../domain/text';
import { MAX_COLUMN_COUNT, MAX_FILLED_CELL_COUNT, MAX_ROW_COUNT } from '../utils/importLimits';
import { createLimitError, SpreadsheetError } from '../utils/spreadsheetErrors';
import { decodeSpreadsheet } from './decodeSpreadsheet';
import { detectDelimiter } from './detectDelimiter';

const CHUNK_LENGTH = 32_000;
/** Papa Parse reads an unfinished row again with each chunk, so its cost grows quadratically. */
const MAX_ROW_LENGTH = 500_000;
/** Enough to leave samples below any row that can be chosen as the header. */
const LEADING_CELL_COUNT = 50;

export interface SpreadsheetRow {
  /** As a spreadsheet app shows it: from 1, counting empty rows but not quoted line breaks. */
  rowNumber: number;
  /** Without surrounding whitespace. */
  cells: readonly string[];
}

export interface Spreadsheet {
  /** The rows that are not empty. */
  rows: SpreadsheetRow[];
  /** The first filled cells of each column that has any, by column index. */
  leadingCells: Map<number, { rowNumber: number; text: string }[]>;
  filledCellCount: number;
}

function appendRow(spreadsheet: Spreadsheet, rowNumber: number, rawCells: string[]): void {
  const cells = rawCells.map((cell) => cell.trim());
  if (cells.every((text) => text === '')) {
    return;
  }
  spreadsheet.rows.push({ rowNumber, cells });
  cells.forEach((text, columnIndex) => {
    if (text !== '') {
      spreadsheet.filledCellCount += 1;
      const leadingCells = spreadsheet.leadingCells.get(columnIndex) ?? [];
      if (leadingCells.length < LEADING_CELL_COUNT) {
        spreadsheet.leadingCells.set(columnIndex, [...leadingCells, { rowNumber, text }]);
      }
    }
  });
}

function assertWithinLimits({ rows, leadingCells, filledCellCount }: Spreadsheet): void {
  if (rows.length > MAX_ROW_COUNT) {
    throw createLimitError(formatCount(MAX_ROW_COUNT, 'row'));
  }
  if (leadingCells.size > MAX_COLUMN_COUNT) {
    throw createLimitError(formatCount(MAX_COLUMN_COUNT, 'column'));
  }
  if (filledCellCount > MAX_FILLED_CELL_COUNT) {
    throw createLimitError(formatCount(MAX_FILLED_CELL_COUNT, 'filled cell'));
  }
}

/** Passes the complete rows of each chunk to `readChunk`, and waits for it before the next. */
function parseInChunks(
  text: string,
  readChunk: (chunk: ParseResult<string[]>) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: detectDelimiter(text),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(chunk: ParseResult<string[]>, parser: Parser) {
        parser.pause();
        readChunk(chunk)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    });
  });
}

/** Reads the bytes of a CSV or TSV file. Throws `SpreadsheetError`. */
export async function parseSpreadsheet(
  bytes: Uint8Array,
  yieldPoint: YieldPoint,
): Promise<Spreadsheet> {
  const text = decodeSpreadsheet(bytes);
  await yieldPoint();
  const spreadsheet: Spreadsheet = { rows: [], leadingCells: new Map(), filledCellCount: 0 };
  let nextRowNumber = 1;
  let readLength = 0;

  await parseInChunks(text, async ({ data, errors, meta }) => {
    // An error past `data` belongs to a row that the end of the chunk cut off.
    const errorRowIndex = errors[0]?.row;
    if (errorRowIndex !== undefined && errorRowIndex < data.length) {
      throw new SpreadsheetError(
        `Row ${nextRowNumber + errorRowIndex} has a stray quotation mark ("), so its cells can’t be told apart. Remove it, or save the file again as “CSV UTF-8”.`,
      );
    }
    data.forEach((cells, index) => appendRow(spreadsheet, nextRowNumber + index, cells));
    assertWithinLimits(spreadsheet);
    nextRowNumber += data.length;
    readLength += CHUNK_LENGTH;
    if (readLength - meta.cursor > MAX_ROW_LENGTH) {
      throw new SpreadsheetError(
        `Row ${nextRowNumber} runs past ${formatCount(MAX_ROW_LENGTH, 'character')}. Shorten it, or look for a quotation mark (") that isn’t closed.`,
      );
    }
    await yieldPoint(meta.cursor / text.length);
  });

  if (spreadsheet.rows.length === 0) {
    throw new SpreadsheetError('This file is empty. Choose one with at least one row.');
  }
  return spreadsheet;
}
