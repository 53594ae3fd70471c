import { ENTRY_TYPES } from '../../domain/entryTypes';
import { formatCount } from '../../domain/text';
import { hasRecognizedHeader } from '../mapping/detectHeaderRow';
import type { Mapping } from '../mapping/mapping';
import type { ImportPlan } from './importPlan';
import { quoteText, summarizeCells } from './rowReport';

const COUNTED_RECORD_TYPES = [...ENTRY_TYPES, 'membership', 'link'] as const;

/** Returns for example "a, b and c". Hermes has no built-in list formatter. */
function formatConjunction(parts: readonly string[]): string {
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

/** Returns for example "917 characters". */
export function describeImportedRows({ importedRows, mapping }: ImportPlan): string {
  return formatCount(importedRows.length, mapping.rowType);
}

/** Returns a sentence about the records that the rows create besides their own, or null. */
export function describeExtraRecords({ records, mapping }: ImportPlan): string | null {
  const parts = COUNTED_RECORD_TYPES.filter(
    (type) => type !== mapping.rowType && records[`${type}s`].length > 0,
  ).map((type) => formatCount(records[`${type}s`].length, type));
  return parts.length === 0 ? null : `Also new: ${formatConjunction(parts)}.`;
}

/** Returns a sentence about the parts of the file that the import leaves out, or null. */
export function describeOmissions({
  spreadsheet,
  rowType,
  headerRow,
  columns,
}: Mapping): string | null {
  const parts: string[] = [];
  const leadingRowCount = headerRow === null ? 0 : spreadsheet.rows.indexOf(headerRow);
  if (leadingRowCount > 0) {
    parts.push(`${formatCount(leadingRowCount, 'row')} above the header`);
  }
  if (headerRow !== null && !hasRecognizedHeader(headerRow, rowType)) {
    const { rowNumber, cells } = headerRow;
    parts.push(`row ${rowNumber} (${summarizeCells(cells)}), which is read as the header`);
  }
  const labels = columns
    .filter(({ target }) => target === 'ignored')
    .map(({ label }) => quoteText(label));
  if (labels.length > 0) {
    parts.push(`the ${labels.length === 1 ? 'column' : 'columns'} ${formatConjunction(labels)}`);
  }
  return parts.length === 0 ? null : `Not imported: ${parts.join('; ')}.`;
}
