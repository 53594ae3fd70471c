import { createEntry } from '../../src/domain/entryTypes';
import type { MutationContext } from '../../src/domain/mutations/mutation';
import { createWorld } from '../../src/domain/mutations/worldMutations';
import { DEFAULT_RELATIONSHIP_COLOR } from '../../src/domain/relationshipColors';
import type {
  ChartPosition,
  Link,
  Membership,
  Relationship,
} from '../../src/domain/schemas/connectionSchemas';
import type {
  Character,
  CustomField,
  EntryByType,
  EntryType,
  Item,
  Organisation,
  WorldEvent,
  WorldLocation,
} from '../../src/domain/schemas/entrySchemas';
import type { Era } from '../../src/domain/schemas/historySchemas';
import type { Pin, WorldMap } from '../../src/domain/schemas/mapSchemas';
import type { World } from '../../src/domain/schemas/worldSchemas';

export const TEST_WORLD_ID = 'world-1';
export const TEST_TIME = Date.UTC(2027, 0, 15, 12);

export function createIdSequence(prefix = 'id'): () => string {
  let idCount = 0;
  return () => `${prefix}-${(idCount += 1)}`;
}

const createRecordId = createIdSequence('record');

function createIdentity(): { id: string; worldId: string } {
  return { id: createRecordId(), worldId: TEST_WORLD_ID };
}

export function buildMutationContext(now = TEST_TIME): MutationContext {
  return { now, createId: createRecordId };
}

export function buildWorld(overrides: Partial<World> = {}): World {
  return {
    ...createWorld('Test World', { now: TEST_TIME, createId: () => TEST_WORLD_ID }),
    ...overrides,
  };
}

function buildEntry<Type extends EntryType>(type: Type, name: string): EntryByType[Type] {
  return createEntry(type, { ...createIdentity(), name, updatedAt: TEST_TIME });
}

export function buildCharacter(overrides: Partial<Character> = {}): Character {
  return { ...buildEntry('character', 'Maren Voss'), ...overrides };
}

export function buildOrganisation(overrides: Partial<Organisation> = {}): Organisation {
  return { ...buildEntry('organisation', 'Lantern Guild'), ...overrides };
}

export function buildItem(overrides: Partial<Item> = {}): Item {
  return { ...buildEntry('item', 'Cinder Edge'), ...overrides };
}

export function buildEvent(overrides: Partial<WorldEvent> = {}): WorldEvent {
  return { ...buildEntry('event', 'Siege of Highmere'), ...overrides };
}

export function buildLocation(overrides: Partial<WorldLocation> = {}): WorldLocation {
  return { ...buildEntry('location', 'Saltgate'), ...overrides };
}

export function buildCustomField(overrides: Partial<CustomField> = {}): CustomField {
  return { id: createRecordId(), label: 'Eye colour', value: 'Green', order: 0, ...overrides };
}

export function buildMembership(
  organisation: Organisation,
  character: Character,
  overrides: Partial<Membership> = {},
): Membership {
  return {
    ...createIdentity(),
    organisationId: organisation.id,
    characterId: character.id,
    role: '',
    fromYear: null,
    toYear: null,
    ...overrides,
  };
}

export function buildLink(
  source: Item | WorldEvent,
  target: Character | Organisation | Item,
): Link {
  return {
    ...createIdentity(),
    fromType: source.type,
    fromId: source.id,
    toType: target.type,
    toId: target.id,
  };
}

export function buildRelationship(
  source: Character,
  target: Character,
  overrides: Partial<Relationship> = {},
): Relationship {
  return {
    ...createIdentity(),
    sourceCharacterId: source.id,
    targetCharacterId: target.id,
    label: 'rivals',
    color: DEFAULT_RELATIONSHIP_COLOR,
    directed: false,
    fromYear: null,
    toYear: null,
    updatedAt: TEST_TIME,
    ...overrides,
  };
}

export function buildChartPosition(character: Character, x = 0, y = 0): ChartPosition {
  return { worldId: TEST_WORLD_ID, characterId: character.id, x, y };
}

export function buildMap(overrides: Partial<WorldMap> = {}): WorldMap {
  return {
    ...createIdentity(),
    name: 'The Reach',
    imagePath: `images/${TEST_WORLD_ID}/map.jpg`,
    width: 2400,
    height: 3200,
    ...overrides,
  };
}

export function buildPin(
  map: WorldMap,
  entry: Character | WorldEvent | WorldLocation,
  overrides: Partial<Pin> = {},
): Pin {
  return {
    id: createRecordId(),
    mapId: map.id,
    entityType: entry.type,
    entityId: entry.id,
    x: 0.5,
    y: 0.5,
    note: '',
    ...overrides,
  };
}

export function buildEra(overrides: Partial<Era> = {}): Era {
  return { ...createIdentity(), name: 'Age of Lanterns', startYear: 100, ...overrides };
}
