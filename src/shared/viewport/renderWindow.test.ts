import { getRenderWindow, isWindowExhausted } from './renderWindow';

const VIEWPORT_SIZE = { width: 400, height: 800 };
const CAMERA = { x: 0, y: 0, scale: 2 };

describe('getRenderWindow', () => {
  it('extends the visible content by the overscan on each side', () => {
    const { contentRect } = getRenderWindow(CAMERA, VIEWPORT_SIZE, 1);

    expect(contentRect).toEqual({ x: -70, y: -140, width: 340, height: 680 });
  });

  it('has at most 8 million physical pixels on a tablet', () => {
    const { size } = getRenderWindow(CAMERA, { width: 820, height: 1180 }, 2);

    expect(size.width * 2 * size.height * 2).toBeLessThanOrEqual(8_000_000);
  });
});

describe('isWindowExhausted', () => {
  it.each([
    ['a pan within the overscan', false, { ...CAMERA, x: 140 }],
    ['a pan beyond the overscan', true, { ...CAMERA, x: 141 }],
    ['zooming out beyond the overscan', true, { ...CAMERA, scale: 1 }],
    ['a small magnification', false, { ...CAMERA, scale: 3 }],
    ['a magnification above 2', true, { ...CAMERA, scale: 4.1 }],
  ])('after %s is %s', (_description, expected, camera) => {
    const renderWindow = getRenderWindow(CAMERA, VIEWPORT_SIZE, 1);

    expect(isWindowExhausted(renderWindow, camera, VIEWPORT_SIZE)).toBe(expected);
  });
});
