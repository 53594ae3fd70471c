import { memoizeByReference } from '../memoize';
import { putRecords, removeRecords } from '../mutations/recordMutations';
import { compareByName } from '../nameOrder';
import type { IntendedFinding } from '../schemas/historySchemas';
import type { World } from '../schemas/worldSchemas';
import { compareText } from '../text';
import { findContinuityIssues, type ContinuityFinding } from './findContinuityIssues';
import { haveSameYears } from './haveSameYears';

export type FindingStatus = 'toReview' | 'intended';

type FindingIdentity = Pick<IntendedFinding, 'ruleId' | 'recordIds' | 'years'>;

function getFindingIdentity(finding: ContinuityFinding): FindingIdentity {
  return {
    ruleId: finding.ruleId,
    recordIds: [finding.source.id, finding.subject.id],
    years: [finding.year, finding.boundaryYear],
  };
}

function getIdentityKey({ ruleId, recordIds, years }: FindingIdentity): string {
  return JSON.stringify([ruleId, recordIds, years]);
}

/** Returns a key that is unique in a world, and that changes with either year of `finding`. */
export const getFindingKey = memoizeByReference((finding: ContinuityFinding): string =>
  getIdentityKey(getFindingIdentity(finding)),
);

export const groupFindingsByStatus = memoizeByReference(
  (world: World): Record<FindingStatus, readonly ContinuityFinding[]> => {
    const intendedKeys = new Set(world.intendedFindings.map(getIdentityKey));
    // The id check comes first, so that most findings never need a key.
    const intendedIds = new Set(world.intendedFindings.flatMap(({ recordIds }) => recordIds));
    const groups: Record<FindingStatus, ContinuityFinding[]> = { toReview: [], intended: [] };
    for (const finding of findContinuityIssues(world)) {
      const isIntended =
        intendedIds.has(finding.source.id) && intendedKeys.has(getFindingKey(finding));
      groups[isIntended ? 'intended' : 'toReview'].push(finding);
    }
    return groups;
  },
);

let lastCount: { world: World; count: number } | null = null;

/** Most saves change only text, and then the previous count is reused without running a rule. */
export function countFindingsToReview(world: World): number {
  const count =
    lastCount?.world.intendedFindings === world.intendedFindings &&
    haveSameYears(lastCount.world, world)
      ? lastCount.count
      : groupFindingsByStatus(world).toReview.length;
  lastCount = { world, count };
  return count;
}

/** Returns a copy of `findings` in chronological order. */
export function sortFindings(findings: readonly ContinuityFinding[]): ContinuityFinding[] {
  return [...findings].sort(
    (first, second) =>
      first.year - second.year ||
      compareByName(first.subject, second.subject) ||
      compareText(first.source.id, second.source.id),
  );
}

export function markFindingToReview(world: World, finding: ContinuityFinding): World {
  const key = getFindingKey(finding);
  return removeRecords(world, 'intendedFindings', (record) => getIdentityKey(record) === key);
}

export function markFindingIntended(
  world: World,
  finding: ContinuityFinding,
  createId: () => string,
): World {
  return putRecords(markFindingToReview(world, finding), 'intendedFindings', [
    { id: createId(), worldId: world.id, ...getFindingIdentity(finding) },
  ]);
}
