import { arrangeChart } from '../../domain/chart/arrangeChart';
import {
  createYieldPoint,
  limitToPhase,
  type TaskControl,
  type YieldPoint,
} from '../../domain/longTask';
import { bindMentions } from '../../domain/mentions/mentionBindings';
import { parseOrReject, type MutationContext } from '../../domain/mutations/mutation';
import { getCollectionSchema } from '../../domain/schemas/compiledSchemas';
import type { ChartPosition } from '../../domain/schemas/connectionSchemas';
import type { Entry } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import type { Mapping } from '../mapping/mapping';
import { MAX_ARRANGED_CHARACTER_COUNT } from '../utils/importLimits';
import { applyImport } from './applyImport';
import { createEntryRegistry } from './entryRegistry';
import {
  IMPORTED_COLLECTION_NAMES,
  type ImportedRecords,
  type ImportPlan,
  type RowResults,
} from './importPlan';
import { planEntryRows } from './planEntryRows';
import { planRelationshipRows } from './planRelationshipRows';

/** The ranges of the progress bar. For relationships, the remainder belongs to the chart. */
const ENTRY_PHASES = { rows: { start: 0, end: 0.6 }, validation: { start: 0.6, end: 1 } };
const RELATIONSHIP_PHASES = { rows: { start: 0, end: 0.2 }, validation: { start: 0.2, end: 0.3 } };

interface ImportRequest {
  world: World;
  mapping: Mapping;
  /** The rows to add although they match an entry of `world`. Other matching rows are skipped. */
  addedMatchRowNumbers?: ReadonlySet<number>;
}

function collectRecords(entries: readonly Entry[], results: RowResults): ImportedRecords {
  return {
    locations: entries.filter((entry) => entry.type === 'location'),
    characters: entries.filter((entry) => entry.type === 'character'),
    organisations: entries.filter((entry) => entry.type === 'organisation'),
    items: entries.filter((entry) => entry.type === 'item'),
    events: entries.filter((entry) => entry.type === 'event'),
    memberships: results.memberships,
    links: results.links,
    relationships: results.relationships,
    chartPositions: [],
  };
}

/** Applies the schemas that a load applies, so that the saved world always opens. */
async function validateRecords(records: ImportedRecords, yieldPoint: YieldPoint): Promise<void> {
  const totalCount = IMPORTED_COLLECTION_NAMES.reduce((sum, name) => sum + records[name].length, 0);
  let validCount = 0;
  for (const name of IMPORTED_COLLECTION_NAMES) {
    const collectionSchema = getCollectionSchema(name);
    for (const record of records[name]) {
      parseOrReject(collectionSchema, [record]);
      validCount += 1;
      await yieldPoint(validCount / totalCount);
    }
  }
}

function shouldArrangeChart({ chartPositions, characters }: World): boolean {
  return chartPositions.length === 0 && characters.length <= MAX_ARRANGED_CHARACTER_COUNT;
}

async function planChartPositions(world: World, control?: TaskControl): Promise<ChartPosition[]> {
  const start = RELATIONSHIP_PHASES.validation.end;
  const positions = await arrangeChart(world, {
    isCancelled: () => control?.isCancelled() ?? false,
    reportProgress: (fraction) => control?.reportProgress(start + fraction * (1 - start)),
  });
  return [...positions].map(([characterId, { x, y }]) => ({
    worldId: world.id,
    characterId,
    x,
    y,
  }));
}

/**
 * Computes the effect of an import in time slices, without changing `world`. Throws
 * `SpreadsheetError` past a limit, and `TaskCancelledError` after `control` is cancelled.
 */
export async function planImport(
  { world, mapping, addedMatchRowNumbers = new Set() }: ImportRequest,
  mutationContext: MutationContext,
  control?: TaskControl,
): Promise<ImportPlan> {
  const { rowType } = mapping;
  const phases = rowType === 'relationship' ? RELATIONSHIP_PHASES : ENTRY_PHASES;
  const yieldPoint = createYieldPoint(control);
  const rowYieldPoint = limitToPhase(yieldPoint, phases.rows);
  const registry = await createEntryRegistry(world, mutationContext, yieldPoint);
  const context = { ...mutationContext, world, mapping, registry };
  const results =
    rowType === 'relationship'
      ? await planRelationshipRows(context, rowYieldPoint)
      : await planEntryRows(rowType, addedMatchRowNumbers, context, rowYieldPoint);

  const plan: ImportPlan = {
    baseWorld: world,
    mapping,
    records: collectRecords(registry.newEntries, results),
    replacedRelationships: results.replacedRelationships,
    importedRows: results.importedRows,
    report: results.report.sort((first, second) => first.rowNumber - second.rowNumber),
  };
  const importedWorld = applyImport(world, plan);
  for (const entry of registry.newEntries.filter(({ notes }) => notes !== '')) {
    entry.mentions = bindMentions(importedWorld, entry);
    await yieldPoint();
  }
  await validateRecords(plan.records, limitToPhase(yieldPoint, phases.validation));
  if (results.relationships.length > 0 && shouldArrangeChart(importedWorld)) {
    plan.records.chartPositions = await planChartPositions(importedWorld, control);
  }
  return plan;
}
