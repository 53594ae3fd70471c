import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseWorldDocument } from '../../src/domain/worldDocument';
import { BACKUP_WORLD, exportArchive } from '../testing/backupFixtures';

const directory = mkdtempSync(join(tmpdir(), 'realmfolio-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runCommand(content: Uint8Array | string, ...options: string[]): SpawnSyncReturns<string> {
  const filePath = join(directory, 'input');
  writeFileSync(filePath, content);
  return spawnSync('npm', ['run', '--silent', 'inspect-import', '--', filePath, ...options], {
    encoding: 'utf8',
  });
}

describe('npm run inspect-import', () => {
  it('prints the world of a backup as data.json', async () => {
    const { stdout } = runCommand(await exportArchive());

    expect(parseWorldDocument(JSON.parse(stdout)).name).toBe(BACKUP_WORLD.name);
  });

  it('exits with 1 after a refusal', () => {
    const result = runCommand('text');

    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('This backup could not be read'),
    });
  });

  it('reads the file as a spreadsheet when --type is given', () => {
    const { stdout } = runCommand('Name,Born\nMaren,120\n', '--type', 'character');

    expect(JSON.parse(stdout).characters).toMatchObject([{ name: 'Maren' }]);
  });
});
