import { TEST_TIME } from '../../dev/testing/builders';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../dev/testing/connectedWorld';
import { isWorldImagePath, listImagePaths, mapImagePaths } from './imagePaths';
import { moveToTrash } from './trash/moveToTrash';

const { hero, map } = CONNECTED_RECORDS;
const IMAGE_PATHS = [CONNECTED_WORLD.coverImagePath, hero.imagePath, map.imagePath];

describe.each([
  { state: 'live', world: CONNECTED_WORLD },
  { state: 'trashed', world: moveToTrash(CONNECTED_WORLD, [hero.id, map.id], TEST_TIME) },
])('the images of $state records', ({ world }) => {
  it('are returned by listImagePaths', () => {
    expect(listImagePaths(world)).toEqual(IMAGE_PATHS);
  });

  it('are replaced by mapImagePaths', () => {
    const mappedWorld = mapImagePaths(world, (imagePath) => `copy/${imagePath}`);

    expect(listImagePaths(mappedWorld)).toEqual(IMAGE_PATHS.map((path) => `copy/${path}`));
  });
});

describe('isWorldImagePath', () => {
  it('accepts a file in the directory of the world', () => {
    expect(isWorldImagePath('world-1', 'images/world-1/4f2a-9c.jpg')).toBe(true);
  });

  it.each([
    'images/world-2/a.jpg',
    'images/world-1/../world-2/a.jpg',
    'images/world-1/..',
    'images/world-1/%2e%2e%2fa.jpg',
    'images/world-1/',
    'file:///images/world-1/a.jpg',
  ])('rejects %s', (imagePath) => {
    expect(isWorldImagePath('world-1', imagePath)).toBe(false);
  });
});
