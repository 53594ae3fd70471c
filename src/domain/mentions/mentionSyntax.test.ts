import { findMentionSpans } from './mentionSyntax';

describe('findMentionSpans', () => {
  it('returns the trimmed label with the indexes of its brackets', () => {
    expect(findMentionSpans('Met [[ Ren ]].')).toEqual([{ start: 4, end: 13, label: 'Ren' }]);
  });

  it.each(['[[]]', '[[  ]]', '[[Ren', '[Ren]', '[[Ren\nVale]]', `[[${'a'.repeat(151)}]]`])(
    'ignores %j',
    (notes) => {
      expect(findMentionSpans(notes)).toEqual([]);
    },
  );
});
