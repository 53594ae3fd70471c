import { toMatchKey } from '../../domain/text';
import { collapseWhitespace } from '../reading/cellValues';
import type { Spreadsheet, SpreadsheetRow } from '../reading/parseSpreadsheet';
import {
  acceptsMultipleColumns,
  getDefaultTarget,
  type ColumnTarget,
  type RowType,
} from './columnTargets';
import { detectHeaderRow } from './detectHeaderRow';
import { assignTarget, findColumn, type Column, type Mapping } from './mapping';
import { isGivenNameHeader, listRecognizedHeaders, toHeaderKey } from './recognizedHeaders';

const SAMPLE_COUNT = 3;
const COMPARED_ROW_COUNT = 500;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns the letters with which a spreadsheet app names a column: A to Z, then AA. */
function toColumnLetters(index: number): string {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : toColumnLetters(prefixIndex);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

/** Returns the columns that have a header or a value, each with the default target. */
function listColumns({ spreadsheet, rowType, headerRow }: Omit<Mapping, 'columns'>): Column[] {
  const columns: Column[] = [];
  for (const [index, leadingCells] of spreadsheet.leadingCells) {
    const header = collapseWhitespace(headerRow?.cells[index] ?? '');
    const values = leadingCells
      .filter(({ rowNumber }) => rowNumber > (headerRow?.rowNumber ?? 0))
      .map(({ text }) => text);
    if (header !== '' || values.length > 0) {
      columns.push({
        index,
        label: header || `Column ${toColumnLetters(index)}`,
        samples: [...new Set(values)].slice(0, SAMPLE_COUNT),
        target: getDefaultTarget(rowType),
      });
    }
  }
  return columns.sort((first, second) => first.index - second.index);
}

/** Gives `target` to the unassigned columns that satisfy `isMatch`, while it accepts more. */
function claimColumns(
  initialMapping: Mapping,
  target: ColumnTarget,
  isMatch: (column: Column) => boolean,
): Mapping {
  let mapping = initialMapping;
  for (const column of initialMapping.columns.filter(isMatch)) {
    const isTargetAvailable = acceptsMultipleColumns(target) || !findColumn(mapping, target);
    if (isTargetAvailable && column.target === getDefaultTarget(mapping.rowType)) {
      mapping = assignTarget(mapping, column.index, target);
    }
  }
  return mapping;
}

function assignByHeader(initialMapping: Mapping): Mapping {
  let mapping = initialMapping;
  const keysByIndex = new Map(
    mapping.columns.map(({ index, label }) => [index, toHeaderKey(label)]),
  );
  for (const { headerKey, target } of listRecognizedHeaders(mapping.rowType)) {
    // A column headed "Name" may already include the surname.
    const isRedundantSurname =
      target === 'surname' && !isGivenNameHeader(findColumn(mapping, 'name')?.label ?? '');
    const mayBeDayOfMonth = headerKey === 'date' && [...keysByIndex.values()].includes('month');
    if (!isRedundantSurname && !mayBeDayOfMonth) {
      mapping = claimColumns(mapping, target, ({ index }) => keysByIndex.get(index) === headerKey);
    }
  }
  return mapping;
}

/** Detects rows such as "Ada, mother of, Bo": the names of the first column recur in the third. */
function isLabelBetweenNames({ spreadsheet, columns }: Mapping): boolean {
  const rows = spreadsheet.rows.slice(0, COMPARED_ROW_COUNT);
  const [firstKeys = [], secondKeys = [], thirdKeys = []] = columns
    .slice(0, 3)
    .map(({ index }) => rows.map(({ cells }) => toMatchKey(cells[index] ?? '')));
  const sourceKeys = new Set(firstKeys.filter((key) => key !== ''));
  const countSourceKeys = (keys: string[]): number =>
    keys.filter((key) => sourceKeys.has(key)).length;
  return countSourceKeys(thirdKeys) > countSourceKeys(secondKeys);
}

/** Returns the targets that go to the first unassigned columns when no header claims them. */
function listPositionalTargets(mapping: Mapping): ColumnTarget[] {
  if (mapping.rowType !== 'relationship') {
    return mapping.headerRow === null ? ['name'] : [];
  }
  const hasRecognizedName = findColumn(mapping, 'sourceName') ?? findColumn(mapping, 'targetName');
  if (hasRecognizedName) {
    return [];
  }
  return isLabelBetweenNames(mapping)
    ? ['sourceName', 'label', 'targetName']
    : ['sourceName', 'targetName', 'label'];
}

export function proposeMapping(
  spreadsheet: Spreadsheet,
  rowType: RowType,
  headerRow: SpreadsheetRow | null = detectHeaderRow(spreadsheet, rowType),
): Mapping {
  const choices = { spreadsheet, rowType, headerRow };
  let mapping = assignByHeader({ ...choices, columns: listColumns(choices) });
  for (const target of listPositionalTargets(mapping)) {
    mapping = claimColumns(mapping, target, () => true);
  }
  return mapping;
}

/** Keeps the user's column choices if `headerRow` is unchanged, and proposes new ones otherwise. */
export function changeHeaderRow(mapping: Mapping, headerRow: SpreadsheetRow | null): Mapping {
  return headerRow === mapping.headerRow
    ? mapping
    : proposeMapping(mapping.spreadsheet, mapping.rowType, headerRow);
}

/** Proposes a mapping for `rowType`. The header row is detected again unless the user changed it. */
export function changeRowType(mapping: Mapping, rowType: RowType): Mapping {
  const { spreadsheet, headerRow } = mapping;
  if (rowType === mapping.rowType) {
    return mapping;
  }
  return headerRow === detectHeaderRow(spreadsheet, mapping.rowType)
    ? proposeMapping(spreadsheet, rowType)
    : proposeMapping(spreadsheet, rowType, headerRow);
}
