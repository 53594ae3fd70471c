import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createBlobFileStore } from '../preview/blobFileStore';
import { testFileStoreContract } from '../testing/fileStoreContract';
import { createDiskFileStore } from './diskFileStore';
import { createMemoryFileStore } from './memoryFileStore';

describe('createMemoryFileStore', () => {
  testFileStoreContract(createMemoryFileStore);
});

describe('createBlobFileStore', () => {
  testFileStoreContract(createBlobFileStore);
});

describe('createDiskFileStore', () => {
  const directory = mkdtempSync(join(tmpdir(), 'realmfolio-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  testFileStoreContract(() => createDiskFileStore(mkdtempSync(join(directory, 'store-'))));
});
