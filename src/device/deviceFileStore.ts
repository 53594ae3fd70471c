import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import type { FileStore, ReadHandle, WriteHandle } from '../services/fileStore';

function openReadHandle(file: File): ReadHandle {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

function openWriteHandle(file: File): WriteHandle {
  // iOS opens existing files only.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

export function createDeviceFileStore(rootDirectory: Directory): FileStore {
  function getFile(path: string): File {
    return new File(rootDirectory, path);
  }

  /** Returns the file at `path` after creating its parent directories. */
  function prepareFile(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri: (path) => Paths.join(rootDirectory, path),
    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async listNames(path) {
      const directory = new Directory(rootDirectory, path);
      return directory.exists ? directory.list().map((child) => child.name) : [];
    },
    readText: async (path) => getFile(path).text(),
    readBase64: async (path) => getFile(path).base64(),
    writeText: async (path, text) => prepareFile(path).write(text),
    openForReading: async (path) => openReadHandle(getFile(path)),
    openForWriting: async (path) => openWriteHandle(prepareFile(path)),
    // Unlike File.copy, copyAsync reads Android resources and providers that report a size of 0.
    copyFromUri: async (sourceUri, path) =>
      copyAsync({ from: sourceUri, to: prepareFile(path).uri }),
    move: async (sourcePath, targetPath) => getFile(sourcePath).move(prepareFile(targetPath)),
    async remove(path) {
      const file = getFile(path);
      const target = file.exists ? file : new Directory(rootDirectory, path);
      if (target.exists) {
        target.delete();
      }
    },
    // Declared as a number, but null on iOS if the query fails.
    getAvailableBytes: async () => Paths.availableDiskSpace ?? null,
  };
}
