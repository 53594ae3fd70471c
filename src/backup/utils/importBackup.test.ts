import { strToU8, unzipSync, zipSync } from 'fflate/browser';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  BACKUP_IMAGES,
  BACKUP_WORLD,
  exportArchive,
  exportWithEditedData,
  exportWithMembers,
  getDeviceState,
  importArchive,
  MAP_PATH,
  PORTRAIT_MEMBER_NAME,
  PORTRAIT_PATH,
  readDataText,
} from '../../../dev/testing/backupFixtures';
import { createIdSequence } from '../../../dev/testing/builders';
import { createPngImage } from '../../../dev/testing/createPngImage';
import { copyWorld } from '../../domain/copyWorld';
import { listImagePaths } from '../../domain/imagePaths';
import type { World } from '../../domain/schemas/worldSchemas';
import { createWorldRepository } from '../../storage/worldRepository';

function normalizeIds(world: World): World {
  return copyWorld(world, createIdSequence()).world;
}

async function getStateAfterImport(archive: Uint8Array): Promise<object> {
  const services = createFakeServices();
  await importArchive(archive, services);
  return getDeviceState(services);
}

async function exportWithRenamedMembers(rename: (name: string) => string): Promise<Uint8Array> {
  const members = Object.entries(unzipSync(await exportArchive()));
  return zipSync(Object.fromEntries(members.map(([name, bytes]) => [rename(name), bytes])));
}

const REPACKED_ARCHIVES: Record<string, () => Promise<Uint8Array>> = {
  'a top-level directory': () => exportWithRenamedMembers((name) => `Моя папка/${name}`),
  'a leading ./': () => exportWithRenamedMembers((name) => `./${name}`),
  'backslash separators': () =>
    exportWithRenamedMembers((name) => `backup/${name}`.replaceAll('/', '\\')),
  '__MACOSX members': () => exportWithMembers({ '__MACOSX/._data.json': strToU8('metadata') }),
  'directory members': () => exportWithMembers({ 'images/': new Uint8Array() }),
  'stored members': async () => zipSync(unzipSync(await exportArchive()), { level: 0 }),
  'deflated members': async () => zipSync(unzipSync(await exportArchive()), { level: 9 }),
  'a byte order mark': () => exportWithEditedData((text) => `\uFEFF${text}`),
  'CRLF line ends': () => exportWithEditedData((text) => text.replaceAll('\n', '\r\n')),
  indentation: () => exportWithEditedData((text) => JSON.stringify(JSON.parse(text), null, 4)),
};

describe('importBackup', () => {
  it('restores every record of the exported world', async () => {
    const { world } = await importArchive(await exportArchive());

    expect(normalizeIds(world)).toEqual(normalizeIds(BACKUP_WORLD));
  });

  it('restores byte-identical images', async () => {
    const services = createFakeServices();

    const { world } = await importArchive(await exportArchive(), services);

    const images = listImagePaths(world).map(services.documentFiles.readBytes);
    expect(images).toEqual([BACKUP_IMAGES[PORTRAIT_PATH], BACKUP_IMAGES[MAP_PATH]]);
  });

  it('keeps no id of the exported world', async () => {
    const { world } = await importArchive(await exportArchive());

    expect(JSON.stringify(world)).not.toMatch(/world-1|record-\d/);
  });

  it('makes two imports of one file independent', async () => {
    const services = createFakeServices();
    const first = await importArchive(await exportArchive(), services);
    const second = await importArchive(await exportArchive(), services);
    const repository = createWorldRepository(services);

    await repository.deleteWorld(first.world.id);

    expect(await repository.loadWorld(second.world.id)).toEqual({
      status: 'loaded',
      world: second.world,
    });
    expect(services.documentFiles.listPaths()).toEqual(
      expect.arrayContaining(listImagePaths(second.world)),
    );
  });

  it.each(Object.entries(REPACKED_ARCHIVES))(
    'imports identically with %s',
    async (_description, createArchive) => {
      const expectedState = await getStateAfterImport(await exportArchive());

      const state = await getStateAfterImport(await createArchive());

      expect(state).toEqual(expectedState);
    },
  );

  it('counts an image that the archive lacks', async () => {
    const archive = await exportWithMembers({ [PORTRAIT_MEMBER_NAME]: null });

    expect(await importArchive(archive)).toMatchObject({ missingImageCount: 1 });
  });

  it('never uses a member name as a file path', async () => {
    const memberName = '../../outside.png';
    const text = readDataText(await exportArchive()).replace(PORTRAIT_MEMBER_NAME, memberName);
    const archive = await exportWithMembers({
      'data.json': strToU8(text),
      [memberName]: createPngImage(),
    });
    const services = createFakeServices();

    const { missingImageCount } = await importArchive(archive, services);

    expect(missingImageCount).toBe(0);
    expect(services.documentFiles.listPaths().join()).not.toContain('outside');
  });

  it('leaves no temporary copy of the archive', async () => {
    const services = createFakeServices();

    await importArchive(await exportArchive(), services);

    expect([...services.cacheFiles.listPaths(), ...services.temporaryFiles.listPaths()]).toEqual(
      [],
    );
  });
});
