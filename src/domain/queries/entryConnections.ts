import { compareByName } from '../nameOrder';
import type { Relationship } from '../schemas/connectionSchemas';
import type { Entry } from '../schemas/entrySchemas';
import type { Pin, WorldMap } from '../schemas/mapSchemas';
import type { World } from '../schemas/worldSchemas';
import { shortenNames } from '../shortenNames';
import { compareText, joinDetails } from '../text';
import { compareByFromYear, formatPeriod, getConnectionPeriod } from '../years';
import { listConnectionGroups, type Connection, type ConnectionGroup } from './connectionGroups';
import { listRelationships } from './connectionQueries';
import { getEntry } from './entryQueries';
import { findMap, listEntryPins } from './mapQueries';

export interface RelationshipConnection extends Connection {
  relationship: Relationship;
}

interface PinConnection {
  pin: Pin;
  map: WorldMap;
}

interface EntryConnections {
  groups: ConnectionGroup[];
  relationships: RelationshipConnection[];
  pins: PinConnection[];
}

function resolveRelationship(
  world: World,
  subject: Entry,
  relationship: Relationship,
): RelationshipConnection {
  const { sourceCharacterId, targetCharacterId, directed } = relationship;
  const source = getEntry(world, 'character', sourceCharacterId);
  const target = getEntry(world, 'character', targetCharacterId);
  return {
    key: relationship.id,
    relationship,
    entry: source.id === subject.id ? target : source,
    detail: joinDetails([
      directed ? shortenNames(source.name, target.name).join(' → ') : 'Both ways',
      formatPeriod(getConnectionPeriod(relationship)),
    ]),
  };
}

function compareRelationships(
  first: RelationshipConnection,
  second: RelationshipConnection,
): number {
  return (
    compareByName(first.entry, second.entry) ||
    compareByFromYear(first.relationship, second.relationship) ||
    compareText(first.relationship.label, second.relationship.label)
  );
}

function listPinConnections(world: World, subject: Entry): PinConnection[] {
  return listEntryPins(world, subject.id)
    .flatMap((pin) => {
      const map = findMap(world, pin.mapId);
      return map ? { pin, map } : [];
    })
    .sort(
      (first, second) =>
        compareByName(first.map, second.map) || compareText(first.pin.note, second.pin.note),
    );
}

/** Resolves and orders the connections of `subject`, in time that depends only on their number. */
export function getEntryConnections(world: World, subject: Entry): EntryConnections {
  return {
    groups: listConnectionGroups(world, subject),
    relationships: listRelationships(world, subject.id)
      .map((relationship) => resolveRelationship(world, subject, relationship))
      .sort(compareRelationships),
    pins: listPinConnections(world, subject),
  };
}
