import { Easing, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera } from './camera';

export const TRANSITION_DURATION_MS = 280;

/** Animates `camera` to `target`, or sets it at once when the system reduces motion. */
export function animateCamera(
  camera: SharedValue<Camera>,
  target: Camera,
  duration: number,
  onStop: (camera: Camera) => void,
): void {
  'worklet';
  camera.set(
    withTiming({ ...target }, { duration, easing: Easing.out(Easing.cubic) }, () => {
      'worklet';
      scheduleOnRN(onStop, camera.get());
    }),
  );
}
