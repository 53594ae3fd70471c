import {
  buildCharacter,
  buildEvent,
  buildLink,
  buildMembership,
  buildOrganisation,
  buildRelationship,
  buildWorld,
} from '../../../dev/testing/builders';
import type { World } from '../schemas/worldSchemas';
import { joinDetails } from '../text';
import { toIntegerText } from '../years';
import { describeSubjectMarker, listSubjectMarkers, type TimelineSubject } from './entryTimeline';

const maren = buildCharacter({ name: 'Maren', startYear: -82, endYear: -20 });
const corin = buildCharacter({ name: 'Corin' });
const guild = buildOrganisation({ name: 'Guild' });

function listLines(subject: TimelineSubject, collections: Partial<World>): string[] {
  const world = buildWorld({ characters: [maren, corin], organisations: [guild], ...collections });
  return listSubjectMarkers(world, subject).map((marker) => {
    const { label, detail } = describeSubjectMarker(marker, subject);
    return joinDetails([toIntegerText(marker.year), marker.entry.name, label, detail]);
  });
}

describe('listSubjectMarkers', () => {
  it('gives the age of a character at each linked event', () => {
    const events = [
      buildEvent({ name: 'Treaty', startYear: -41 }),
      buildEvent({ name: 'Siege', startYear: -52 }),
    ];

    const lines = listLines(maren, {
      events,
      links: events.map((event) => buildLink(event, maren)),
    });

    expect(lines).toEqual([
      '-82 · Maren · Born · −82 – −20',
      '-52 · Siege · Event · aged 30',
      '-41 · Treaty · Event · aged 41',
      '-20 · Maren · Died · aged 62',
    ]);
  });

  it('puts a birth before an event of the same year', () => {
    const event = buildEvent({ startYear: -82 });

    const lines = listLines(maren, { events: [event], links: [buildLink(event, maren)] });

    expect(lines[0]).toContain('Born');
  });

  it('omits an event that links to another entry', () => {
    const event = buildEvent({ startYear: -52 });

    expect(listLines(corin, { events: [event], links: [buildLink(event, maren)] })).toEqual([]);
  });

  it('shows the members of an organisation', () => {
    const years = { fromYear: -60, toYear: -50 };
    const memberships = [buildMembership(guild, maren, { role: 'Warden', ...years })];

    expect(listLines(guild, { memberships })).toEqual([
      '-60 · Maren · Joined · Warden',
      '-50 · Maren · Left · Warden',
    ]);
  });

  it('shows an undated membership without a year', () => {
    const memberships = [buildMembership(guild, corin)];

    expect(listLines(corin, { memberships })).toEqual(['Guild · Member']);
  });

  it('ends a relationship before the next one begins in the same year', () => {
    const relationships = [
      buildRelationship(maren, corin, { label: 'enemies', fromYear: -50 }),
      buildRelationship(maren, corin, { label: 'allies', toYear: -50 }),
    ];

    expect(listLines(corin, { relationships })).toEqual([
      '-50 · Maren · allies · ends',
      '-50 · Maren · enemies · begins',
    ]);
  });

  it('names the target of a directed relationship', () => {
    const relationships = [
      buildRelationship(maren, corin, { label: 'mentor of', directed: true, fromYear: -50 }),
    ];

    expect(listLines(corin, { relationships })).toEqual([
      '-50 · Maren · mentor of → Corin · begins',
    ]);
  });

  it('omits an undated relationship', () => {
    expect(listLines(corin, { relationships: [buildRelationship(maren, corin)] })).toEqual([]);
  });
});
