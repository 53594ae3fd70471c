import { MAX_NOTES_LENGTH } from '../../domain/limits';
import { limitToPhase, type YieldPoint } from '../../domain/longTask';
import type { Entry, EntryType } from '../../domain/schemas/entrySchemas';
import { exceedsLength, formatCount } from '../../domain/text';
import { listFilledCells } from '../mapping/detectHeaderRow';
import { listDataRows } from '../mapping/mapping';
import { connectEntries } from './connectEntries';
import type { EntryDraft } from './entryDraft';
import { createRowResults, type PlanningContext, type RowResults } from './importPlan';
import { readEntryRow } from './readEntryRow';
import { abbreviateText } from './rowReport';
import { findLayoutRowReason } from './rowStructure';

const READ_PHASE = { start: 0, end: 0.75 };
const CONNECT_PHASE = { start: 0.75, end: 1 };

function findSkipReason({ name, notes }: Entry, isSkippedMatch: boolean): string | null {
  if (name === '') {
    return 'It has no name.';
  }
  if (isSkippedMatch) {
    return 'This name is already in your world.';
  }
  if (exceedsLength(notes, MAX_NOTES_LENGTH)) {
    return `Its text doesn’t fit the ${formatCount(MAX_NOTES_LENGTH, 'character')} that notes can hold. Shorten it and import the file again.`;
  }
  return null;
}

/** A row that matches an entry of the world is skipped unless it is in `addedMatchRowNumbers`. */
export async function planEntryRows(
  type: EntryType,
  addedMatchRowNumbers: ReadonlySet<number>,
  context: PlanningContext,
  yieldPoint: YieldPoint,
): Promise<RowResults> {
  const { mapping, registry } = context;
  const rows = listDataRows(mapping);
  const results = createRowResults();
  const drafts: EntryDraft[] = [];
  const rowNumbersByEntry = new Map<Entry, number>();
  const yieldWhileReading = limitToPhase(yieldPoint, READ_PHASE);

  for (const [index, row] of rows.entries()) {
    await yieldWhileReading(index / rows.length);
    const draft = readEntryRow(row, type, context);
    const { rowNumber, entry } = draft;
    const sameNameEntry = registry.listByName(type, entry.name)[0];
    const earlierRowNumber = sameNameEntry && rowNumbersByEntry.get(sameNameEntry);
    const isMatch = sameNameEntry !== undefined && earlierRowNumber === undefined;
    const skipReason =
      findLayoutRowReason(mapping, row) ??
      findSkipReason(entry, isMatch && !addedMatchRowNumbers.has(rowNumber));
    if (skipReason !== null) {
      const title = entry.name || abbreviateText(listFilledCells(row).join(', '));
      results.report.push({ rowNumber, title, outcome: 'skipped', reasons: [skipReason] });
      continue;
    }
    if (earlierRowNumber !== undefined) {
      draft.reasons.push(`Row ${earlierRowNumber} has the same name. Both are kept.`);
    }
    registry.addEntry(entry);
    rowNumbersByEntry.set(entry, rowNumber);
    drafts.push(draft);
  }

  await connectEntries(drafts, results, context, limitToPhase(yieldPoint, CONNECT_PHASE));
  for (const { rowNumber, entry, reasons } of drafts) {
    if (reasons.length > 0) {
      results.report.push({ rowNumber, title: entry.name, outcome: 'adjusted', reasons });
    }
  }
  return results;
}
