import { listFilledCells } from '../mapping/detectHeaderRow';
import type { Mapping } from '../mapping/mapping';
import type { SpreadsheetRow } from '../reading/parseSpreadsheet';

/** A totals row, or the end of the code fence around a table that was copied from a chat. */
const FOOTER_PATTERN = /^((grand )?totals?:?|```)$/i;

/** A line inside a cell that has a tab after some text, as a row of a TSV file does. */
const ENCLOSED_ROW_PATTERN = /\n[^\t\n]+\t/;

/** Returns the reason for skipping a row that belongs to the layout of the table, or null. */
export function findLayoutRowReason(
  { spreadsheet, headerRow }: Mapping,
  row: SpreadsheetRow,
): string | null {
  if (headerRow?.cells.every((header, index) => header === row.cells[index])) {
    return 'It repeats the header row.';
  }
  if (row === spreadsheet.rows.at(-1) && FOOTER_PATTERN.test(listFilledCells(row)[0] ?? '')) {
    return 'It looks like a total or a closing line below the table.';
  }
  return null;
}

/** Returns a warning if an unclosed quote or an unquoted separator seems to have shifted `row`. */
export function listShiftWarnings({ headerRow }: Mapping, row: SpreadsheetRow): string[] {
  if (row.cells.some((text) => ENCLOSED_ROW_PATTERN.test(text))) {
    return [
      'A cell seems to hold the rows below it. Look for a quotation mark (") that isn’t closed.',
    ];
  }
  const extraCells = headerRow === null ? [] : row.cells.slice(headerRow.cells.length);
  return extraCells.some((text) => text !== '')
    ? ['It has more cells than the header. Check that its values are in the right fields.']
    : [];
}
