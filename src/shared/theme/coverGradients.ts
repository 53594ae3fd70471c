type Gradient = readonly [string, string, ...string[]];

const HUE_COUNT = 360;

/** Darkens the top and bottom of a cover so that white text and icons keep their contrast. */
export const COVER_SCRIM: Gradient = [
  'rgba(0, 0, 0, 0.5)',
  'rgba(0, 0, 0, 0.08)',
  'rgba(0, 0, 0, 0.45)',
  'rgba(0, 0, 0, 0.82)',
];

/** Returns the gradient of a world that has no cover image. It is stable for `worldId`. */
export function getCoverGradient(worldId: string): Gradient {
  const hue = [...worldId].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % HUE_COUNT,
    0,
  );
  return [`hsl(${hue}, 48%, 26%)`, `hsl(${(hue + 40) % HUE_COUNT}, 52%, 54%)`];
}
