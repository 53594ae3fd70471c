import * as fc from 'fast-check';

import {
  buildCharacter,
  buildEvent,
  buildItem,
  buildLink,
  buildMembership,
  buildOrganisation,
  buildRelationship,
  buildWorld,
} from '../../../dev/testing/builders';
import { putEntries } from '../mutations/entryMutations';
import { putRecords } from '../mutations/recordMutations';
import type { Character, Item, Organisation } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { findContinuityIssues } from './findContinuityIssues';

type Span = { startYear: number; endYear: number };

const PROPERTY_OPTIONS = { seed: 1269, numRuns: 30 };

const spanArbitrary = fc
  .tuple(fc.integer({ min: -40, max: 40 }), fc.nat(40))
  .map(([startYear, duration]): Span => ({ startYear, endYear: startYear + duration }));
const spansArbitrary = fc.array(spanArbitrary, { minLength: 2, maxLength: 6 });

/** Returns the years that both spans share, as a list of at most one element. */
function listSharedYears(first: Span, second: Span): { fromYear: number; toYear: number }[] {
  const fromYear = Math.max(first.startYear, second.startYear);
  const toYear = Math.min(first.endYear, second.endYear);
  return fromYear <= toYear ? [{ fromYear, toYear }] : [];
}

/** Generates worlds with every connection that their years allow, each as long as possible. */
const consistentWorldArbitrary = fc
  .tuple(spansArbitrary, spansArbitrary, spansArbitrary, spansArbitrary)
  .map(([characterSpans, organisationSpans, itemSpans, eventSpans]) => {
    const characters = characterSpans.map((span) => ({ ...buildCharacter(), ...span }));
    const organisations = organisationSpans.map((span) => ({ ...buildOrganisation(), ...span }));
    const items = itemSpans.map(({ startYear }) => ({ ...buildItem(), year: startYear }));
    const events = eventSpans.map((span) => ({ ...buildEvent(), ...span }));

    const links = events.flatMap((event) => {
      const participants = [...characters, ...organisations].filter(
        (entry) => listSharedYears(entry, event).length > 0,
      );
      const existingItems = items.filter((item) => item.year <= event.endYear);
      return [...participants, ...existingItems].map((target) => buildLink(event, target));
    });
    const memberships = organisations.flatMap((organisation) =>
      characters.flatMap((character) =>
        listSharedYears(organisation, character).map((years) =>
          buildMembership(organisation, character, years),
        ),
      ),
    );
    const relationships = characters.flatMap((source, index) =>
      characters
        .slice(index + 1)
        .flatMap((target) =>
          listSharedYears(source, target).map((years) => buildRelationship(source, target, years)),
        ),
    );
    return buildWorld({
      characters,
      organisations,
      items,
      events,
      links,
      memberships,
      relationships,
    });
  });

function addEvent(world: World, subject: Character | Organisation | Item, year: number): World {
  const event = buildEvent({ startYear: year });
  return putRecords(putEntries(world, [event]), 'links', [buildLink(event, subject)]);
}

function addMembership(world: World, subject: Character | Organisation, fromYear: number): World {
  const character = subject.type === 'character' ? subject : buildCharacter();
  const organisation = subject.type === 'organisation' ? subject : buildOrganisation();
  const membership = buildMembership(organisation, character, { fromYear });
  return putRecords(putEntries(world, [character, organisation]), 'memberships', [membership]);
}

function addRelationship(world: World, subject: Character, toYear: number): World {
  const partner = buildCharacter();
  const relationship = buildRelationship(partner, subject, { toYear });
  return putRecords(putEntries(world, [partner]), 'relationships', [relationship]);
}

/** Returns the years that lie `distance` outside each known bound of `subject`. */
function listYearsOutside(subject: Character | Organisation | Item, distance: number): number[] {
  const startYear = subject.type === 'item' ? subject.year : subject.startYear;
  const endYear = subject.type === 'item' ? null : subject.endYear;
  return [
    ...(startYear === null ? [] : [startYear - distance]),
    ...(endYear === null ? [] : [endYear + distance]),
  ];
}

function assertInjectionsAreFound<Subject extends Character | Organisation | Item>(
  listSubjects: (world: World) => readonly Subject[],
  injectContradiction: (world: World, subject: Subject, year: number) => World,
): void {
  const distanceArbitrary = fc.integer({ min: 1, max: 5 });
  const property = fc.property(consistentWorldArbitrary, distanceArbitrary, (world, distance) => {
    for (const subject of listSubjects(world)) {
      for (const year of listYearsOutside(subject, distance)) {
        const findings = findContinuityIssues(injectContradiction(world, subject, year));

        expect(findings).toMatchObject([{ subject: { id: subject.id }, year }]);
      }
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('findContinuityIssues on generated worlds', () => {
  it('finds nothing in a consistent world', () => {
    const property = fc.property(consistentWorldArbitrary, (world) => {
      expect(findContinuityIssues(world)).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('finds each injected event', () => {
    assertInjectionsAreFound(
      ({ characters, organisations, items }) => [...characters, ...organisations, ...items],
      addEvent,
    );
  });

  it('finds each injected membership', () => {
    assertInjectionsAreFound(
      ({ characters, organisations }) => [...characters, ...organisations],
      addMembership,
    );
  });

  it('finds each injected relationship', () => {
    assertInjectionsAreFound(({ characters }) => characters, addRelationship);
  });
});
