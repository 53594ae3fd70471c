import { unzipSync } from 'fflate/browser';
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { withDiskServices } from '../../../dev/fakes/withDiskServices';
import {
  BACKUP_WORLD,
  createServicesWithImages,
  exportArchive,
  importArchive,
  PORTRAIT_PATH,
  readDataText,
} from '../../../dev/testing/backupFixtures';
import { buildCharacter, buildWorld, TEST_TIME } from '../../../dev/testing/builders';
import { cancelWhen } from '../../../dev/testing/cancelWhen';
import { createPngImage } from '../../../dev/testing/createPngImage';
import { TaskCancelledError } from '../../domain/longTask';
import { moveToTrash } from '../../domain/trash/moveToTrash';
import { withHandle } from '../../storage/archive/withHandle';
import { describeExportFailure } from './describeBackupFailure';
import { exportBackup } from './exportBackup';

describe('exportBackup', () => {
  it('writes data.json beside an images directory', async () => {
    const archive = await exportArchive();

    expect(Object.keys(unzipSync(archive))).toEqual([
      'data.json',
      'images/portrait.png',
      'images/map.png',
    ]);
  });

  it('makes image paths relative to the archive', async () => {
    const archive = await exportArchive();

    expect(JSON.parse(readDataText(archive)).maps[0].imagePath).toBe('images/map.png');
  });

  it('writes an archive that passes unzip -t', async () => {
    const archive = await exportArchive();

    const output = await withDiskServices(async ({ cacheFiles }) => {
      await withHandle(cacheFiles.openForWriting('backup.zip'), (file) => file.write(archive));
      return execFileSync('unzip', ['-t', fileURLToPath(cacheFiles.getUri('backup.zip'))]);
    });

    expect(output.toString()).toContain('No errors detected');
  });

  it('leaves out the trash', async () => {
    const character = buildCharacter({ name: 'Deleted Duke', imagePath: PORTRAIT_PATH });
    const world = moveToTrash(buildWorld({ characters: [character] }), [character.id], TEST_TIME);

    const archive = await exportArchive(world);

    expect(readDataText(archive)).not.toContain('Deleted Duke');
    expect(Object.keys(unzipSync(archive))).toEqual(['data.json']);
  });

  it('counts an image whose file is missing', async () => {
    const services = createServicesWithImages();
    await services.documentFiles.remove(PORTRAIT_PATH);

    const { missingImageCount } = await exportBackup(services, BACKUP_WORLD);

    expect(missingImageCount).toBe(1);
  });

  it('is not blocked by image files that cannot be opened', async () => {
    const services = createServicesWithImages();
    services.documentFiles.openForReading = () => Promise.reject(new Error('EIO'));

    const { missingImageCount } = await exportBackup(services, BACKUP_WORLD);

    expect(missingImageCount).toBe(2);
  });

  it.each([
    ['empty', new Uint8Array()],
    ['too wide', createPngImage({ width: 4097, height: 1 })],
  ])('stays importable when a stored image is %s', async (_description, bytes) => {
    const services = createServicesWithImages();
    services.documentFiles.writeBytes(PORTRAIT_PATH, bytes);

    const archive = await exportArchive(BACKUP_WORLD, services);

    expect(await importArchive(archive)).toMatchObject({ missingImageCount: 1 });
  });

  it('refuses images that exceed the archive limit', async () => {
    const services = createServicesWithImages();
    services.documentFiles.getSize = async () => 3_000_000_000;

    const failure = await exportBackup(services, BACKUP_WORLD).catch(describeExportFailure);

    expect(failure).toMatchObject({ message: expect.stringContaining('too large') });
  });

  it('reports a full disk as low storage', async () => {
    const services = createServicesWithImages();
    services.cacheFiles.rejectWrites();

    const failure = await exportBackup(services, BACKUP_WORLD).catch(describeExportFailure);

    expect(failure).toMatchObject({ title: 'Not enough storage' });
  });

  it('removes the partial file after a cancellation', async () => {
    const services = createServicesWithImages();
    const control = cancelWhen(() => services.cacheFiles.listPaths().length > 0);

    await expect(exportBackup(services, BACKUP_WORLD, control)).rejects.toThrow(TaskCancelledError);

    expect(services.cacheFiles.listPaths()).toEqual([]);
  });
});
