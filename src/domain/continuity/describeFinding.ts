import type { Entry } from '../schemas/entrySchemas';
import type { ContinuityFinding } from './findContinuityIssues';

interface FindingText {
  title: string;
  /** The parts of one sentence. Each number is a year, which the caller formats. */
  sentence: (string | number)[];
  /** The entries that the sentence names, in its order. */
  entries: Entry[];
}

type FindingOfRule<RuleId> = Extract<ContinuityFinding, { ruleId: RuleId }>;

const BOUNDARY_TEXTS = {
  character: {
    before: { titleEnd: 'before birth', verb: 'is born in' },
    after: { titleEnd: 'after death', verb: 'died in' },
  },
  organisation: {
    before: { titleEnd: 'before it exists', verb: 'is founded in' },
    after: { titleEnd: 'after it is dissolved', verb: 'was dissolved in' },
  },
};
/** An item has no end year, so only one side can conflict. */
const ITEM_BOUNDARY_TEXT = { titleEnd: 'before it exists', verb: 'dates from' };

function getBoundaryText({ subject, side }: ContinuityFinding): { titleEnd: string; verb: string } {
  return subject.type === 'item' ? ITEM_BOUNDARY_TEXT : BOUNDARY_TEXTS[subject.type][side];
}

function describeEventFinding(finding: FindingOfRule<'event'>): FindingText {
  const { source, subject, year, boundaryYear } = finding;
  const { titleEnd, verb } = getBoundaryText(finding);
  const action = subject.type === 'item' ? 'appears' : 'takes part';
  return {
    title: `Appears ${titleEnd}`,
    sentence: [
      `${subject.name} ${verb} `,
      boundaryYear,
      ` but ${action} in ${source.name} in `,
      year,
      '.',
    ],
    entries: [subject, source],
  };
}

function describeMembershipFinding(finding: FindingOfRule<'membership'>): FindingText {
  const { source, subject, member, organisation, year, boundaryYear } = finding;
  const { titleEnd, verb } = getBoundaryText(finding);
  const action = year === source.fromYear ? 'Joins' : 'Leaves';
  return {
    title: `${action} ${titleEnd}`,
    sentence: [
      `${member.name} ${action.toLowerCase()} ${organisation.name} in `,
      year,
      subject.type === 'organisation' ? `, but it ${verb} ` : ` but ${verb} `,
      boundaryYear,
      '.',
    ],
    entries: [member, organisation],
  };
}

function describeRelationshipFinding(finding: FindingOfRule<'relationship'>): FindingText {
  const { source, subject, partner, year, boundaryYear } = finding;
  const { titleEnd, verb } = getBoundaryText(finding);
  const noun = source.label === '' ? 'the relationship' : `the relationship “${source.label}”`;
  const action = year === source.fromYear ? 'begins' : 'ends';
  return {
    title: `Relationship ${action} ${titleEnd}`,
    sentence: [
      `${subject.name} ${verb} `,
      boundaryYear,
      `, but ${noun} with ${partner.name} ${action} in `,
      year,
      '.',
    ],
    entries: [subject, partner],
  };
}

export function describeFinding(finding: ContinuityFinding): FindingText {
  switch (finding.ruleId) {
    case 'event':
      return describeEventFinding(finding);
    case 'membership':
      return describeMembershipFinding(finding);
    case 'relationship':
      return describeRelationshipFinding(finding);
  }
}
