import type { ChartEdge, ChartNode } from '../../domain/chart/chartGeometry';
import { getCenteredRect, NAME_HEIGHT } from '../../domain/chart/chartMetrics';
import { getAgeInYear } from '../../domain/entryYears';
import type { Rect } from '../../domain/geometry';
import type { Character } from '../../domain/schemas/entrySchemas';
import { formatYear } from '../../domain/years';
import { getYearState } from '../../domain/yearView/yearState';

/** From a node's centre to the centre of its badge. */
export const BADGE_OFFSET = { x: -22, y: -29 };
const BADGE_CHARACTER_WIDTH = 6.5;
export const BADGE_PADDING = 7;

export function isDeadInYear(character: Character, year: number | null): boolean {
  return getYearState(character, year) === 'past';
}

export function isEdgeDimmed({ source, target }: ChartEdge, year: number | null): boolean {
  return isDeadInYear(source.character, year) || isDeadInYear(target.character, year);
}

/** Returns for example "34" or "died 151", or null if the age in `year` is unknown. */
export function getBadgeText(character: Character, year: number | null): string | null {
  if (character.endYear !== null && isDeadInYear(character, year)) {
    return `died ${formatYear(character.endYear)}`;
  }
  return getAgeInYear(character, year)?.toString() ?? null;
}

/** Returns the approximate area of the badge of `node`, or null if it has none in `year`. */
export function getBadgeRect(node: ChartNode, year: number | null, textScale: number): Rect | null {
  const text = getBadgeText(node.character, year);
  if (text === null) {
    return null;
  }
  const width = (text.length * BADGE_CHARACTER_WIDTH + 2 * BADGE_PADDING) * textScale;
  const height = NAME_HEIGHT * textScale;
  return getCenteredRect(
    { x: node.x + BADGE_OFFSET.x, y: node.y + BADGE_OFFSET.y },
    { width, height },
  );
}
