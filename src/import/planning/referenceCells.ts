import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { EntryType } from '../../domain/schemas/entrySchemas';
import { exceedsLength } from '../../domain/text';
import {
  collapseWhitespace,
  createSplitter,
  isEmptyValue,
  isPlaceholderName,
} from '../reading/cellValues';
import {
  describeExcessLength,
  keepAsCustomField,
  moveToNotes,
  type Cell,
  type EntryDraft,
} from './entryDraft';
import type { EntryRegistry } from './entryRegistry';
import { quoteText } from './rowReport';

/** Applied in order, so that a known name keeps the later separators that it contains. */
const NAME_SPLITTERS = [';|\n；', ',，、', '/'].map(createSplitter);
const CONJUNCTION_PATTERN = / (?:and|&) /;
const LEADING_CONJUNCTION_PATTERN = /^(?:and|&) /;
const HEAD_COUNT_PATTERN = /^(about|around|over|approx\.?|c\.|[~≈<>])? ?\d[\d,. ]*\+?$/i;

function splitNames(
  text: string,
  isKnownName: (name: string) => boolean,
  [splitText, ...laterSplitters]: typeof NAME_SPLITTERS,
): string[] {
  if (isKnownName(text) && !isEmptyValue(text)) {
    return [collapseWhitespace(text)];
  }
  if (isPlaceholderName(text)) {
    return [];
  }
  if (splitText === undefined) {
    return [collapseWhitespace(text)];
  }
  return splitText(text).flatMap((part) =>
    splitNames(part.replace(LEADING_CONJUNCTION_PATTERN, ''), isKnownName, laterSplitters),
  );
}

/** "Ada and Bo" is two names only if both are known, because "Salt and Iron" can be one. */
function splitAtConjunctions(text: string, isKnownName: (name: string) => boolean): string[] {
  const names = text.split(CONJUNCTION_PATTERN);
  return names.length > 1 && !isKnownName(text) && names.every(isKnownName) ? names : [text];
}

/** Reads the names of the entries of `type` to which the row is connected. */
export function readReferenceCell(
  draft: EntryDraft,
  cell: Cell,
  type: EntryType,
  registry: EntryRegistry,
): void {
  const isKnownName = (name: string): boolean => registry.listByName(type, name).length > 0;
  if (type === 'character' && HEAD_COUNT_PATTERN.test(cell.text) && !isKnownName(cell.text)) {
    keepAsCustomField(draft, cell, 'is a number, not a name');
    return;
  }

  // An entry has only one location.
  const names =
    type === 'location'
      ? splitNames(cell.text, isKnownName, [])
      : splitNames(cell.text, isKnownName, NAME_SPLITTERS).flatMap((name) =>
          splitAtConjunctions(name, isKnownName),
        );
  const validNames = names.filter((name) => !exceedsLength(name, MAX_NAME_LENGTH));
  for (const name of validNames) {
    draft.references.push({ type, name });
    if (type === 'character' && CONJUNCTION_PATTERN.test(name) && !isKnownName(name)) {
      draft.reasons.push(`${quoteText(name)} is read as one character. Put commas between names.`);
    }
  }
  if (validNames.length < names.length) {
    moveToNotes(draft, cell, `has a name that ${describeExcessLength(MAX_NAME_LENGTH)}`);
  }
}
