import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { createIdSequence } from '../../dev/testing/builders';
import { testFileStoreContract } from '../../dev/testing/fileStoreContract';
import { createDeviceServices } from './createDeviceServices';
import { deviceDirectoryExporter } from './deviceDirectoryExporter';
import { createDeviceFileStore } from './deviceFileStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The Expo preset backs File and Directory with memory, but its legacy copyAsync does nothing.
jest.mocked(copyAsync).mockImplementation(({ from, to }) => new File(from).copy(new File(to)));

describe('createDeviceFileStore', () => {
  const createDirectoryName = createIdSequence('store');

  testFileStoreContract(() =>
    createDeviceFileStore(new Directory(Paths.document, createDirectoryName())),
  );
});

describe('releaseTemporaryFile', () => {
  it('removes a file of the app', async () => {
    const { cacheFiles, releaseTemporaryFile } = createDeviceServices();
    await cacheFiles.writeText('picked.jpg', 'content');

    await releaseTemporaryFile(cacheFiles.getUri('picked.jpg'));

    expect(await cacheFiles.getSize('picked.jpg')).toBeNull();
  });

  it('keeps the original document behind a content URI', async () => {
    const original = new File('content://provider/backup.zip');
    original.create({ intermediates: true });

    await createDeviceServices().releaseTemporaryFile(original.uri);

    expect(original.exists).toBe(true);
  });
});

describe('deviceDirectoryExporter', () => {
  const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

  it('copies the file into the picked directory', async () => {
    const { cacheFiles, documentFiles } = createDeviceServices();
    await cacheFiles.writeText('backup.zip', 'content');
    pickDirectory.mockResolvedValue(Paths.document);

    await deviceDirectoryExporter.saveFile(cacheFiles.getUri('backup.zip'));

    expect(await documentFiles.readText('backup.zip')).toBe('content');
  });

  it('reports a dismissed picker as cancelled', async () => {
    pickDirectory.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }));

    expect(await deviceDirectoryExporter.saveFile('file:///backup.zip')).toBe('cancelled');
  });

  it('rejects any other failure of the picker', async () => {
    pickDirectory.mockRejectedValue(new Error('no activity'));

    await expect(deviceDirectoryExporter.saveFile('file:///backup.zip')).rejects.toThrow(
      'no activity',
    );
  });
});
