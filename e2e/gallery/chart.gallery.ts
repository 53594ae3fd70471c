import { buildRelationship, buildWorld } from '../../dev/testing/builders';
import {
  ADA,
  BRAM,
  buildRandomChartWorld,
  buildTriangleWorld,
  CLEO,
} from '../../dev/testing/chartWorlds';
import { loadSampleWorld } from '../../dev/testing/loadSampleWorld';
import { RELATIONSHIP_COLORS } from '../../src/domain/relationshipColors';
import { ChartPage } from '../support/ChartPage';
import { expect, test } from '../support/fixtures';

const LONG_NAME =
  'Her Most Serene Highness Cleopatra Wilhelmina Marsh, Warden of the Seven Salt Gates and the Far Isle';

test('sample chart', async ({ app, page, touch, captureScreen }) => {
  const chart = new ChartPage(page);
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });
  await chart.openTab();
  await expect(chart.getElement('rivals')).toBeVisible();
  await captureScreen('chart-tip');

  await chart.getButton('Dismiss tip').tap();
  await chart.getButton('Fit').tap();
  await captureScreen('chart');

  await chart.showYear(160);
  await expect(chart.getElement('Maren Voss, aged 40')).toBeVisible();
  await captureScreen('chart-year');

  await page.getByRole('button', { name: /Type a year$/ }).tap();
  await expect(page.getByRole('button', { name: 'Show year' })).toBeVisible();
  await captureScreen('year-dialog');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await chart.focusOn('Maren Voss');
  await expect(chart.getElement('Aldric IV')).toBeHidden();
  await captureScreen('chart-focus');

  await touch.longPress(chart.getElement('Queen Sabe'));
  await captureScreen('chart-selection');

  await touch.longPress(chart.getElement('Corin Hale'));
  await chart.sheet.getByRole('radio', { name: 'Red' }).tap();
  await chart.sheet.getByRole('textbox', { name: 'Label' }).fill('r');
  await captureScreen('relationship-new');
});

test('relationship list', async ({ app, page, captureScreen }) => {
  const chart = new ChartPage(page);
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });
  await chart.openTab();
  await chart.getButton('Show as a list').tap();
  await expect(chart.sheet.getByRole('button', { name: /^father of/ }).first()).toBeVisible();
  await captureScreen('relationship-list');

  await chart.sheet.getByRole('searchbox').fill('Zephyr');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await captureScreen('relationship-list-no-matches');

  await chart.sheet.getByRole('searchbox').fill('loves');
  await chart.sheet.getByRole('button', { name: /^loves/ }).tap();
  await chart.sheet.getByRole('textbox', { name: 'Label' }).fill('Rivals');
  await chart.getButton('Save').tap();
  await expect(chart.sheet.getByRole('alert')).toBeVisible();
  await captureScreen('relationship-edit-error');

  await chart.getButton('Delete relationship').tap();
  await captureScreen('relationship-delete');
});

test('chart with the longest text', async ({ app, page, touch, captureScreen }) => {
  const chart = new ChartPage(page);
  const { Blue, Gold, Purple, Red } = RELATIONSHIP_COLORS;
  await app.launchInWorld(
    buildTriangleWorld({
      characters: [ADA, { ...BRAM, name: '竈門 炭治郎' }, { ...CLEO, name: LONG_NAME }],
      relationships: [
        buildRelationship(ADA, BRAM, { label: 'likes', color: Blue, directed: true }),
        buildRelationship(ADA, BRAM, { label: 'owes', color: Gold, directed: true }),
        buildRelationship(BRAM, ADA, { label: 'distrusts', color: Red, directed: true }),
        buildRelationship(ADA, CLEO, { label: 'swore an oath of vengeance on', color: Purple }),
      ],
    }),
  );
  await chart.openTab();
  await expect(chart.getElement('distrusts')).toBeVisible();
  await captureScreen('chart-long-text');

  await touch.tap(chart.getElement('swore'));
  await expect(chart.sheet).toBeVisible();
  await captureScreen('relationship-long-text');
});

test('large chart', async ({ app, page, captureScreen }) => {
  const chart = new ChartPage(page);
  await app.launchInWorld(buildRandomChartWorld(300, 420));
  await chart.openTab();
  await chart.getButton('Dismiss tip').tap();
  await chart.getButton('Arrange').tap();
  await expect(page.getByText('Chart arranged')).toBeVisible();
  await captureScreen('chart-large');

  for (let zoomCount = 0; zoomCount < 3; zoomCount += 1) {
    await chart.getButton('Zoom in').tap();
  }
  await captureScreen('chart-large-zoomed');
});

test('empty chart', async ({ app, page, captureScreen }) => {
  await app.launchInWorld(buildWorld({ characters: [ADA] }));
  await new ChartPage(page).openTab();
  await expect(page.getByText('It takes two characters')).toBeVisible();
  await captureScreen('chart-empty');
});
