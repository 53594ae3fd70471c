import { listRelationships } from '../../src/domain/queries/connectionQueries';
import { listEntries } from '../../src/domain/queries/entryQueries';
import { parseWorldDocument, toWorldDocument } from '../../src/domain/worldDocument';
import { generateWorld } from './generateWorld';

describe('generateWorld', () => {
  const world = generateWorld({ entryCount: 500, seed: 1 });

  it('returns a world that validation leaves unchanged', () => {
    expect(parseWorldDocument(toWorldDocument(world))).toEqual(world);
  });

  it('returns entryCount entries', () => {
    expect(listEntries(world)).toHaveLength(500);
  });

  it('adds three connections per entry', () => {
    expect([...world.relationships, ...world.memberships, ...world.links]).toHaveLength(1_500);
  });

  it('makes the first character a hub', () => {
    expect(listRelationships(world, world.characters[0]!.id).length).toBeGreaterThan(100);
  });

  it('returns an equal world for the same seed', () => {
    expect(generateWorld({ entryCount: 500, seed: 1 })).toEqual(world);
  });

  it('returns other entries for another seed', () => {
    const otherWorld = generateWorld({ entryCount: 500, seed: 2 });

    expect(otherWorld.characters[0]?.name).not.toBe(world.characters[0]?.name);
  });
});
