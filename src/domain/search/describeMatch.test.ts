import { buildCharacter, buildCustomField, buildWorld } from '../../../dev/testing/builders';
import type { TextSegment } from '../excerpts';
import type { Character } from '../schemas/entrySchemas';
import { describeMatch } from './describeMatch';

function markHighlights(segments: TextSegment[]): string {
  return segments.map(({ text, isHighlighted }) => (isHighlighted ? `<${text}>` : text)).join('');
}

function getExcerpt(fields: Partial<Character>, query: string): string {
  return markHighlights(describeMatch(buildWorld(), buildCharacter(fields), query).excerpt);
}

describe('describeMatch', () => {
  it.each([
    ['Lady Éowyn', 'eowyn', 'Lady <Éowyn>'],
    ['Rene\u0301 Vale', 'rene', '<Rene\u0301> Vale'],
    ['Großstraße Nord', 'nord', 'Großstraße <Nord>'],
    ['𠮷田ガイ', 'がい', '𠮷田<ガイ>'],
    ['Maren Voss', 'voss mar', '<Mar>en <Voss>'],
  ])('highlights the original characters of "%s" for "%s"', (name, query, expectedText) => {
    const description = describeMatch(buildWorld(), buildCharacter({ name }), query);

    expect(markHighlights(description.name)).toBe(expectedText);
  });

  it('shows the summary for a match in the name', () => {
    expect(getExcerpt({ summary: 'A mapmaker', notes: 'Maren lies' }, 'maren')).toBe('A mapmaker');
  });

  it('labels a match in an alias', () => {
    expect(getExcerpt({ aliases: ['The Inkhand'] }, 'ink')).toBe('Also called: The <Ink>hand');
  });

  it('shows the value of a custom field whose label matches', () => {
    const customFields = [buildCustomField({ label: 'Eye colour', value: 'Green' })];

    expect(getExcerpt({ customFields }, 'maren eye')).toBe('<Eye> colour: Green');
  });

  it('starts an excerpt of long notes a few words before the match', () => {
    const notes = `${'Filler. '.repeat(200)}At the stroke of midnight every **lantern** went out.`;

    expect(getExcerpt({ notes }, 'lantern')).toBe('…of midnight every <lantern> went out.');
  });

  it('cuts text without spaces between code points', () => {
    const notes = `${'𠮷'.repeat(50)}は太郎は${'𠮷'.repeat(200)}`;

    expect(getExcerpt({ notes }, '太郎')).toMatch(/^…𠮷+は<太郎>は𠮷+…$/u);
  });
});
