import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { buildWorld, TEST_WORLD_ID } from '../../dev/testing/builders';
import { enterText, pressControl, renderApp, renderHub } from '../../dev/testing/renderApp';
import { TEST_ROOT_KEY } from '../../dev/testing/storageFixtures';
import { listSnapshots } from '../storage/snapshots/readSnapshots';

async function renderDamagedWorld(rootText: string): Promise<FakeServices> {
  const services = await renderApp([buildWorld()]);
  services.keyValueStore.values.set(TEST_ROOT_KEY, rootText);
  return services;
}

async function openRestorePoints(): Promise<void> {
  await pressControl('World settings');
  await pressControl(/^Restore points/);
}

describe('useWorldRecovery', () => {
  it('opens the hub of a recovered world', async () => {
    await renderDamagedWorld('{');

    await pressControl('Open Test World');
    await pressControl('Recover');

    expect(await screen.findByRole('heading', { name: 'Test World' })).toBeOnTheScreen();
  });

  it('keeps the offer open when the recovery cannot be saved', async () => {
    const services = await renderDamagedWorld('{');
    services.keyValueStore.rejectWrites();

    await pressControl('Open Test World');
    await pressControl('Recover');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByRole('button', { name: 'Recover' })).toBeEnabled();
  });

  it('asks for an update for a world of a newer version', async () => {
    await renderDamagedWorld('{"schemaVersion":2}');

    await pressControl('Open Test World');

    expect(await screen.findByRole('heading', { name: /^Update Realmfolio/ })).toBeOnTheScreen();
  });

  it('says when there is no restore point', async () => {
    const services = await renderDamagedWorld('{');
    await services.documentFiles.remove('snapshots');

    await pressControl('Open Test World');

    expect(await screen.findByText(/no restore point for “Test World”/)).toBeOnTheScreen();
  });
});

describe('RestorePointsScreen', () => {
  it('reports a restore that fails', async () => {
    const services = await renderHub(buildWorld());
    await openRestorePoints();
    services.keyValueStore.rejectWrites();

    await pressControl(/^Restore as a new world/);
    await pressControl('Restore');

    expect(await screen.findByRole('heading', { name: 'Couldn’t restore' })).toBeOnTheScreen();
  });

  it('writes the missing restore point on Try again', async () => {
    const services = await renderApp([buildWorld()]);
    await services.documentFiles.remove('snapshots');
    services.documentFiles.rejectWrites();
    await pressControl('Open Test World');
    await openRestorePoints();
    await screen.findByRole('heading', { name: 'No restore points yet' });
    services.documentFiles.acceptWrites();

    await pressControl('Try again');

    expect(
      await screen.findByRole('button', { name: /^Restore as a new world/ }),
    ).toBeOnTheScreen();
  });
});

describe('SnapshotScheduler', () => {
  it('writes a snapshot when the app moves to the background', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const services = await renderApp([buildWorld()]);
    await pressControl('More actions for Test World');
    await pressControl('Rename');
    await enterText('World name', 'Greenwater');
    await pressControl('Rename');

    await act(async () =>
      addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );

    const [newestSnapshot] = await listSnapshots(services, TEST_WORLD_ID);
    expect(newestSnapshot?.world.name).toBe('Greenwater');
  });
});
