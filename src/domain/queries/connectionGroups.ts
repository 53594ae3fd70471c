import { ENTRY_TYPE_DEFINITIONS, ENTRY_TYPES } from '../entryTypes';
import { formatAge, formatEntryYears, getAgeInYear, getEntryPeriod } from '../entryYears';
import { groupBy } from '../groupBy';
import { compareByName } from '../nameOrder';
import type { Character, Entry, EntryType, WorldEvent } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { joinDetails } from '../text';
import { compareMarkers } from '../timeline/markerOrder';
import { compareByFromYear, formatPeriod, getConnectionPeriod } from '../years';
import { getYearState } from '../yearView/yearState';
import { listIncomingLinks, listMemberships, listOutgoingLinks } from './connectionQueries';
import { getEntry } from './entryQueries';
import { listEntriesAtLocation } from './locationQueries';

export interface Connection {
  key: string;
  /** The entry at the other end. */
  entry: Entry;
  /** For example "Warden · 139 – 180", "150 · aged 30", or "". */
  detail: string;
}

export interface ConnectionGroup {
  kind: 'membership' | 'link' | 'containment';
  title: string;
  type: EntryType;
  connections: Connection[];
}

function getEventYear(event: WorldEvent): number | null {
  return event.startYear ?? event.endYear;
}

/** Events are in timeline order, and other entries are in name order. */
function compareConnections({ entry: first }: Connection, { entry: second }: Connection): number {
  if (first.type === 'event' && second.type === 'event') {
    return compareMarkers(
      { entry: first, year: getEventYear(first), boundary: 'start', connection: null },
      { entry: second, year: getEventYear(second), boundary: 'start', connection: null },
    );
  }
  return compareByName(first, second);
}

function groupByType(
  connections: readonly Connection[],
  types: readonly EntryType[],
): Pick<ConnectionGroup, 'type' | 'connections'>[] {
  const connectionsByType = groupBy(connections, ({ entry }) => entry.type);
  return types.map((type) => ({
    type,
    connections: connectionsByType.get(type)?.sort(compareConnections) ?? [],
  }));
}

function getMembershipGroup(world: World, subject: Entry): ConnectionGroup {
  const isOrganisation = subject.type === 'organisation';
  const type = isOrganisation ? 'character' : 'organisation';
  const connections = listMemberships(world, subject.id)
    .sort(compareByFromYear)
    .map((membership) => ({
      key: membership.id,
      entry: getEntry(world, type, membership[`${type}Id`]),
      detail: joinDetails([membership.role, formatPeriod(getConnectionPeriod(membership))]),
    }))
    .sort(compareConnections);
  const title = isOrganisation ? 'Members' : 'Organisations';
  return { kind: 'membership', title, type, connections };
}

function formatAgeAtEvent(character: Character, event: WorldEvent): string {
  const { startYear, endYear } = getEntryPeriod(event);
  if (getYearState(character, startYear) === 'past') {
    return 'already dead';
  }
  if (getYearState(character, endYear) === 'future') {
    return 'not yet born';
  }
  return formatAge(getAgeInYear(character, getEventYear(event)));
}

function describeLink(subject: Entry, other: Entry): string {
  if (other.type === 'event') {
    const age = subject.type === 'character' ? formatAgeAtEvent(subject, other) : '';
    return joinDetails([formatEntryYears(other), age]);
  }
  return subject.type === 'event' && other.type === 'character'
    ? formatAgeAtEvent(other, subject)
    : '';
}

function createConnections(subject: Entry, entries: readonly Entry[]): Connection[] {
  return entries.map((entry) => ({ key: entry.id, entry, detail: describeLink(subject, entry) }));
}

function listLinkGroups(world: World, subject: Entry): ConnectionGroup[] {
  const linkedEntries = [
    ...listOutgoingLinks(world, subject.id).map((link) => getEntry(world, link.toType, link.toId)),
    ...listIncomingLinks(world, subject.id).map((link) =>
      getEntry(world, link.fromType, link.fromId),
    ),
  ];
  return groupByType(createConnections(subject, linkedEntries), ENTRY_TYPES).map((group) => ({
    ...group,
    kind: 'link',
    title: ENTRY_TYPE_DEFINITIONS[group.type].pluralLabel,
  }));
}

function listContainmentGroups(world: World, subject: Entry): ConnectionGroup[] {
  const connections = createConnections(subject, listEntriesAtLocation(world, subject.id));
  const otherTypes = ENTRY_TYPES.filter((type) => type !== 'location');
  return groupByType(connections, ['location', ...otherTypes]).map((group) => ({
    ...group,
    kind: 'containment',
    title:
      group.type === 'location'
        ? 'Places inside'
        : `${ENTRY_TYPE_DEFINITIONS[group.type].pluralLabel} here`,
  }));
}

/** Returns the memberships, links, reverse links and contents of `subject`, with no empty group. */
export function listConnectionGroups(world: World, subject: Entry): ConnectionGroup[] {
  return [
    getMembershipGroup(world, subject),
    ...listLinkGroups(world, subject),
    ...listContainmentGroups(world, subject),
  ].filter((group) => group.connections.length > 0);
}
