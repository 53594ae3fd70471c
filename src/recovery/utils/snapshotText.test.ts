import { createRestoredName, formatSnapshotTime } from './snapshotText';

describe('formatSnapshotTime', () => {
  const now = new Date(2027, 0, 15, 0, 30).getTime();

  it.each([
    { date: new Date(2027, 0, 15, 0, 5), expected: 'Today, 00:05' },
    { date: new Date(2027, 0, 14, 23, 55), expected: 'Yesterday, 23:55' },
    { date: new Date(2027, 0, 13, 9, 30), expected: '13 Jan 2027, 09:30' },
  ])('returns $expected', ({ date, expected }) => {
    expect(formatSnapshotTime(date.getTime(), now)).toBe(expected);
  });
});

describe('createRestoredName', () => {
  it('shortens the longest name by whole code points', () => {
    expect(createRestoredName('𠮷'.repeat(100))).toBe(`${'𠮷'.repeat(89)} (restored)`);
  });
});
