export interface ReadHandle {
  /** File size in bytes. */
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface WriteHandle {
  /** Appends `bytes` to the file. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The files under one root directory. Paths are relative and use "/". A method that creates a file
 * also creates its parent directories. No write is atomic; only `move` to a new path is.
 */
export interface FileStore {
  /** Returns the URI through which an image view or the share sheet reads `path`. */
  getUri(path: string): string;
  /** Returns the size in bytes, or null if no file exists at `path`. */
  getSize(path: string): Promise<number | null>;
  /** Returns the names of the files and directories in `directory`; empty if it does not exist. */
  listNames(directory: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  openForReading(path: string): Promise<ReadHandle>;
  /** Creates or truncates the file at `path`. */
  openForWriting(path: string): Promise<WriteHandle>;
  /** Copies from a URI returned by `getUri` or by another service. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Renames a file. Rejects if `targetPath` exists. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory recursively. Resolves if `path` does not exist. */
  remove(path: string): Promise<void>;
  /** Returns an estimate of the free space, or null if it is unknown. */
  getAvailableBytes(): Promise<number | null>;
}
