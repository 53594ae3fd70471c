import { millisecondsInHour } from 'date-fns/constants';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { Services } from '../../services/services';
import { removeOldTransferFiles, writeTransferFile, type TransferFile } from './transferFiles';

function writeNamedFile(services: Services, baseName: string): Promise<TransferFile> {
  return writeTransferFile(services, { baseName, suffix: '.zip' }, (path) =>
    services.cacheFiles.writeText(path, 'content'),
  );
}

describe('writeTransferFile', () => {
  it.each([
    ['Oum’s Isle', 'Oum’s Isle.zip'],
    ['紅樓夢', '紅樓夢.zip'],
    ['../x', 'x.zip'],
    ['a: b <script>', 'a b script.zip'],
    ['CON', 'CON_.zip'],
    ['🐉', 'World.zip'],
    ['𠮷'.repeat(100), `${'𠮷'.repeat(50)}.zip`],
  ])('turns %s into a safe file name', async (baseName, expectedName) => {
    const { path } = await writeNamedFile(createFakeServices(), baseName);

    expect(path.split('/')).toEqual(['transfers', expect.any(String), expectedName]);
  });

  it('keeps an earlier file with the same name', async () => {
    const services = createFakeServices();
    await writeNamedFile(services, 'World');

    await writeNamedFile(services, 'World');

    expect(services.cacheFiles.listPaths()).toHaveLength(2);
  });
});

describe('removeOldTransferFiles', () => {
  it('removes only the files that are more than a day old', async () => {
    const services = createFakeServices();
    await writeNamedFile(services, 'Old');
    services.advanceTime(2 * millisecondsInHour);
    const recentFile = await writeNamedFile(services, 'Recent');
    services.advanceTime(23 * millisecondsInHour);

    await removeOldTransferFiles(services);

    expect(services.cacheFiles.listPaths()).toEqual([recentFile.path]);
  });
});
