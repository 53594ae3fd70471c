import {
  buildCharacter,
  buildEvent,
  buildItem,
  buildLink,
  buildOrganisation,
  buildWorld,
} from '../../../dev/testing/builders';
import {
  buildEventLinkWorld,
  buildMembershipWorld,
  buildRelationshipWorld,
} from '../../../dev/testing/twoEntryWorlds';
import type { World } from '../schemas/worldSchemas';
import type { Period } from '../years';
import { findContinuityIssues } from './findContinuityIssues';

type ConnectionYears = { fromYear: number | null; toYear: number | null };

const PERIOD = { startYear: 0, endYear: 60 };

function listSides(world: World): string[] {
  return findContinuityIssues(world).map(({ side }) => side);
}

describe.each([buildCharacter(PERIOD), buildOrganisation(PERIOD)])(
  'a $type of 0 to 60 in an event',
  (subject) => {
    it.each([
      [-1, null, ['before']],
      [0, null, []],
      [60, null, []],
      [61, null, ['after']],
      [-10, -1, ['before']],
      [-10, 0, []],
      [60, 70, []],
      [61, 70, ['after']],
      [-10, 70, []],
      [null, -1, ['before']],
      [null, 70, []],
      [null, null, []],
    ])('from %s to %s gives %j', (startYear, endYear, expectedSides) => {
      const world = buildEventLinkWorld(buildEvent({ startYear, endYear }), subject);

      expect(listSides(world)).toEqual(expectedSides);
    });
  },
);

describe('an item of year 0 in an event', () => {
  it.each([
    [-1, ['before']],
    [0, []],
    [900, []],
  ])('in %s gives %j', (startYear, expectedSides) => {
    const world = buildEventLinkWorld(buildEvent({ startYear }), buildItem({ year: 0 }));

    expect(listSides(world)).toEqual(expectedSides);
  });
});

describe.each<[string, (period: Partial<Period>, years: ConnectionYears) => World]>([
  [
    'a membership against the organisation',
    (period, years) => buildMembershipWorld(buildOrganisation(period), buildCharacter(), years),
  ],
  [
    'a membership against the member',
    (period, years) => buildMembershipWorld(buildOrganisation(), buildCharacter(period), years),
  ],
  [
    'a relationship against its source',
    (period, years) => buildRelationshipWorld(buildCharacter(period), buildCharacter(), years),
  ],
  [
    'a relationship against its target',
    (period, years) => buildRelationshipWorld(buildCharacter(), buildCharacter(period), years),
  ],
])('%s', (_title, buildConnectionWorld) => {
  it.each([
    [0, 60, []],
    [-1, 60, ['before']],
    [0, 61, ['after']],
    [-1, 61, ['before', 'after']],
    [-5, -1, ['before']],
    [61, 70, ['after']],
    [60, null, []],
    [61, null, ['after']],
    [null, 0, []],
    [null, -1, ['before']],
    [null, null, []],
  ])('from %s to %s gives %j for a period of 0 to 60', (fromYear, toYear, expectedSides) => {
    const world = buildConnectionWorld(PERIOD, { fromYear, toYear });

    expect(listSides(world)).toEqual(expectedSides);
  });

  it('gives no finding for an unknown period', () => {
    const world = buildConnectionWorld({}, { fromYear: -900, toYear: 900 });

    expect(listSides(world)).toEqual([]);
  });
});

describe('findContinuityIssues', () => {
  it.each([buildCharacter(), buildOrganisation(), buildItem()])(
    'accepts an undated $type in a dated event',
    (subject) => {
      const world = buildEventLinkWorld(buildEvent({ startYear: -150 }), subject);

      expect(findContinuityIssues(world)).toEqual([]);
    },
  );

  it('accepts a living character aged 342', () => {
    const character = buildCharacter({ startYear: 1100, alive: true });
    const world = buildEventLinkWorld(buildEvent({ startYear: 1442 }), character);

    expect(findContinuityIssues({ ...world, currentYear: 1442 })).toEqual([]);
  });

  it('accepts an item that is older than its linked character', () => {
    const item = buildItem({ year: -500 });
    const character = buildCharacter(PERIOD);
    const links = [buildLink(item, character)];

    const findings = findContinuityIssues(
      buildWorld({ items: [item], characters: [character], links }),
    );

    expect(findings).toEqual([]);
  });
});
