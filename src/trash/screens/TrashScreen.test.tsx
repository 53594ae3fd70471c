import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { TEST_TIME, TEST_WORLD_ID } from '../../../dev/testing/builders';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../../dev/testing/connectedWorld';
import { pressControl, readStoredWorld, renderHub } from '../../../dev/testing/renderApp';
import { moveToTrash } from '../../domain/trash/moveToTrash';

const { rival, sword } = CONNECTED_RECORDS;

async function renderTrash(): Promise<FakeServices> {
  const worldWithoutSword = moveToTrash(
    CONNECTED_WORLD,
    [sword.id],
    TEST_TIME - 29 * millisecondsInDay,
  );
  const services = await renderHub(moveToTrash(worldWithoutSword, [rival.id], TEST_TIME));
  await pressControl('World settings');
  await pressControl(/^Recently deleted/);
  return services;
}

describe('TrashScreen', () => {
  it('shows the days left for each entry', async () => {
    await renderTrash();

    const texts = await screen.findAllByText(/ left$/);

    expect(texts.map((text) => text.children.join(''))).toEqual(['30 days left', '1 day left']);
  });

  it('counts the connections of a deleted entry', async () => {
    await renderTrash();

    expect(await screen.findByText('Character · 1 connection')).toBeOnTheScreen();
  });

  it('stores a restored entry', async () => {
    const services = await renderTrash();

    await pressControl('Restore Cinder Edge');

    expect((await readStoredWorld(services, TEST_WORLD_ID)).items).toEqual([sword]);
  });

  it('keeps an entry whose restore is rejected', async () => {
    const services = await renderTrash();
    services.keyValueStore.rejectWrites();

    await pressControl('Restore Cinder Edge');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore Cinder Edge' })).toBeOnTheScreen();
  });

  it('keeps an entry when Delete forever is cancelled', async () => {
    await renderTrash();

    await pressControl('Delete forever: Cinder Edge');
    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Restore Cinder Edge' })).toBeOnTheScreen();
  });

  it('shows the empty state after Delete all', async () => {
    await renderTrash();

    await pressControl('Delete all');
    await pressControl('Delete forever');

    expect(await screen.findByRole('heading', { name: 'Nothing to restore' })).toBeOnTheScreen();
  });
});
