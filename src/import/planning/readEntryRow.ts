import { createEntry } from '../../domain/entryTypes';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { memoizeByReference } from '../../domain/memoize';
import type { EntryType } from '../../domain/schemas/entrySchemas';
import { truncateText } from '../../domain/text';
import type { ColumnTarget } from '../mapping/columnTargets';
import { getCell, type Column, type Mapping } from '../mapping/mapping';
import { collapseWhitespace } from '../reading/cellValues';
import type { SpreadsheetRow } from '../reading/parseSpreadsheet';
import { readAliveCell, readDatePartCell, readEndYearCell, readStartYearCell } from './dateCells';
import {
  addCustomField,
  appendNotes,
  describeExcessLength,
  moveToNotes,
  type Cell,
  type EntryDraft,
} from './entryDraft';
import type { PlanningContext } from './importPlan';
import { readReferenceCell } from './referenceCells';
import { listShiftWarnings } from './rowStructure';
import { readCategoryCell, readListCell, readSummaryCell } from './textCells';

/** The row's own notes precede any overflow, and each date is checked against the one before. */
const LEADING_TARGETS: readonly ColumnTarget[] = ['notes', 'startYear', 'endYear', 'alive'];

const sortForReading = memoizeByReference((columns: readonly Column[]) => [
  ...LEADING_TARGETS.flatMap((target) => columns.filter((column) => column.target === target)),
  ...columns.filter((column) => !LEADING_TARGETS.includes(column.target)),
]);

const hasMultipleNotesColumns = memoizeByReference(
  (columns: readonly Column[]) => columns.filter(({ target }) => target === 'notes').length > 1,
);

function readCell(
  draft: EntryDraft,
  cell: Cell,
  target: ColumnTarget,
  { world, mapping, registry }: PlanningContext,
): void {
  switch (target) {
    case 'customField':
      addCustomField(draft, cell);
      break;
    case 'summary':
      readSummaryCell(draft, cell);
      break;
    case 'notes':
      appendNotes(
        draft,
        hasMultipleNotesColumns(mapping.columns) ? `${cell.label}: ${cell.text}` : cell.text,
      );
      break;
    case 'category':
      readCategoryCell(draft, cell);
      break;
    case 'aliases':
    case 'tags':
      readListCell(draft, cell, target);
      break;
    case 'startYear':
      readStartYearCell(draft, cell, world.yearLabel);
      break;
    case 'endYear':
      readEndYearCell(draft, cell, world.yearLabel);
      break;
    case 'alive':
      readAliveCell(draft, cell);
      break;
    case 'month':
    case 'day':
      readDatePartCell(draft, cell, target);
      break;
    case 'character':
    case 'organisation':
    case 'item':
    case 'event':
    case 'location':
      readReferenceCell(draft, cell, target, registry);
      break;
  }
}

function getFullName(mapping: Mapping, row: SpreadsheetRow): string {
  return collapseWhitespace(`${getCell(mapping, row, 'name')} ${getCell(mapping, row, 'surname')}`);
}

/** Returns the name of the entry that `row` describes, or "" if it has none. */
export function getEntryName(mapping: Mapping, row: SpreadsheetRow): string {
  return truncateText(getFullName(mapping, row), MAX_NAME_LENGTH);
}

/** Reads every mapped cell of `row` into a new entry of `type`. */
export function readEntryRow(
  row: SpreadsheetRow,
  type: EntryType,
  context: PlanningContext,
): EntryDraft {
  const { world, mapping, now, createId } = context;
  const name = getEntryName(mapping, row);
  const identity = { id: createId(), worldId: world.id, name, updatedAt: now };
  const draft: EntryDraft = {
    rowNumber: row.rowNumber,
    // `createEntry` shares its empty arrays between entries, and a draft appends to these.
    entry: { ...createEntry(type, identity), customFields: [], aliases: [], tags: [] },
    references: [],
    reasons: listShiftWarnings(mapping, row),
    createId,
  };
  for (const { index, label, target } of sortForReading(mapping.columns)) {
    const text = row.cells[index];
    if (text) {
      readCell(draft, { label, text }, target, context);
    }
  }
  const fullName = getFullName(mapping, row);
  if (fullName !== name) {
    moveToNotes(draft, { label: 'Name', text: fullName }, describeExcessLength(MAX_NAME_LENGTH));
  }
  return draft;
}
