export const RELATIONSHIP_COLORS = {
  Grey: '#7C8491',
  Red: '#DC3D43',
  Orange: '#D4620F',
  Gold: '#A67C00',
  Olive: '#728A1E',
  Green: '#23914F',
  Teal: '#0E8F8F',
  Blue: '#2F7FE0',
  Indigo: '#6A6FE6',
  Purple: '#A05AD6',
  Pink: '#D6479A',
  Brown: '#A4714E',
} as const;

export type RelationshipColor = (typeof RELATIONSHIP_COLORS)[keyof typeof RELATIONSHIP_COLORS];

export const DEFAULT_RELATIONSHIP_COLOR: RelationshipColor = RELATIONSHIP_COLORS.Grey;

const COLOR_NAMES = new Map(
  Object.entries(RELATIONSHIP_COLORS).map(([name, color]) => [color, name]),
);

export function getRelationshipColorName(color: RelationshipColor): string {
  return COLOR_NAMES.get(color) ?? color;
}
