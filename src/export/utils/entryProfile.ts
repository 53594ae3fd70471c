import { CATEGORY_LABELS, getCategoryLabel, LOCATION_LABELS } from '../../domain/entryTypes';
import {
  getEntryConnections,
  type RelationshipConnection,
} from '../../domain/queries/entryConnections';
import { getEntry, listCustomFields } from '../../domain/queries/entryQueries';
import { findMap } from '../../domain/queries/mapQueries';
import type { Entry } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import { joinDetails } from '../../domain/text';
import { formatPeriod, getConnectionPeriod } from '../../domain/years';
import type { Subject } from './subjects';

export interface Reference {
  target: Subject;
  /** Precedes the name of `target`, for example "mentor of →". */
  prefix?: string;
  /** Follows the name of `target`, for example "Warden · 139 – 180". */
  detail?: string;
  /** The note of a pin. */
  note?: string;
}

interface ReferenceGroup {
  title: string;
  references: Reference[];
}

/** Returns for example "Guild · Mapmakers", "Guild" or "Organisation". */
export function describeCategory(entry: Entry): string {
  const hasBoth = 'category' in entry && entry.category !== 'other' && entry.categoryText !== '';
  return hasBoth
    ? joinDetails([CATEGORY_LABELS[entry.category], entry.categoryText])
    : getCategoryLabel(entry);
}

/** Returns the aliases, custom fields and tags of `entry`. A custom field can have a blank value. */
export function listTextFields(entry: Entry): { label: string; value: string }[] {
  const { aliases, tags } = entry;
  return [
    ...(aliases.length > 0 ? [{ label: 'Also called', value: aliases.join(', ') }] : []),
    ...listCustomFields(entry),
    ...(tags.length > 0 ? [{ label: 'Tags', value: tags.join(', ') }] : []),
  ];
}

/** A directed relationship reads from its source to its target at both of its ends. */
function describeRelationship(
  subject: Entry,
  { relationship, entry: target }: RelationshipConnection,
): Reference {
  const { label, directed, sourceCharacterId } = relationship;
  const period = formatPeriod(getConnectionPeriod(relationship));
  if (!directed) {
    return { target, detail: joinDetails([label, period]) };
  }
  const arrow = `${label} →`.trim();
  return sourceCharacterId === subject.id
    ? { target, prefix: arrow, detail: period }
    : { target, detail: joinDetails([`${arrow} ${subject.name}`, period]) };
}

/** Returns every connection of `entry` to another entry or a map, with no empty group. */
export function listReferenceGroups(world: World, entry: Entry): ReferenceGroup[] {
  const { groups, relationships, pins } = getEntryConnections(world, entry);
  const location = entry.locationId !== null && getEntry(world, 'location', entry.locationId);
  const ownMap = entry.type === 'location' && entry.mapId !== null && findMap(world, entry.mapId);
  return [
    { title: LOCATION_LABELS[entry.type], references: location ? [{ target: location }] : [] },
    {
      title: 'Relationships',
      references: relationships.map((connection) => describeRelationship(entry, connection)),
    },
    ...groups.map(({ title, connections }) => ({
      title,
      references: connections.map(({ entry: target, detail }) => ({ target, detail })),
    })),
    { title: 'Map', references: ownMap ? [{ target: ownMap }] : [] },
    {
      title: 'Pinned on',
      references: pins.map(({ map, pin }) => ({ target: map, note: pin.note })),
    },
  ].filter(({ references }) => references.length > 0);
}
