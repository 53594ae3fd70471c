import { millisecondsInDay } from 'date-fns/constants';

import { buildCharacter, buildWorld, TEST_TIME } from '../dev/testing/builders';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../dev/testing/connectedWorld';
import { buildSegmentedWorld, TEST_ROOT_KEY } from '../dev/testing/storageFixtures';
import { moveToTrash } from '../src/domain/trash/moveToTrash';
import { getButton, openWorldSetting } from './support/controls';
import { expect, test } from './support/fixtures';

const WORLD_WITH_TRASH = moveToTrash(CONNECTED_WORLD, [CONNECTED_RECORDS.hero.id], TEST_TIME);

test.describe('Recently deleted', () => {
  test('a restored entry survives a restart', async ({ app, page }) => {
    await app.launchInWorld(WORLD_WITH_TRASH);
    await openWorldSetting(page, 'Recently deleted');

    await getButton(page, 'Restore Maren Voss').tap();
    await page.getByText('Restored Maren Voss').waitFor();
    await app.restart();

    await expect(page.getByLabel('2 characters')).toBeVisible();
  });

  test('Delete forever removes the entry from the stored world', async ({ app, page }) => {
    await app.launchInWorld(WORLD_WITH_TRASH);
    await openWorldSetting(page, 'Recently deleted');

    await getButton(page, 'Delete forever: Maren Voss').tap();
    await getButton(page, 'Delete forever').tap();

    await expect.poll(() => app.storage.getItem(TEST_ROOT_KEY)).not.toContain('Maren Voss');
  });

  test('an entry expires after 30 days', async ({ app, page }) => {
    await app.setTime(TEST_TIME + 31 * millisecondsInDay);
    await app.launchInWorld(WORLD_WITH_TRASH);

    await openWorldSetting(page, 'Recently deleted');

    await expect(page.getByRole('heading', { name: 'Nothing to restore' })).toBeVisible();
  });

  test('2,000 deleted entries mount at most 40 rows', async ({ app, page }) => {
    const characters = Array.from({ length: 2000 }, () => buildCharacter());
    const characterIds = characters.map(({ id }) => id);
    await app.launchInWorld(moveToTrash(buildWorld({ characters }), characterIds, TEST_TIME));

    await openWorldSetting(page, 'Recently deleted');

    const restoreButtons = page.getByRole('button', { name: 'Restore Maren Voss' });
    await expect(restoreButtons.nth(4)).toBeVisible();
    expect(await restoreButtons.count()).toBeLessThanOrEqual(40);
  });
});

test.describe('Restore points', () => {
  test('a world with a truncated root is recovered', async ({ app, page }) => {
    await app.launch({
      worlds: [buildSegmentedWorld(14)],
      values: { [TEST_ROOT_KEY]: '{"schemaVer' },
    });

    await getButton(page, 'Open Test World').tap();
    await getButton(page, 'Recover').tap();
    await page.getByText('Recovered Test World').waitFor();
    await app.restart();

    await expect(page.getByLabel('14 characters')).toBeVisible();
  });

  test('an edit followed by a pause survives a cleared database', async ({ app, page }) => {
    await app.launch({ worlds: [buildWorld()] });
    await getButton(page, 'More actions for Test World').tap();
    await getButton(page, 'Rename').tap();
    await page.getByRole('textbox', { name: 'World name' }).fill('Greenwater');
    await getButton(page, 'Rename').tap();
    await expect
      .poll(() => app.storage.listFilePaths())
      .toContainEqual(expect.stringMatching(/\/2-\d+\.json$/));
    await Promise.all((await app.storage.getAllKeys()).map((key) => app.storage.removeItem(key)));
    await app.restart();

    await getButton(page, 'Open Greenwater').tap();
    await getButton(page, 'Recover').tap();

    await expect(page.getByRole('heading', { name: 'Greenwater' })).toBeVisible();
  });

  test('a restore point becomes a second world', async ({ app, page }) => {
    await app.launchInWorld(CONNECTED_WORLD);
    await openWorldSetting(page, 'Restore points');

    await getButton(page, /^Restore as a new world/).tap();
    await getButton(page, 'Restore').tap();
    await page.getByRole('heading', { name: 'Test World (restored)' }).waitFor();
    await app.restart();

    await expect(page.getByLabel('2 characters')).toHaveCount(2);
  });
});
