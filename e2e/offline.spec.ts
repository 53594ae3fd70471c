import { BACKUP_IMAGES, BACKUP_WORLD } from '../dev/testing/backupFixtures';
import { ChartPage } from './support/ChartPage';
import { EditorPage } from './support/EditorPage';
import { expect, test } from './support/fixtures';
import { MapPage } from './support/MapPage';

// Every test runs with every host unreachable except the preview server. This test also
// disconnects that server, before any screen of a world has loaded.
test('acceptance 12: a world is usable in airplane mode', async ({ app, context, page }) => {
  const editor = new EditorPage(page);
  const chart = new ChartPage(page);
  await app.launch({ worlds: [BACKUP_WORLD], files: BACKUP_IMAGES });

  await context.setOffline(true);
  await app.openWorld(BACKUP_WORLD.name);

  await test.step('a new character appears on the timeline', async () => {
    await editor.startEntry('Character', 'Ilya Senn');
    await editor.enterYears('120', '180');
    await editor.getButton('Save').tap();
    await editor.getButton('Back').tap();
    await page.getByRole('tab', { name: 'Timeline' }).tap();
    await expect(editor.getButton(/^Ilya Senn · 120 · Born/)).toBeVisible();
  });

  await test.step('the chart shows its characters', async () => {
    await chart.openTab();
    await expect(chart.getElement('Maren Voss')).toBeVisible();
  });

  await test.step('the map list shows the stored image', async () => {
    await new MapPage(page).openList();
    await expect(page.locator('img[src$="map.png"]').last()).toHaveJSProperty('naturalWidth', 16);
  });
});
