import { ENTRY_TYPES } from '../../domain/entryTypes';
import type { EntryType } from '../../domain/schemas/entrySchemas';

export type RowType = EntryType | 'relationship';

/** What the cells of a column become. An entry type connects the row to entries of that type. */
export type ColumnTarget =
  | 'name'
  | 'surname'
  | 'aliases'
  | 'category'
  | 'summary'
  | 'notes'
  | 'tags'
  | 'startYear'
  | 'endYear'
  | 'month'
  | 'day'
  | 'alive'
  | EntryType
  | 'sourceName'
  | 'targetName'
  | 'label'
  | 'customField'
  | 'ignored';

export const ROW_TYPES: readonly RowType[] = [...ENTRY_TYPES, 'relationship'];

const MULTI_COLUMN_TARGETS: ReadonlySet<ColumnTarget> = new Set([
  'aliases',
  'notes',
  'tags',
  'character',
  'organisation',
  'item',
  'event',
  'customField',
  'ignored',
]);

const DATE_TARGETS: Record<EntryType, readonly ColumnTarget[]> = {
  character: ['startYear', 'endYear', 'alive'],
  organisation: ['startYear', 'endYear'],
  item: ['startYear'],
  event: ['startYear', 'endYear', 'month', 'day'],
  location: [],
};

export function acceptsMultipleColumns(target: ColumnTarget): boolean {
  return MULTI_COLUMN_TARGETS.has(target);
}

export function listRequiredTargets(rowType: RowType): ColumnTarget[] {
  return rowType === 'relationship' ? ['sourceName', 'targetName'] : ['name'];
}

/** Returns the target of a column whose header is not recognised. */
export function getDefaultTarget(rowType: RowType): ColumnTarget {
  return rowType === 'relationship' ? 'ignored' : 'customField';
}

/** Returns every target that rows of `rowType` support, in display order. */
export function listTargets(rowType: RowType): ColumnTarget[] {
  if (rowType === 'relationship') {
    return ['sourceName', 'targetName', 'label', 'ignored'];
  }
  const nameTargets: ColumnTarget[] = rowType === 'character' ? ['name', 'surname'] : ['name'];
  const connectionTargets: ColumnTarget[] =
    rowType === 'location' ? ['location'] : ENTRY_TYPES.filter((type) => type !== rowType);
  return [
    'customField',
    'ignored',
    ...nameTargets,
    'aliases',
    'category',
    'summary',
    'notes',
    'tags',
    ...DATE_TARGETS[rowType],
    ...connectionTargets,
  ];
}
