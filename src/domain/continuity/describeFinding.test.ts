import {
  buildCharacter,
  buildEvent,
  buildItem,
  buildOrganisation,
} from '../../../dev/testing/builders';
import {
  buildEventLinkWorld,
  buildMembershipWorld,
  buildRelationshipWorld,
} from '../../../dev/testing/twoEntryWorlds';
import { describeFinding } from './describeFinding';
import { findContinuityIssues } from './findContinuityIssues';

const aldric = buildCharacter({ name: 'Aldric', startYear: 88, endYear: 151 });
const corin = buildCharacter({ name: 'Corin' });
const watch = buildOrganisation({ name: 'Ember Watch', startYear: 140 });
const treaty = buildEvent({ name: 'The Treaty', startYear: 153 });

describe('describeFinding', () => {
  it.each([
    [
      'Appears after death',
      'Aldric died in 151 but takes part in The Treaty in 153.',
      buildEventLinkWorld(treaty, aldric),
    ],
    [
      'Appears before birth',
      'Aldric is born in 88 but takes part in The Treaty in 80.',
      buildEventLinkWorld({ ...treaty, startYear: 80 }, aldric),
    ],
    [
      'Appears after it is dissolved',
      'Ember Watch was dissolved in 152 but takes part in The Treaty in 153.',
      buildEventLinkWorld(treaty, { ...watch, endYear: 152 }),
    ],
    [
      'Appears before it exists',
      'Tideglass dates from 160 but appears in The Treaty in 153.',
      buildEventLinkWorld(treaty, buildItem({ name: 'Tideglass', year: 160 })),
    ],
    [
      'Joins before it exists',
      'Corin joins Ember Watch in 136, but it is founded in 140.',
      buildMembershipWorld(watch, corin, { fromYear: 136 }),
    ],
    [
      'Leaves after death',
      'Aldric leaves Ember Watch in 155 but died in 151.',
      buildMembershipWorld(watch, aldric, { fromYear: 141, toYear: 155 }),
    ],
    [
      'Relationship begins after death',
      'Aldric died in 151, but the relationship “rivals” with Corin begins in 152.',
      buildRelationshipWorld(corin, aldric, { label: 'rivals', fromYear: 152 }),
    ],
    [
      'Relationship ends before birth',
      'Aldric is born in 88, but the relationship with Corin ends in 87.',
      buildRelationshipWorld(aldric, corin, { label: '', toYear: 87 }),
    ],
  ])('explains "%s"', (expectedTitle, expectedSentence, world) => {
    const texts = findContinuityIssues(world).map(describeFinding);

    expect(texts.map(({ title, sentence }) => [title, sentence.join('')])).toEqual([
      [expectedTitle, expectedSentence],
    ]);
  });
});
