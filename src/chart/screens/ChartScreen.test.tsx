import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildChartPosition, buildRelationship, buildWorld } from '../../../dev/testing/builders';
import {
  ADA,
  BRAM,
  buildRandomChartWorld,
  buildTriangleWorld,
  CLEO,
} from '../../../dev/testing/chartWorlds';
import {
  enterText,
  pressControl,
  readStoredWorld,
  renderHub,
} from '../../../dev/testing/renderApp';
import { layOutViewport, type ViewportDriver } from '../../../dev/testing/viewportGestures';
import { buildChartGeometry } from '../../domain/chart/chartGeometry';
import { resolveChartPositions } from '../../domain/chart/chartPositions';
import { countCrossings } from '../../domain/chart/countCrossings';
import { RELATIONSHIP_COLORS } from '../../domain/relationshipColors';
import type { World } from '../../domain/schemas/worldSchemas';

const RIVALS = buildRelationship(ADA, BRAM, { color: RELATIONSHIP_COLORS.Red });
const WORLD = buildTriangleWorld({ relationships: [RIVALS] });

/** The chart fits at a scale of 1.2, which puts the nodes at the screen points below. */
const VIEWPORT_SIZE = { width: 800, height: 800 };
const ADA_POINT = { x: 256, y: 224 };
const CLEO_POINT = { x: 400, y: 488 };
const RIVALS_POINT = { x: 330, y: 224 };
const DROP_POINT = { x: ADA_POINT.x - 120, y: ADA_POINT.y + 60 };

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function openChart(overrides: Partial<World> = {}): Promise<ViewportDriver> {
  await renderHub({ ...WORLD, ...overrides }, services);
  await pressControl('Chart', 'tab');
  await pressControl('Dismiss tip');
  return layOutViewport('Relationship chart', VIEWPORT_SIZE);
}

function readWorld(): Promise<World> {
  return readStoredWorld(services, WORLD.id);
}

describe('ChartScreen', () => {
  it('shows the empty state for one character', async () => {
    await renderHub(buildWorld({ characters: [ADA] }));

    await pressControl('Chart', 'tab');

    expect(await screen.findByText('It takes two characters')).toBeOnTheScreen();
  });

  it('stores a position for each character that has none', async () => {
    await openChart({ chartPositions: [] });

    expect((await readWorld()).chartPositions).toHaveLength(3);
  });

  it('arranges a chart that has relationships but no positions', async () => {
    const world = buildRandomChartWorld(8, 8);

    await openChart(world);

    const { edges } = buildChartGeometry(world, resolveChartPositions(await readWorld()));
    expect(countCrossings(edges)).toBe(0);
  });

  it('stores the position at which a node is dropped', async () => {
    const viewport = await openChart();

    await viewport.drag(ADA_POINT, DROP_POINT);

    expect((await readWorld()).chartPositions).toContainEqual(buildChartPosition(ADA, -100, 50));
  });

  it('stores nothing after a cancelled drag', async () => {
    const viewport = await openChart();

    await viewport.drag(ADA_POINT, DROP_POINT, { isCancelled: true });

    expect((await readWorld()).chartPositions).toEqual(WORLD.chartPositions);
  });

  it('adds a suggested relationship between two long-pressed nodes', async () => {
    const viewport = await openChart();

    await viewport.longPress(CLEO_POINT);
    await viewport.longPress(ADA_POINT);
    await pressControl('Use rivals in Red');
    await pressControl('Add relationship');

    expect((await readWorld()).relationships).toContainEqual({
      ...RIVALS,
      id: expect.any(String),
      sourceCharacterId: CLEO.id,
      targetCharacterId: ADA.id,
    });
  });

  it('takes the direction from a suggested label', async () => {
    const viewport = await openChart({
      relationships: [{ ...RIVALS, label: 'mother of', directed: true }],
    });
    await viewport.longPress(ADA_POINT);
    await viewport.longPress(CLEO_POINT);

    await pressControl('Use mother of in Red');

    expect(screen.getByRole('radio', { name: 'From Ada' })).toBeChecked();
  });

  it('starts a new selection after the prompt is cancelled', async () => {
    const viewport = await openChart();
    await viewport.longPress(ADA_POINT);

    await pressControl('Cancel');
    await viewport.longPress(CLEO_POINT);

    expect(screen.getByText('Now hold a second character')).toBeOnTheScreen();
  });

  it('adds a relationship without a gesture', async () => {
    await openChart();

    await pressControl('Add relationship');
    await pressControl('First character: Choose');
    await pressControl(/^Bram Holt/);
    await pressControl('Second character: Choose');
    await pressControl(/^Cleo Marsh/);
    await enterText('Label', 'owes');
    await pressControl('From Cleo', 'radio');
    await pressControl('Add relationship');

    expect(
      await screen.findByRole('button', { name: 'owes, Cleo Marsh to Bram Holt, Grey' }),
    ).toBeOnTheScreen();
  });

  it('edits a relationship from the list', async () => {
    await openChart();

    await pressControl('Show as a list');
    await pressControl('rivals, Ada Reed and Bram Holt, Red');
    await enterText('From (optional)', '120');
    await pressControl('Save');

    expect((await readWorld()).relationships).toEqual([{ ...RIVALS, fromYear: 120 }]);
  });

  it('deletes the relationship of a tapped edge', async () => {
    const viewport = await openChart();

    await viewport.tap(RIVALS_POINT);
    await pressControl('Delete relationship');
    await pressControl('Delete');

    expect((await readWorld()).relationships).toEqual([]);
  });

  it('keeps the typed label after a rejected save', async () => {
    const viewport = await openChart();
    await viewport.tap(RIVALS_POINT);
    await enterText('Label', 'allies');
    services.keyValueStore.rejectWrites();

    await pressControl('Save');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('allies');
  });

  it('hides an unconnected character while another has the focus', async () => {
    await openChart();

    await pressControl('Focus', 'checkbox');
    await pressControl(/^Ada Reed/);

    expect(
      screen.getAllByRole('button', { name: /^(Ada Reed|Bram Holt|Cleo Marsh)$/ }),
    ).toHaveLength(2);
  });

  it('stores the arranged positions', async () => {
    await openChart();

    await pressControl('Arrange');
    await screen.findByText('Chart arranged');

    expect((await readWorld()).chartPositions).not.toEqual(WORLD.chartPositions);
  });

  it('restores the positions when an arrangement is undone', async () => {
    await openChart();
    await pressControl('Arrange');

    await pressControl('Undo');

    expect((await readWorld()).chartPositions).toEqual(WORLD.chartPositions);
  });
});
