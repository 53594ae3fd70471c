import { millisecondsInDay } from 'date-fns/constants';

import {
  BACKUP_IMAGES,
  BACKUP_WORLD,
  exportWithEditedData,
  exportWithMembers,
  PORTRAIT_MEMBER_NAME,
} from '../../dev/testing/backupFixtures';
import { PREFERENCES_KEY } from '../../src/shared/state/preferencesStore';
import { expect, test } from '../support/fixtures';

test('backup export', async ({ app, page, captureScreen }) => {
  await app.launchInWorld(BACKUP_WORLD, { files: BACKUP_IMAGES });
  await page.getByRole('button', { name: 'World settings' }).tap();
  await page.getByRole('button', { name: 'Export a backup' }).tap();
  await expect(page.getByText('Not exported yet')).toBeVisible();
  await captureScreen('backup-not-exported');

  await app.setConditions({ writeDelayMs: 60_000 });
  await page.getByRole('button', { name: 'Export backup' }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('backup-export-progress');

  await app.setConditions({ writeDelayMs: 0 });
  await expect(page.getByText('Last exported just now')).toBeVisible();
  await captureScreen('backup-exported');
});

test('backup that is out of date', async ({ app, page, captureScreen }) => {
  const world = { ...BACKUP_WORLD, name: 'The Long Chronicle of '.repeat(5).slice(0, 100) };
  const lastExportedAtByWorldId = { [world.id]: world.updatedAt - 20 * millisecondsInDay };
  await app.launchInWorld(world, {
    values: { [PREFERENCES_KEY]: JSON.stringify({ lastExportedAtByWorldId }) },
  });
  await page.getByRole('button', { name: 'World settings' }).tap();
  await page.getByRole('button', { name: 'Export a backup' }).tap();
  await expect(page.getByText('Last exported 20 days ago')).toBeVisible();
  await captureScreen('backup-changed-long-name');

  await page.getByRole('button', { name: 'Export backup' }).tap();
  await expect(page.getByText('Exported without 2 images')).toBeVisible();
  await captureScreen('backup-export-missing-images');
});

test('backup import', async ({ app, page, captureScreen }) => {
  async function captureImportResult(content: Uint8Array, screenshotName: string): Promise<void> {
    const importButton = page.getByRole('button', { name: 'Import a backup' });
    const okButton = page.getByRole('button', { name: 'OK', exact: true });
    await app.chooseFile(importButton, { name: 'backup.zip', content });
    await expect(okButton).toBeVisible();
    await captureScreen(screenshotName);
    await okButton.tap();
  }

  const archive = await exportWithMembers({ [PORTRAIT_MEMBER_NAME]: null });
  await app.launch();
  await captureImportResult(archive.slice(0, 100), 'backup-import-damaged');
  await captureImportResult(
    await exportWithEditedData(() => '{"schemaVersion":2}'),
    'backup-import-newer-version',
  );

  await app.setConditions({ availableBytes: 0 });
  await captureImportResult(archive, 'backup-import-low-storage');

  await app.setConditions({ availableBytes: null });
  await captureImportResult(archive, 'backup-import-missing-image');
});
