type Gradient = readonly [string, string, ...string[]];

/** Evening skies, from zenith to horizon. */
const SKY_GRADIENTS = [
  ['#2B2A66', '#9A5B93', '#F2A97E'],
  ['#12414F', '#3F8C8A', '#CFE5BC'],
  ['#16305E', '#4179B5', '#BFDCEC'],
  ['#4A1F3D', '#B5505A', '#F5B971'],
  ['#1F2452', '#5C5CB0', '#D9B8E6'],
  ['#3D2A22', '#A8683A', '#F3D48C'],
  ['#173B33', '#4F8A62', '#E6E3A8'],
] as const satisfies Gradient[];

/** Darkens the top and bottom of a cover so that white text and icons keep their contrast. */
export const COVER_SCRIM: Gradient = [
  'rgba(0, 0, 0, 0.5)',
  'rgba(0, 0, 0, 0.08)',
  'rgba(0, 0, 0, 0.45)',
  'rgba(0, 0, 0, 0.82)',
];

/** Returns the gradient of a world that has no cover image. It is stable for `worldId`. */
export function getCoverGradient(worldId: string): Gradient {
  const hash = [...worldId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return SKY_GRADIENTS[hash % SKY_GRADIENTS.length] ?? SKY_GRADIENTS[0];
}
