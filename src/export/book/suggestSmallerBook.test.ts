import { buildCharacter, buildLocation, buildMap, buildWorld } from '../../../dev/testing/builders';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import type { Character } from '../../domain/schemas/entrySchemas';
import { BOOK_LIMITS, findExceededLimit } from './bookLimits';
import {
  DEFAULT_BOOK_OPTIONS,
  listAvailableSections,
  selectSections,
  type BookSection,
} from './bookPlan';
import { suggestSmallerBook } from './suggestSmallerBook';

function buildSections(characterCount: number, overrides: Partial<Character> = {}): BookSection[] {
  const characters = Array.from({ length: characterCount }, () => buildCharacter(overrides));
  return listAvailableSections(
    buildWorld({ characters, locations: [buildLocation()], maps: [buildMap()] }),
    [],
  );
}

describe.each([
  ['entryCount', buildSections(BOOK_LIMITS.entryCount)],
  ['textLength', buildSections(251, { notes: 'x'.repeat(MAX_NOTES_LENGTH) })],
  ['entryImageCount', buildSections(BOOK_LIMITS.entryImageCount + 1, { imagePath: 'a.jpg' })],
] as const)('a book that exceeds %s', (limitName, sections) => {
  it('is detected before the export starts', () => {
    expect(findExceededLimit(sections, DEFAULT_BOOK_OPTIONS)).toBe(limitName);
  });

  it('fits with the suggested options', () => {
    const suggestion = suggestSmallerBook(sections, DEFAULT_BOOK_OPTIONS, limitName);

    const options = suggestion?.options ?? DEFAULT_BOOK_OPTIONS;
    expect(findExceededLimit(selectSections(sections, options), options)).toBeNull();
  });
});

describe('suggestSmallerBook', () => {
  it('drops the maps when they alone exceed imageBytes', () => {
    const suggestion = suggestSmallerBook(buildSections(1), DEFAULT_BOOK_OPTIONS, 'imageBytes');

    expect(suggestion?.options.sectionIds).toEqual(['character', 'location', 'timeline']);
  });

  it('suggests nothing when no selected section fits', () => {
    const characterSections = buildSections(BOOK_LIMITS.entryCount + 1).slice(0, 1);

    const suggestion = suggestSmallerBook(characterSections, DEFAULT_BOOK_OPTIONS, 'entryCount');

    expect(suggestion).toBeNull();
  });
});
