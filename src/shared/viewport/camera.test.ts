import fc from 'fast-check';

import {
  getCameraLimits,
  getCenteredCamera,
  getDoubleTapCamera,
  getFitCamera,
  getMomentumCamera,
  panCamera,
  toContentPoint,
  toScreenPoint,
  zoomCamera,
  type CameraLimits,
  type CameraOptions,
} from './camera';

const VIEWPORT_SIZE = { width: 400, height: 800 };
const VIEWPORT_CENTER = { x: 200, y: 400 };
const IDENTITY_CAMERA = { x: 0, y: 0, scale: 1 };

function buildLimits(overrides: Partial<CameraOptions> = {}): CameraLimits {
  const contentBounds = { x: 0, y: 0, width: 1000, height: 1000 };
  return getCameraLimits(VIEWPORT_SIZE, { contentBounds, maxScale: 4, ...overrides });
}

describe('getFitCamera', () => {
  it('centres the whole content', () => {
    expect(getFitCamera(buildLimits())).toEqual({ x: 0, y: 200, scale: 0.4 });
  });

  it('fits content with negative coordinates', () => {
    const limits = buildLimits({ contentBounds: { x: -800, y: -1600, width: 800, height: 1600 } });

    expect(toScreenPoint(getFitCamera(limits), { x: -800, y: -1600 })).toEqual({ x: 0, y: 0 });
  });

  it('leaves the padding free', () => {
    expect(getFitCamera(buildLimits({ padding: { bottom: 600 } }))).toEqual({
      x: 100,
      y: 0,
      scale: 0.2,
    });
  });

  it('does not magnify small content beyond maxFitScale', () => {
    const limits = buildLimits({
      contentBounds: { x: 0, y: 0, width: 0, height: 0 },
      maxFitScale: 1,
    });

    expect(getFitCamera(limits)).toEqual({ ...VIEWPORT_CENTER, scale: 1 });
  });
});

describe('zoomCamera', () => {
  it('keeps the content under the focal point', () => {
    const focalPoints = fc.record({ x: fc.nat(400), y: fc.nat(800) });

    fc.assert(
      fc.property(
        focalPoints,
        fc.double({ min: 1, max: 10, noNaN: true }),
        (focalPoint, factor) => {
          const camera = zoomCamera(IDENTITY_CAMERA, focalPoint, factor, buildLimits());

          expect(toContentPoint(camera, focalPoint)).toEqual({
            x: expect.closeTo(focalPoint.x),
            y: expect.closeTo(focalPoint.y),
          });
        },
      ),
      { seed: 1 },
    );
  });

  it('stops at maxScale', () => {
    expect(zoomCamera(IDENTITY_CAMERA, VIEWPORT_CENTER, 100, buildLimits()).scale).toBe(4);
  });

  it('stops a little below the fit scale', () => {
    expect(zoomCamera(IDENTITY_CAMERA, VIEWPORT_CENTER, 0.01, buildLimits()).scale).toBeCloseTo(
      0.3,
    );
  });
});

describe('panCamera', () => {
  it('stops when a corner of the content reaches the centre', () => {
    const camera = panCamera(IDENTITY_CAMERA, { x: 9000, y: 9000 }, buildLimits());

    expect(toScreenPoint(camera, { x: 0, y: 0 })).toEqual(VIEWPORT_CENTER);
  });

  it('stops at the edges of the content with stopsAtEdges', () => {
    const camera = panCamera(
      IDENTITY_CAMERA,
      { x: -9000, y: -9000 },
      buildLimits({ stopsAtEdges: true }),
    );

    expect(toScreenPoint(camera, { x: 1000, y: 1000 })).toEqual({ x: 400, y: 800 });
  });

  it('keeps fitted content centred with stopsAtEdges', () => {
    const limits = buildLimits({ stopsAtEdges: true });

    expect(panCamera(getFitCamera(limits), { x: 50, y: 50 }, limits)).toEqual(getFitCamera(limits));
  });
});

describe('getCenteredCamera', () => {
  it('centres a point on the edge of the content', () => {
    const camera = getCenteredCamera({ x: 1000, y: 250 }, 2, buildLimits());

    expect(toScreenPoint(camera, { x: 1000, y: 250 })).toEqual(VIEWPORT_CENTER);
  });
});

describe('getDoubleTapCamera', () => {
  it('doubles the scale', () => {
    expect(getDoubleTapCamera(IDENTITY_CAMERA, VIEWPORT_CENTER, buildLimits()).scale).toBe(2);
  });

  it('returns to the fitted view from maxScale', () => {
    const camera = getDoubleTapCamera({ x: 0, y: 0, scale: 4 }, VIEWPORT_CENTER, buildLimits());

    expect(camera).toEqual(getFitCamera(buildLimits()));
  });
});

describe('getMomentumCamera', () => {
  it('continues in the direction of the velocity', () => {
    const camera = getMomentumCamera(IDENTITY_CAMERA, { x: -400, y: 200 }, buildLimits());

    expect(camera).toEqual({ x: -100, y: 50, scale: 1 });
  });

  it('stays within the limits', () => {
    expect(getMomentumCamera(IDENTITY_CAMERA, { x: 90_000, y: 0 }, buildLimits()).x).toBe(200);
  });
});
