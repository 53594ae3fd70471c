import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import type { Services } from '../../services/services';

/** Each child is named `<creation time>-<id>` and holds one file. */
const TRANSFERS_DIRECTORY = 'transfers';
/** An app that receives a shared file can read it long after the share sheet has closed. */
const RETENTION_MS = millisecondsInDay;
/** In code points. With a suffix, the name stays within 255 bytes of UTF-8. */
const MAX_BASE_NAME_LENGTH = 50;
const FALLBACK_BASE_NAME = 'World';
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}'’(),&_-]+/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|(com|lpt)[\d¹²³])$/i;

/** A file in the cache on its way into or out of the app. */
export interface TransferFile {
  path: string;
  uri: string;
  /** A failure is only logged, because `removeOldTransferFiles` removes the file later. */
  remove(): Promise<void>;
}

/** Returns a file name, without an extension, that is valid on every common file system. */
export function toSafeBaseName(text: string, fallback = FALLBACK_BASE_NAME): string {
  const words = text.replace(UNSAFE_CHARACTERS_PATTERN, ' ').trim();
  const baseName = [...words].slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  if (!/[\p{L}\p{N}]/u.test(baseName)) {
    return fallback;
  }
  return WINDOWS_DEVICE_NAME_PATTERN.test(baseName) ? `${baseName}_` : baseName;
}

/** The seconds matter: Android cannot save into a directory that has a file of the same name. */
export function formatFileTime(time: number): string {
  return lightFormat(time, 'yyyy-MM-dd HH-mm-ss');
}

export async function removeOldTransferFiles({ cacheFiles, getTime }: Services): Promise<void> {
  for (const directoryName of await cacheFiles.listNames(TRANSFERS_DIRECTORY)) {
    if (getTime() - Number.parseInt(directoryName, 10) > RETENTION_MS) {
      await cacheFiles.remove(`${TRANSFERS_DIRECTORY}/${directoryName}`);
    }
  }
}

/**
 * Calls `writeFile` with a path in a new directory of `services.cacheFiles`, and removes the
 * directory if it fails. `baseName` can be any user text; `suffix` is appended unchanged.
 */
export async function writeTransferFile(
  services: Services,
  { baseName, suffix }: { baseName: string; suffix: string },
  writeFile: (path: string) => Promise<void>,
): Promise<TransferFile> {
  await removeOldTransferFiles(services).catch(services.logError);
  const directory = `${TRANSFERS_DIRECTORY}/${services.getTime()}-${services.createId()}`;
  const path = `${directory}/${toSafeBaseName(baseName)}${suffix}`;

  function remove(): Promise<void> {
    return services.cacheFiles.remove(directory).catch(services.logError);
  }

  try {
    await writeFile(path);
  } catch (error) {
    await remove();
    throw error;
  }
  return { path, uri: services.cacheFiles.getUri(path), remove };
}
