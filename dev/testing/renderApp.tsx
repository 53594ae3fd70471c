import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { App } from '../../app/App';
import type { World } from '../../src/domain/schemas/worldSchemas';
import { createWorldRepository } from '../../src/storage/worldRepository';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

configure({ asyncUtilTimeout: 15_000 });

// sonner-native keeps its toasts in module state.
afterEach(() => act(() => void toast.dismiss()));

/** Presses the control with `name`, then waits for the promises and renders that it starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Renders the whole app at the world list. Pass the same `services` again for a restart. */
export async function renderApp(
  worlds: World[] = [],
  services = createFakeServices(),
): Promise<FakeServices> {
  const repository = createWorldRepository(services);
  for (const world of worlds) {
    await repository.addWorld(world);
  }
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'Create world' });
  return services;
}

/** Renders the whole app at the hub of `world`. */
export async function renderHub(
  world: World,
  services = createFakeServices(),
): Promise<FakeServices> {
  await renderApp([world], services);
  await pressControl(`Open ${world.name}`);
  await screen.findByRole('button', { name: 'Open menu' });
  return services;
}

/** Reads a world through a new repository, as a restart does. */
export async function readStoredWorld(services: FakeServices, worldId: string): Promise<World> {
  const result = await createWorldRepository(services).loadWorld(worldId);
  if (result.status !== 'loaded') {
    throw new Error(`loadWorld(${worldId}) returned status ${result.status}`);
  }
  return result.world;
}
