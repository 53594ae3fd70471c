import { appendFileSync, existsSync, readSync, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '../../src/services/fileStore';

/**
 * A `FileStore` for Node commands whose files may not fit in memory. As on a device, a handle reads
 * and writes without yielding to the event loop.
 */
export function createDiskFileStore(rootDirectory: string): FileStore {
  function resolvePath(path: string): string {
    return join(rootDirectory, path);
  }

  /** Returns the absolute path of `path` after creating its parent directories. */
  async function preparePath(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    async getSize(path) {
      const stats = statSync(resolvePath(path), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    getAvailableBytes: async () => null,
    listNames: async (path) => (existsSync(resolvePath(path)) ? fs.readdir(resolvePath(path)) : []),
    readText: (path) => fs.readFile(resolvePath(path), 'utf8'),
    readBase64: (path) => fs.readFile(resolvePath(path), 'base64'),
    writeText: async (path, text) => fs.writeFile(await preparePath(path), text),
    copyFromUri: async (uri, path) => fs.copyFile(fileURLToPath(uri), await preparePath(path)),
    async openForReading(path) {
      const handle = await fs.open(resolvePath(path));
      return {
        size: (await handle.stat()).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, readSync(handle.fd, bytes, 0, length, offset));
        },
        close: () => handle.close(),
      };
    },
    async openForWriting(path) {
      const handle = await fs.open(await preparePath(path), 'w');
      return {
        write: async (bytes) => appendFileSync(handle.fd, bytes),
        close: () => handle.close(),
      };
    },
    async move(sourcePath, targetPath) {
      if (existsSync(resolvePath(targetPath))) {
        throw new Error(`targetPath ${targetPath} already exists`);
      }
      await fs.rename(resolvePath(sourcePath), await preparePath(targetPath));
    },
    remove: (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),
  };
}
