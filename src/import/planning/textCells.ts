import { ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import * as limits from '../../domain/limits';
import { exceedsLength, toMatchKey } from '../../domain/text';
import { collapseWhitespace, splitList } from '../reading/cellValues';
import { describeExcessLength, moveToNotes, type Cell, type EntryDraft } from './entryDraft';

const LIST_LIMITS = {
  aliases: { maxCount: limits.MAX_ALIAS_COUNT, maxLength: limits.MAX_NAME_LENGTH },
  tags: { maxCount: limits.MAX_TAG_COUNT, maxLength: limits.MAX_TAG_LENGTH },
};

export function readSummaryCell(draft: EntryDraft, cell: Cell): void {
  if (exceedsLength(cell.text, limits.MAX_SUMMARY_LENGTH)) {
    moveToNotes(draft, cell, describeExcessLength(limits.MAX_SUMMARY_LENGTH));
  } else {
    draft.entry.summary = cell.text;
  }
}

export function readCategoryCell(draft: EntryDraft, cell: Cell): void {
  const { entry } = draft;
  const textKey = toMatchKey(cell.text);
  const category = ENTRY_TYPE_DEFINITIONS[entry.type].categories.find((name) => name === textKey);
  if (category !== undefined && 'category' in entry) {
    entry.category = category;
  } else if (exceedsLength(cell.text, limits.MAX_CATEGORY_LENGTH)) {
    moveToNotes(draft, cell, describeExcessLength(limits.MAX_CATEGORY_LENGTH));
  } else {
    entry.categoryText = collapseWhitespace(cell.text);
  }
}

export function readListCell(draft: EntryDraft, cell: Cell, field: 'aliases' | 'tags'): void {
  const { maxCount, maxLength } = LIST_LIMITS[field];
  const values = draft.entry[field];
  const valueKeys = new Set(values.map(toMatchKey));
  let hasOverflow = false;
  for (const value of splitList(cell.text)) {
    const valueKey = toMatchKey(value);
    if (valueKeys.has(valueKey)) {
      continue;
    }
    if (values.length >= maxCount || exceedsLength(value, maxLength)) {
      hasOverflow = true;
    } else {
      values.push(value);
      valueKeys.add(valueKey);
    }
  }
  if (hasOverflow) {
    moveToNotes(
      draft,
      cell,
      `has more than ${maxCount} values or one over ${maxLength} characters`,
    );
  }
}
