import type { ChartGraph } from '../../domain/chart/chartGeometry';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import { createTagMatcher } from '../../domain/tags/tagQueries';
import { getYearState, isConnectionInYear } from '../../domain/yearView/yearState';

export interface ChartFilter {
  year: number | null;
  tags: readonly string[];
  focusCharacterId: string | null;
}

export function hasEnd(relationship: Relationship, characterId: string | null): boolean {
  return (
    relationship.sourceCharacterId === characterId || relationship.targetCharacterId === characterId
  );
}

function selectDirectLinks(graph: ChartGraph, characterId: string): ChartGraph {
  const relationships = graph.relationships.filter((candidate) => hasEnd(candidate, characterId));
  const linkedIds = new Set([characterId]);
  for (const { sourceCharacterId, targetCharacterId } of relationships) {
    linkedIds.add(sourceCharacterId).add(targetCharacterId);
  }
  return { characters: graph.characters.filter(({ id }) => linkedIds.has(id)), relationships };
}

/** The focused character is exempt from `tags`, but not from `year`. */
export function filterChart(
  graph: ChartGraph,
  { year, tags, focusCharacterId }: ChartFilter,
): ChartGraph {
  if (year === null && tags.length === 0 && focusCharacterId === null) {
    return graph;
  }
  const matchesTags = createTagMatcher(tags);
  const characters = graph.characters.filter(
    (character) =>
      getYearState(character, year) !== 'future' &&
      (character.id === focusCharacterId || matchesTags(character)),
  );
  const characterIds = new Set(characters.map(({ id }) => id));
  const relationships = graph.relationships.filter(
    (relationship) =>
      characterIds.has(relationship.sourceCharacterId) &&
      characterIds.has(relationship.targetCharacterId) &&
      isConnectionInYear(relationship, year),
  );
  return focusCharacterId === null
    ? { characters, relationships }
    : selectDirectLinks({ characters, relationships }, focusCharacterId);
}
