import { groupBy } from '../groupBy';
import { MIN_YEAR } from '../limits';
import type { Link, Relationship } from '../schemas/connectionSchemas';
import type { WorldLocation } from '../schemas/entrySchemas';
import type { CollectionName, RecordByCollection } from '../schemas/worldSchemas';
import { toMatchKey } from '../text';
import { doPeriodsOverlap, getConnectionPeriod } from '../years';

type CharacterPair = Pick<Relationship, 'sourceCharacterId' | 'targetCharacterId'>;

/** Returns a key that is equal for relationships with the same unordered pair. */
export function getPairKey({ sourceCharacterId, targetCharacterId }: CharacterPair): string {
  return sourceCharacterId < targetCharacterId
    ? `${sourceCharacterId}\n${targetCharacterId}`
    : `${targetCharacterId}\n${sourceCharacterId}`;
}

/** Returns a key that is equal for relationships with the same unordered pair and label. */
export function getRelationshipKey(relationship: CharacterPair & { label: string }): string {
  return `${getPairKey(relationship)}\n${toMatchKey(relationship.label)}`;
}

export function getLinkKey({ fromId, toId }: Pick<Link, 'fromId' | 'toId'>): string {
  return `${fromId}\n${toId}`;
}

function hasDuplicates(keys: readonly (string | number)[]): boolean {
  return new Set(keys).size < keys.length;
}

function hasOverlappingPeriods(relationships: readonly Relationship[]): boolean {
  const periods = relationships
    .map(getConnectionPeriod)
    .sort((first, second) => (first.startYear ?? MIN_YEAR) - (second.startYear ?? MIN_YEAR));
  return periods.some((period, index) => {
    const nextPeriod = periods[index + 1];
    return nextPeriod !== undefined && doPeriodsOverlap(period, nextPeriod);
  });
}

function hasRepeatedRelationship(relationships: readonly Relationship[]): boolean {
  const groups = [...groupBy(relationships, getRelationshipKey).values()];
  return groups.some((group) => group.length > 1 && hasOverlappingPeriods(group));
}

/** A location is in or under a cycle exactly when it is unreachable from the top level. */
function hasLocationCycle(locations: readonly WorldLocation[]): boolean {
  const childrenByParentId = groupBy(locations, (location) => location.locationId);
  const reachableLocations = new Set(childrenByParentId.get(null));
  for (const location of reachableLocations) {
    childrenByParentId.get(location.id)?.forEach((child) => reachableLocations.add(child));
  }
  return reachableLocations.size < locations.length;
}

const COLLECTION_RULES: {
  [Name in CollectionName]?: {
    isViolated: (records: readonly RecordByCollection[Name][]) => boolean;
    /** Records with different scope ids never conflict. Without it, a collection is one scope. */
    getScopeId?: (record: RecordByCollection[Name]) => string;
    message: string;
  };
} = {
  links: {
    isViolated: (links) => hasDuplicates(links.map(getLinkKey)),
    getScopeId: (link) => link.fromId,
    message: 'These two entries are already linked',
  },
  relationships: {
    isViolated: hasRepeatedRelationship,
    getScopeId: ({ sourceCharacterId, targetCharacterId }) =>
      sourceCharacterId < targetCharacterId ? sourceCharacterId : targetCharacterId,
    message:
      'These two already have this relationship. Use another label, or years that don’t overlap.',
  },
  chartPositions: {
    isViolated: (positions) => hasDuplicates(positions.map((position) => position.characterId)),
    message: 'A character can be on the chart only once',
  },
  locations: {
    isViolated: hasLocationCycle,
    message: 'A location can’t be inside itself or inside one of its own places',
  },
  eras: {
    isViolated: (eras) => hasDuplicates(eras.map((era) => era.startYear)),
    message: 'Another era already starts in this year',
  },
};

/** Returns the user's message for the rule that `records` violate as a whole, or null. */
export function findCollectionViolation<Name extends CollectionName>(
  collectionName: Name,
  records: readonly RecordByCollection[Name][],
): string | null {
  const rule = COLLECTION_RULES[collectionName];
  return rule?.isViolated(records) ? rule.message : null;
}

/** Divides `records` into groups that `findCollectionViolation` can check separately. */
export function groupByRuleScope<Name extends CollectionName>(
  collectionName: Name,
  records: readonly RecordByCollection[Name][],
): (readonly RecordByCollection[Name][])[] {
  const getScopeId = COLLECTION_RULES[collectionName]?.getScopeId;
  return getScopeId ? [...groupBy(records, getScopeId).values()] : [records];
}

/** Returns the `records` that share a scope with one of `changedRecords`. */
export function filterByRuleScope<Name extends CollectionName>(
  collectionName: Name,
  records: readonly RecordByCollection[Name][],
  changedRecords: readonly RecordByCollection[Name][],
): readonly RecordByCollection[Name][] {
  const getScopeId = COLLECTION_RULES[collectionName]?.getScopeId;
  if (!getScopeId) {
    return records;
  }
  const scopeIds = new Set(changedRecords.map(getScopeId));
  return records.filter((record) => scopeIds.has(getScopeId(record)));
}
