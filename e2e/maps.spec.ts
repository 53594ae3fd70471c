import { buildEvent, buildMap, buildPin, buildWorld } from '../dev/testing/builders';
import { createPngImage } from '../dev/testing/createPngImage';
import { expect, test } from './support/fixtures';
import { MapPage } from './support/MapPage';
import { getCenter } from './support/Touchscreen';

const POSITION = { x: 0.25, y: 0.75 };
const MAP = buildMap({ width: 4096, height: 2048 });
const EVENT = buildEvent();
const PINNED_WORLD = buildWorld({
  events: [EVENT],
  maps: [MAP],
  pins: [buildPin(MAP, EVENT, POSITION)],
});
const FILES = { [MAP.imagePath]: createPngImage({ width: 512, height: 256 }) };
const SQUARE_IMAGE = {
  name: 'map.png',
  mimeType: 'image/png',
  content: createPngImage({ width: 1000, height: 1000 }),
};

test('acceptance 8: a pinned event stays at its position', async ({ app, page, touch }) => {
  const mapPage = new MapPage(page);
  const world = buildWorld({ events: [EVENT] });
  await app.launchInWorld(world);

  await test.step('add a map', async () => {
    await mapPage.openList();
    await mapPage.getButton('Add map').tap();
    await page.getByLabel('Map name').fill('The Reach');
    await mapPage.getButton('Add image').tap();
    await app.chooseFile(mapPage.getButton('Choose from library'), SQUARE_IMAGE);
    await mapPage.getButton('Save map').tap();
  });

  await test.step('pin the event with a long press', async () => {
    await touch.longPress(await mapPage.getScreenPoint(POSITION));
    await page.getByRole('button', { name: EVENT.name }).tap();
    await mapPage.getButton('Save pin').tap();
    await mapPage.expectTipAt(EVENT.name, POSITION);
  });

  await test.step('zoom with a pinch', async () => {
    const fittedWidth = await mapPage.getImageWidth();
    await touch.pinch(mapPage.viewport, 3);
    await expect.poll(() => mapPage.getImageWidth()).toBeGreaterThan(fittedWidth * 1.3);
    await mapPage.expectTipAt(EVENT.name, POSITION);
  });

  await test.step('restart', async () => {
    await app.restart();
    await app.openWorld(world.name);
    await mapPage.openMap('The Reach');
    await mapPage.expectTipAt(EVENT.name, POSITION);
  });

  await test.step('open the event from its pin', async () => {
    await touch.tap(mapPage.getMarker(EVENT.name));
    await mapPage.getButton('Open event').tap();
    await expect(mapPage.viewport).toBeHidden();
    await expect(page.getByRole('heading', { name: EVENT.name })).toBeVisible();
  });
});

test('a pin on a detail screen opens the map centred on it', async ({ app, page }) => {
  const mapPage = new MapPage(page);
  await app.launchInWorld(PINNED_WORLD, { files: FILES });
  await page.getByRole('button', { name: EVENT.name }).tap();

  await page.getByRole('button', { name: `Open map ${MAP.name}` }).tap();

  await expect(mapPage.card).toContainText(EVENT.name);
  const center = await getCenter(mapPage.viewport);
  expect(await mapPage.getScreenPoint(POSITION)).toEqual({
    x: expect.closeTo(center.x, 0),
    y: expect.closeTo(center.y, 0),
  });
});

test.describe('a map with one pin', () => {
  let mapPage: MapPage;
  let fittedWidth: number;

  test.beforeEach(async ({ app, page }) => {
    mapPage = new MapPage(page);
    await app.launchInWorld(PINNED_WORLD, { files: FILES });
    await mapPage.openMap(MAP.name);
    fittedWidth = await mapPage.getImageWidth();
  });

  test('keeps the tip at its position at 4× zoom', async ({ touch }) => {
    await touch.drag(mapPage.viewport, await mapPage.getScreenPoint({ x: 0.75, y: 0.25 }));

    await mapPage.getButton('Zoom in').tap();
    await expect.poll(() => mapPage.getImageWidth()).toBeCloseTo(fittedWidth * 2, 0);
    await mapPage.getButton('Zoom in').tap();

    await expect.poll(() => mapPage.getImageWidth()).toBeCloseTo(fittedWidth * 4, 0);
    await mapPage.expectTipAt(EVENT.name, POSITION);
  });

  test('keeps the screen size of the marker when a double tap zooms', async ({ touch }) => {
    await touch.doubleTap(await mapPage.getScreenPoint({ x: 0.4, y: 0.8 }));

    await expect.poll(() => mapPage.getImageWidth()).toBeCloseTo(fittedWidth * 2, 0);
    await expect
      .poll(() => mapPage.getMarker(EVENT.name).boundingBox())
      .toMatchObject({ width: expect.closeTo(40, 0), height: expect.closeTo(48, 0) });
  });

  test('keeps the tip at its position when the image is replaced', async ({ app, page }) => {
    await mapPage.getButton('Map actions').tap();
    await mapPage.getButton('Replace image').tap();
    await expect(page.getByRole('dialog')).toContainText('pins may need moving');

    await mapPage.getButton('Choose image').tap();
    await app.chooseFile(mapPage.getButton('Choose from library'), SQUARE_IMAGE);

    await expect
      .poll(() => mapPage.image.boundingBox())
      .toMatchObject({ height: expect.closeTo(fittedWidth, 0) });
    await mapPage.expectTipAt(EVENT.name, POSITION);
  });

  test('stores the position of a dragged pin', async ({ app, page, touch }) => {
    const start = await mapPage.getScreenPoint({ x: 0.25, y: 0.65 });

    await touch.drag(start, await mapPage.getScreenPoint({ x: 0.7, y: 0.3 }));
    await expect(page.getByText('Pin moved')).toBeVisible();
    await app.restart();
    await app.openWorld(PINNED_WORLD.name);
    await mapPage.openMap(MAP.name);

    await mapPage.expectTipAt(EVENT.name, { x: 0.7, y: 0.4 });
  });

  test('returns a dragged pin to its position when the save fails', async ({
    app,
    page,
    touch,
  }) => {
    await app.setConditions({ rejectsWrites: true });

    await touch.drag(mapPage.getMarker(EVENT.name), mapPage.viewport);

    await expect(page.getByText('Couldn’t save')).toBeVisible();
    await mapPage.expectTipAt(EVENT.name, POSITION);
  });

  test('leaves a pin unmoved when a pinch starts on it', async ({ touch }) => {
    const { x, y } = await getCenter(mapPage.getMarker(EVENT.name));

    await touch.pinch({ x: x + 60, y }, 2);

    await expect.poll(() => mapPage.getImageWidth()).toBeGreaterThan(fittedWidth);
    await mapPage.expectTipAt(EVENT.name, POSITION);
  });
});
