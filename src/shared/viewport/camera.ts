// A worklet captures the functions that it calls when it is defined, so each callee comes first.
import {
  clamp,
  getCenter,
  getDistance,
  type Insets,
  type Point,
  type Rect,
  type Size,
} from '../../domain/geometry';

/** Maps content to screen coordinates: screenPoint = contentPoint * scale + (x, y). */
export interface Camera {
  x: number;
  y: number;
  scale: number;
}

export interface CameraOptions {
  contentBounds: Rect;
  /** Raised for small content, so that the fitted view can always be magnified. */
  maxScale: number;
  /** Keeps Fit from magnifying small content. */
  maxFitScale?: number;
  /** The screen space that Fit and centring leave free, such as that of floating controls. */
  padding?: Partial<Insets>;
  /** Stops a pan at the content's edges. By default, any content point can reach the centre. */
  stopsAtEdges?: boolean;
}

export interface CameraLimits {
  contentBounds: Rect;
  /** The viewport without its padding, in screen coordinates. */
  frame: Rect;
  minScale: number;
  fitScale: number;
  maxScale: number;
  stopsAtEdges: boolean;
}

export const MOMENTUM_DURATION_MS = 750;
const DOUBLE_TAP_ZOOM_FACTOR = 2;
const MIN_SCALE_TO_FIT_RATIO = 0.75;
const SCALE_TOLERANCE = 0.001;

export function getCameraLimits(viewportSize: Size, options: CameraOptions): CameraLimits {
  const { contentBounds, maxScale, maxFitScale = Infinity, stopsAtEdges = false } = options;
  const { top = 0, right = 0, bottom = 0, left = 0 } = options.padding ?? {};
  const width = Math.max(1, viewportSize.width - left - right);
  const height = Math.max(1, viewportSize.height - top - bottom);
  const fitScale = Math.min(
    width / Math.max(1, contentBounds.width),
    height / Math.max(1, contentBounds.height),
    maxFitScale,
  );
  return {
    contentBounds,
    frame: { x: left, y: top, width, height },
    minScale: stopsAtEdges ? fitScale : fitScale * MIN_SCALE_TO_FIT_RATIO,
    fitScale,
    maxScale: Math.max(maxScale, fitScale * DOUBLE_TAP_ZOOM_FACTOR),
    stopsAtEdges,
  };
}

export function toScreenPoint(camera: Camera, point: Point): Point {
  'worklet';
  return { x: point.x * camera.scale + camera.x, y: point.y * camera.scale + camera.y };
}

export function toContentPoint(camera: Camera, point: Point): Point {
  'worklet';
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

/** Clamps, on one axis, the screen distance from the frame's centre to the content's centre. */
function clampOffset(offset: number, contentLength: number, coveredLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, contentLength - coveredLength) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function panCamera(camera: Camera, translation: Point, limits: CameraLimits): Camera {
  'worklet';
  const { contentBounds, frame, stopsAtEdges } = limits;
  const { scale } = camera;
  const covered = stopsAtEdges ? frame : { width: 0, height: 0 };
  const centeredX = getCenter(frame).x - getCenter(contentBounds).x * scale;
  const centeredY = getCenter(frame).y - getCenter(contentBounds).y * scale;
  const offsetX = camera.x + translation.x - centeredX;
  const offsetY = camera.y + translation.y - centeredY;
  return {
    x: centeredX + clampOffset(offsetX, contentBounds.width * scale, covered.width),
    y: centeredY + clampOffset(offsetY, contentBounds.height * scale, covered.height),
    scale,
  };
}

/** Multiplies the scale by `factor`, keeping the content under the screen point `focalPoint`. */
export function zoomCamera(
  camera: Camera,
  focalPoint: Point,
  factor: number,
  limits: CameraLimits,
): Camera {
  'worklet';
  const scale = clamp(camera.scale * factor, limits.minScale, limits.maxScale);
  const anchor = toContentPoint(camera, focalPoint);
  return panCamera({ x: -anchor.x * scale, y: -anchor.y * scale, scale }, focalPoint, limits);
}

/** Returns the camera that shows the content point `point` at the centre of the frame. */
export function getCenteredCamera(point: Point, scale: number, limits: CameraLimits): Camera {
  'worklet';
  const center = getCenter(limits.frame);
  const camera = { x: center.x - point.x * scale, y: center.y - point.y * scale, scale };
  return zoomCamera(camera, center, 1, limits);
}

export function getFitCamera(limits: CameraLimits): Camera {
  'worklet';
  return getCenteredCamera(getCenter(limits.contentBounds), limits.fitScale, limits);
}

/** Zooms in on `focalPoint`, or returns to the fitted view from the maximum scale. */
export function getDoubleTapCamera(
  camera: Camera,
  focalPoint: Point,
  limits: CameraLimits,
): Camera {
  'worklet';
  if (camera.scale >= limits.maxScale - SCALE_TOLERANCE) {
    return getFitCamera(limits);
  }
  return zoomCamera(camera, focalPoint, DOUBLE_TAP_ZOOM_FACTOR, limits);
}

/** Returns where a pan released at `velocity` (dp per second) stops under cubic ease-out. */
export function getMomentumCamera(camera: Camera, velocity: Point, limits: CameraLimits): Camera {
  'worklet';
  // Cubic ease-out starts at three times its average speed.
  const seconds = MOMENTUM_DURATION_MS / 1000 / 3;
  return panCamera(camera, { x: velocity.x * seconds, y: velocity.y * seconds }, limits);
}

/** Ignores differences that are only rounding errors. */
export function isSameCamera(first: Camera, second: Camera): boolean {
  'worklet';
  return getDistance(first, second) < 0.01 && Math.abs(first.scale / second.scale - 1) < 1e-6;
}
