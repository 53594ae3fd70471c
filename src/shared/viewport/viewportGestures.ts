import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../domain/geometry';
import { animateCamera, TRANSITION_DURATION_MS } from './animateCamera';
import {
  getDoubleTapCamera,
  getMomentumCamera,
  MOMENTUM_DURATION_MS,
  panCamera,
  toContentPoint,
  zoomCamera,
  type Camera,
  type CameraLimits,
} from './camera';
import { findHitTarget, type HitTarget } from './hitTest';

const TOUCH_SLOP = 10;
const DOUBLE_TAP_SLOP = 40;
const DOUBLE_TAP_TIMEOUT_MS = 300;
const LONG_PRESS_DURATION_MS = 450;

export interface ViewportPress {
  /** In content coordinates. */
  point: Point;
  /** The camera's scale at the time of the press. */
  scale: number;
  targetId: string | null;
}

/** The state of the viewport when the first finger went down. */
export interface TouchStart {
  camera: Camera;
  screenPoint: Point;
  /** Null when the touch moves the camera. */
  dragTarget: HitTarget | null;
}

interface GestureContext {
  camera: SharedValue<Camera>;
  dragPosition: SharedValue<Point>;
  targets: SharedValue<readonly HitTarget[]>;
  touchStart: SharedValue<TouchStart | null>;
  limits: CameraLimits;
  hasMomentum: boolean;
  onCameraStop: (camera: Camera) => void;
  onTap: (press: ViewportPress) => void;
  onLongPress: (press: ViewportPress) => void;
  onDragStart: (targetId: string) => void;
  onDragCancel: () => void;
  onDrop: (targetId: string, position: Point) => void;
}

/** Drags the target under the first finger, or else pans the camera. */
function createPanGesture(context: GestureContext): PanGesture {
  const { camera, dragPosition, targets, touchStart, limits, hasMomentum } = context;
  const { onCameraStop, onDragStart, onDragCancel, onDrop } = context;
  return Gesture.Pan()
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      'worklet';
      cancelAnimation(camera);
      const target = findHitTarget(targets.get(), camera.get(), { x, y });
      const dragTarget = target?.isDraggable ? target : null;
      touchStart.set({ camera: camera.get(), screenPoint: { x, y }, dragTarget });
    })
    .onStart(({ numberOfPointers }) => {
      'worklet';
      const start = touchStart.get();
      if (start && numberOfPointers > 1) {
        touchStart.set({ ...start, dragTarget: null });
      } else if (start?.dragTarget) {
        dragPosition.set({ x: start.dragTarget.x, y: start.dragTarget.y });
        scheduleOnRN(onDragStart, start.dragTarget.id);
      }
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      'worklet';
      const start = touchStart.get();
      if (!start?.dragTarget) {
        camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, limits));
      } else if (numberOfPointers > 1) {
        touchStart.set({ ...start, dragTarget: null });
        scheduleOnRN(onDragCancel);
      } else {
        dragPosition.set({
          x: start.dragTarget.x + (x - start.screenPoint.x) / start.camera.scale,
          y: start.dragTarget.y + (y - start.screenPoint.y) / start.camera.scale,
        });
      }
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      'worklet';
      const start = touchStart.get();
      if (start?.dragTarget && isCompleted) {
        scheduleOnRN(onDrop, start.dragTarget.id, dragPosition.get());
      } else if (start?.dragTarget) {
        scheduleOnRN(onDragCancel);
      } else if (start && !isCompleted) {
        camera.set(start.camera);
        scheduleOnRN(onCameraStop, start.camera);
      } else if (hasMomentum) {
        const target = getMomentumCamera(camera.get(), { x: velocityX, y: velocityY }, limits);
        animateCamera(camera, target, MOMENTUM_DURATION_MS, onCameraStop);
      } else {
        scheduleOnRN(onCameraStop, camera.get());
      }
    });
}

function createPinchGesture(context: GestureContext): PinchGesture {
  const { camera, touchStart, limits, onCameraStop, onDragCancel } = context;
  return Gesture.Pinch()
    .onStart(() => {
      'worklet';
      const start = touchStart.get();
      if (start?.dragTarget) {
        touchStart.set({ ...start, dragTarget: null });
        scheduleOnRN(onDragCancel);
      }
    })
    .onChange(({ focalX, focalY, scaleChange }) => {
      'worklet';
      camera.set(zoomCamera(camera.get(), { x: focalX, y: focalY }, scaleChange, limits));
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      const start = touchStart.get();
      if (start && !isCompleted) {
        camera.set(start.camera);
      }
      scheduleOnRN(onCameraStop, camera.get());
    });
}

export function createViewportGesture(context: GestureContext): ComposedGesture {
  const { camera, targets, limits, onCameraStop, onTap, onLongPress } = context;

  const getPress = (screenPoint: Point): ViewportPress => {
    'worklet';
    return {
      point: toContentPoint(camera.get(), screenPoint),
      scale: camera.get().scale,
      targetId: findHitTarget(targets.get(), camera.get(), screenPoint)?.id ?? null,
    };
  };
  const tap = Gesture.Tap()
    .maxDistance(TOUCH_SLOP)
    .onEnd((event, isCompleted) => {
      'worklet';
      if (isCompleted) {
        scheduleOnRN(onTap, getPress(event));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onEnd((event, isCompleted) => {
      'worklet';
      if (isCompleted && getPress(event).targetId === null) {
        const target = getDoubleTapCamera(camera.get(), event, limits);
        animateCamera(camera, target, TRANSITION_DURATION_MS, onCameraStop);
      }
    });
  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart((event) => {
      'worklet';
      scheduleOnRN(onLongPress, getPress(event));
    });

  // The taps are simultaneous, so a single tap never waits for the double-tap timeout.
  return Gesture.Race(
    Gesture.Simultaneous(createPanGesture(context), createPinchGesture(context), longPress),
    Gesture.Simultaneous(tap, doubleTap),
  );
}
