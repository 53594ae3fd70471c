import { TEST_TIME } from '../../../dev/testing/builders';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../../dev/testing/connectedWorld';
import { sortRecords } from '../../../dev/testing/storageFixtures';
import { RuleViolationError } from '../errors';
import { putEntries } from '../mutations/entryMutations';
import { getEntry } from '../queries/entryQueries';
import type { World } from '../schemas/worldSchemas';
import { moveToTrash } from './moveToTrash';
import { restoreFromTrash } from './restoreFromTrash';

const { hero, rival, guild, sword, map, region, city } = CONNECTED_RECORDS;

function deleteInOrder(world: World, ...subjects: { id: string }[]): World {
  return subjects.reduce<World>((result, { id }) => moveToTrash(result, [id], TEST_TIME), world);
}

describe('restoreFromTrash', () => {
  it.each(Object.entries(CONNECTED_RECORDS))('reverses the deletion of %s', (_, subject) => {
    const world = deleteInOrder(CONNECTED_WORLD, subject);

    const restoredWorld = restoreFromTrash(world, subject.id);

    expect(sortRecords(restoredWorld)).toEqual(sortRecords(CONNECTED_WORLD));
  });

  describe.each([
    { connection: 'relationship', first: hero, second: rival },
    { connection: 'membership', first: hero, second: guild },
    { connection: 'link', first: hero, second: sword },
    { connection: 'pin', first: hero, second: map },
    { connection: 'locationId', first: city, second: region },
    { connection: 'mapId', first: region, second: map },
  ])('with both ends of a $connection deleted', ({ first, second }) => {
    it.each([
      { order: 'deletion order', subjectIds: [first.id, second.id] },
      { order: 'reverse order', subjectIds: [second.id, first.id] },
    ])('restores the whole world in $order', ({ subjectIds }) => {
      const world = deleteInOrder(CONNECTED_WORLD, first, second);

      const restoredWorld = subjectIds.reduce(restoreFromTrash, world);

      expect(sortRecords(restoredWorld)).toEqual(sortRecords(CONNECTED_WORLD));
    });
  });

  it('omits a connection whose other end is still deleted', () => {
    const world = deleteInOrder(CONNECTED_WORLD, hero, rival);

    const restoredWorld = restoreFromTrash(world, hero.id);

    expect(restoredWorld.relationships).toEqual([]);
  });

  it('keeps a locationId that was set after the deletion', () => {
    const world = putEntries(deleteInOrder(CONNECTED_WORLD, city), [
      { ...hero, locationId: region.id },
    ]);

    const restoredWorld = restoreFromTrash(world, city.id);

    expect(getEntry(restoredWorld, 'character', hero.id).locationId).toBe(region.id);
  });

  it('returns an entry to the last of its deleted locations', () => {
    const movedWorld = putEntries(deleteInOrder(CONNECTED_WORLD, city), [
      { ...hero, locationId: region.id },
    ]);
    const world = deleteInOrder(movedWorld, region);

    const restoredWorld = [city.id, region.id].reduce(restoreFromTrash, world);

    expect(getEntry(restoredWorld, 'character', hero.id).locationId).toBe(region.id);
  });

  it('omits the parent that would create a location cycle', () => {
    const district = { ...city, id: 'district', locationId: city.id };
    const worldWithoutCity = deleteInOrder(putEntries(CONNECTED_WORLD, [district]), city);
    const world = putEntries(worldWithoutCity, [{ ...region, locationId: district.id }]);

    const restoredWorld = restoreFromTrash(world, city.id);

    expect(restoredWorld.locations.filter(({ locationId }) => locationId === null)).toHaveLength(1);
  });

  it('rejects a subject that is not in the trash', () => {
    expect(() => restoreFromTrash(CONNECTED_WORLD, hero.id)).toThrow(RuleViolationError);
  });
});
