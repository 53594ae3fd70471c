import { getEntryPeriod } from '../entryYears';
import { memoizeByCollections } from '../memoizeByCollections';
import { getEntry } from '../queries/entryQueries';
import type { Membership, Relationship } from '../schemas/connectionSchemas';
import type { Character, Item, Organisation, WorldEvent } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { getConnectionPeriod, isConnectionDated } from '../years';
import { findDisjointConflict, listBoundConflicts, type YearConflict } from './yearConflicts';

/** A `year` of the record `source` that lies outside the period of the entry `subject`. */
export type ContinuityFinding = YearConflict &
  (
    | { ruleId: 'event'; source: WorldEvent; subject: Character | Organisation | Item }
    | {
        ruleId: 'membership';
        source: Membership;
        subject: Character | Organisation;
        member: Character;
        organisation: Organisation;
      }
    | { ruleId: 'relationship'; source: Relationship; subject: Character; partner: Character }
  );

/** Each entry linked to an event must exist in at least one year of that event. */
function findEventIssues(world: World): ContinuityFinding[] {
  const findings: ContinuityFinding[] = [];
  for (const link of world.links) {
    if (link.fromType === 'event') {
      const source = getEntry(world, 'event', link.fromId);
      const subject = getEntry(world, link.toType, link.toId);
      const conflict = findDisjointConflict(getEntryPeriod(source), getEntryPeriod(subject));
      if (conflict) {
        findings.push({ ruleId: 'event', source, subject, ...conflict });
      }
    }
  }
  return findings;
}

/** A membership must lie within the period of the organisation and the life of the member. */
function findMembershipIssues(world: World): ContinuityFinding[] {
  const findings: ContinuityFinding[] = [];
  for (const source of world.memberships.filter(isConnectionDated)) {
    const organisation = getEntry(world, 'organisation', source.organisationId);
    const member = getEntry(world, 'character', source.characterId);
    for (const subject of [organisation, member]) {
      for (const conflict of listBoundConflicts(getConnectionPeriod(source), subject)) {
        findings.push({ ruleId: 'membership', source, subject, member, organisation, ...conflict });
      }
    }
  }
  return findings;
}

/** A relationship must lie within the lives of both characters. */
function findRelationshipIssues(world: World): ContinuityFinding[] {
  const findings: ContinuityFinding[] = [];
  for (const source of world.relationships.filter(isConnectionDated)) {
    const first = getEntry(world, 'character', source.sourceCharacterId);
    const second = getEntry(world, 'character', source.targetCharacterId);
    for (const subject of [first, second]) {
      const partner = subject === first ? second : first;
      for (const conflict of listBoundConflicts(getConnectionPeriod(source), subject)) {
        findings.push({ ruleId: 'relationship', source, subject, partner, ...conflict });
      }
    }
  }
  return findings;
}

const RULES = [
  memoizeByCollections(
    ['links', 'events', 'characters', 'organisations', 'items'],
    findEventIssues,
  ),
  memoizeByCollections(['memberships', 'organisations', 'characters'], findMembershipIssues),
  memoizeByCollections(['relationships', 'characters'], findRelationshipIssues),
];

/** Returns every contradiction between years, including those that are marked as intended. */
export function findContinuityIssues(world: World): ContinuityFinding[] {
  return RULES.flatMap((findIssues) => findIssues(world));
}
