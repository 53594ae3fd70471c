import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getCenter, type Point, type Size } from '../../domain/geometry';
import { animateCamera, TRANSITION_DURATION_MS } from './animateCamera';
import {
  getCameraLimits,
  getCenteredCamera,
  getFitCamera,
  isSameCamera,
  toContentPoint,
  zoomCamera,
  type Camera,
  type CameraLimits,
  type CameraOptions,
} from './camera';
import type { RenderWindow } from './renderWindow';
import { useRenderWindow } from './useRenderWindow';

interface ViewportOptions extends CameraOptions {
  /** The camera fits the content again whenever this value changes. */
  fitKey?: string | number | null;
  /** Defaults to the fitted view. */
  getInitialCamera?: (limits: CameraLimits) => Camera;
}

export interface ViewportController {
  /** The live camera. Read it in worklets and event handlers, never during a render. */
  camera: SharedValue<Camera>;
  /** The live content position of the target that is being dragged. */
  dragPosition: SharedValue<Point>;
  /** Null until the viewport has a size. */
  limits: CameraLimits | null;
  /** Null until the viewport has a size. Changes when the camera stops or leaves the window. */
  renderWindow: RenderWindow | null;
  /** Returns the content point at the centre of the view. */
  getCenterPoint: () => Point;
  fitContent: () => void;
  /** Centres the content point `point`, zooming in to `minScale` if the scale is smaller. */
  centerOn: (point: Point, minScale?: number) => void;
  zoomBy: (factor: number) => void;
  redrawWindow: (camera: Camera) => void;
  setViewportSize: (size: Size) => void;
}

/** Creates the camera of one `Viewport`. */
export function useViewport(options: ViewportOptions): ViewportController {
  const { fitKey, getInitialCamera = getFitCamera } = options;
  const camera = useSharedValue<Camera>({ x: 0, y: 0, scale: 1 });
  const dragPosition = useSharedValue<Point>({ x: 0, y: 0 });
  const [size, setSize] = useState<Size | null>(null);
  const { renderWindow, redrawWindow } = useRenderWindow(camera, size);
  const fittedKeyRef = useRef(fitKey);
  const limits = size && getCameraLimits(size, options);

  function moveCamera(getTarget: (limits: CameraLimits, current: Camera) => Camera): void {
    const current = camera.get();
    const target = limits ? getTarget(limits, current) : current;
    if (!isSameCamera(current, target)) {
      animateCamera(camera, target, TRANSITION_DURATION_MS, redrawWindow);
    }
  }

  function getCenterPoint(): Point {
    return limits
      ? toContentPoint(camera.get(), getCenter(limits.frame))
      : getCenter(options.contentBounds);
  }

  function fitContent(): void {
    moveCamera(getFitCamera);
  }

  function centerOn(point: Point, minScale = 0): void {
    moveCamera((limits, { scale }) => getCenteredCamera(point, Math.max(scale, minScale), limits));
  }

  function zoomBy(factor: number): void {
    moveCamera((limits, current) => zoomCamera(current, getCenter(limits.frame), factor, limits));
  }

  function setViewportSize(nextSize: Size): void {
    const isUnchanged = nextSize.width === size?.width && nextSize.height === size.height;
    if (isUnchanged || nextSize.width === 0 || nextSize.height === 0) {
      return;
    }
    const nextLimits = getCameraLimits(nextSize, options);
    const nextCamera = size
      ? getCenteredCamera(getCenterPoint(), camera.get().scale, nextLimits)
      : getInitialCamera(nextLimits);
    camera.set(nextCamera);
    redrawWindow(nextCamera);
    setSize(nextSize);
  }

  const applyContentChange = useEffectEvent(() => {
    if (fittedKeyRef.current === fitKey) {
      // Moves only a camera that is outside the new limits.
      zoomBy(1);
    } else {
      fittedKeyRef.current = fitKey;
      fitContent();
    }
  });
  const { x, y, width, height } = options.contentBounds;
  useEffect(() => applyContentChange(), [fitKey, x, y, width, height]);

  return {
    camera,
    dragPosition,
    limits,
    renderWindow,
    getCenterPoint,
    fitContent,
    centerOn,
    zoomBy,
    redrawWindow,
    setViewportSize,
  };
}
