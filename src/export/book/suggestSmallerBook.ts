import { isEntry } from '../utils/subjects';
import { BOOK_LIMITS, countBookEntries, type BookLimitName } from './bookLimits';
import type { BookOptions, BookSection } from './bookPlan';

export interface BookSuggestion {
  /** Completes the sentence "You can ...". */
  description: string;
  options: BookOptions;
}

function suggestFewerSections(
  sections: readonly BookSection[],
  options: BookOptions,
): BookSuggestion | null {
  const keptSections: BookSection[] = [];
  for (const section of sections) {
    if (countBookEntries([...keptSections, section]) <= BOOK_LIMITS.entryCount) {
      keptSections.push(section);
    }
  }
  if (keptSections.length === 0) {
    return null;
  }
  return {
    description: `start with these sections: ${keptSections.map(({ title }) => title).join(', ')}`,
    options: { ...options, sectionIds: keptSections.map(({ id }) => id) },
  };
}

function suggestLessText(options: BookOptions): BookSuggestion | null {
  return options.includesNotes
    ? { description: 'leave out the notes', options: { ...options, includesNotes: false } }
    : null;
}

function suggestFewerImages(
  sections: readonly BookSection[],
  options: BookOptions,
): BookSuggestion | null {
  const hasEntryImages = sections.some(({ subjects }) =>
    subjects.some((subject) => isEntry(subject) && subject.imagePath !== null),
  );
  if (options.includesEntryImages && hasEntryImages) {
    return {
      description: 'leave out the pictures of entries',
      options: { ...options, includesEntryImages: false },
    };
  }
  const sectionIds = sections.map(({ id }) => id).filter((id) => id !== 'map');
  return sectionIds.length > 0 && sectionIds.length < sections.length
    ? { description: 'leave out the maps', options: { ...options, sectionIds } }
    : null;
}

/** Returns options that reduce what `limitName` measures, or null if only a tag can. */
export function suggestSmallerBook(
  sections: readonly BookSection[],
  options: BookOptions,
  limitName: BookLimitName,
): BookSuggestion | null {
  switch (limitName) {
    case 'entryCount':
      return suggestFewerSections(sections, options);
    case 'textLength':
      return suggestLessText(options);
    case 'documentBytes':
      return suggestLessText(options) ?? suggestFewerImages(sections, options);
    case 'entryImageCount':
    case 'imageBytes':
      return suggestFewerImages(sections, options);
  }
}
