import fc from 'fast-check';
import Papa from 'papaparse';

import { cancelWhen } from '../../../dev/testing/cancelWhen';
import { parseCsv } from '../../../dev/testing/spreadsheets';
import { createYieldPoint, TaskCancelledError } from '../../domain/longTask';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../utils/importLimits';
import { parseSpreadsheet } from './parseSpreadsheet';

async function parseCells(text: string): Promise<(readonly string[])[]> {
  return (await parseCsv(text)).rows.map((row) => row.cells);
}

describe('parseSpreadsheet', () => {
  it.each([
    ['commas', 'Name,Tags\nAda,"spy, poet"\nBo,cook'],
    ['semicolons with unquoted commas', 'Name;Tags\nAda;spy, poet\nBo;cook'],
    ['tabs', 'Name\tTags\nAda\tspy, poet\nBo\tcook'],
    ['a BOM', '\uFEFF"Name",Tags\nAda,"spy, poet"\nBo,cook'],
    ['CR line ends', 'Name,Tags\rAda,"spy, poet"\rBo,cook\r'],
    ['CRLF line ends', 'Name,Tags\r\nAda,"spy, poet"\r\nBo,cook\r\n'],
    ['mixed line ends', 'Name,Tags\r\nAda,"spy, poet"\nBo,cook\r'],
    ['empty rows', '\nName,Tags\n,\nAda,"spy, poet"\n  \nBo,cook\n\n'],
    ['a space after each comma', 'Name, Tags\nAda, "spy, poet"\nBo, cook'],
  ])('reads a file with %s', async (_variant, text) => {
    const cells = await parseCells(text);

    expect(cells).toEqual([
      ['Name', 'Tags'],
      ['Ada', 'spy, poet'],
      ['Bo', 'cook'],
    ]);
  });

  it('ignores the commas of a title when it detects semicolons', async () => {
    const cells = await parseCells('Cast, book one, draft\nName;Born\nAda;120');

    expect(cells.at(-1)).toEqual(['Ada', '120']);
  });

  it('keeps a quoted line break in its cell', async () => {
    const cells = await parseCells('Name,Notes\r\nAda,"One\r\nTwo"');

    expect(cells[1]).toEqual(['Ada', 'One\nTwo']);
  });

  it('numbers rows as a spreadsheet app does', async () => {
    const { rows } = await parseCsv('Name,Notes\nAda,"One\nTwo"\n\nBo,Three');

    expect(rows.map((row) => row.rowNumber)).toEqual([1, 2, 4]);
  });

  it('reads quoted cells wherever a chunk ends', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 40 }), async (firstCellLength) => {
        const expectedCells = [
          ['x'.repeat(firstCellLength), 'Notes'],
          ...Array.from({ length: 1_500 }, (_, index) => [`"Ada" ${index}`, 'one,\n"two"']),
        ];

        const cells = await parseCells(Papa.unparse(expectedCells));

        expect(cells).toEqual(expectedCells);
      }),
      { seed: 20270115, numRuns: 25 },
    );
  });

  it.each([
    ['Windows-1252', Buffer.from('Name\nZoë', 'latin1')],
    ['UTF-16 with a BOM', Buffer.from('\uFEFFName\nAda', 'utf16le')],
    ['UTF-16 without a BOM', Buffer.from('Name\nAda', 'utf16le')],
    ['a workbook', Buffer.from('PK\x03\x04[Content_Types].xml')],
  ])('tells the user to save %s as CSV UTF-8', async (_format, bytes) => {
    const result = parseSpreadsheet(bytes, createYieldPoint());

    await expect(result).rejects.toThrow('save it as “CSV UTF-8”');
  });

  it.each([
    ['is never closed', 'Name\nAda\n"Bo\nCy'],
    ['closes in the middle of a cell', 'Name\nAda\n"Red" Bo\n"Cy"'],
  ])('names the row of a quotation mark that %s', async (_fault, text) => {
    await expect(parseCsv(text)).rejects.toThrow('Row 3 has a stray quotation mark');
  });

  it('stops early at an unclosed quotation mark in a large file', async () => {
    const text = `Name\n"Ada\n${'Bo\n'.repeat(300_000)}`;

    await expect(parseCsv(text)).rejects.toThrow('Row 2 runs past');
  });

  it.each(['', ' \n,,\n'])('rejects the empty file %j', async (text) => {
    await expect(parseCsv(text)).rejects.toThrow('This file is empty');
  });

  it('accepts MAX_ROW_COUNT rows', async () => {
    const { rows } = await parseCsv('Ada\n'.repeat(MAX_ROW_COUNT));

    expect(rows).toHaveLength(MAX_ROW_COUNT);
  });

  it('rejects more than MAX_ROW_COUNT rows', async () => {
    await expect(parseCsv('Ada\n'.repeat(MAX_ROW_COUNT + 1))).rejects.toThrow('up to 25,000 rows');
  });

  it('rejects more than MAX_COLUMN_COUNT columns', async () => {
    await expect(parseCsv('a,'.repeat(MAX_COLUMN_COUNT + 1))).rejects.toThrow('up to 200 columns');
  });

  it('stops when the task is cancelled', async () => {
    const yieldPoint = createYieldPoint(cancelWhen(() => true));

    const result = parseSpreadsheet(Buffer.from('Name\nAda'), yieldPoint);

    await expect(result).rejects.toThrow(TaskCancelledError);
  });
});
