import type { ReactElement } from 'react';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { toArrowheadPath, toCurvePath } from '../../domain/chart/edgeCurves';
import type { Point } from '../../domain/geometry';
import { getDraggedCurve, type DraggedEdge } from '../utils/draggedEdges';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DraggedEdgePathsProps {
  edges: DraggedEdge[];
  color: string;
  width: number;
  dragPosition: SharedValue<Point>;
}

/** Edges of one colour that follow the dragged node on the UI thread. */
export function DraggedEdgePaths({
  edges,
  color,
  width,
  dragPosition,
}: DraggedEdgePathsProps): ReactElement {
  const curves = useDerivedValue(() =>
    edges.map((edge) => getDraggedCurve(edge, dragPosition.get())),
  );
  const lineProps = useAnimatedProps(() => ({ d: curves.get().map(toCurvePath).join('') }));
  const arrowheadProps = useAnimatedProps(() => ({
    d: curves.get().map(toArrowheadPath).join(''),
  }));
  return (
    <>
      <AnimatedPath animatedProps={lineProps} fill="none" stroke={color} strokeWidth={width} />
      <AnimatedPath animatedProps={arrowheadProps} fill={color} />
    </>
  );
}
