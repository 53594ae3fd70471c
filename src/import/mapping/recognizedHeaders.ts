import { foldText } from '../../domain/text';
import type { ColumnTarget, RowType } from './columnTargets';

/** `headers` is a comma-separated list, best match first. */
type HeaderRule = readonly [target: ColumnTarget, headers: string];

const GIVEN_NAME_HEADERS = 'first name, given name, forename';

const COMMON_RULES: readonly HeaderRule[] = [
  ['aliases', 'aliases, alias, other names, also called, also known as, aka, nickname, nicknames'],
  ['category', 'category, type, kind'],
  ['summary', 'summary, short description, description, overview, about'],
  ['notes', 'notes, note, description, details, biography, bio, backstory, history'],
  ['notes', 'comments, comment'],
  ['tags', 'tags, tag, keywords, labels'],
];
const LOCATION_RULE: HeaderRule = ['location', 'location, place'];
const ORGANISATION_RULE: HeaderRule = [
  'organisation',
  'organisation, organisations, organization, organizations, faction, factions',
];
const START_HEADERS = 'start year, start, from year, year';
const END_HEADERS = 'end year, end, to year, until';

/** An earlier rule claims a column before a later one. */
const HEADER_RULES: Record<RowType, readonly HeaderRule[]> = {
  character: [
    ['name', 'name, full name, character name, character, characters, names, person, npc'],
    ['name', GIVEN_NAME_HEADERS],
    ['surname', 'surname, last name, family name'],
    ['startYear', 'birth year, year of birth, year born, born, birth, date of birth, birth date'],
    ['startYear', START_HEADERS],
    ['endYear', 'death year, year of death, year died, died, death, date of death, death date'],
    ['endYear', END_HEADERS],
    ['alive', 'alive, still alive, is alive, living'],
    ['organisation', 'allegiance, allegiances, affiliation, affiliations, member of, memberships'],
    ['organisation', 'guild, house, clan'],
    ORGANISATION_RULE,
    LOCATION_RULE,
    ...COMMON_RULES,
  ],
  organisation: [
    ['name', 'name, organisation name, organization name, faction name, names'],
    ['name', 'organisation, organization, organisations, organizations, faction, factions, title'],
    ['startYear', `founded, year founded, founding year, established, formed, ${START_HEADERS}`],
    ['endYear', `dissolved, year dissolved, disbanded, ended, ${END_HEADERS}`],
    ['character', 'members, member, characters'],
    ['location', 'location, place, headquarters'],
    ...COMMON_RULES,
  ],
  item: [
    ['name', 'name, item name, item, items, names, title, artefact, artifact'],
    ['startYear', 'year, year made, year created, made, forged, start year'],
    ['character', 'characters, character, owner, owners, wielder, bearer'],
    ORGANISATION_RULE,
    LOCATION_RULE,
    ...COMMON_RULES,
  ],
  event: [
    ['name', 'name, event name, event, events, names, title'],
    ['startYear', `${START_HEADERS}, began, from, start date, date, when`],
    ['endYear', `${END_HEADERS}, ended, to, end date`],
    ['month', 'month'],
    ['day', 'day'],
    ['character', 'characters, character, participants, people'],
    ['item', 'items, item'],
    ORGANISATION_RULE,
    ['location', 'location, place, where'],
    ...COMMON_RULES,
  ],
  location: [
    ['name', 'name, location name, place name, location, place, locations, places, names, title'],
    ['location', 'parent, parent location, inside, located in, part of, location'],
    ...COMMON_RULES,
  ],
  relationship: [
    ['sourceName', 'source, source name, from, character 1, character a, person 1, person a'],
    ['sourceName', 'node 1, name 1, character, person, name'],
    ['targetName', 'target, target name, to, character 2, character b, person 2, person b'],
    ['targetName', 'node 2, name 2, related to, other character'],
    ['label', 'label, relationship, relation, relationship type, type, category, kind'],
  ],
};

/** Returns a key that ignores case, spaces, underscores and the punctuation of a label. */
export function toHeaderKey(header: string): string {
  return foldText(header).replace(/[\s_\-.:?*()]/g, '');
}

function toHeaderKeys(headers: string): string[] {
  return toHeaderKey(headers).split(',');
}

export function isGivenNameHeader(header: string): boolean {
  return toHeaderKeys(GIVEN_NAME_HEADERS).includes(toHeaderKey(header));
}

/** Returns the header keys that rows of `rowType` recognise, in order of precedence. */
export function listRecognizedHeaders(
  rowType: RowType,
): { headerKey: string; target: ColumnTarget }[] {
  return HEADER_RULES[rowType].flatMap(([target, headers]) =>
    toHeaderKeys(headers).map((headerKey) => ({ headerKey, target })),
  );
}
