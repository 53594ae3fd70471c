import { buildPinnedEntry } from '../../../dev/testing/pinBuilders';
import { getCameraLimits, toScreenPoint, type CameraLimits } from '../../shared/viewport/camera';
import { getOpeningCamera } from './mapCamera';

function buildLimits(width: number, height: number): CameraLimits {
  const contentBounds = { x: 0, y: 0, width, height };
  return getCameraLimits({ width: 400, height: 700 }, { contentBounds, maxScale: 5 });
}

describe('getOpeningCamera', () => {
  it('centres the selected pin', () => {
    const selected = buildPinnedEntry(0, 1000);

    const camera = getOpeningCamera([selected], selected.pin.id, buildLimits(800, 1000));

    expect(toScreenPoint(camera, selected.point)).toEqual({ x: 200, y: 350 });
  });

  it('fills the viewport with a map of a similar shape', () => {
    const camera = getOpeningCamera([buildPinnedEntry(100, 500)], null, buildLimits(800, 1000));

    expect(camera).toEqual({ x: 0, y: 0, scale: 0.7 });
  });

  it('fits a map when filling would hide a pin', () => {
    const pins = [buildPinnedEntry(50, 500), buildPinnedEntry(750, 500)];

    expect(getOpeningCamera(pins, null, buildLimits(800, 1000)).scale).toBe(0.5);
  });

  it('fits a landscape map', () => {
    expect(getOpeningCamera([], null, buildLimits(1000, 500)).scale).toBe(0.4);
  });
});
