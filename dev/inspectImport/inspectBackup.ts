import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';

import { describeImportFailure } from '../../src/backup/utils/describeBackupFailure';
import { importBackup } from '../../src/backup/utils/importBackup';
import { serializeBackupData } from '../../src/backup/utils/serializeBackupData';
import { formatCount } from '../../src/domain/text';
import { createWorldRepository } from '../../src/storage/worldRepository';
import { withDiskServices } from '../fakes/withDiskServices';

/** Imports the backup at `filePath` and prints the world as data.json. Returns the exit code. */
export async function inspectBackup(filePath: string): Promise<number> {
  const { size } = await stat(filePath);
  const document = { uri: pathToFileURL(filePath).href, name: basename(filePath), size };
  try {
    const { world, missingImageCount } = await withDiskServices((services) =>
      importBackup(services, createWorldRepository(services), document),
    );
    process.stdout.write([...serializeBackupData(world)].join(''));
    if (missingImageCount > 0) {
      console.error(`The backup is missing ${formatCount(missingImageCount, 'image')}.`);
    }
    return 0;
  } catch (error) {
    const { title, message } = describeImportFailure(error);
    console.error(`${title}\n${message}\nCause: ${error}`);
    return 1;
  }
}
