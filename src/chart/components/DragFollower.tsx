import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getCurvePoint } from '../../domain/chart/edgeCurves';
import type { Point } from '../../domain/geometry';
import { getDraggedCurve, type DraggedEdge } from '../utils/draggedEdges';

interface DragFollowerProps extends PropsWithChildren {
  dragPosition: SharedValue<Point>;
  scale: number;
  edge?: DraggedEdge;
}

/** Moves the origin of `children` to the middle of `edge`, or without one to `dragPosition`. */
export function DragFollower({
  dragPosition,
  scale,
  edge,
  children,
}: DragFollowerProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const position = dragPosition.get();
    const { x, y } = edge ? getCurvePoint(getDraggedCurve(edge, position), 0.5) : position;
    return { transform: [{ translateX: x * scale }, { translateY: y * scale }] };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, positionStyle]}>{children}</Animated.View>;
}
