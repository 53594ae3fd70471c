import { millisecondsInDay } from 'date-fns/constants';

import { buildWorld } from '../../../dev/testing/builders';
import { isBackupDue } from './isBackupDue';

const FOURTEEN_DAYS = 14 * millisecondsInDay;

describe('isBackupDue', () => {
  const world = buildWorld({ createdAt: 0, updatedAt: 200 });

  it('is true 14 days after the export of a world that has changed since', () => {
    expect(isBackupDue(world, 100, 100 + FOURTEEN_DAYS)).toBe(true);
  });

  it('is false until 14 days have passed', () => {
    expect(isBackupDue(world, 100, 99 + FOURTEEN_DAYS)).toBe(false);
  });

  it('is false for a world that is unchanged since its export', () => {
    expect(isBackupDue(world, 300, 300 + FOURTEEN_DAYS)).toBe(false);
  });

  it('counts from the creation of a world that was never exported', () => {
    expect(isBackupDue(world, undefined, FOURTEEN_DAYS)).toBe(true);
  });
});
