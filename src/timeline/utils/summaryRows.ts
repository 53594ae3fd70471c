import { getCategoryLabel } from '../../domain/entryTypes';
import { formatAge, formatEntryYears, getAgeInYear } from '../../domain/entryYears';
import type { Character } from '../../domain/schemas/entrySchemas';
import { formatCount, formatNumber, joinDetails } from '../../domain/text';
import type { MarkerText } from '../../domain/timeline/describeMarker';
import type { TimelineEntry, TimelineType } from '../../domain/timeline/markers';
import type { Member, YearSummary } from '../../domain/timeline/yearSummary';

/** A longer group is cut off until it is expanded, so the groups below it stay within reach. */
export const COLLAPSED_GROUP_SIZE = 12;

type EntrySummaryRow =
  | { kind: 'entry'; key: string; entry: TimelineEntry; memberCount?: number }
  | { kind: 'member'; key: string; entry: Character; role: string };

export type SummaryRow =
  | EntrySummaryRow
  | { kind: 'heading'; key: string; title: string; type: TimelineType }
  | { kind: 'expander'; key: string; groupId: string; label: string };

function toEntryRows(entry: TimelineEntry): SummaryRow[] {
  return [{ kind: 'entry', key: entry.id, entry }];
}

function toMemberRows({ membership, character }: Member): SummaryRow[] {
  return [{ kind: 'member', key: membership.id, entry: character, role: membership.role }];
}

/** Flattens `summary` for a virtualised list. Empty sections are omitted. */
export function listSummaryRows(
  summary: YearSummary,
  expandedGroupIds: readonly string[],
): SummaryRow[] {
  function listGroupRows<Value>(
    groupId: string,
    noun: string,
    values: readonly Value[],
    toRows: (value: Value) => SummaryRow[],
  ): SummaryRow[] {
    if (values.length <= COLLAPSED_GROUP_SIZE || expandedGroupIds.includes(groupId)) {
      return values.flatMap(toRows);
    }
    const label = `Show all ${formatCount(values.length, noun)}`;
    return [
      ...values.slice(0, COLLAPSED_GROUP_SIZE).flatMap(toRows),
      { kind: 'expander', key: `${groupId}:expander`, groupId, label },
    ];
  }

  function listSectionRows<Value>(
    title: string,
    type: TimelineType,
    values: readonly Value[],
    toRows: (value: Value) => SummaryRow[],
  ): SummaryRow[] {
    const heading: SummaryRow = { kind: 'heading', key: title, title, type };
    return values.length === 0 ? [] : [heading, ...listGroupRows(title, type, values, toRows)];
  }

  function toOrganisationRows({
    organisation,
    members,
  }: YearSummary['organisations'][number]): SummaryRow[] {
    return [
      { kind: 'entry', key: organisation.id, entry: organisation, memberCount: members.length },
      ...listGroupRows(organisation.id, 'member', members, toMemberRows),
    ];
  }

  const { events, livingCharacters, possiblyLivingCharacters, organisations } = summary;
  return [
    ...listSectionRows('Events', 'event', events, toEntryRows),
    ...listSectionRows('Alive', 'character', livingCharacters, toEntryRows),
    ...listSectionRows('Possibly alive', 'character', possiblyLivingCharacters, toEntryRows),
    ...listSectionRows('Organisations', 'organisation', organisations, toOrganisationRows),
  ];
}

function getAgeLabel(character: Character, year: number): string {
  const age = getAgeInYear(character, year);
  if (year === character.endYear) {
    return age === null ? 'Dies this year' : `Dies ${formatAge(age)}`;
  }
  if (age === null) {
    return 'Age unknown';
  }
  return age === 0 ? 'Born this year' : `Aged ${formatNumber(age)}`;
}

export function describeSummaryRow(row: EntrySummaryRow, year: number): MarkerText {
  if (row.kind === 'member') {
    return { label: row.role || 'Member', detail: formatAge(getAgeInYear(row.entry, year)) };
  }
  const { entry, memberCount } = row;
  return {
    label: entry.type === 'character' ? getAgeLabel(entry, year) : getCategoryLabel(entry),
    detail: joinDetails([
      formatEntryYears(entry) || 'undated',
      memberCount ? formatCount(memberCount, 'member') : '',
    ]),
  };
}
