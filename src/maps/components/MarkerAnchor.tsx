import type { PropsWithChildren, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { MARKER_HEIGHT, MAX_LABEL_WIDTH, SELECTED_MARKER_SCALE } from '../utils/layoutMarkers';

const HEIGHT = MARKER_HEIGHT * SELECTED_MARKER_SCALE;
const ANCHOR_STYLE: ViewStyle = {
  position: 'absolute',
  left: -MAX_LABEL_WIDTH / 2,
  top: -HEIGHT,
  width: MAX_LABEL_WIDTH,
  height: HEIGHT,
  alignItems: 'center',
  justifyContent: 'flex-end',
  transformOrigin: 'center bottom',
};

/** Positions `children` above the origin of its parent, and cancels `cameraScale` for them. */
export function MarkerAnchor({
  cameraScale,
  children,
}: PropsWithChildren<{ cameraScale: DerivedValue<number> }>): ReactElement {
  const inverseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / cameraScale.get() }] }));
  return <Animated.View style={[ANCHOR_STYLE, inverseStyle]}>{children}</Animated.View>;
}
