import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { serializeBackupData } from '../../src/backup/utils/serializeBackupData';
import { createYieldPoint } from '../../src/domain/longTask';
import { createWorld } from '../../src/domain/mutations/worldMutations';
import { formatCount } from '../../src/domain/text';
import { ROW_TYPES, type RowType } from '../../src/import/mapping/columnTargets';
import { detectHeaderRow, listHeaderCandidates } from '../../src/import/mapping/detectHeaderRow';
import { getTargetLabel } from '../../src/import/mapping/getTargetLabel';
import { assignTarget, findMappingProblem, type Mapping } from '../../src/import/mapping/mapping';
import { proposeMapping } from '../../src/import/mapping/proposeMapping';
import { toHeaderKey } from '../../src/import/mapping/recognizedHeaders';
import { applyImport } from '../../src/import/planning/applyImport';
import {
  describeExtraRecords,
  describeImportedRows,
  describeOmissions,
} from '../../src/import/planning/describePlan';
import type { ImportPlan } from '../../src/import/planning/importPlan';
import { planImport } from '../../src/import/planning/planImport';
import { assertFileSize } from '../../src/import/reading/decodeSpreadsheet';
import { parseSpreadsheet, type Spreadsheet } from '../../src/import/reading/parseSpreadsheet';
import { createIdSequence } from '../testing/builders';

interface CommandOptions {
  filePath: string;
  rowType: RowType;
  hasHeader: boolean;
  nameHeader: string | undefined;
}

function parseOptions(commandArguments: string[]): CommandOptions {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      type: { type: 'string' },
      'no-header': { type: 'boolean' },
      'name-column': { type: 'string' },
    },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new Error(`Expected 1 FILE argument, received ${positionals.length}`);
  }
  const rowType = ROW_TYPES.find((type) => type === values.type);
  if (rowType === undefined) {
    throw new Error(`Expected --type ${ROW_TYPES.join('|')}, received ${values.type ?? 'none'}`);
  }
  return { filePath, rowType, hasHeader: !values['no-header'], nameHeader: values['name-column'] };
}

function formatMapping({ headerRow, rowType, columns }: Mapping): string {
  const assignments = columns.map(
    ({ label, target }) => `${label} -> ${getTargetLabel(rowType, target)}`,
  );
  return `Header: ${headerRow ? `row ${headerRow.rowNumber}` : 'none'}\nColumns: ${assignments.join('; ')}`;
}

function createMapping(
  spreadsheet: Spreadsheet,
  { rowType, hasHeader, nameHeader }: CommandOptions,
): Mapping {
  const detectedRow = hasHeader ? detectHeaderRow(spreadsheet, rowType) : null;
  if (nameHeader === undefined) {
    return proposeMapping(spreadsheet, rowType, detectedRow);
  }
  const isNameHeader = (text: string): boolean => toHeaderKey(text) === toHeaderKey(nameHeader);
  const candidates = hasHeader ? [detectedRow, ...listHeaderCandidates(spreadsheet)] : [];
  const headerRow = candidates.find((row) => row?.cells.some(isNameHeader)) ?? detectedRow;
  const mapping = proposeMapping(spreadsheet, rowType, headerRow);
  const nameColumn = mapping.columns.find(({ label }) => isNameHeader(label));
  if (nameColumn === undefined) {
    throw new Error(`${formatMapping(mapping)}\n--name-column "${nameHeader}" matches no column`);
  }
  return assignTarget(
    mapping,
    nameColumn.index,
    rowType === 'relationship' ? 'sourceName' : 'name',
  );
}

function formatReport(plan: ImportPlan): string {
  const lines = [
    formatMapping(plan.mapping),
    describeOmissions(plan.mapping),
    ...plan.report.map(
      ({ rowNumber, outcome, title, reasons }) =>
        `Row ${rowNumber} ${outcome} (${title}): ${reasons.join(' ')}`,
    ),
    `Imported ${describeImportedRows(plan)}; ${formatCount(plan.report.length, 'row')} reported.`,
    describeExtraRecords(plan),
  ];
  return lines.filter((line) => line !== null).join('\n');
}

async function importIntoEmptyWorld(options: CommandOptions): Promise<ImportPlan> {
  assertFileSize((await stat(options.filePath)).size);
  const spreadsheet = await parseSpreadsheet(await readFile(options.filePath), createYieldPoint());
  const mapping = createMapping(spreadsheet, options);
  const problem = findMappingProblem(mapping);
  if (problem !== null) {
    throw new Error(`${formatMapping(mapping)}\n${problem} See --name-column and --no-header.`);
  }
  // Fixed ids and times make the output of two runs comparable.
  const context = { now: 0, createId: createIdSequence() };
  return planImport({ world: createWorld('Imported world', context), mapping }, context);
}

/** Prints the imported world as data.json, and the row report on stderr. Returns the exit code. */
export async function inspectSpreadsheet(commandArguments: string[]): Promise<number> {
  try {
    const plan = await importIntoEmptyWorld(parseOptions(commandArguments));
    process.stdout.write([...serializeBackupData(applyImport(plan.baseWorld, plan))].join(''));
    console.error(formatReport(plan));
    return 0;
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    return 1;
  }
}
