interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` so that its long side is `maxSide` and its short side is at least 1. */
export function fitImageSize({ width, height }: ImageSize, maxSide: number): ImageSize {
  const scale = maxSide / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
