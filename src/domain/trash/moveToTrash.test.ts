import { TEST_TIME } from '../../../dev/testing/builders';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../../dev/testing/connectedWorld';
import { getEntry } from '../queries/entryQueries';
import { moveToTrash } from './moveToTrash';
import { listTrashSubjects } from './trashRecords';

const { hero, rival, map, region, city } = CONNECTED_RECORDS;

describe('moveToTrash', () => {
  it('removes only the deleted entry from its collection', () => {
    const world = moveToTrash(CONNECTED_WORLD, [hero.id], TEST_TIME);

    expect(world.characters).toEqual([rival]);
  });

  it.each(['memberships', 'links', 'relationships', 'chartPositions', 'pins'] as const)(
    'removes the %s of a deleted character',
    (collectionName) => {
      const world = moveToTrash(CONNECTED_WORLD, [hero.id], TEST_TIME);

      expect(world[collectionName]).toEqual([]);
    },
  );

  it('keeps the children of a deleted location', () => {
    const world = moveToTrash(CONNECTED_WORLD, [region.id], TEST_TIME);

    expect(world.locations).toEqual([{ ...city, locationId: null }]);
  });

  it('removes the pins of a deleted map', () => {
    const world = moveToTrash(CONNECTED_WORLD, [map.id], TEST_TIME);

    expect(world.pins).toEqual([]);
  });

  it('clears the mapId of a location whose map is deleted', () => {
    const world = moveToTrash(CONNECTED_WORLD, [map.id], TEST_TIME);

    expect(getEntry(world, 'location', region.id).mapId).toBeNull();
  });

  it('returns the same world for an entry that is already deleted', () => {
    const world = moveToTrash(CONNECTED_WORLD, [hero.id], TEST_TIME);

    expect(moveToTrash(world, [hero.id], TEST_TIME + 1)).toBe(world);
  });

  it('lists the most recently deleted subject first', () => {
    const earlierWorld = moveToTrash(CONNECTED_WORLD, [hero.id], TEST_TIME);

    const world = moveToTrash(earlierWorld, [map.id], TEST_TIME + 1);

    expect(listTrashSubjects(world).map(({ record }) => record.id)).toEqual([map.id, hero.id]);
  });
});
