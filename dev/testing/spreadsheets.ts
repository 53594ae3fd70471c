import { createYieldPoint } from '../../src/domain/longTask';
import type { World } from '../../src/domain/schemas/worldSchemas';
import type { RowType } from '../../src/import/mapping/columnTargets';
import type { Mapping } from '../../src/import/mapping/mapping';
import { proposeMapping } from '../../src/import/mapping/proposeMapping';
import type { ImportPlan } from '../../src/import/planning/importPlan';
import { planImport } from '../../src/import/planning/planImport';
import { parseSpreadsheet, type Spreadsheet } from '../../src/import/reading/parseSpreadsheet';
import { buildMutationContext, buildWorld } from './builders';

export function parseCsv(text: string): Promise<Spreadsheet> {
  return parseSpreadsheet(new TextEncoder().encode(text), createYieldPoint());
}

export async function proposeCsvMapping(
  text: string,
  rowType: RowType = 'character',
): Promise<Mapping> {
  return proposeMapping(await parseCsv(text), rowType);
}

/** Plans an import of `text` with the proposed mapping. */
export async function planCsvImport(
  text: string,
  rowType: RowType = 'character',
  world: World = buildWorld(),
): Promise<ImportPlan> {
  const mapping = await proposeCsvMapping(text, rowType);
  return planImport({ world, mapping }, buildMutationContext());
}
