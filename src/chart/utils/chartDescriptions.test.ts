import { buildRelationship } from '../../../dev/testing/builders';
import { ADA, BRAM } from '../../../dev/testing/chartWorlds';
import { describeNode, describeRelationship, getEmptyFilterMessage } from './chartDescriptions';

describe('describeNode', () => {
  const character = { ...ADA, startYear: -82, endYear: -20, alive: false };

  it.each([
    [null, 'Ada Reed'],
    [-82, 'Ada Reed, aged 0'],
    [-20, 'Ada Reed, aged 62'],
    [-19, 'Ada Reed, died −20'],
  ])('describes the character in year %s as "%s"', (year, expected) => {
    expect(describeNode(character, year)).toBe(expected);
  });
});

describe('describeRelationship', () => {
  it('gives every field of a dated, directed relationship', () => {
    const relationship = buildRelationship(ADA, BRAM, {
      label: 'owes',
      directed: true,
      fromYear: 153,
    });

    expect(describeRelationship(relationship, ADA, BRAM)).toBe(
      'owes, Ada Reed to Bram Holt, from 153, Grey',
    );
  });
});

describe('getEmptyFilterMessage', () => {
  const emptyGraph = { characters: [], relationships: [] };

  it('explains that the focused character is unborn', () => {
    expect(getEmptyFilterMessage(emptyGraph, 'Ada', '80 AE')).toMatch(
      'Ada isn’t born yet in 80 AE',
    );
  });

  it('explains that the focused character has no relationship', () => {
    expect(getEmptyFilterMessage({ ...emptyGraph, characters: [ADA] }, 'Ada', null)).toMatch(
      'No relationships',
    );
  });

  it('returns null for an unfocused chart with a character', () => {
    expect(getEmptyFilterMessage({ ...emptyGraph, characters: [ADA] }, null, '80 AE')).toBeNull();
  });
});
