import { buildRelationship, buildWorld } from '../dev/testing/builders';
import {
  ADA,
  BRAM,
  buildRandomChartWorld,
  buildTriangleWorld,
  CLEO,
} from '../dev/testing/chartWorlds';
import { RELATIONSHIP_COLORS } from '../src/domain/relationshipColors';
import { ChartPage } from './support/ChartPage';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/Touchscreen';

test('acceptance 7: two long presses add a red edge labelled "rivals"', async ({
  app,
  page,
  touch,
}) => {
  const chart = new ChartPage(page);
  await app.launchInWorld(buildWorld({ characters: [ADA, BRAM] }));
  await chart.openTab();

  await touch.longPress(chart.getElement(ADA.name));
  await touch.longPress(chart.getElement(BRAM.name));
  await chart.sheet.getByRole('textbox', { name: 'Label' }).fill('rivals');
  await chart.sheet.getByRole('radio', { name: 'Red' }).tap();
  await chart.getButton('Add relationship').tap();

  await expect(chart.getButton('rivals, Ada Reed and Bram Holt, Red')).toHaveText('rivals');
  await expect(chart.getEdgePath(RELATIONSHIP_COLORS.Red)).toBeVisible();
});

test('acceptance 7: a moved node keeps its position after a restart', async ({
  app,
  page,
  touch,
}) => {
  const chart = new ChartPage(page);
  const world = buildWorld({
    characters: [ADA, BRAM],
    relationships: [buildRelationship(ADA, BRAM)],
  });
  await app.launchInWorld(world);
  await chart.openTab();
  const { x, y } = await getCenter(chart.getElement(ADA.name));
  const readStoredWorld = (): Promise<string | null> => app.storage.getItem(`world:${world.id}`);
  await expect.poll(readStoredWorld).toContain(`"characterId":"${BRAM.id}"`);
  const initialStoredWorld = await readStoredWorld();

  await touch.drag(chart.getElement(BRAM.name), { x, y: y - 150 });
  await expect.poll(readStoredWorld).not.toBe(initialStoredWorld);
  const movedOffset = await chart.getNodeOffset(ADA.name, BRAM.name);
  await app.restart();
  await app.openWorld(world.name);
  await chart.openTab();

  expect(await chart.getNodeOffset(ADA.name, BRAM.name)).toEqual({
    x: expect.closeTo(0, 1),
    y: expect.closeTo(movedOffset.y, 1),
  });
});

test('an edge follows its node before the drag is saved', async ({ app, page, touch }) => {
  const chart = new ChartPage(page);
  await app.launchInWorld(buildTriangleWorld({ relationships: [buildRelationship(ADA, BRAM)] }));
  await chart.openTab();
  await app.setConditions({ writeDelayMs: 60_000 });
  const { x, y } = await getCenter(chart.getElement(BRAM.name));

  await touch.drag(chart.getElement(BRAM.name), { x, y: y + 150 });

  const edgePath = chart.getEdgePath(RELATIONSHIP_COLORS.Grey);
  await expect.poll(async () => (await edgePath.boundingBox())?.height).toBeGreaterThan(100);
});

test('a tap on a node opens the character', async ({ app, page, touch }) => {
  const chart = new ChartPage(page);
  await app.launchInWorld(buildTriangleWorld());
  await chart.openTab();

  await touch.tap(chart.getElement(CLEO.name));

  await expect(page.getByRole('heading', { name: CLEO.name })).toBeVisible();
});

test('each of three parallel labels opens its own relationship', async ({ app, page, touch }) => {
  const chart = new ChartPage(page);
  const relationships = [
    buildRelationship(ADA, BRAM, { label: 'likes', directed: true }),
    buildRelationship(ADA, BRAM, { label: 'owes', directed: true }),
    buildRelationship(BRAM, ADA, { label: 'distrusts', directed: true }),
  ];
  await app.launchInWorld(buildWorld({ characters: [ADA, BRAM], relationships }));
  await chart.openTab();

  for (const { label } of relationships) {
    await touch.tap(chart.getElement(label));

    await expect(chart.sheet.getByRole('textbox', { name: 'Label' })).toHaveValue(label);
    await chart.getButton('Cancel').tap();
  }
});

test('the year view draws only the relationship of that year', async ({ app, page }) => {
  const chart = new ChartPage(page);
  const relationships = [
    buildRelationship(ADA, BRAM, { label: 'allies', fromYear: 100, toYear: 110 }),
    buildRelationship(ADA, BRAM, { label: 'enemies', fromYear: 111, toYear: 120 }),
    buildRelationship(ADA, BRAM, { label: 'allies', fromYear: 121 }),
  ];
  await app.launchInWorld(buildTriangleWorld({ relationships }));
  await chart.openTab();

  await chart.showYear(115);

  await expect(chart.getElement('(allies|enemies)')).toHaveText(['enemies']);
});

test('pinching into 1,000 nodes reveals the labels', async ({ app, page, touch }) => {
  const chart = new ChartPage(page);
  await app.launchInWorld(buildRandomChartWorld(1_000, 3_000));
  await chart.openTab();
  await expect(chart.canvas.getByRole('button').first()).toBeVisible();
  await expect(chart.getElement('rivals')).toHaveCount(0);

  await expect(async () => {
    await touch.pinch(chart.canvas, 4);

    expect(await chart.getElement('rivals').count()).toBeGreaterThan(0);
  }).toPass();
});
