import { getMapCrop } from './getMapCrop';

const IMAGE = { width: 1000, height: 1000 };
const FRAME = { width: 300, height: 100 };

describe('getMapCrop', () => {
  it('centres the focus in the frame', () => {
    const crop = getMapCrop(IMAGE, FRAME, { x: 0.5, y: 0.75 }, 2);

    expect(crop).toEqual({ x: -150, y: -400, width: 600, height: 600 });
  });

  it('covers the frame when the focus is in a corner', () => {
    const crop = getMapCrop(IMAGE, FRAME, { x: 1, y: 0 }, 2);

    expect(crop).toMatchObject({ x: -300, y: 0 });
  });
});
