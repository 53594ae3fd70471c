import type { ColumnTarget, RowType } from './columnTargets';

const TARGET_LABELS: Record<ColumnTarget, string> = {
  name: 'Name',
  surname: 'Surname',
  aliases: 'Other names',
  category: 'Category',
  summary: 'Summary',
  notes: 'Notes',
  tags: 'Tags',
  startYear: 'Start year',
  endYear: 'End year',
  month: 'Month',
  day: 'Day',
  alive: 'Still alive',
  character: 'Linked characters',
  organisation: 'Linked organisations',
  item: 'Linked items',
  event: 'Linked events',
  location: 'Location',
  sourceName: 'From character',
  targetName: 'To character',
  label: 'Label',
  customField: 'Custom field',
  ignored: 'Not imported',
};

const LABEL_OVERRIDES: Partial<Record<RowType, Partial<typeof TARGET_LABELS>>> = {
  character: { startYear: 'Year born', endYear: 'Year died', organisation: 'Member of' },
  organisation: { startYear: 'Year founded', endYear: 'Year dissolved', character: 'Members' },
  item: { startYear: 'Year' },
  location: { location: 'Inside' },
};

export function getTargetLabel(rowType: RowType, target: ColumnTarget): string {
  return LABEL_OVERRIDES[rowType]?.[target] ?? TARGET_LABELS[target];
}
