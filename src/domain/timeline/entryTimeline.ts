import { formatAge, getAgeInYear } from '../entryYears';
import {
  listIncomingLinks,
  listMemberships,
  listRelationships,
} from '../queries/connectionQueries';
import { getEntry } from '../queries/entryQueries';
import type { Membership, Relationship } from '../schemas/connectionSchemas';
import type { Character, Organisation } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { joinDetails } from '../text';
import { compareByFromYear, getConnectionPeriod, isConnectionDated } from '../years';
import { describeMarker, type MarkerText } from './describeMarker';
import { compareByYear, compareMarkers } from './markerOrder';
import { createMarkers, listEntryMarkers, type TimelineMarker } from './markers';

/** An entry that has a timeline of its own. */
export type TimelineSubject = Character | Organisation;

/** Returns the entry that `connection` joins to the entry `entryId`. */
function getConnectedEntry(
  world: World,
  connection: Membership | Relationship,
  entryId: string,
): Character | Organisation {
  if ('organisationId' in connection) {
    return connection.characterId === entryId
      ? getEntry(world, 'organisation', connection.organisationId)
      : getEntry(world, 'character', connection.characterId);
  }
  const { sourceCharacterId, targetCharacterId } = connection;
  const otherId = sourceCharacterId === entryId ? targetCharacterId : sourceCharacterId;
  return getEntry(world, 'character', otherId);
}

function listConnectedMarkers(world: World, subjectId: string): TimelineMarker[] {
  const datedRelationships = listRelationships(world, subjectId).filter(isConnectionDated);
  // In a year in which one connection replaces another, this order puts the ending one first.
  const connectionMarkers = [...listMemberships(world, subjectId), ...datedRelationships]
    .sort(compareByFromYear)
    .flatMap((connection) =>
      createMarkers(
        getConnectedEntry(world, connection, subjectId),
        getConnectionPeriod(connection),
        connection,
      ),
    );
  const eventMarkers = listIncomingLinks(world, subjectId)
    .filter((link) => link.fromType === 'event')
    .flatMap((link) => listEntryMarkers(getEntry(world, 'event', link.fromId)));
  return [...connectionMarkers, ...eventMarkers].sort(compareMarkers);
}

/**
 * Returns the markers of `subject` and of its memberships, dated relationships and linked events.
 * Its own start is the first marker of that year, and its own end is the last.
 */
export function listSubjectMarkers(world: World, subject: TimelineSubject): TimelineMarker[] {
  const ownMarkers = listEntryMarkers(subject).filter((marker) => marker.year !== null);
  return [
    ...ownMarkers.filter((marker) => marker.boundary === 'start'),
    ...listConnectedMarkers(world, subject.id),
    ...ownMarkers.filter((marker) => marker.boundary === 'end'),
  ].sort(compareByYear);
}

function describeMembership({ boundary, year }: TimelineMarker, { role }: Membership): MarkerText {
  if (year === null) {
    return { label: 'Member', detail: role };
  }
  return { label: boundary === 'start' ? 'Joined' : 'Left', detail: role };
}

function describeRelationship(
  { entry, boundary }: TimelineMarker,
  relationship: Relationship,
  subject: TimelineSubject,
): MarkerText {
  const label = relationship.label === '' ? 'Relationship' : relationship.label;
  const target = relationship.targetCharacterId === subject.id ? subject : entry;
  return {
    label: relationship.directed ? `${label} → ${target.name}` : label,
    detail: boundary === 'start' ? 'begins' : 'ends',
  };
}

function describeConnectedMarker(marker: TimelineMarker, subject: TimelineSubject): MarkerText {
  const { connection } = marker;
  if (connection === null) {
    return describeMarker(marker);
  }
  return 'organisationId' in connection
    ? describeMembership(marker, connection)
    : describeRelationship(marker, connection, subject);
}

/** Describes a result of `listSubjectMarkers`, with the age of a character `subject`. */
export function describeSubjectMarker(
  marker: TimelineMarker,
  subject: TimelineSubject,
): MarkerText {
  if (marker.entry.id === subject.id) {
    return describeMarker(marker);
  }
  const { label, detail } = describeConnectedMarker(marker, subject);
  const age = subject.type === 'character' ? getAgeInYear(subject, marker.year) : null;
  return { label, detail: joinDetails([detail, formatAge(age)]) };
}
