import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

import type { Point } from '../../domain/geometry';
import { useHaptics } from '../hooks/useHaptics';
import type { CameraLimits } from './camera';
import type { HitTarget } from './hitTest';
import type { ViewportController } from './useViewport';
import { createViewportGesture, type TouchStart, type ViewportPress } from './viewportGestures';

const NO_TARGETS: readonly HitTarget[] = [];

export interface ViewportProps extends PropsWithChildren {
  viewport: ViewportController;
  targets?: readonly HitTarget[];
  onTap?: (press: ViewportPress) => void;
  onLongPress?: (press: ViewportPress) => void;
  /** Receives the target's id on pick up, and null after a cancel or once `onDrop` has settled. */
  onDraggedIdChange?: (targetId: string | null) => void;
  /** Saves the content position at which the target was released. */
  onDrop?: (targetId: string, position: Point) => Promise<unknown>;
}

/** The untransformed view that receives every touch of a `Viewport`. */
export function GestureSurface({
  viewport,
  limits,
  targets = NO_TARGETS,
  onTap,
  onLongPress,
  onDraggedIdChange,
  onDrop,
  children,
}: ViewportProps & { limits: CameraLimits }): ReactElement {
  const playHaptic = useHaptics();
  const isMotionReduced = useReducedMotion();
  const touchStart = useSharedValue<TouchStart | null>(null);
  const sharedTargets = useSharedValue(NO_TARGETS);
  const dragCount = useSharedValue(0);

  useEffect(() => sharedTargets.set(targets), [sharedTargets, targets]);

  function startDrag(targetId: string): void {
    dragCount.set(dragCount.get() + 1);
    playHaptic('pickUp');
    onDraggedIdChange?.(targetId);
  }

  async function dropTarget(targetId: string, position: Point): Promise<void> {
    const dragCountAtDrop = dragCount.get();
    playHaptic('drop');
    await onDrop?.(targetId, position);
    // Another drag can start while the save is pending.
    if (dragCount.get() === dragCountAtDrop) {
      onDraggedIdChange?.(null);
    }
  }

  const gesture = createViewportGesture({
    camera: viewport.camera,
    dragPosition: viewport.dragPosition,
    targets: sharedTargets,
    touchStart,
    limits,
    hasMomentum: !isMotionReduced,
    onCameraStop: viewport.redrawWindow,
    onTap: (press) => onTap?.(press),
    onLongPress: (press) => onLongPress?.(press),
    onDragStart: startDrag,
    onDragCancel: () => onDraggedIdChange?.(null),
    onDrop: dropTarget,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
