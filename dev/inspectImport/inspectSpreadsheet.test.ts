import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseWorldDocument } from '../../src/domain/worldDocument';
import { inspectSpreadsheet } from './inspectSpreadsheet';

interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

async function runCommand(text: string, ...options: string[]): Promise<CommandResult> {
  const directory = await mkdtemp(join(tmpdir(), 'inspect-spreadsheet-'));
  const filePath = join(directory, 'cast.csv');
  await writeFile(filePath, text);
  const stdoutSpy = jest.spyOn(process.stdout, 'write').mockReturnValue(true);
  const stderrSpy = jest.spyOn(console, 'error').mockReturnValue();
  try {
    const exitCode = await inspectSpreadsheet([filePath, ...options]);
    return {
      exitCode,
      stdout: stdoutSpy.mock.calls.join(''),
      stderr: stderrSpy.mock.calls.join('\n'),
    };
  } finally {
    jest.restoreAllMocks();
    await rm(directory, { recursive: true });
  }
}

function listPrintedNames({ stdout }: CommandResult): string[] {
  return parseWorldDocument(JSON.parse(stdout)).characters.map(({ name }) => name);
}

describe('inspectSpreadsheet', () => {
  it('prints the imported world as data.json', async () => {
    const result = await runCommand('Name\nAda', '--type', 'character');

    expect(listPrintedNames(result)).toEqual(['Ada']);
  });

  it('prints the row report on stderr', async () => {
    const { stderr } = await runCommand('Name,Born\nAda,120\n,118', '--type', 'character');

    expect(stderr).toMatch('Row 3 skipped (118): It has no name.');
  });

  it('imports the first row with --no-header', async () => {
    const result = await runCommand('Ada,spy\nBo,cook', '--type', 'character', '--no-header');

    expect(listPrintedNames(result)).toEqual(['Ada', 'Bo']);
  });

  it('takes the names from --name-column', async () => {
    const result = await runCommand(
      'Mood,Code name\ncalm,Wren',
      '--type',
      'character',
      '--name-column',
      'code_name',
    );

    expect(listPrintedNames(result)).toEqual(['Wren']);
  });

  it('fails for an unknown --type', async () => {
    const result = await runCommand('Name\nAda', '--type', 'dragon');

    expect(result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining('received dragon'),
    });
  });
});
