import { createIdSequence, TEST_TIME } from '../../dev/testing/builders';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../dev/testing/connectedWorld';
import { copyWorld } from './copyWorld';
import { assertWorldIntegrity } from './integrity/assertWorldIntegrity';
import { COLLECTION_NAMES } from './schemas/worldSchemas';
import { moveToTrash } from './trash/moveToTrash';

const { hero, rival, siege, map } = CONNECTED_RECORDS;
const createId = createIdSequence('copy');

describe('copyWorld', () => {
  it('keeps no id of the source', () => {
    const { world } = copyWorld(CONNECTED_WORLD, createId);

    expect(JSON.stringify(world)).not.toMatch(/record-|world-1/);
  });

  it('keeps the size of every collection', () => {
    const { world } = copyWorld(CONNECTED_WORLD, createId);

    expect(COLLECTION_NAMES.map((name) => world[name].length)).toEqual(
      COLLECTION_NAMES.map((name) => CONNECTED_WORLD[name].length),
    );
  });

  it('remaps every strong reference', () => {
    const { world } = copyWorld(CONNECTED_WORLD, createId);

    expect(() => assertWorldIntegrity(world)).not.toThrow();
  });

  it('remaps a mention', () => {
    const [heroCopy, rivalCopy] = copyWorld(CONNECTED_WORLD, createId).world.characters;

    expect(heroCopy?.mentions).toEqual([{ label: rival.name, entryId: rivalCopy?.id }]);
  });

  it('remaps an intended finding', () => {
    const { world } = copyWorld(CONNECTED_WORLD, createId);

    expect(world.intendedFindings[0]?.recordIds).toEqual([
      world.characters[0]?.id,
      world.events[0]?.id,
    ]);
  });

  it('omits the trash', () => {
    const source = moveToTrash(CONNECTED_WORLD, [hero.id], TEST_TIME);

    expect(copyWorld(source, createId).world.trashRecords).toEqual([]);
  });

  it('drops a mention of a deleted entry', () => {
    const source = moveToTrash(CONNECTED_WORLD, [rival.id], TEST_TIME);

    expect(copyWorld(source, createId).world.characters[0]?.mentions).toEqual([]);
  });

  it('drops an intended finding about a deleted entry', () => {
    const source = moveToTrash(CONNECTED_WORLD, [siege.id], TEST_TIME);

    expect(copyWorld(source, createId).world.intendedFindings).toEqual([]);
  });

  it('maps each image path to its path in the copy', () => {
    const { world, imagePathMapping } = copyWorld(CONNECTED_WORLD, createId);

    expect([...imagePathMapping]).toEqual([
      [CONNECTED_WORLD.coverImagePath, world.coverImagePath],
      [hero.imagePath, world.characters[0]?.imagePath],
      [map.imagePath, world.maps[0]?.imagePath],
    ]);
  });

  it('keeps the extension of a PNG image', () => {
    const { world } = copyWorld(CONNECTED_WORLD, createId);

    expect(world.characters[0]?.imagePath).toMatch(/^images\/copy-\d+\/copy-\d+\.png$/);
  });
});
