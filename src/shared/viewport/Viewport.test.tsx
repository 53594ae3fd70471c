import { render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppProviders } from '../../../app/AppProviders';
import { loadAppRuntime } from '../../../app/loadAppRuntime';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { listInvalidCaptures } from '../../../dev/testing/listInvalidCaptures';
import { layOutViewport, type ViewportDriver } from '../../../dev/testing/viewportGestures';
import { getCenter } from '../../domain/geometry';
import type { ViewportProps } from './GestureSurface';
import { useViewport } from './useViewport';
import { Viewport } from './Viewport';

/** Fits the 400 dp viewport at scale 0.5. */
const CONTENT_BOUNDS = { x: 0, y: 0, width: 800, height: 800 };
const TARGETS = [{ id: 'target', x: 200, y: 200, radius: 22, isDraggable: true }];
const TARGET_POINT = { x: 100, y: 100 };
const EMPTY_POINT = { x: 300, y: 300 };

type Handlers = Omit<ViewportProps, 'viewport'>;

function TestViewport(handlers: Handlers): ReactElement {
  const viewport = useViewport({ contentBounds: CONTENT_BOUNDS, maxScale: 4 });
  const { renderWindow } = viewport;
  const center = renderWindow && getCenter(renderWindow.contentRect);
  return (
    <Viewport label="Canvas" viewport={viewport} targets={TARGETS} {...handlers}>
      <Text role="status">{`centre ${center?.x},${center?.y} scale ${renderWindow?.camera.scale}`}</Text>
    </Viewport>
  );
}

async function renderViewport(
  handlers: Handlers = {},
  services = createFakeServices(),
): Promise<ViewportDriver> {
  render(
    <AppProviders runtime={await loadAppRuntime(services)}>
      <TestViewport {...handlers} />
    </AppProviders>,
  );
  return layOutViewport('Canvas', { width: 400, height: 400 });
}

async function expectCamera(description: string): Promise<void> {
  await waitFor(() => expect(screen.getByRole('status')).toHaveTextContent(description), {
    timeout: 15_000,
  });
}

describe('Viewport', () => {
  it('pans with a drag that starts on no target', async () => {
    const viewport = await renderViewport();

    await viewport.drag(EMPTY_POINT, { x: 250, y: 300 });

    await expectCamera('centre 500,400 scale 0.5');
  });

  it('zooms around the focal point of a pinch', async () => {
    const viewport = await renderViewport();

    await viewport.pinch(EMPTY_POINT, 4);

    await expectCamera('centre 550,550 scale 2');
  });

  it('zooms in on a double tap', async () => {
    const viewport = await renderViewport();

    await viewport.doubleTap(EMPTY_POINT);

    await expectCamera('centre 500,500 scale 1');
  });

  it('restores the camera after a cancelled pan', async () => {
    const onTap = jest.fn();
    const viewport = await renderViewport({ onTap });

    await viewport.drag(EMPTY_POINT, { x: 200, y: 200 }, { isCancelled: true });
    await viewport.tap(TARGET_POINT);

    expect(onTap).toHaveBeenCalledWith({
      point: { x: 200, y: 200 },
      scale: 0.5,
      targetId: 'target',
    });
  });

  it('drops nothing after a cancelled drag', async () => {
    const onDrop = jest.fn();
    const viewport = await renderViewport({ onDrop });

    await viewport.drag(TARGET_POINT, EMPTY_POINT, { isCancelled: true });

    expect(onDrop).not.toHaveBeenCalled();
  });

  it('plays a haptic at each end of a drag', async () => {
    const services = createFakeServices();
    const viewport = await renderViewport({}, services);

    await viewport.drag(TARGET_POINT, EMPTY_POINT);

    expect(services.hapticEvents).toEqual(['pickUp', 'drop']);
  });

  it('calls only worklets from its gesture handlers', async () => {
    const viewport = await renderViewport();

    const handlers = viewport
      .listGestures()
      .flatMap((gesture) => Object.values(gesture.handlers))
      .filter((handler) => typeof handler === 'function');

    expect(handlers).not.toEqual([]);
    expect(handlers.flatMap((handler) => listInvalidCaptures('handler', handler))).toEqual([]);
  });
});
