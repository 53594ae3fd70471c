import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import {
  BACKUP_WORLD,
  createServicesWithImages,
  exportArchive,
  exportWithMembers,
  PORTRAIT_MEMBER_NAME,
  PORTRAIT_PATH,
} from '../../../dev/testing/backupFixtures';
import { pressControl, renderApp, renderHub } from '../../../dev/testing/renderApp';
import { PREFERENCES_KEY } from '../../shared/state/preferencesStore';

async function renderBackupScreen(services = createServicesWithImages()): Promise<FakeServices> {
  await renderHub(BACKUP_WORLD, services);
  await pressControl('World settings');
  await pressControl(/Export a backup/);
  return services;
}

function findHeading(name: string): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('heading', { name });
}

describe('BackupScreen', () => {
  it('shares an archive named after the world', async () => {
    const services = await renderBackupScreen();

    await pressControl('Export backup');

    await findHeading('Last exported just now');
    expect(services.sharedFiles).toMatchObject([
      {
        name: expect.stringMatching(/^The Ashen Reach backup 2027-.*\.zip$/),
        mimeType: 'application/zip',
      },
    ]);
  });

  it('says that the world has changed since its last export', async () => {
    const services = createServicesWithImages();
    const lastExportedAtByWorldId = {
      [BACKUP_WORLD.id]: BACKUP_WORLD.updatedAt - 3 * millisecondsInDay,
    };
    await services.keyValueStore.setItem(
      PREFERENCES_KEY,
      JSON.stringify({ lastExportedAtByWorldId }),
    );

    await renderBackupScreen(services);

    expect(await findHeading('Last exported 3 days ago')).toBeOnTheScreen();
    expect(screen.getByText(/You’ve made changes since then/)).toBeOnTheScreen();
  });

  it('records no export when the directory picker is cancelled', async () => {
    const services = createServicesWithImages();
    services.directoryExporter = { saveFile: async () => 'cancelled' };
    await renderBackupScreen(services);

    await pressControl('Save to a folder');

    await screen.findByRole('button', { name: 'Save to a folder', disabled: false });
    expect(await findHeading('Not exported yet')).toBeOnTheScreen();
  });

  it('offers only the share sheet on a device without a directory exporter', async () => {
    await renderBackupScreen({ ...createServicesWithImages(), directoryExporter: null });

    expect(await screen.findByRole('button', { name: 'Export backup' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save to a folder' })).toBeNull();
  });

  it('reports an image that the export left out', async () => {
    const services = await renderBackupScreen();
    await services.documentFiles.remove(PORTRAIT_PATH);

    await pressControl('Export backup');

    expect(await findHeading('Exported without 1 image')).toBeOnTheScreen();
  });

  it('explains a full disk instead of sharing', async () => {
    const services = await renderBackupScreen();
    services.cacheFiles.rejectWrites();

    await pressControl('Export backup');

    expect(await findHeading('Not enough storage')).toBeOnTheScreen();
    expect(services.sharedFiles).toEqual([]);
  });
});

describe('useBackupImport', () => {
  it('opens the hub of the imported world', async () => {
    const services = await renderApp();
    services.documentPicker.chooseDocument('backup.zip', await exportArchive());

    await pressControl('Import a backup');

    expect(await findHeading('The Ashen Reach')).toBeOnTheScreen();
  });

  it('reports an image that the backup lacks', async () => {
    const services = await renderApp();
    const archive = await exportWithMembers({ [PORTRAIT_MEMBER_NAME]: null });
    services.documentPicker.chooseDocument('backup.zip', archive);

    await pressControl('Import a backup');

    expect(await findHeading('Imported without 1 image')).toBeOnTheScreen();
  });

  it('shows no error when the document picker is cancelled', async () => {
    await renderApp();

    await pressControl('Import a backup');

    expect(screen.queryByText('This backup could not be read')).toBeNull();
  });
});
