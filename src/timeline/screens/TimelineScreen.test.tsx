import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCharacter, buildEra, buildEvent, buildWorld } from '../../../dev/testing/builders';
import {
  enterText,
  pressControl,
  readStoredWorld,
  renderHub,
} from '../../../dev/testing/renderApp';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';

const era = buildEra({ name: 'Age of Lanterns', startYear: 100 });
const world = buildWorld({
  yearLabel: 'AE',
  eras: [era],
  characters: [buildCharacter({ name: 'Maren Voss', startYear: 120, tags: ['Book one'] })],
  events: [buildEvent({ name: 'Siege of Highmere', startYear: 150 })],
});

async function renderTimeline(): Promise<FakeServices> {
  const services = await renderHub(world);
  await pressControl('Timeline', 'tab');
  return services;
}

async function renderEras(): Promise<FakeServices> {
  const services = await renderTimeline();
  await pressControl('Jump to an era');
  await pressControl('Edit eras');
  return services;
}

describe('TimelineScreen', () => {
  it('keeps only the entries with the selected tag', async () => {
    await renderTimeline();

    await pressControl('Tags', 'checkbox');
    await pressControl(/^Book one/, 'checkbox');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: /^Maren Voss · 120 AE/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Siege of Highmere · / })).toBeNull();
  });

  it('clears a filter that matches nothing', async () => {
    await renderTimeline();
    await pressControl('Items only', 'checkbox');

    await pressControl('Clear filters');

    expect(await screen.findByRole('button', { name: 'Summary of 150 AE' })).toBeOnTheScreen();
  });

  it('rejects a jump to text that is not a year', async () => {
    await renderTimeline();

    await enterText('Jump to year', '1.5');
    await act(async () => fireEvent(screen.getByLabelText('Jump to year'), 'submitEditing'));

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a whole year/);
  });

  it('shows ages in the summary of a year', async () => {
    await renderTimeline();

    await pressControl('Summary of 150 AE');

    expect(await screen.findByRole('button', { name: /^Maren Voss · Aged 30/ })).toBeOnTheScreen();
  });
});

describe('ErasScreen', () => {
  it('ends an era at the start of a new one', async () => {
    await renderEras();

    await pressControl('Add era');
    await enterText('Era name', 'The Sundering');
    await enterText('Start year', '150');
    await pressControl('Save');

    expect(await screen.findByText('100 – 149 AE · 50 years')).toBeOnTheScreen();
  });

  it('rejects a second era with the same start year', async () => {
    await renderEras();

    await pressControl('Add era');
    await enterText('Era name', 'The Sundering');
    await enterText('Start year', '100');
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Another era already starts/);
  });

  it('restores a deleted era with Undo', async () => {
    const services = await renderEras();
    await pressControl(/Age of Lanterns/);
    await pressControl('Delete era');
    await screen.findByText('No eras yet');

    await pressControl('Undo');

    expect(await screen.findByText('from 100 AE')).toBeOnTheScreen();
    expect((await readStoredWorld(services, world.id)).eras).toEqual([era]);
  });
});
