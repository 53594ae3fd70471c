import type { ConnectionGroup } from '../../domain/queries/connectionGroups';
import { getEntryConnections } from '../../domain/queries/entryConnections';
import type { Entry, EntryType } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import { formatCount, formatNumber } from '../../domain/text';

const MAX_LISTED_NAME_COUNT = 5;

/** The connections of one kind that are removed with an entry. */
export interface Removal {
  kind: EntryType | 'relationship' | 'pin';
  title: string;
  names: string;
}

function formatNames(records: readonly { name: string }[]): string {
  const names = [...new Set(records)].map((record) => record.name);
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listedNames} and ${formatNumber(otherCount)} more` : listedNames;
}

function getGroupTitle({ kind, type, connections }: ConnectionGroup): string {
  switch (kind) {
    case 'membership':
      return formatCount(connections.length, 'membership');
    case 'link':
      return formatCount(connections.length, `${type} link`);
    case 'containment':
      return `${formatCount(connections.length, type)} kept, but no longer here`;
  }
}

export function listRemovals(world: World, subject: Entry): Removal[] {
  const { groups, relationships, pins } = getEntryConnections(world, subject);
  const removals: Removal[] = [
    {
      kind: 'relationship',
      title: formatCount(relationships.length, 'relationship'),
      names: formatNames(relationships.map(({ entry }) => entry)),
    },
    ...groups.map((group) => ({
      kind: group.type,
      title: getGroupTitle(group),
      names: formatNames(group.connections.map(({ entry }) => entry)),
    })),
    {
      kind: 'pin',
      title: formatCount(pins.length, 'map pin'),
      names: formatNames(pins.map(({ map }) => map)),
    },
  ];
  return removals.filter((removal) => removal.names !== '');
}
