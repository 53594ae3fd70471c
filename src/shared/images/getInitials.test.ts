import { getInitials } from './getInitials';

describe('getInitials', () => {
  it.each([
    ['dessa thorn of the Meres', 'DT'],
    ['𠮷田 花子', '𠮷'],
    ['“Old” Tom', 'OT'],
    ['E\u0301owyn', 'E\u0301'],
    ['🧙🏽‍♀️', '🧙🏽‍♀️'],
    ['???', ''],
  ])('abbreviates %s to %j', (name, expectedInitials) => {
    expect(getInitials(name, 2)).toBe(expectedInitials);
  });
});
