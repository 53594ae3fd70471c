import { fitImageSize } from './fitImageSize';

describe('fitImageSize', () => {
  it('keeps the aspect ratio', () => {
    expect(fitImageSize({ width: 4822, height: 5970 }, 4096)).toEqual({
      width: 3308,
      height: 4096,
    });
  });

  it('keeps at least one pixel on the short side', () => {
    expect(fitImageSize({ width: 10_000, height: 1 }, 2048)).toEqual({ width: 2048, height: 1 });
  });
});
