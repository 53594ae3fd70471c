import type { Entry } from '../../domain/schemas/entrySchemas';
import { isEntry } from '../utils/subjects';
import type { BookOptions, BookSection } from './bookPlan';

/** The printer takes the whole book as one string, so the limits bound its memory. */
export const BOOK_LIMITS = {
  entryCount: 2_000,
  /** In UTF-16 code units. */
  textLength: 5_000_000,
  entryImageCount: 300,
  /** After downscaling, so it is known only during an export. */
  imageBytes: 8_000_000,
  /** The HTML in UTF-8. Android's WebView loads it as a base64 data URL of at most 20 MiB. */
  documentBytes: 15_000_000,
};

export type BookLimitName = keyof typeof BOOK_LIMITS;

export class BookTooLargeError extends Error {
  constructor(readonly limitName: BookLimitName) {
    super(`${limitName} exceeds the limit ${BOOK_LIMITS[limitName]}`);
  }
}

export function countBookEntries(sections: readonly BookSection[]): number {
  return new Set(sections.flatMap(({ entries }) => entries)).size;
}

function measureText(
  { summary, notes, customFields }: Entry,
  { includesNotes }: BookOptions,
): number {
  const fieldLength = customFields.reduce((sum, { value }) => sum + value.length, 0);
  return summary.length + fieldLength + (includesNotes ? notes.length : 0);
}

export function findExceededLimit(
  sections: readonly BookSection[],
  options: BookOptions,
): BookLimitName | null {
  if (countBookEntries(sections) > BOOK_LIMITS.entryCount) {
    return 'entryCount';
  }
  const entries = sections.flatMap(({ subjects }) => subjects).filter(isEntry);
  const textLength = entries.reduce((sum, entry) => sum + measureText(entry, options), 0);
  if (textLength > BOOK_LIMITS.textLength) {
    return 'textLength';
  }
  const imageCount = entries.filter(({ imagePath }) => imagePath !== null).length;
  return options.includesEntryImages && imageCount > BOOK_LIMITS.entryImageCount
    ? 'entryImageCount'
    : null;
}
