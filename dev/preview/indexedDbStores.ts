import { createStore, del, entries, get, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '../../src/services/keyValueStore';
import { createBlobFileStore, type BlobFileStore } from './blobFileStore';

export function createIndexedDbKeyValueStore(): KeyValueStore {
  const store = createStore('realmfolio-values', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}

export async function openIndexedDbFileStore(): Promise<BlobFileStore> {
  const store = createStore('realmfolio-files', 'files');
  const blobsByPath = new Map(await entries<string, Blob>(store));
  return createBlobFileStore(blobsByPath, (path, blob) =>
    blob === null ? del(path, store) : set(path, blob, store),
  );
}
