import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { createFakeServices } from '../dev/fakes/createFakeServices';
import { pressControl } from '../dev/testing/renderApp';
import { AppProviders } from './AppProviders';
import { loadAppRuntime } from './loadAppRuntime';

function FaultyContent({ fault }: { fault: { isActive: boolean } }): ReactElement {
  if (fault.isActive) {
    throw new Error('fault.isActive is true');
  }
  return <Text>Content</Text>;
}

async function renderWithFault(fault: { isActive: boolean }): Promise<void> {
  const runtime = await loadAppRuntime(createFakeServices());
  render(
    <AppProviders runtime={runtime}>
      <FaultyContent fault={fault} />
    </AppProviders>,
  );
}

describe('AppProviders', () => {
  // React prints every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows the error screen when rendering throws', async () => {
    await renderWithFault({ isActive: true });

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('renders the app again after a reset', async () => {
    const fault = { isActive: true };
    await renderWithFault(fault);

    fault.isActive = false;
    await pressControl('Back to your worlds');

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
