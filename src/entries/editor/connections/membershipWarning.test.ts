import { findMembershipWarning } from './membershipWarning';

const ORGANISATION_PERIOD = { startYear: 100, endYear: 300 };

describe('findMembershipWarning', () => {
  it.each([
    { startYear: 100, endYear: 300 },
    { startYear: null, endYear: null },
  ])('accepts %j', (membership) => {
    expect(findMembershipWarning(membership, ORGANISATION_PERIOD)).toBeNull();
  });

  it.each([
    [99, { startYear: 99, endYear: 200 }],
    [301, { startYear: null, endYear: 301 }],
  ])('names the year %d', (year, membership) => {
    expect(findMembershipWarning(membership, ORGANISATION_PERIOD)).toBe(
      `${year} is outside the organisation’s years (100 – 300)`,
    );
  });
});
