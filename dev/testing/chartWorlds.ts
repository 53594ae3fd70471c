import { intersectsRect, type Rect } from '../../src/domain/geometry';
import { getPairKey } from '../../src/domain/integrity/collectionRules';
import type { Relationship } from '../../src/domain/schemas/connectionSchemas';
import type { World } from '../../src/domain/schemas/worldSchemas';
import { generateRelationshipFields } from '../generator/generateConnections';
import { createRandom } from '../generator/random';
import { buildCharacter, buildChartPosition, buildRelationship, buildWorld } from './builders';

const FIRST_NAMES = ['Maren', 'Corin', 'Ilya', 'Orla', 'Tam', 'Dessa', 'Pip', 'Sabe', 'Aldric'];

export const ADA = buildCharacter({ id: 'ada', name: 'Ada Reed' });
export const BRAM = buildCharacter({ id: 'bram', name: 'Bram Holt' });
export const CLEO = buildCharacter({ id: 'cleo', name: 'Cleo Marsh' });

/** Returns a world with `ADA` and `BRAM` side by side, and `CLEO` below them. */
export function buildTriangleWorld(overrides: Partial<World> = {}): World {
  return buildWorld({
    characters: [ADA, BRAM, CLEO],
    chartPositions: [
      buildChartPosition(ADA, 0, 0),
      buildChartPosition(BRAM, 240, 0),
      buildChartPosition(CLEO, 120, 220),
    ],
    ...overrides,
  });
}

/** Returns a world with seeded random relationships and no chart positions. */
export function buildRandomChartWorld(
  characterCount: number,
  relationshipCount: number,
  seed = 1,
): World {
  const random = createRandom(`chart/${seed}`);
  const characters = Array.from({ length: characterCount }, (_, index) =>
    buildCharacter({ name: `${random.pickValue(FIRST_NAMES)} ${index + 1}` }),
  );
  const relationshipsByPair = new Map<string, Relationship>();
  while (relationshipsByPair.size < relationshipCount) {
    const relationship = buildRelationship(
      random.pickValue(characters),
      random.pickValue(characters),
      generateRelationshipFields(random),
    );
    if (relationship.sourceCharacterId !== relationship.targetCharacterId) {
      relationshipsByPair.set(getPairKey(relationship), relationship);
    }
  }
  return buildWorld({ characters, relationships: [...relationshipsByPair.values()] });
}

/** Counts the pairs of `rects` that intersect. */
export function countOverlaps(rects: readonly Rect[]): number {
  return rects.flatMap((rect, index) =>
    rects.slice(index + 1).filter((otherRect) => intersectsRect(rect, otherRect)),
  ).length;
}
