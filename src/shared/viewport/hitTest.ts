import { getDistance, type Point } from '../../domain/geometry';
import { toScreenPoint, type Camera } from './camera';

/** A circular touch target at the content point (x, y). Targets are copied to the UI thread. */
export interface HitTarget extends Point {
  id: string;
  /** In screen dp. */
  radius: number;
  /** The screen distance from (x, y) down to the centre of the circle. */
  offsetY?: number;
  /** When false, a drag that starts on the target pans the camera. */
  isDraggable: boolean;
}

/** Returns the nearest target that contains `screenPoint`; of equally near targets, the last. */
export function findHitTarget(
  targets: readonly HitTarget[],
  camera: Camera,
  screenPoint: Point,
): HitTarget | null {
  'worklet';
  let nearestTarget: HitTarget | null = null;
  let nearestDistance = Infinity;
  for (const target of targets) {
    const { x, y } = toScreenPoint(camera, target);
    const distance = getDistance(screenPoint, { x, y: y + (target.offsetY ?? 0) });
    if (distance <= target.radius && distance <= nearestDistance) {
      nearestTarget = target;
      nearestDistance = distance;
    }
  }
  return nearestTarget;
}
