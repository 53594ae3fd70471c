import { findHitTarget, type HitTarget } from './hitTest';

const CAMERA = { x: 100, y: 100, scale: 4 };
const TARGET: HitTarget = { id: 'first', x: 0, y: 0, radius: 22, isDraggable: true };

describe('findHitTarget', () => {
  it('finds a target at the edge of its radius', () => {
    expect(findHitTarget([TARGET], CAMERA, { x: 122, y: 100 })).toBe(TARGET);
  });

  it('does not scale the radius with the camera', () => {
    expect(findHitTarget([TARGET], CAMERA, { x: 123, y: 100 })).toBeNull();
  });

  it('applies offsetY in screen coordinates', () => {
    const target = { ...TARGET, offsetY: -30 };

    expect(findHitTarget([target], CAMERA, { x: 100, y: 50 })).toBe(target);
  });

  it('prefers the nearer of two overlapping targets', () => {
    const targets = [TARGET, { ...TARGET, id: 'second', x: 5 }];

    expect(findHitTarget(targets, CAMERA, { x: 109, y: 100 })?.id).toBe('first');
  });

  it('prefers the last of two targets at one point', () => {
    const targets = [TARGET, { ...TARGET, id: 'second' }];

    expect(findHitTarget(targets, CAMERA, { x: 100, y: 100 })?.id).toBe('second');
  });
});
