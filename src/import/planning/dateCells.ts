import { isPeriodOrdered } from '../../domain/years';
import { parseAlive, parseDatePart, parseYear } from '../reading/cellValues';
import { keepAsCustomField, type Cell, type EntryDraft } from './entryDraft';
import { quoteText } from './rowReport';

/** "298,299" is one integer with a thousands separator, but its author may mean two years. */
const DIGIT_GROUP_PATTERN = /\d[,，\s]\d/;

function readYear(draft: EntryDraft, cell: Cell, yearLabel: string): number | null {
  const year = parseYear(cell.text, yearLabel);
  if (year === null) {
    keepAsCustomField(draft, cell, 'can’t be read as a year');
  } else if (DIGIT_GROUP_PATTERN.test(cell.text)) {
    draft.reasons.push(`${quoteText(cell.text)} is read as the year ${year}.`);
  }
  return year;
}

export function readStartYearCell(draft: EntryDraft, cell: Cell, yearLabel: string): void {
  const { entry } = draft;
  if (entry.type === 'item') {
    entry.year = readYear(draft, cell, yearLabel);
  } else if ('startYear' in entry) {
    entry.startYear = readYear(draft, cell, yearLabel);
  }
}

/** Requires that the start year has been read. */
export function readEndYearCell(draft: EntryDraft, cell: Cell, yearLabel: string): void {
  const { entry } = draft;
  if (!('endYear' in entry)) {
    return;
  }
  const endYear = readYear(draft, cell, yearLabel);
  if (isPeriodOrdered({ startYear: entry.startYear, endYear })) {
    entry.endYear = endYear;
  } else {
    keepAsCustomField(draft, cell, 'is before the start year');
  }
}

/** Requires that the end year has been read. */
export function readAliveCell(draft: EntryDraft, cell: Cell): void {
  const { entry } = draft;
  if (entry.type !== 'character') {
    return;
  }
  const isAlive = parseAlive(cell.text);
  if (isAlive === null) {
    keepAsCustomField(draft, cell, 'can’t be read as yes or no');
  } else if (isAlive && entry.endYear !== null) {
    keepAsCustomField(draft, cell, 'says still alive, but the row has a year of death');
  } else {
    entry.alive = isAlive;
  }
}

export function readDatePartCell(draft: EntryDraft, cell: Cell, part: 'month' | 'day'): void {
  const value = parseDatePart(cell.text);
  if (draft.entry.type === 'event' && value !== null) {
    draft.entry[part] = value;
  } else {
    keepAsCustomField(draft, cell, `can’t be read as the number of a ${part}`);
  }
}
