import * as fc from 'fast-check';

import { findMentionSpans } from '../mentions/mentionSyntax';
import { joinTextRuns } from './entryNotes';
import { createPlainSpan, flattenBlocks, type NoteBlock } from './noteTree';
import { parseNotes } from './parseNotes';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 2_000 };
const MARKUP_FRAGMENTS = [
  ...['\n', '\n\n', '\r\n', ' ', '    ', '\t', '> ', '- ', '7. ', '# ', '---', '===', '```'],
  ...['*', '**', '_', '`', '\\', '|', '[', ']', '(', ')', ': ', '!', '<b>', '<!--', '&amp;'],
  ...['a', 'word', '太', '[x] ', '[[Ren]]', '[[Ren (2)]]', 'https://a.b/'],
];
const arbitraryNotes = fc.string({
  unit: fc.constantFrom(...MARKUP_FRAGMENTS),
  maxLength: 40,
  size: 'max',
});

function buildParagraph(text: string): NoteBlock {
  return { kind: 'paragraph', spans: [createPlainSpan(text)] };
}

function keepAlphanumerics(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, '');
}

describe('parseNotes', () => {
  it('parses a heading', () => {
    expect(parseNotes('## Early life')).toEqual([
      { kind: 'heading', level: 2, spans: [createPlainSpan('Early life')] },
    ]);
  });

  it.each([
    ['**text**', true, false],
    ['*text*', false, true],
    ['_text_', false, true],
    ['***text***', true, true],
  ])('parses the emphasis of %s', (notes, isBold, isItalic) => {
    expect(parseNotes(notes)).toMatchObject([{ spans: [{ text: 'text', isBold, isItalic }] }]);
  });

  it('parses emphasis around Japanese brackets inside a sentence', () => {
    expect(parseNotes('彼女は**「剣聖」**と呼ばれた')).toMatchObject([
      { spans: [{ text: '彼女は' }, { text: '「剣聖」', isBold: true }, { text: 'と呼ばれた' }] },
    ]);
  });

  it('parses a nested list', () => {
    const innerList = { kind: 'list', items: [{ marker: '•', blocks: [buildParagraph('Sails')] }] };

    expect(parseNotes('- Ship\n  - Sails')).toEqual([
      { kind: 'list', items: [{ marker: '•', blocks: [buildParagraph('Ship'), innerList] }] },
    ]);
  });

  it('keeps the typed numbers of an ordered list', () => {
    expect(parseNotes('120. Born\n180. Died')).toMatchObject([
      { items: [{ marker: '120.' }, { marker: '180.' }] },
    ]);
  });

  it('parses a quote', () => {
    expect(parseNotes('> Never')).toEqual([{ kind: 'quote', blocks: [buildParagraph('Never')] }]);
  });

  it('reads dashes under a line as a scene break', () => {
    expect(parseNotes('The end\n---')).toEqual([buildParagraph('The end'), { kind: 'rule' }]);
  });

  it('ignores emphasis marks inside a mention', () => {
    expect(parseNotes('*[[M*A*S*H]]*')).toMatchObject([
      { spans: [{ text: 'M*A*S*H', isItalic: true, isMention: true }] },
    ]);
  });

  it.each([
    ['a single line break', 'One\nTwo'],
    ['HTML', '<script>alert(1)</script> <b>bold</b> &amp; <!-- secret -->'],
    ['a URL', 'https://example.com/_wiki_/page'],
    ['a Markdown link', '[site](https://example.com) ![image](a.png)'],
    ['a link definition', '[Secret]: traitor'],
    ['backticks', 'Ka`tal and Ra`mon'],
    ['backslashes', String.raw`\\server\notes`],
    ['an underscore inside a word', 'snake_case_name'],
  ])('keeps %s as plain text', (_description, notes) => {
    expect(parseNotes(notes)).toEqual([buildParagraph(notes)]);
  });

  it.each([
    ['5,000 nested quotes', `${'> '.repeat(5_000)}end`],
    ['5,000 nested lists', `${'- '.repeat(5_000)}end`],
    ['1,000 nested emphases', '*a '.repeat(1_000) + 'b* '.repeat(1_000)],
    ['6,000 unclosed emphases', '*a '.repeat(6_000)],
    ['20,000 brackets', '['.repeat(20_000)],
    ['5,000 list items', '- a\n'.repeat(5_000)],
  ])('shows %s as plain text', (_description, notes) => {
    expect(parseNotes(notes)).toEqual([buildParagraph(notes)]);
  });

  it('keeps every alphanumeric character of any notes in order', () => {
    const property = fc.property(arbitraryNotes, (notes) => {
      const text = joinTextRuns(flattenBlocks(parseNotes(notes)));

      expect(keepAlphanumerics(text)).toBe(keepAlphanumerics(notes));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('finds the same mentions as findMentionSpans in any notes', () => {
    const property = fc.property(arbitraryNotes, (notes) => {
      const spans = flattenBlocks(parseNotes(notes)).filter((span) => span.isMention);

      expect(spans.map((span) => span.text)).toEqual(
        findMentionSpans(notes).map((span) => span.label),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
