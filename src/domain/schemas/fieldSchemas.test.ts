import { nameSchema, notesSchema, yearTextSchema } from './fieldSchemas';

describe('yearTextSchema', () => {
  it.each([
    ['-300', -300],
    ['−300', -300],
    ['– 300', -300],
    [' 1,200 ', 1200],
    ['1\u00A0200', 1200],
    ['１２０', 120],
    ['+5', 5],
    ['0', 0],
    ['-0', 0],
    ['999999', 999_999],
    ['-999,999', -999_999],
  ])('parses %j as %d', (text, expectedYear) => {
    expect(yearTextSchema.parse(text)).toBe(expectedYear);
  });

  it('parses blank text as null', () => {
    expect(yearTextSchema.parse('  ')).toBeNull();
  });

  it.each(['12.5', '1e3', '1,2', '1.200', '0x10', '-', '120 AE', '1954¹'])(
    'rejects the format of %j',
    (text) => {
      const result = yearTextSchema.safeParse(text);

      expect(result.error?.issues[0]?.message).toBe('Enter a whole year, such as 120 or −300');
    },
  );

  it.each(['1000000', '-1000000', '9'.repeat(400)])('rejects out-of-range year %#', (text) => {
    const result = yearTextSchema.safeParse(text);

    expect(result.error?.issues[0]?.message).toBe('Use a year from −999,999 to 999,999');
  });
});

describe('nameSchema', () => {
  it.each(['我', '𠮷田', 'Иван', 'ليلى', '🐉', 'x'.repeat(100)])('keeps %s unchanged', (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  });

  it('trims before it checks the length', () => {
    expect(nameSchema.parse(` ${'x'.repeat(100)} `)).toHaveLength(100);
  });

  it('counts a surrogate pair as one character', () => {
    expect(nameSchema.safeParse('𠮷'.repeat(100)).success).toBe(true);
  });

  it('rejects 101 characters', () => {
    expect(nameSchema.safeParse('𠮷'.repeat(101)).success).toBe(false);
  });

  it('rejects a name of only whitespace', () => {
    expect(nameSchema.safeParse(' \u3000').success).toBe(false);
  });
});

describe('notesSchema', () => {
  it('keeps surrounding whitespace', () => {
    expect(notesSchema.parse('  indented\n')).toBe('  indented\n');
  });

  it('names the limit in its error', () => {
    const result = notesSchema.safeParse('x'.repeat(20_001));

    expect(result.error?.issues[0]?.message).toBe('Use at most 20,000 characters');
  });
});
