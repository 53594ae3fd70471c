import { clamp, containsPoint, type Rect, type Size } from '../../domain/geometry';
import { toContentPoint, type Camera } from './camera';

const MIN_OVERSCAN_RATIO = 0.1;
const MAX_OVERSCAN_RATIO = 0.35;
/** Android allocates one bitmap for an Svg that covers the window. */
const MAX_WINDOW_PIXEL_COUNT = 8_000_000;
const MAX_MAGNIFICATION = 2;

/** The area that React draws: the viewport plus an overscan on each side. */
export interface RenderWindow {
  /** Maps content to window coordinates, whose origin is the window's top left corner. */
  camera: Camera;
  size: Size;
  /** The window in content coordinates. Anything outside it can be culled. */
  contentRect: Rect;
}

export function getRenderWindow(
  camera: Camera,
  viewportSize: Size,
  pixelRatio: number,
): RenderWindow {
  const { width, height } = viewportSize;
  const { scale } = camera;
  const maxSideRatio = Math.sqrt(MAX_WINDOW_PIXEL_COUNT / (width * height)) / pixelRatio;
  const overscanRatio = clamp((maxSideRatio - 1) / 2, MIN_OVERSCAN_RATIO, MAX_OVERSCAN_RATIO);
  const overscanX = Math.floor(width * overscanRatio);
  const overscanY = Math.floor(height * overscanRatio);
  const windowCamera = { x: camera.x + overscanX, y: camera.y + overscanY, scale };
  const size = { width: width + 2 * overscanX, height: height + 2 * overscanY };
  return {
    camera: windowCamera,
    size,
    contentRect: {
      ...toContentPoint(windowCamera, { x: 0, y: 0 }),
      width: size.width / scale,
      height: size.height / scale,
    },
  };
}

/** Returns true if `camera` shows content outside `renderWindow` or magnifies it too much. */
export function isWindowExhausted(
  renderWindow: RenderWindow,
  camera: Camera,
  viewportSize: Size,
): boolean {
  'worklet';
  const topLeft = toContentPoint(camera, { x: 0, y: 0 });
  const bottomRight = toContentPoint(camera, { x: viewportSize.width, y: viewportSize.height });
  return (
    camera.scale > renderWindow.camera.scale * MAX_MAGNIFICATION ||
    !containsPoint(renderWindow.contentRect, topLeft) ||
    !containsPoint(renderWindow.contentRect, bottomRight)
  );
}
