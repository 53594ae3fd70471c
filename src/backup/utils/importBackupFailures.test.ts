import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate/browser';

import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { FAULT_KINDS, runWithEachFault } from '../../../dev/fakes/faultInjection';
import {
  BACKUP_IMAGES,
  createPickedDocument,
  exportArchive,
  exportWithEditedData,
  exportWithMembers,
  getDeviceState,
  importArchive,
  PORTRAIT_MEMBER_NAME,
  readDataText,
} from '../../../dev/testing/backupFixtures';
import { cancelWhen } from '../../../dev/testing/cancelWhen';
import { createPngImage } from '../../../dev/testing/createPngImage';
import { listImagePaths } from '../../domain/imagePaths';
import { TaskCancelledError } from '../../domain/longTask';
import type { FailureDescription } from '../../shared/overlay/describeLowStorage';
import { createWorldRepository } from '../../storage/worldRepository';
import { MAX_DATA_SIZE } from './backupFormat';
import { describeImportFailure } from './describeBackupFailure';
import { importBackup } from './importBackup';

const EMPTY_STATE = getDeviceState(createFakeServices());
const FUZZ_SEED = 20270115;

function getImportFailure(
  archive: Uint8Array,
  services: FakeServices,
): Promise<FailureDescription | null> {
  return importArchive(archive, services).then(() => null, describeImportFailure);
}

async function exportInLatin1(): Promise<Uint8Array> {
  const text = readDataText(await exportArchive())
    .replace('Corin', 'Zoë')
    .replace(/[^\0-ÿ]/g, '');
  return exportWithMembers({ 'data.json': Buffer.from(text, 'latin1') });
}

async function exportTwice(): Promise<Uint8Array> {
  const members = unzipSync(await exportArchive());
  return zipSync({ first: members, second: members });
}

async function exportWithOversizedData(): Promise<Uint8Array> {
  const archive = Buffer.from(await exportArchive());
  const sizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(MAX_DATA_SIZE + 1, sizeOffset);
  return archive;
}

const REFUSED_FILES: [description: string, cause: string, create: () => Promise<Uint8Array>][] = [
  ['an empty file', 'not a backup', async () => new Uint8Array()],
  ['an image', 'not a backup', async () => createPngImage()],
  ['an archive without data.json', 'not a backup', () => exportWithMembers({ 'data.json': null })],
  ['the data.json of another app', 'not a backup', () => exportWithEditedData(() => '{"a":1}')],
  ['an archive with two backups', 'not a backup', exportTwice],
  ['a partial download', 'damaged', async () => (await exportArchive()).slice(0, 500)],
  ['incomplete JSON', 'damaged', () => exportWithEditedData((text) => text.slice(0, -10))],
  ['text that is not UTF-8', 'damaged', exportInLatin1],
  ['a blank name', 'damaged', () => exportWithEditedData((text) => text.replace('Corin Hale', ''))],
  [
    'a dangling reference',
    'damaged',
    () => exportWithEditedData((text) => text.replace('"toId":"', '"toId":"unknown-')),
  ],
  [
    'an image that is text',
    'damaged',
    () => exportWithMembers({ 'images/map.png': strToU8('text') }),
  ],
  [
    'a later schemaVersion',
    'newer version',
    () => exportWithEditedData(() => '{"schemaVersion":2}'),
  ],
  ['a data.json above its limit', 'too large', exportWithOversizedData],
  [
    'an image above 4,096 pixels',
    'too large',
    () => exportWithMembers({ [PORTRAIT_MEMBER_NAME]: createPngImage({ width: 1, height: 4097 }) }),
  ],
];

