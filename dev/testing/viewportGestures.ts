import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector, State, type GestureType } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import type { Point, Size } from '../../src/domain/geometry';

/** The order of the gestures in `createViewportGesture`. */
const GESTURE_NAMES = ['pan', 'pinch', 'longPress', 'tap', 'doubleTap'] as const;

interface GestureOptions {
  /** Ends the gesture as the system does when it takes the touch away. */
  isCancelled?: boolean;
}

/** Sends gestures to one `Viewport`. Points are in screen coordinates. */
export interface ViewportDriver {
  listGestures(): GestureType[];
  tap(point: Point): Promise<void>;
  doubleTap(point: Point): Promise<void>;
  longPress(point: Point): Promise<void>;
  drag(from: Point, to: Point, options?: GestureOptions): Promise<void>;
  pinch(focalPoint: Point, scale: number): Promise<void>;
}

function getFinalState({ isCancelled }: GestureOptions = {}): State {
  return isCancelled ? State.CANCELLED : State.END;
}

/** Gives the viewport named `label` a size, because the test renderer has no layout. */
export async function layOutViewport(label: string, size: Size): Promise<ViewportDriver> {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent(element, 'layout', { nativeEvent: { layout: size } }));

  function listGestures(): GestureType[] {
    return within(element).UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  }

  async function fireGesture(
    name: (typeof GESTURE_NAMES)[number],
    events: object[],
  ): Promise<void> {
    const gesture = listGestures()[GESTURE_NAMES.indexOf(name)];
    if (!gesture) {
      throw new Error(`viewport ${label} has no gesture ${name}`);
    }
    await act(async () => fireGestureHandler(gesture, events));
  }

  return {
    listGestures,
    tap: (point) => fireGesture('tap', [point]),
    doubleTap: (point) => fireGesture('doubleTap', [point]),
    longPress: (point) => fireGesture('longPress', [{ ...point, state: State.ACTIVE }]),
    drag: (from, to, options) =>
      fireGesture('pan', [
        { ...from, state: State.BEGAN },
        { ...from, translationX: 0, translationY: 0, state: State.ACTIVE },
        { ...to, translationX: to.x - from.x, translationY: to.y - from.y },
        { ...to, velocityX: 0, velocityY: 0, state: getFinalState(options) },
      ]),
    pinch: ({ x, y }, scale) =>
      fireGesture('pinch', [
        { state: State.BEGAN },
        { scale: 1, state: State.ACTIVE },
        { focalX: x, focalY: y, scale },
        { state: State.END },
      ]),
  };
}
