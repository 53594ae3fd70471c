import { useState } from 'react';
import { PixelRatio } from 'react-native';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../domain/geometry';
import { isSameCamera, type Camera } from './camera';
import { getRenderWindow, isWindowExhausted, type RenderWindow } from './renderWindow';

/** A fast pan exhausts the overscan every few frames. */
const MIN_REDRAW_INTERVAL_MS = 150;

interface RenderWindowState {
  renderWindow: RenderWindow | null;
  redrawWindow: (camera: Camera) => void;
}

/** Keeps React's copy of `camera`, which follows a moving camera only when it must. */
export function useRenderWindow(
  camera: SharedValue<Camera>,
  viewportSize: Size | null,
): RenderWindowState {
  const [renderCamera, setRenderCamera] = useState<Camera | null>(null);
  const lastRedrawTime = useSharedValue(0);
  const renderWindow =
    renderCamera && viewportSize && getRenderWindow(renderCamera, viewportSize, PixelRatio.get());

  const redrawWindow = (nextCamera: Camera): void => {
    setRenderCamera((current) =>
      current && isSameCamera(current, nextCamera) ? current : nextCamera,
    );
  };

  useAnimatedReaction(
    () => camera.get(),
    (liveCamera) => {
      if (!renderWindow || !viewportSize) {
        return;
      }
      const time = Date.now();
      const isDue = time - lastRedrawTime.get() >= MIN_REDRAW_INTERVAL_MS;
      if (isDue && isWindowExhausted(renderWindow, liveCamera, viewportSize)) {
        lastRedrawTime.set(time);
        scheduleOnRN(redrawWindow, liveCamera);
      }
    },
  );

  return { renderWindow, redrawWindow };
}
