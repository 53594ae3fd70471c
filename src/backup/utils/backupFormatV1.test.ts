import { unzipSync } from 'fflate/browser';
import { readFileSync } from 'node:fs';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { importArchive, readDataText } from '../../../dev/testing/backupFixtures';
import { listImagePaths } from '../../domain/imagePaths';
import { toWorldDocument } from '../../domain/worldDocument';

// Never regenerate this fixture: it stands for the backups that users already have.
const archive = readFileSync('dev/fixtures/backup-v1.zip');
/** The fields whose values an import replaces. */
const REPLACED_FIELD_PATTERN = /^(id|schemaVersion)$|Ids?$|[iI]magePath$/;

describe('backup format version 1', () => {
  it('imports every field', async () => {
    const expectedDocument = JSON.parse(readDataText(archive), (key, value) =>
      value !== null && REPLACED_FIELD_PATTERN.test(key) ? expect.anything() : value,
    );

    const { world } = await importArchive(archive);

    expect(toWorldDocument(world)).toMatchObject(expectedDocument);
  });

  it('imports every image', async () => {
    const services = createFakeServices();
    const expectedImages = unzipSync(archive, { filter: ({ name }) => name.startsWith('images/') });

    const { world } = await importArchive(archive, services);

    const images = listImagePaths(world).map(services.documentFiles.readBytes);
    expect(new Set(images)).toEqual(new Set(Object.values(expectedImages)));
  });
});
