import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { View, type HostInstance } from 'react-native';

import { createOverlayStore } from './overlayStore';

async function renderControl(): Promise<HostInstance | null> {
  const controlRef = createRef<View>();
  await render(<View ref={controlRef} />);
  return controlRef.current;
}

describe('the trigger of an overlay', () => {
  it('is the last pressed control', async () => {
    const store = createOverlayStore();
    const { recordPressedControl, showOverlay } = store.getState();
    const button = await renderControl();
    recordPressedControl(await renderControl());
    recordPressedControl(button);

    showOverlay(<View />);

    expect(store.getState().overlays[0]?.trigger).toBe(button);
  });

  it('is inherited from the menu that closed before it', async () => {
    const store = createOverlayStore();
    const { recordPressedControl, showOverlay } = store.getState();
    const menuButton = await renderControl();
    const menuItem = await renderControl();
    recordPressedControl(menuButton);
    const closeMenu = showOverlay(<View />);
    recordPressedControl(menuItem);
    closeMenu();

    showOverlay(<View />);

    expect(store.getState().overlays[0]?.trigger).toBe(menuButton);
  });
});
