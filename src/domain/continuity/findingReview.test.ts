import { buildCharacter, buildEvent, createIdSequence } from '../../../dev/testing/builders';
import { buildEventLinkWorld } from '../../../dev/testing/twoEntryWorlds';
import { putEntries } from '../mutations/entryMutations';
import type { World } from '../schemas/worldSchemas';
import { findContinuityIssues } from './findContinuityIssues';
import { countFindingsToReview, markFindingIntended, markFindingToReview } from './findingReview';

const createId = createIdSequence();
const king = buildCharacter({ startYear: 88, endYear: 151 });
const treaty = buildEvent({ startYear: 153 });
const world = buildEventLinkWorld(treaty, king);

function markAllIntended(source: World): World {
  return findContinuityIssues(source).reduce(
    (updatedWorld, finding) => markFindingIntended(updatedWorld, finding, createId),
    source,
  );
}

describe('countFindingsToReview', () => {
  it('counts a new finding', () => {
    expect(countFindingsToReview(world)).toBe(1);
  });

  it('excludes an intended finding', () => {
    expect(countFindingsToReview(markAllIntended(world))).toBe(0);
  });

  it('counts a finding that is marked to review again', () => {
    const intendedWorld = markAllIntended(world);

    const updatedWorld = findContinuityIssues(world).reduce(markFindingToReview, intendedWorld);

    expect(countFindingsToReview(updatedWorld)).toBe(1);
  });

  it.each([
    ['the event', { ...treaty, startYear: 154 }],
    ['the death', { ...king, endYear: 150 }],
  ])('counts an intended finding after the year of %s changes', (_title, changedEntry) => {
    const updatedWorld = putEntries(markAllIntended(world), [changedEntry]);

    expect(countFindingsToReview(updatedWorld)).toBe(1);
  });

  it('excludes an intended finding after an unrelated year changes', () => {
    const updatedWorld = putEntries(markAllIntended(world), [{ ...king, startYear: 90 }]);

    expect(countFindingsToReview(updatedWorld)).toBe(0);
  });
});

describe('markFindingIntended', () => {
  it('stores one record for a finding that is marked twice', () => {
    expect(markAllIntended(markAllIntended(world)).intendedFindings).toHaveLength(1);
  });
});
