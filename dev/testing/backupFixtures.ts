import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate/browser';

import { exportBackup } from '../../src/backup/utils/exportBackup';
import { importBackup, type ImportedBackup } from '../../src/backup/utils/importBackup';
import { createImagePath } from '../../src/domain/imagePaths';
import type { TaskControl } from '../../src/domain/longTask';
import type { World } from '../../src/domain/schemas/worldSchemas';
import type { PickedDocument } from '../../src/services/documentServices';
import { INDEX_KEY } from '../../src/storage/storageLayout';
import { createWorldRepository } from '../../src/storage/worldRepository';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import * as builders from './builders';
import { createPngImage } from './createPngImage';

export const PORTRAIT_PATH = createImagePath(builders.TEST_WORLD_ID, 'portrait', 'png');
export const MAP_PATH = createImagePath(builders.TEST_WORLD_ID, 'map', 'png');
export const PORTRAIT_MEMBER_NAME = 'images/portrait.png';

export const BACKUP_IMAGES = {
  [PORTRAIT_PATH]: createPngImage({ width: 8, height: 8 }),
  [MAP_PATH]: createPngImage({ width: 16, height: 12, color: [240, 194, 78, 255] }),
};

function buildBackupWorld(): World {
  const maren = builders.buildCharacter({ imagePath: PORTRAIT_PATH, notes: 'Line 1\n“𠮷田” 🐉' });
  const corin = builders.buildCharacter({ name: 'Corin Hale', startYear: -300 });
  const guild = builders.buildOrganisation();
  const sword = builders.buildItem();
  const siege = builders.buildEvent();
  const map = builders.buildMap({ imagePath: MAP_PATH, width: 16, height: 12 });
  return builders.buildWorld({
    name: 'The Ashen Reach',
    characters: [maren, corin],
    organisations: [guild],
    items: [sword],
    events: [siege],
    locations: [builders.buildLocation({ mapId: map.id })],
    memberships: [builders.buildMembership(guild, maren)],
    links: [builders.buildLink(sword, corin)],
    relationships: [builders.buildRelationship(maren, corin)],
    chartPositions: [builders.buildChartPosition(maren, 10, 20)],
    maps: [map],
    pins: [builders.buildPin(map, siege)],
    eras: [builders.buildEra()],
  });
}

/** A small world with each kind of entry and connection, and the two `BACKUP_IMAGES`. */
export const BACKUP_WORLD = buildBackupWorld();

export function createServicesWithImages(): FakeServices {
  const services = createFakeServices();
  for (const [imagePath, bytes] of Object.entries(BACKUP_IMAGES)) {
    services.documentFiles.writeBytes(imagePath, bytes);
  }
  return services;
}

export async function exportArchive(
  world = BACKUP_WORLD,
  services = createServicesWithImages(),
): Promise<Uint8Array> {
  const { file } = await exportBackup(services, world);
  return services.cacheFiles.readBytes(file.path);
}

export function createPickedDocument(services: FakeServices, archive: Uint8Array): PickedDocument {
  const name = 'backup.zip';
  services.temporaryFiles.writeBytes(name, archive);
  return { uri: services.temporaryFiles.getUri(name), name, size: archive.length };
}

export function importArchive(
  archive: Uint8Array,
  services = createFakeServices(),
  control?: TaskControl,
): Promise<ImportedBackup> {
  const document = createPickedDocument(services, archive);
  return importBackup(services, createWorldRepository(services), document, control);
}

/** Returns a backup of `BACKUP_WORLD` with members added, replaced or, where null, removed. */
export async function exportWithMembers(
  changes: Record<string, Uint8Array | null>,
): Promise<Uint8Array> {
  const members = Object.entries({ ...unzipSync(await exportArchive()), ...changes });
  return zipSync(
    Object.fromEntries(members.flatMap(([name, bytes]) => (bytes ? [[name, bytes]] : []))),
  );
}

export function readDataText(archive: Uint8Array): string {
  return strFromU8(unzipSync(archive)['data.json'] ?? new Uint8Array());
}

/** Returns a backup of `BACKUP_WORLD` whose data.json has passed through `editText`. */
export async function exportWithEditedData(
  editText: (text: string) => string,
): Promise<Uint8Array> {
  const text = readDataText(await exportArchive());
  return exportWithMembers({ 'data.json': strToU8(editText(text)) });
}

/** Returns every stored key and file. Ids are sequential, so equal imports give equal states. */
export function getDeviceState({ keyValueStore, documentFiles, cacheFiles }: FakeServices): object {
  return {
    // The index is derived, and a rollback rewrites it.
    values: [...keyValueStore.values].filter(([key]) => key !== INDEX_KEY),
    documents: documentFiles
      .listPaths()
      .map((path) => [path, Buffer.from(documentFiles.readBytes(path)).toString('latin1')]),
    cachePaths: cacheFiles.listPaths(),
  };
}
