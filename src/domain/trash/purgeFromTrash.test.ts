import { millisecondsInDay } from 'date-fns/constants';

import { TEST_TIME } from '../../../dev/testing/builders';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../../dev/testing/connectedWorld';
import { moveToTrash } from './moveToTrash';
import { getRemainingDayCount, purgeExpiredTrash, purgeFromTrash } from './purgeFromTrash';

const { hero, rival } = CONNECTED_RECORDS;
const EXPIRY_TIME = TEST_TIME + 30 * millisecondsInDay;

describe('purgeFromTrash', () => {
  it('removes the subject with its connections', () => {
    const world = moveToTrash(CONNECTED_WORLD, [hero.id], TEST_TIME);

    expect(purgeFromTrash(world, [hero.id]).trashRecords).toEqual([]);
  });

  it('keeps a deleted entry that the subject was connected to', () => {
    const world = moveToTrash(CONNECTED_WORLD, [hero.id, rival.id], TEST_TIME);

    expect(purgeFromTrash(world, [hero.id]).trashRecords).toEqual([
      { kind: 'entry', record: rival, deletedAt: TEST_TIME },
    ]);
  });
});

describe('purgeExpiredTrash', () => {
  const world = moveToTrash(CONNECTED_WORLD, [hero.id], TEST_TIME);

  it('returns the same world at exactly 30 days', () => {
    expect(purgeExpiredTrash(world, EXPIRY_TIME)).toBe(world);
  });

  it('removes a subject after 30 days', () => {
    expect(purgeExpiredTrash(world, EXPIRY_TIME + 1).trashRecords).toEqual([]);
  });
});

describe('getRemainingDayCount', () => {
  it.each([
    { moment: 'before the deletion', now: TEST_TIME - 1, expected: 30 },
    { moment: 'one day later', now: TEST_TIME + millisecondsInDay, expected: 29 },
    { moment: 'just before expiry', now: EXPIRY_TIME - 1, expected: 1 },
    { moment: 'after expiry', now: EXPIRY_TIME + 2 * millisecondsInDay, expected: 0 },
  ])('returns $expected $moment', ({ now, expected }) => {
    const subject = { kind: 'entry', record: hero, deletedAt: TEST_TIME } as const;

    expect(getRemainingDayCount(subject, now)).toBe(expected);
  });
});
