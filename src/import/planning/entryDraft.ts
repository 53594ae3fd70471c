import {
  MAX_CUSTOM_FIELD_COUNT,
  MAX_CUSTOM_FIELD_LABEL_LENGTH,
  MAX_CUSTOM_FIELD_VALUE_LENGTH,
} from '../../domain/limits';
import type { Entry, EntryType } from '../../domain/schemas/entrySchemas';
import { exceedsLength, formatCount } from '../../domain/text';
import { quoteText } from './rowReport';

/** The mutable state of one row while its cells are read. */
export interface EntryDraft {
  rowNumber: number;
  entry: Entry;
  /** Resolved after every row is read, because a later row can define the named entry. */
  references: { type: EntryType; name: string }[];
  /** The user's explanation of each adjustment. */
  reasons: string[];
  createId: () => string;
}

/** A cell that is not empty, with the label of its column. */
export interface Cell {
  label: string;
  text: string;
}

export function appendNotes({ entry }: EntryDraft, text: string): void {
  entry.notes = entry.notes === '' ? text : `${entry.notes}\n\n${text}`;
}

/** `problem` completes a sentence whose subject is the column, such as "has too many tags". */
export function moveToNotes(draft: EntryDraft, { label, text }: Cell, problem: string): void {
  appendNotes(draft, `${label}: ${text}`);
  draft.reasons.push(`${quoteText(label)} ${problem}. Kept in full in the notes.`);
}

export function describeExcessLength(maxLength: number): string {
  return `is longer than ${formatCount(maxLength, 'character')}`;
}

function findCustomFieldProblem({ entry }: EntryDraft, { label, text }: Cell): string | null {
  if (exceedsLength(label, MAX_CUSTOM_FIELD_LABEL_LENGTH)) {
    return 'is too long for the label of a custom field';
  }
  if (exceedsLength(text, MAX_CUSTOM_FIELD_VALUE_LENGTH)) {
    return describeExcessLength(MAX_CUSTOM_FIELD_VALUE_LENGTH);
  }
  if (entry.customFields.length >= MAX_CUSTOM_FIELD_COUNT) {
    return `is past the limit of ${MAX_CUSTOM_FIELD_COUNT} custom fields`;
  }
  return null;
}

/** Returns false if `cell` does not fit a custom field and went to the notes instead. */
export function addCustomField(draft: EntryDraft, cell: Cell): boolean {
  const problem = findCustomFieldProblem(draft, cell);
  if (problem !== null) {
    moveToNotes(draft, cell, problem);
    return false;
  }
  const { customFields } = draft.entry;
  customFields.push({
    id: draft.createId(),
    label: cell.label,
    value: cell.text,
    order: customFields.length,
  });
  return true;
}

/** Keeps a cell that its target rejects. `problem` completes a sentence about the cell's text. */
export function keepAsCustomField(draft: EntryDraft, cell: Cell, problem: string): void {
  if (addCustomField(draft, cell)) {
    draft.reasons.push(
      `${quoteText(cell.text)} ${problem}. Kept as the custom field ${quoteText(cell.label)}.`,
    );
  }
}
