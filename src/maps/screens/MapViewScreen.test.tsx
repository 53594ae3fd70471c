import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import {
  buildEvent,
  buildLocation,
  buildMap,
  buildPin,
  buildWorld,
} from '../../../dev/testing/builders';
import {
  enterText,
  pressControl,
  readStoredWorld,
  renderHub,
} from '../../../dev/testing/renderApp';
import { layOutViewport, type ViewportDriver } from '../../../dev/testing/viewportGestures';
import type { Pin } from '../../domain/schemas/mapSchemas';
import type { World } from '../../domain/schemas/worldSchemas';

/** The fitted image covers the screen rectangle from (0, 272) to (512, 528). */
const VIEWPORT_SIZE = { width: 512, height: 800 };
const MAP = buildMap({ width: 4096, height: 2048 });
const EVENT = buildEvent({ startYear: 150 });
const PIN = buildPin(MAP, EVENT, { x: 0.5, y: 0.5, note: 'North gate' });
const MARKER_POINT = { x: 256, y: 380 };
const WORLD = buildWorld({ maps: [MAP], events: [EVENT], pins: [PIN] });

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function openMap(overrides: Partial<World> = {}): Promise<ViewportDriver> {
  await renderHub({ ...WORLD, ...overrides }, services);
  await pressControl('Maps', 'tab');
  await pressControl(/^Open The Reach/);
  return layOutViewport('Map', VIEWPORT_SIZE);
}

async function openPinSheet(): Promise<void> {
  await openMap();
  await pressControl('List pins');
  await pressControl('Siege of Highmere, 50% across, 50% down. North gate');
  await pressControl('Edit pin');
}

async function readStoredPins(): Promise<readonly Pin[]> {
  return (await readStoredWorld(services, WORLD.id)).pins;
}

describe('MapViewScreen', () => {
  it('ignores a long press outside the image', async () => {
    const viewport = await openMap();

    await viewport.longPress({ x: 100, y: 271 });

    expect(screen.queryByRole('heading', { name: 'What goes here?' })).toBeNull();
  });

  it('stops a dragged pin at the edge of the image', async () => {
    const viewport = await openMap();

    await viewport.drag(MARKER_POINT, { x: 128, y: 700 });

    expect(await readStoredPins()).toEqual([{ ...PIN, x: 0.25, y: 1 }]);
  });

  it('adds a pin without a gesture', async () => {
    await openMap({ pins: [] });

    await pressControl('Add pin');
    await pressControl('Pin here');
    await pressControl(/^Siege of Highmere/);
    await enterText('Note (optional)', 'South gate');
    await pressControl('Save pin');

    expect(await readStoredPins()).toMatchObject([
      { entityId: EVENT.id, x: 0.5, y: 0.5, note: 'South gate' },
    ]);
  });

  it('moves a pin with the arrow buttons', async () => {
    const viewport = await openMap();
    await viewport.tap(MARKER_POINT);
    await pressControl('Edit pin');

    await pressControl('Move pin');
    await pressControl('Move right');
    await pressControl('Move here');

    expect(await readStoredPins()).toEqual([{ ...PIN, x: (256 + 16) / 512 }]);
  });

  it('restores a removed pin with Undo', async () => {
    await openPinSheet();
    await pressControl('Remove pin');
    expect(await readStoredPins()).toEqual([]);

    await pressControl('Undo');

    expect(await readStoredPins()).toEqual([PIN]);
  });

  it('keeps the typed note when the write is rejected', async () => {
    await openPinSheet();
    services.keyValueStore.rejectWrites();

    await enterText('Note (optional)', 'South gate');
    await pressControl('Save pin');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('South gate');
  });

  it('reaches the second of two pins at one position', async () => {
    const viewport = await openMap({ pins: [PIN, buildPin(MAP, EVENT, { note: 'The keep' })] });

    await viewport.tap(MARKER_POINT);
    await pressControl('Next pin');

    expect(screen.getByText('The keep')).toBeOnTheScreen();
  });

  it('opens the map of a pinned location from its card', async () => {
    const cityMap = buildMap({ name: 'Saltgate streets' });
    const city = buildLocation({ mapId: cityMap.id });
    const viewport = await openMap({
      maps: [MAP, cityMap],
      locations: [city],
      pins: [buildPin(MAP, city)],
    });

    await viewport.tap(MARKER_POINT);
    await pressControl('Open map: Saltgate streets');

    expect(screen.getByRole('heading', { name: 'Saltgate streets' })).toBeOnTheScreen();
  });

  it('marks an ended event as past in the year view', async () => {
    await openMap({ currentYear: 151 });

    await pressControl('Show one year');

    expect(
      screen.getByRole('button', { name: 'Siege of Highmere pin, in the past' }),
    ).toBeOnTheScreen();
  });

  it('shows the new name of a renamed map', async () => {
    await openMap();
    await pressControl('Map actions');

    await pressControl('Rename');
    await enterText('Map name', 'The North');
    await pressControl('Rename');

    expect(await screen.findByRole('heading', { name: 'The North' })).toBeOnTheScreen();
  });

  it('restores a deleted map with its pins', async () => {
    await openMap();
    await pressControl('Map actions');
    await pressControl('Delete map');
    await pressControl('Delete');
    await screen.findByText('No maps yet');

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: /^Open The Reach, 1 pin/ })).toBeOnTheScreen();
  });
});
