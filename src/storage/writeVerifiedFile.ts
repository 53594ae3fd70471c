import type { FileStore } from '../services/fileStore';

/**
 * Writes `text` to a temporary file, reads it back, then renames it to `path`. Whenever the process
 * ends, `path` is either absent or complete. An existing file at `path` is not preserved.
 */
export async function writeVerifiedFile(
  files: FileStore,
  path: string,
  text: string,
): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  await files.writeText(temporaryPath, text);
  if ((await files.readText(temporaryPath)) !== text) {
    throw new Error(`content of ${temporaryPath} differs from the written text`);
  }
  await files.remove(path);
  await files.move(temporaryPath, path);
}
