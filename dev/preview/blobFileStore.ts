import type { FileStore } from '../../src/services/fileStore';
import { listChildNames, listPathsWithin } from '../fakes/filePaths';

export interface BlobFileStore extends FileStore {
  listPaths(): string[];
}

/** Stores the change of one file durably. `blob` is null for a removal. */
type PersistFile = (path: string, blob: Blob | null) => Promise<void>;

/** Returns the file name in a URI from `BlobFileStore.getUri`. */
export function getFileName(uri: string): string {
  return decodeURIComponent(new URL(uri).hash).replace(/^#(.*\/)?/, '');
}

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** `getUri` is synchronous, so `blobsByPath` holds a reference to every file. */
export function createBlobFileStore(
  blobsByPath = new Map<string, Blob>(),
  persistFile?: PersistFile,
): BlobFileStore {
  const objectUrls = new WeakMap<Blob, string>();

  function getObjectUrl(blob: Blob): string {
    const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
    objectUrls.set(blob, objectUrl);
    return objectUrl;
  }

  function getBlob(path: string): Blob {
    const blob = blobsByPath.get(path);
    if (blob === undefined) {
      throw new Error(`no file exists at path ${path}`);
    }
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await persistFile?.(path, blob);
    blobsByPath.set(path, blob);
  }

  async function remove(path: string): Promise<void> {
    for (const filePath of listPathsWithin(blobsByPath.keys(), path)) {
      await persistFile?.(filePath, null);
      blobsByPath.delete(filePath);
    }
  }

  return {
    getUri(path) {
      const blob = blobsByPath.get(path);
      return `${blob ? getObjectUrl(blob) : 'blob:missing'}#${encodeURIComponent(path)}`;
    },
    getSize: async (path) => blobsByPath.get(path)?.size ?? null,
    getAvailableBytes: async () => null,
    listPaths: () => [...blobsByPath.keys()].sort(),
    listNames: async (directory) => listChildNames(blobsByPath.keys(), directory),
    readText: async (path) => getBlob(path).text(),
    async readBase64(path) {
      const bytes = await readBlobBytes(getBlob(path));
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    async openForReading(path) {
      const blob = getBlob(path);
      return {
        size: blob.size,
        read: (offset, length) => readBlobBytes(blob.slice(offset, offset + length)),
        close: async () => {},
      };
    },
    async openForWriting(path) {
      const chunks: BlobPart[] = [];
      return {
        async write(bytes) {
          chunks.push(bytes.slice());
        },
        close: () => writeBlob(path, new Blob(chunks)),
      };
    },
    async copyFromUri(sourceUri, path) {
      const response = await fetch(sourceUri);
      await writeBlob(path, await response.blob());
    },
    async move(sourcePath, targetPath) {
      if (blobsByPath.has(targetPath)) {
        throw new Error(`targetPath ${targetPath} already exists`);
      }
      await writeBlob(targetPath, getBlob(sourcePath));
      await remove(sourcePath);
    },
    remove,
  };
}
