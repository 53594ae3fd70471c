import { existsSync } from 'node:fs';

import { inspectBackup } from './inspectBackup';
import { inspectSpreadsheet } from './inspectSpreadsheet';

const SPREADSHEET_ARGUMENT_PATTERN = /^--type(=|$)|\.[ct]sv$/i;
const USAGE = `Usage:
  npm run --silent inspect-import -- BACKUP.zip
  npm run --silent inspect-import -- FILE.csv --type TYPE [--no-header] [--name-column HEADER]`;

/** Runs the app's own import on a file and prints the resulting world. Returns the exit code. */
async function inspectImport(commandArguments: string[]): Promise<number> {
  if (commandArguments.some((argument) => SPREADSHEET_ARGUMENT_PATTERN.test(argument))) {
    return inspectSpreadsheet(commandArguments);
  }
  const [filePath] = commandArguments;
  if (filePath === undefined || commandArguments.length > 1 || !existsSync(filePath)) {
    console.error(`Expected 1 existing file, received [${commandArguments.join(', ')}]\n${USAGE}`);
    return 1;
  }
  return inspectBackup(filePath);
}

void inspectImport(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
