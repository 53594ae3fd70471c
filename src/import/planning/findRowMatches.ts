import type { YieldPoint } from '../../domain/longTask';
import { listEntriesOfType } from '../../domain/queries/entryQueries';
import type { Entry } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import { listDataRows, type Mapping } from '../mapping/mapping';
import type { SpreadsheetRow } from '../reading/parseSpreadsheet';
import { toNameKey } from './entryRegistry';
import { getEntryName } from './readEntryRow';

export interface RowMatch {
  row: SpreadsheetRow;
  entry: Entry;
}

/** Returns the rows that have the name and the type of an entry of `world`. */
export async function findRowMatches(
  world: World,
  mapping: Mapping,
  yieldPoint: YieldPoint,
): Promise<RowMatch[]> {
  const { rowType } = mapping;
  if (rowType === 'relationship' || listEntriesOfType(world, rowType).length === 0) {
    return [];
  }
  const entriesByKey = new Map<string, Entry>();
  for (const entry of listEntriesOfType(world, rowType)) {
    entriesByKey.set(toNameKey(rowType, entry.name), entry);
    await yieldPoint();
  }

  const rows = listDataRows(mapping);
  const matches: RowMatch[] = [];
  for (const [index, row] of rows.entries()) {
    const entry = entriesByKey.get(toNameKey(rowType, getEntryName(mapping, row)));
    if (entry) {
      matches.push({ row, entry });
    }
    await yieldPoint(index / rows.length);
  }
  return matches;
}
