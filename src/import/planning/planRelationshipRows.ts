import { getRelationshipKey } from '../../domain/integrity/collectionRules';
import { MAX_NAME_LENGTH, MAX_RELATIONSHIP_LABEL_LENGTH } from '../../domain/limits';
import type { YieldPoint } from '../../domain/longTask';
import { DEFAULT_RELATIONSHIP_COLOR } from '../../domain/relationshipColors';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import { exceedsLength } from '../../domain/text';
import { getCell, listDataRows } from '../mapping/mapping';
import { collapseWhitespace, isPlaceholderName } from '../reading/cellValues';
import type { SpreadsheetRow } from '../reading/parseSpreadsheet';
import { describeExcessLength } from './entryDraft';
import { toNameKey, type EntryRegistry } from './entryRegistry';
import {
  createRowResults,
  type ImportedRelationshipRow,
  type PlanningContext,
  type RowResults,
} from './importPlan';
import { abbreviateText, quoteText, type ReportedRow } from './rowReport';
import { findLayoutRowReason, listShiftWarnings } from './rowStructure';

interface RowValues {
  sourceName: string;
  targetName: string;
  label: string;
}

interface KnownRelationship {
  relationship: Relationship;
  /** Null for a relationship that the world already has. */
  rowNumber: number | null;
}

interface RelationshipContext extends PlanningContext {
  knownByKey: Map<string, KnownRelationship>;
  results: RowResults;
}

type RowOutcome = Pick<ReportedRow, 'outcome' | 'reasons'>;

function findSkipReason(
  { sourceName, targetName, label }: RowValues,
  registry: EntryRegistry,
): string | null {
  for (const name of [sourceName, targetName]) {
    if (isPlaceholderName(name) && registry.listByName('character', name).length === 0) {
      return 'It needs the names of two characters.';
    }
    if (exceedsLength(name, MAX_NAME_LENGTH)) {
      return `The name ${quoteText(name)} ${describeExcessLength(MAX_NAME_LENGTH)}.`;
    }
  }
  if (toNameKey('character', sourceName) === toNameKey('character', targetName)) {
    return 'A character can’t have a relationship with themselves.';
  }
  if (exceedsLength(label, MAX_RELATIONSHIP_LABEL_LENGTH)) {
    return `The label ${quoteText(label)} ${describeExcessLength(MAX_RELATIONSHIP_LABEL_LENGTH)}.`;
  }
  return null;
}

function addRelationship(row: ImportedRelationshipRow, results: RowResults): void {
  results.relationships.push(row.relationship);
  results.importedRows.push(row);
}

function mergeRepeat(
  known: KnownRelationship,
  row: ImportedRelationshipRow,
  results: RowResults,
): RowOutcome {
  const { relationship, rowNumber } = known;
  const origin = rowNumber === null ? 'a relationship already in your world' : `row ${rowNumber}`;
  if (!relationship.directed || relationship.sourceCharacterId === row.source.id) {
    return { outcome: 'skipped', reasons: [`It repeats ${origin}.`] };
  }
  if (rowNumber === null) {
    known.relationship = { ...relationship, updatedAt: row.relationship.updatedAt };
    results.replacedRelationships.push(relationship);
    addRelationship({ ...row, relationship: known.relationship }, results);
  }
  known.relationship.directed = false;
  return {
    outcome: 'adjusted',
    reasons: [`It is the reverse of ${origin}. Together they make one two-way relationship.`],
  };
}

function planRow(row: SpreadsheetRow, values: RowValues, context: RelationshipContext): RowOutcome {
  const { world, mapping, registry, knownByKey, results } = context;
  const skipReason = findLayoutRowReason(mapping, row) ?? findSkipReason(values, registry);
  if (skipReason !== null) {
    return { outcome: 'skipped', reasons: [skipReason] };
  }
  const source = registry.resolveName('character', values.sourceName);
  const target = registry.resolveName('character', values.targetName);
  const relationship: Relationship = {
    id: context.createId(),
    worldId: world.id,
    sourceCharacterId: source.entry.id,
    targetCharacterId: target.entry.id,
    label: values.label,
    color: DEFAULT_RELATIONSHIP_COLOR,
    directed: true,
    fromYear: null,
    toYear: null,
    updatedAt: context.now,
  };
  const importedRow: ImportedRelationshipRow = {
    kind: 'relationship',
    relationship,
    source: source.entry,
    target: target.entry,
  };
  const key = getRelationshipKey(relationship);
  const known = knownByKey.get(key);
  if (known) {
    return mergeRepeat(known, importedRow, results);
  }
  knownByKey.set(key, { relationship, rowNumber: row.rowNumber });
  addRelationship(importedRow, results);
  return {
    outcome: 'adjusted',
    reasons: [...listShiftWarnings(mapping, row), ...source.warnings, ...target.warnings],
  };
}

export async function planRelationshipRows(
  planningContext: PlanningContext,
  yieldPoint: YieldPoint,
): Promise<RowResults> {
  const { world, mapping } = planningContext;
  const results = createRowResults();
  const context: RelationshipContext = { ...planningContext, knownByKey: new Map(), results };
  for (const relationship of world.relationships) {
    context.knownByKey.set(getRelationshipKey(relationship), { relationship, rowNumber: null });
    await yieldPoint();
  }

  const rows = listDataRows(mapping);
  for (const [index, row] of rows.entries()) {
    const sourceName = collapseWhitespace(getCell(mapping, row, 'sourceName'));
    const targetName = collapseWhitespace(getCell(mapping, row, 'targetName'));
    const label = collapseWhitespace(getCell(mapping, row, 'label'));
    const { outcome, reasons } = planRow(row, { sourceName, targetName, label }, context);
    if (reasons.length > 0) {
      const title = `${abbreviateText(sourceName) || '?'} and ${abbreviateText(targetName) || '?'}`;
      results.report.push({ rowNumber: row.rowNumber, title, outcome, reasons });
    }
    await yieldPoint(index / rows.length);
  }
  return results;
}
