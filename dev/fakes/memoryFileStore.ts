import type { FileStore } from '../../src/services/fileStore';
import { listChildNames, listPathsWithin } from './filePaths';

export interface MemoryFileStore extends FileStore {
  /** Returns the sorted paths of all files. */
  listPaths(): string[];
  readBytes(path: string): Uint8Array;
  /** Creates or replaces a file, even while writes are rejected. */
  writeBytes(path: string, bytes: Uint8Array): void;
  /** Makes every write of one or more bytes reject, as on a full disk, until `acceptWrites`. */
  rejectWrites(): void;
  acceptWrites(): void;
  /** Sets the result of `getAvailableBytes`. The default is null. */
  setAvailableBytes(byteCount: number | null): void;
}

/** Returns the content of the file at `uri`, or throws if there is none. */
export function readFileByUri(filesByUri: Map<string, Uint8Array>, uri: string): Uint8Array {
  const bytes = filesByUri.get(uri);
  if (bytes === undefined) {
    throw new Error(`no file exists at ${uri}`);
  }
  return bytes;
}

/** Stores that share `filesByUri` can copy files from each other. */
export function createMemoryFileStore(
  rootUri = 'file:///documents/',
  filesByUri = new Map<string, Uint8Array>(),
): MemoryFileStore {
  let rejectsWrites = false;
  let availableBytes: number | null = null;

  function getUri(path: string): string {
    return rootUri + path;
  }

  function listPaths(): string[] {
    return listPathsWithin(filesByUri.keys(), rootUri)
      .map((uri) => uri.slice(rootUri.length))
      .sort();
  }

  function readBytes(path: string): Uint8Array {
    return readFileByUri(filesByUri, getUri(path));
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    filesByUri.set(getUri(path), new Uint8Array(bytes));
  }

  function writeFile(path: string, bytes: Uint8Array): void {
    if (rejectsWrites && bytes.length > 0) {
      throw new Error(`write of path ${path} failed: ENOSPC (No space left on device)`);
    }
    writeBytes(path, bytes);
  }

  return {
    getUri,
    listPaths,
    readBytes,
    writeBytes,
    rejectWrites() {
      rejectsWrites = true;
    },
    acceptWrites() {
      rejectsWrites = false;
    },
    setAvailableBytes(byteCount) {
      availableBytes = byteCount;
    },
    getAvailableBytes: async () => availableBytes,
    getSize: async (path) => filesByUri.get(getUri(path))?.length ?? null,
    listNames: async (directory) => listChildNames(listPaths(), directory),
    readText: async (path) => Buffer.from(readBytes(path)).toString('utf8'),
    readBase64: async (path) => Buffer.from(readBytes(path)).toString('base64'),
    writeText: async (path, text) => writeFile(path, Buffer.from(text)),
    copyFromUri: async (sourceUri, path) => writeFile(path, readFileByUri(filesByUri, sourceUri)),
    async openForReading(path) {
      const bytes = readBytes(path);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
    async openForWriting(path) {
      writeFile(path, new Uint8Array());
      return {
        write: async (bytes) => writeFile(path, Buffer.concat([readBytes(path), bytes])),
        close: async () => {},
      };
    },
    async move(sourcePath, targetPath) {
      if (filesByUri.has(getUri(targetPath))) {
        throw new Error(`targetPath ${targetPath} already exists`);
      }
      writeBytes(targetPath, readBytes(sourcePath));
      filesByUri.delete(getUri(sourcePath));
    },
    async remove(path) {
      for (const uri of listPathsWithin(filesByUri.keys(), getUri(path))) {
        filesByUri.delete(uri);
      }
    },
  };
}
