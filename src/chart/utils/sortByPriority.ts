import type { ChartGraph } from '../../domain/chart/chartGeometry';
import type { ChartPositions } from '../../domain/chart/chartPositions';
import { getDistance } from '../../domain/geometry';
import type { Relationship } from '../../domain/schemas/connectionSchemas';

/** Calls `getRank` once per value instead of once per comparison. */
function sortByRank<Value>(values: readonly Value[], getRank: (value: Value) => number): Value[] {
  return values
    .map((value) => ({ value, rank: getRank(value) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ value }) => value);
}

function getLength(relationship: Relationship, positions: ChartPositions): number {
  const source = positions.get(relationship.sourceCharacterId);
  const target = positions.get(relationship.targetCharacterId);
  return source && target ? getDistance(source, target) : 0;
}

/** Sorts first what a crowded scene keeps: the best connected nodes and the shortest edges. */
export function sortByPriority(
  { characters, relationships }: ChartGraph,
  positions: ChartPositions,
): ChartGraph {
  const degrees = new Map<string, number>();
  for (const { sourceCharacterId, targetCharacterId } of relationships) {
    degrees.set(sourceCharacterId, (degrees.get(sourceCharacterId) ?? 0) + 1);
    degrees.set(targetCharacterId, (degrees.get(targetCharacterId) ?? 0) + 1);
  }
  return {
    characters: sortByRank(characters, ({ id }) => -(degrees.get(id) ?? 0)),
    relationships: sortByRank(relationships, (relationship) => getLength(relationship, positions)),
  };
}
