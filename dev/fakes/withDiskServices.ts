import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Services } from '../../src/services/services';
import { createFakeServices } from './createFakeServices';
import { createDiskFileStore } from './diskFileStore';

/** Runs `operation` with fake services whose files are in a temporary directory on disk. */
export async function withDiskServices<Result>(
  operation: (services: Services) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'realmfolio-'));
  try {
    return await operation({
      ...createFakeServices(),
      documentFiles: createDiskFileStore(join(directory, 'documents')),
      cacheFiles: createDiskFileStore(join(directory, 'cache')),
    });
  } finally {
    await rm(directory, { recursive: true });
  }
}
