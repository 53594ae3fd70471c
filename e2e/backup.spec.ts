import type { Page } from '@playwright/test';

import {
  BACKUP_IMAGES,
  BACKUP_WORLD,
  exportArchive,
  readDataText,
} from '../dev/testing/backupFixtures';
import { getButton, openWorldSetting } from './support/controls';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

async function openBackupScreen(app: PreviewApp, page: Page): Promise<void> {
  await app.launchInWorld(BACKUP_WORLD, { files: BACKUP_IMAGES });
  await openWorldSetting(page, 'Export a backup');
}

async function deleteWorld(page: Page): Promise<void> {
  await getButton(page, `More actions for ${BACKUP_WORLD.name}`).tap();
  await getButton(page, 'Delete').tap();
  await page.getByLabel('Type its name to confirm').fill(BACKUP_WORLD.name);
  await getButton(page, 'Delete world').tap();
}

function importFile(app: PreviewApp, page: Page, content: Uint8Array | string): Promise<void> {
  return app.chooseFile(getButton(page, 'Import a backup'), { name: 'backup.zip', content });
}

async function readStoredImages(app: PreviewApp): Promise<Buffer[]> {
  const paths = (await app.storage.listFilePaths()).filter((path) => path.startsWith('images/'));
  const images = await Promise.all(paths.map((path) => app.storage.readFile(path)));
  return images.sort(Buffer.compare);
}

test('acceptance 11: a deleted world returns whole from its backup', async ({ app, page }) => {
  const worldCard = getButton(page, `Open ${BACKUP_WORLD.name}`);
  await openBackupScreen(app, page);
  const backup = await app.captureSharedFile(getButton(page, 'Export backup'));
  await app.restart();
  const expectedImages = await readStoredImages(app);
  await deleteWorld(page);

  await importFile(app, page, backup.content);
  await expect(page.getByText('Backup imported as a new world')).toBeVisible();
  await app.restart();

  const entryCounts = (await worldCard.innerText()).match(/^\d+$/gm);
  expect(entryCounts).toEqual(['2', '1', '1', '1', '1']);
  expect(await readStoredImages(app)).toEqual(expectedImages);
});

test('"Save to a folder" writes a backup of the world', async ({ app, page }) => {
  await openBackupScreen(app, page);

  const backup = await app.captureSharedFile(getButton(page, 'Save to a folder'));

  await expect(page.getByText('Backup saved to your folder')).toBeVisible();
  expect(JSON.parse(readDataText(backup.content)).world.name).toBe(BACKUP_WORLD.name);
});

test('a damaged file is refused without a change', async ({ app, page }) => {
  await app.launch();

  await importFile(app, page, (await exportArchive()).slice(0, -40));

  await expect(page.getByRole('dialog', { name: 'This backup could not be read' })).toContainText(
    'damaged',
  );
  expect(await app.storage.listFilePaths()).toEqual([]);
});

test('low storage has its own message', async ({ app, page }) => {
  await app.launch();
  await app.setConditions({ availableBytes: 0 });

  await importFile(app, page, await exportArchive());

  await expect(page.getByRole('dialog', { name: 'Not enough storage' })).toBeVisible();
});

test('a cancelled import adds no world', async ({ app, page }) => {
  await app.launch();
  await app.setConditions({ writeDelayMs: 60_000 });
  await importFile(app, page, await exportArchive());

  await getButton(page, 'Cancel').tap();
  await app.setConditions({ writeDelayMs: 0 });

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await app.storage.listFilePaths()).toEqual([]);
});
