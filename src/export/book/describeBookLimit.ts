import { formatNumber } from '../../domain/text';
import { BYTES_PER_MEGABYTE } from '../../storage/archive/freeSpace';
import { BOOK_LIMITS, type BookLimitName } from './bookLimits';

/** Completes the sentence "A book holds up to ...". */
export function describeBookLimit(limitName: BookLimitName): string {
  const limit = BOOK_LIMITS[limitName];
  switch (limitName) {
    case 'entryCount':
      return `${formatNumber(limit)} entries`;
    case 'textLength':
      return `${formatNumber(limit)} letters of text`;
    case 'entryImageCount':
      return `${formatNumber(limit)} entry pictures`;
    case 'imageBytes':
      return `${limit / BYTES_PER_MEGABYTE} MB of pictures at print size`;
    case 'documentBytes':
      return `${limit / BYTES_PER_MEGABYTE} MB of text and pictures together`;
  }
}
