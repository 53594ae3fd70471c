import type { ChartGraph } from '../../domain/chart/chartGeometry';
import { groupBy } from '../../domain/groupBy';
import { memoizeByReference } from '../../domain/memoize';
import { compareByName } from '../../domain/nameOrder';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import type { Character } from '../../domain/schemas/entrySchemas';
import { splitQuery } from '../../domain/search/searchKeys';
import { foldText } from '../../domain/text';

export interface RelationshipRowData {
  relationship: Relationship;
  source: Character;
  target: Character;
}

/** Returns the relationships ordered by the name of the source, then of the target. */
export function listRelationshipRows({
  characters,
  relationships,
}: ChartGraph): RelationshipRowData[] {
  const charactersById = new Map(characters.map((character) => [character.id, character]));
  const relationshipsBySourceId = groupBy(relationships, (record) => record.sourceCharacterId);
  return [...characters].sort(compareByName).flatMap((source) =>
    (relationshipsBySourceId.get(source.id) ?? [])
      .flatMap((relationship): RelationshipRowData[] => {
        const target = charactersById.get(relationship.targetCharacterId);
        return target ? [{ relationship, source, target }] : [];
      })
      .sort((first, second) => compareByName(first.target, second.target)),
  );
}

const getSearchKey = memoizeByReference(({ relationship, source, target }: RelationshipRowData) =>
  foldText(`${source.name} ${relationship.label} ${target.name}`),
);

/** Returns the `rows` whose names and label contain every word of `query`. */
export function searchRelationshipRows(
  rows: readonly RelationshipRowData[],
  query: string,
): RelationshipRowData[] {
  const words = splitQuery(query);
  return rows.filter((row) => words.every((word) => getSearchKey(row).includes(word)));
}
