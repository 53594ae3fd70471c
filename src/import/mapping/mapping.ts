import type { Spreadsheet, SpreadsheetRow } from '../reading/parseSpreadsheet';
import {
  acceptsMultipleColumns,
  getDefaultTarget,
  listRequiredTargets,
  type ColumnTarget,
  type RowType,
} from './columnTargets';

export interface Column {
  /** The index into `SpreadsheetRow.cells`. */
  index: number;
  /** The header, or for example "Column C" without one. */
  label: string;
  /** The first few distinct values. */
  samples: readonly string[];
  target: ColumnTarget;
}

/** A spreadsheet together with the choices that say how to read it. */
export interface Mapping {
  spreadsheet: Spreadsheet;
  rowType: RowType;
  headerRow: SpreadsheetRow | null;
  columns: readonly Column[];
}

export function listDataRows({ spreadsheet: { rows }, headerRow }: Mapping): SpreadsheetRow[] {
  return headerRow === null ? rows : rows.slice(rows.indexOf(headerRow) + 1);
}

export function findColumn({ columns }: Mapping, target: ColumnTarget): Column | undefined {
  return columns.find((column) => column.target === target);
}

/** Returns the cell of `row` that is mapped to `target`, or "" if there is none. */
export function getCell(mapping: Mapping, row: SpreadsheetRow, target: ColumnTarget): string {
  const column = findColumn(mapping, target);
  return column ? (row.cells[column.index] ?? '') : '';
}

/** If `target` takes only one column, its previous column returns to the default target. */
export function assignTarget(mapping: Mapping, columnIndex: number, target: ColumnTarget): Mapping {
  const columns = mapping.columns.map((column) => {
    if (column.index === columnIndex) {
      return { ...column, target };
    }
    const isDisplaced = column.target === target && !acceptsMultipleColumns(target);
    return isDisplaced ? { ...column, target: getDefaultTarget(mapping.rowType) } : column;
  });
  return { ...mapping, columns };
}

function hasRequiredColumns(mapping: Mapping): boolean {
  return listRequiredTargets(mapping.rowType).every((target) => findColumn(mapping, target));
}

/** Returns the user's message for what prevents an import with `mapping`, or null. */
export function findMappingProblem(mapping: Mapping): string | null {
  if (mapping.headerRow === mapping.spreadsheet.rows.at(-1)) {
    return 'There are no rows below the header. Choose another header row, or none.';
  }
  if (hasRequiredColumns(mapping)) {
    return null;
  }
  return mapping.rowType === 'relationship'
    ? 'Choose the two columns that name the characters.'
    : 'Choose the column that holds the names.';
}
