import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Camera } from './camera';

/** Follows the live camera. `children` are positioned in content coordinates. */
export function ContentLayer({
  camera,
  children,
}: PropsWithChildren<{ camera: SharedValue<Camera> }>): ReactElement {
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin: 'left top' }, cameraStyle]}>
      {children}
    </Animated.View>
  );
}