describe('importBackup with a bad file', () => {
  it.each(REFUSED_FILES)('refuses %s as "%s"', async (_description, cause, createFile) => {
    const services = createFakeServices();

    const failure = await getImportFailure(await createFile(), services);

    expect(failure).toEqual({
      title: 'This backup could not be read',
      message: expect.stringContaining(cause),
    });
    expect(getDeviceState(services)).toEqual(EMPTY_STATE);
  });

  it('refuses a file above the size limit without reading it', async () => {
    const services = createFakeServices();
    const document = { uri: 'file:///unreadable.zip', name: 'large.zip', size: 5_000_000_000 };

    const failure = await importBackup(services, createWorldRepository(services), document).catch(
      describeImportFailure,
    );

    expect(failure).toMatchObject({ message: expect.stringContaining('too large') });
  });

  it('refuses a backup truncated at any length', async () => {
    const archive = await exportArchive();

    const property = fc.asyncProperty(fc.nat(archive.length - 1), async (length) => {
      const failure = await getImportFailure(archive.slice(0, length), createFakeServices());
      expect(failure?.message).toMatch(/damaged|not a backup/);
    });

    await fc.assert(property, { seed: FUZZ_SEED, numRuns: 200 });
  });

  it.each([
    ['an exported', () => exportArchive()],
    ['a deflated', async () => zipSync(unzipSync(await exportArchive()), { level: 9 })],
  ])(
    'never imports changed content after a bit flip in %s archive',
    async (_description, createArchive) => {
      const archive = await createArchive();
      const expectedServices = createFakeServices();
      await importArchive(archive, expectedServices);
      const importedState = getDeviceState(expectedServices);

      const property = fc.asyncProperty(
        fc.nat(archive.length - 1),
        fc.nat(7),
        async (byteIndex, bitIndex) => {
          const services = createFakeServices();
          const flippedArchive = archive.map((byte, index) =>
            index === byteIndex ? byte ^ (1 << bitIndex) : byte,
          );
          const failure = await getImportFailure(flippedArchive, services);
          expect(getDeviceState(services)).toEqual(failure === null ? importedState : EMPTY_STATE);
        },
      );

      await fc.assert(property, { seed: FUZZ_SEED, numRuns: 800, unbiased: true });
    },
  );
});

describe('importBackup on a failing device', () => {
  it('names the space to free before it writes anything', async () => {
    const services = createFakeServices();
    services.documentFiles.setAvailableBytes(100);

    const failure = await getImportFailure(await exportArchive(), services);

    expect(failure).toEqual({
      title: 'Not enough storage',
      message: expect.stringContaining('at least 1 MB'),
    });
  });

  it.each(['cacheFiles', 'documentFiles', 'keyValueStore'] as const)(
    'reports low storage when %s is full',
    async (storeName) => {
      const services = createFakeServices();
      services[storeName].rejectWrites();

      const failure = await getImportFailure(await exportArchive(), services);

      expect(failure?.title).toBe('Not enough storage');
    },
  );

  it('rolls back when cancelled during the images', async () => {
    const services = createFakeServices();
    const control = cancelWhen(() =>
      services.documentFiles.listPaths().some((path) => path.endsWith('.png')),
    );

    await expect(importArchive(await exportArchive(), services, control)).rejects.toThrow(
      TaskCancelledError,
    );

    expect(getDeviceState(services)).toEqual(EMPTY_STATE);
  });

  /** Returns what the user has after the next launch. */
  async function restartDevice(services: FakeServices): Promise<object> {
    const repository = createWorldRepository(services);
    await repository.completePendingOperations();
    const summaries = await repository.listWorlds();
    const imagePaths = services.documentFiles.listPaths().filter((path) => path.endsWith('.png'));
    return {
      worlds: await Promise.all(summaries.map(({ id }) => repository.loadWorld(id))),
      imagePaths,
      images: imagePaths.map(services.documentFiles.readBytes),
    };
  }

  it.each(FAULT_KINDS)('imports everything or nothing after %s at any call', async (faultKind) => {
    const archive = await exportArchive();
    const { world } = await importArchive(archive);
    const oldState = { worlds: [], imagePaths: [], images: [] };
    const newState = {
      worlds: [{ status: 'loaded', world }],
      imagePaths: listImagePaths(world),
      images: Object.values(BACKUP_IMAGES),
    };
    const allowedStates = {
      resolved: [newState],
      rejected: [oldState],
      killed: [oldState, newState],
    };
    const document = createPickedDocument(createFakeServices(), archive);

    const runs = await runWithEachFault(
      faultKind,
      async () => {
        const services = createFakeServices();
        createPickedDocument(services, archive);
        return services;
      },
      (services) => importBackup(services, createWorldRepository(services), document),
    );

    expect(runs.length).toBeGreaterThan(40);
    for (const { services, outcome } of runs) {
      expect(allowedStates[outcome]).toContainEqual(await restartDevice(services));
    }
  });
});
