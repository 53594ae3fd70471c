import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { readFileSync } from 'node:fs';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildCharacter, TEST_TIME } from '../../dev/testing/builders';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../dev/testing/connectedWorld';
import { TEST_ROOT_KEY } from '../../dev/testing/storageFixtures';
import { putEntries } from '../../src/domain/mutations/entryMutations';
import { moveToTrash } from '../../src/domain/trash/moveToTrash';
import { createWorldRepository } from '../../src/storage/worldRepository';
import { tapButtons } from '../support/controls';
import { test } from '../support/fixtures';
import type { InitialData } from '../support/storeInitialData';

const { hero, map, guild, siege } = CONNECTED_RECORDS;
const WORLD = { ...CONNECTED_WORLD, name: 'The Ember Reach' };
const IMAGE_FILES = {
  'images/world-1/cover.jpg': readFileSync('assets/sample/cover-dusk.jpg'),
  'images/world-1/hero.png': readFileSync('assets/sample/portrait-01.jpg'),
  'images/world-1/map.jpg': readFileSync('assets/sample/map.jpg'),
};
const WORLD_WITH_TRASH = [hero, map, guild, siege].reduce(
  (world, { id }, index) => moveToTrash(world, [id], TEST_TIME - index * 9.5 * millisecondsInDay),
  putEntries(WORLD, [{ ...siege, name: 'Highmere'.repeat(12).padEnd(100, 'e') }]),
);

/** Returns the stored form of a world that was edited on four days. */
async function buildEditHistory(): Promise<InitialData> {
  const services = createFakeServices();
  const repository = createWorldRepository(services);
  services.setTime(TEST_TIME - 3.1 * millisecondsInDay);
  await repository.addWorld(WORLD);
  for (const length of [7, 15, 1180]) {
    services.advanceTime(millisecondsInDay + 37 * millisecondsInMinute);
    const characters = Array.from({ length }, () => buildCharacter());
    await repository.updateWorld(WORLD.id, (world) => putEntries(world, characters));
    await repository.runMaintenance();
  }
  const { documentFiles, keyValueStore } = services;
  const files = documentFiles.listPaths().map((path) => [path, documentFiles.readBytes(path)]);
  return { files: Object.fromEntries(files), values: Object.fromEntries(keyValueStore.values) };
}

test('trash', async ({ app, page, captureScreen }) => {
  await app.launchInWorld(WORLD_WITH_TRASH, { files: IMAGE_FILES });
  await tapButtons(page, 'World settings', /^Recently deleted/);
  await page.getByText('30 days left').waitFor();
  await captureScreen('trash');

  await tapButtons(page, 'Delete all');
  await captureScreen('trash-delete-forever');

  await tapButtons(page, 'Delete forever');
  await page.getByRole('heading', { name: 'Nothing to restore' }).waitFor();
  await captureScreen('trash-empty');
});

test('restore points', async ({ app, page, captureScreen }) => {
  await app.launch(await buildEditHistory());
  await app.openWorld(WORLD.name);
  await tapButtons(page, 'World settings', /^Restore points/);
  await page.getByText(/^Newest/).waitFor();
  await captureScreen('restore-points');

  await tapButtons(page, /^Restore as a new world/);
  await captureScreen('restore-points-confirmation');

  await app.setConditions({ rejectsWrites: true });
  await tapButtons(page, 'Restore');
  await page.getByRole('dialog', { name: 'Couldn’t restore' }).waitFor();
  await captureScreen('restore-points-error');
});

test('no restore points', async ({ app, page, captureScreen }) => {
  await app.launch({ worlds: [WORLD] });
  await app.storage.removeFile('snapshots');
  await app.setConditions({ rejectsWrites: true });
  await app.openWorld(WORLD.name);
  await tapButtons(page, 'World settings', /^Restore points/);
  await page.getByText('No restore points yet').waitFor();
  await captureScreen('restore-points-empty');
});

test('restore points that fail to load', async ({ app, page, captureScreen }) => {
  await app.launch({ worlds: [WORLD] });
  await app.storage.removeFile('snapshots');
  await app.setConditions({ writeDelayMs: 60_000 });
  await app.openWorld(WORLD.name);
  await tapButtons(page, 'World settings', /^Restore points/);
  await page.getByRole('progressbar', { name: 'Finding restore points' }).waitFor();
  await captureScreen('restore-points-loading');

  await app.setConditions({ writeDelayMs: 0, rejectsListings: true });
  await page.getByText('Restore points couldn’t be listed').waitFor();
  await captureScreen('restore-points-listing-error');
});

test('world recovery', async ({ app, page, captureScreen }) => {
  const cardName = `Open ${WORLD.name}`;
  await app.launch({ worlds: [WORLD], files: IMAGE_FILES, values: { [TEST_ROOT_KEY]: '{' } });
  await tapButtons(page, cardName);
  await page.getByRole('dialog', { name: 'Recover this world?' }).waitFor();
  await captureScreen('recovery-offer');

  await app.storage.removeFile('snapshots');
  await tapButtons(page, 'Not now', cardName);
  await page.getByText(/no restore point/).waitFor();
  await captureScreen('recovery-none');

  await app.storage.setItem(TEST_ROOT_KEY, '{"schemaVersion":2}');
  await tapButtons(page, 'OK', cardName);
  await page.getByRole('dialog', { name: /^Update Realmfolio/ }).waitFor();
  await captureScreen('recovery-newer-version');
});
