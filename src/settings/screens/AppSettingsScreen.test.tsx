import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { PREFERENCES_KEY } from '../../shared/state/preferencesStore';
import { THEME_COLORS } from '../../shared/theme/palette';

describe('AppSettingsScreen', () => {
  it('applies the chosen dark theme after a restart', async () => {
    const services = await renderApp();
    await pressControl('Settings');

    await pressControl('Dark', 'radio');
    await pressControl('Ink, dark theme', 'radio');
    screen.unmount();
    await renderApp([], services);

    expect(screen.getByRole('heading', { name: 'Realmfolio' })).toHaveStyle({
      color: THEME_COLORS.ink.text,
    });
  });

  it('keeps haptics off after a restart', async () => {
    const services = await renderApp();
    await pressControl('Settings');

    await pressControl('Haptics', 'switch');
    screen.unmount();
    await renderApp([], services);
    await pressControl('Settings');

    expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
  });

  it('shows the defaults when the stored preferences are corrupt', async () => {
    const services = createFakeServices();
    await services.keyValueStore.setItem(PREFERENCES_KEY, '{"appea');

    await renderApp([], services);
    await pressControl('Settings');

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('opens the hub of the added sample world', async () => {
    await renderApp();
    await pressControl('Settings');

    await pressControl('Add the sample world');

    expect(await screen.findByRole('heading', { name: 'The Ashen Reach' })).toBeOnTheScreen();
  });
});
