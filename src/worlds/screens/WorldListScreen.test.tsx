import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildWorld, TEST_TIME, TEST_WORLD_ID } from '../../../dev/testing/builders';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { PREFERENCES_KEY } from '../../shared/state/preferencesStore';

describe('WorldListScreen', () => {
  it('opens the hub of a created world', async () => {
    await renderApp();

    await pressControl('Create world');
    await enterText('World name', '  Greenwater ');
    await pressControl('Create');

    expect(await screen.findByRole('heading', { name: 'Greenwater' })).toBeOnTheScreen();
  });

  it('rejects a blank world name', async () => {
    await renderApp();

    await pressControl('Create world');
    await enterText('World name', '   ');
    await pressControl('Create');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });

  it('keeps the typed name when the write is rejected', async () => {
    const services = await renderApp();
    services.keyValueStore.rejectWrites();

    await pressControl('Create world');
    await enterText('World name', 'Greenwater');
    await pressControl('Create');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('World name')).toHaveDisplayValue('Greenwater');
  });

  it('shows the new name of a renamed world', async () => {
    await renderApp([buildWorld()]);

    await pressControl('More actions for Test World');
    await pressControl('Rename');
    await enterText('World name', 'Greenwater');
    await pressControl('Rename');

    expect(await screen.findByRole('button', { name: 'Open Greenwater' })).toBeOnTheScreen();
  });

  it('disables deletion until the whole name is typed', async () => {
    await renderApp([buildWorld()]);

    await pressControl('More actions for Test World');
    await pressControl('Delete');
    await enterText('Type its name to confirm', 'Test');

    expect(screen.getByRole('button', { name: 'Delete world' })).toBeDisabled();
  });

  it('deletes a world whose name is typed with another apostrophe', async () => {
    await renderApp([buildWorld({ name: 'Oum’s Isle' })]);

    await pressControl('More actions for Oum’s Isle');
    await pressControl('Delete');
    await enterText('Type its name to confirm', "Oum's Isle");
    await pressControl('Delete world');

    expect(await screen.findByRole('heading', { name: 'No worlds yet' })).toBeOnTheScreen();
  });

  it('removes the preferences of a deleted world', async () => {
    const services = createFakeServices();
    const preferences = {
      lastExportedAtByWorldId: { [TEST_WORLD_ID]: TEST_TIME },
      recentEntryIdsByWorldId: { [TEST_WORLD_ID]: ['entry-1'] },
    };
    await services.keyValueStore.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
    await renderApp([buildWorld()], services);

    await pressControl('More actions for Test World');
    await pressControl('Delete');
    await enterText('Type its name to confirm', 'Test World');
    await pressControl('Delete world');
    await screen.findByRole('heading', { name: 'No worlds yet' });

    expect(await services.keyValueStore.getItem(PREFERENCES_KEY)).not.toContain(TEST_WORLD_ID);
  });
});
