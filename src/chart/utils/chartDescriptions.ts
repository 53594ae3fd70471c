import type { ChartGraph } from '../../domain/chart/chartGeometry';
import { getRelationshipColorName } from '../../domain/relationshipColors';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import type { Character } from '../../domain/schemas/entrySchemas';
import { formatPeriod, getConnectionPeriod } from '../../domain/years';
import { getBadgeText, isDeadInYear } from './yearMarks';

/** Returns for example "Maren Voss", "Maren Voss, aged 40" or "Aldric IV, died 151". */
export function describeNode(character: Character, year: number | null): string {
  const badgeText = getBadgeText(character, year);
  if (badgeText === null) {
    return character.name;
  }
  return `${character.name}, ${isDeadInYear(character, year) ? '' : 'aged '}${badgeText}`;
}

/** Returns for example "owes, Queen Sabe to Maren Voss, from 153, Gold". */
export function describeRelationship(
  relationship: Relationship,
  source: Character,
  target: Character,
): string {
  return [
    relationship.label,
    `${source.name} ${relationship.directed ? 'to' : 'and'} ${target.name}`,
    formatPeriod(getConnectionPeriod(relationship)),
    getRelationshipColorName(relationship.color),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Explains why the filtered `graph` has nothing to show, or returns null if it has content. */
export function getEmptyFilterMessage(
  graph: ChartGraph,
  focusName: string | null,
  yearText: string | null,
): string | null {
  if (focusName !== null && graph.characters.length === 0) {
    return `${focusName} isn’t born yet in ${yearText}. Try a later year.`;
  }
  if (focusName !== null && graph.relationships.length === 0) {
    return `No relationships to show for ${focusName}. Tap + to add one.`;
  }
  if (graph.characters.length > 0) {
    return null;
  }
  return yearText === null
    ? 'No characters have these tags. Choose other tags.'
    : `Nobody to show in ${yearText}. Try a later year.`;
}
