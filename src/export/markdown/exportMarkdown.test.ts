import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { cancelWhen } from '../../../dev/testing/cancelWhen';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../../dev/testing/connectedWorld';
import { createServicesWithImageFiles, exportVault } from '../../../dev/testing/exportFixtures';
import { TaskCancelledError } from '../../domain/longTask';
import { moveToTrash } from '../../domain/trash/moveToTrash';
import { exportMarkdown } from './exportMarkdown';

const REQUEST = { world: CONNECTED_WORLD, includesImages: true };

describe('exportMarkdown', () => {
  it('writes a directory for each type, with a file for each entry', async () => {
    const vault = await exportVault(CONNECTED_WORLD);

    expect(Object.keys(vault)).toEqual([
      'Test World.md',
      'Timeline.md',
      'Characters/Corin Hale.md',
      'Characters/Maren Voss.md',
      'Organisations/Lantern Guild.md',
      'Items/Cinder Edge.md',
      'Events/Siege of Highmere.md',
      'Locations/Saltgate.md',
      'Locations/The Reach.md',
      'Maps/The Reach (2).md',
      'Images/Maren Voss.png',
      'Images/The Reach (2).jpg',
      'Images/Test World.jpg',
    ]);
  });

  it('leaves no trace of an entry in the trash', async () => {
    const world = moveToTrash(CONNECTED_WORLD, [CONNECTED_RECORDS.hero.id], 0);

    const vault = await exportVault(world);

    expect(JSON.stringify(vault)).not.toMatch(/Maren|\.png/);
  });

  it('embeds no image whose file is missing', async () => {
    const vault = await exportVault(CONNECTED_WORLD, createFakeServices());

    expect(JSON.stringify(vault)).not.toContain('Images/');
  });

  it('counts the images whose file is missing', async () => {
    const { missingImageCount } = await exportMarkdown(createFakeServices(), REQUEST);

    expect(missingImageCount).toBe(3);
  });

  it('removes the partial archive when it is cancelled', async () => {
    const services = createServicesWithImageFiles(CONNECTED_WORLD);
    const control = cancelWhen(() => services.cacheFiles.listPaths().length > 0);

    const result = exportMarkdown(services, REQUEST, control);

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(services.cacheFiles.listPaths()).toEqual([]);
  });
});
