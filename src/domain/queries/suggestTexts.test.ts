import { buildCharacter, buildCustomField, buildWorld } from '../../../dev/testing/builders';
import { countTexts } from '../countTexts';
import { suggestFieldLabels, suggestTexts } from './suggestTexts';

describe('suggestFieldLabels', () => {
  const characters = ['Fears', 'Wants', 'Wants'].map((label) =>
    buildCharacter({ customFields: [buildCustomField({ label })] }),
  );
  const world = buildWorld({ characters });

  it('puts the most used label first', () => {
    expect(suggestFieldLabels(world, 'character', [])).toEqual(['Wants', 'Fears']);
  });

  it('omits a used label, ignoring case', () => {
    expect(suggestFieldLabels(world, 'character', ['wants '])).toEqual(['Fears']);
  });

  it('omits the labels of other types', () => {
    expect(suggestFieldLabels(world, 'item', [])).toEqual([]);
  });
});

describe('suggestTexts', () => {
  it('matches the query without its diacritics', () => {
    expect(suggestTexts(countTexts(['Émigré', 'royal']), [], 'emi')).toEqual(['Émigré']);
  });

  it('returns at most six suggestions', () => {
    expect(suggestTexts(countTexts([...'abcdefgh']), [])).toEqual([...'abcdef']);
  });
});
