import { parseYear, splitList } from './cellValues';

describe('parseYear', () => {
  it.each([
    ['120', 120],
    ['0', 0],
    ['-40', -40],
    ['−40', -40],
    ['120.0', 120],
    ['120 AE', 120],
    ['120ae', 120],
    ['AE 120', 120],
  ])('reads %s as %d', (text, expectedYear) => {
    expect(parseYear(text, 'AE')).toBe(expectedYear);
  });

  it.each([
    '7BF',
    'c. 1954',
    '4 October',
    '1954-10-04',
    '120-180',
    '1.120',
    '1.000',
    '1e3',
    'AE',
    'AE-120',
    '1000000',
  ])('does not read %s', (text) => {
    expect(parseYear(text, 'AE')).toBeNull();
  });

  it('does not read a label in a world without one', () => {
    expect(parseYear('120 AE', '')).toBeNull();
  });
});

describe('splitList', () => {
  it('splits at each kind of separator', () => {
    expect(splitList('a, b; c|d\ne、f')).toEqual(['a', 'b', 'c', 'd', 'e', 'f']);
  });

  it('omits placeholders', () => {
    expect(splitList('None, spy, n/a, -,')).toEqual(['spy']);
  });

  it.each(['Nobody', 'No One', 'Nan', 'TBD'])(
    'keeps "%s", which can be a name or a tag',
    (text) => {
      expect(splitList(text)).toEqual([text]);
    },
  );
});
