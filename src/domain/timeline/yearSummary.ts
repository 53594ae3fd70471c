import { groupBy } from '../groupBy';
import { compareByName } from '../nameOrder';
import { getEntry } from '../queries/entryQueries';
import type { Membership } from '../schemas/connectionSchemas';
import type { Character, Organisation, WorldEvent } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { getYearState, isConnectionInYear } from '../yearView/yearState';
import { compareMarkers } from './markerOrder';
import { listEntryMarkers } from './markers';

export interface Member {
  membership: Membership;
  character: Character;
}

export interface YearSummary {
  /** The events under way, in the order of their starts. */
  events: WorldEvent[];
  livingCharacters: Character[];
  /** The characters who have not died yet, but whose year of birth is unknown. */
  possiblyLivingCharacters: Character[];
  birthCount: number;
  deathCount: number;
  organisations: { organisation: Organisation; members: Member[] }[];
}

/** For an entry that is present in `year`, returns whether its years prove that. */
function isPresenceCertain(entry: Character | WorldEvent, year: number): boolean {
  return entry.startYear !== null || entry.endYear === year;
}

function listEvents(world: World, year: number): WorldEvent[] {
  return world.events
    .filter((event) => getYearState(event, year) === 'present' && isPresenceCertain(event, year))
    .flatMap((event) => listEntryMarkers(event).slice(0, 1))
    .sort(compareMarkers)
    .map((marker) => getEntry(world, 'event', marker.entry.id));
}

function listOrganisations(world: World, year: number): YearSummary['organisations'] {
  const members = world.memberships
    .filter((membership) => isConnectionInYear(membership, year))
    .map((membership) => ({
      membership,
      character: getEntry(world, 'character', membership.characterId),
    }))
    .filter(({ character }) => getYearState(character, year) === 'present');
  const membersByOrganisationId = groupBy(members, ({ membership }) => membership.organisationId);

  return world.organisations
    .filter((organisation) => getYearState(organisation, year) === 'present')
    .sort(compareByName)
    .map((organisation) => ({
      organisation,
      members: (membersByOrganisationId.get(organisation.id) ?? []).sort((first, second) =>
        compareByName(first.character, second.character),
      ),
    }));
}

export function getYearSummary(world: World, year: number): YearSummary {
  const characters = world.characters
    .filter((character) => getYearState(character, year) === 'present')
    .sort(compareByName);
  return {
    events: listEvents(world, year),
    livingCharacters: characters.filter((character) => isPresenceCertain(character, year)),
    possiblyLivingCharacters: characters.filter((character) => !isPresenceCertain(character, year)),
    birthCount: characters.filter(({ startYear }) => startYear === year).length,
    deathCount: characters.filter(({ endYear }) => endYear === year).length,
    organisations: listOrganisations(world, year),
  };
}
