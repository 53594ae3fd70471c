import { strToU8, Zip, ZipPassThrough } from 'fflate/browser';

import type { FileStore, WriteHandle } from '../../services/fileStore';
import { withHandle } from './withHandle';
import { assertWithinLimit, MAX_ARCHIVE_SIZE, MAX_MEMBER_COUNT } from './zipLimits';

export const ZIP_MIME_TYPE = 'application/zip';

/** On Hermes, the checksum of one chunk takes up to about 20 ms. */
const FILE_CHUNK_SIZE = 256 * 1024;
const TEXT_CHUNK_LENGTH = 64 * 1024;
/** Fixed, because fflate throws if the clock of the device is outside 1980 to 2099. */
const MODIFICATION_TIME = new Date(2020, 0, 1);

/**
 * Await each call before the next. Members are stored uncompressed: images do not shrink, and on
 * Hermes, deflating text takes about five times as long as storing it.
 */
export interface ZipWriter {
  addText(name: string, text: string): Promise<void>;
  /** Adds the concatenation of `textParts`, and returns its size in bytes. */
  addTextParts(name: string, textParts: Iterable<string>): Promise<number>;
  addFile(name: string, files: FileStore, path: string): Promise<void>;
}

function createZipWriter(
  output: WriteHandle,
  onChunk: () => Promise<void>,
): ZipWriter & { finish(): Promise<void> } {
  const pendingResults: (Uint8Array | Error)[] = [];
  const zip = new Zip((error, bytes) => pendingResults.push(error ?? bytes));
  let archiveSize = 0;
  let memberCount = 0;

  async function flushOutput(): Promise<void> {
    for (const result of pendingResults.splice(0)) {
      if (result instanceof Error) {
        throw result;
      }
      archiveSize += result.length;
      assertWithinLimit('archiveSize', archiveSize, MAX_ARCHIVE_SIZE);
      if (result.length > 0) {
        await output.write(result);
      }
    }
    await onChunk();
  }

  function startMember(name: string): ZipPassThrough {
    memberCount += 1;
    assertWithinLimit('memberCount', memberCount, MAX_MEMBER_COUNT);
    const member = new ZipPassThrough(name);
    member.mtime = MODIFICATION_TIME;
    zip.add(member);
    return member;
  }

  return {
    async addText(name, text) {
      const member = startMember(name);
      let bytes = strToU8(text);
      while (bytes.length > FILE_CHUNK_SIZE) {
        member.push(bytes.slice(0, FILE_CHUNK_SIZE));
        bytes = bytes.slice(FILE_CHUNK_SIZE);
        await flushOutput();
      }
      member.push(bytes, true);
      await flushOutput();
    },
    async addTextParts(name, textParts) {
      const member = startMember(name);
      let pendingText = '';
      for (const textPart of textParts) {
        pendingText += textPart;
        if (pendingText.length >= TEXT_CHUNK_LENGTH) {
          member.push(strToU8(pendingText));
          pendingText = '';
          await flushOutput();
        }
      }
      member.push(strToU8(pendingText), true);
      await flushOutput();
      return member.size;
    },
    addFile: (name, files, path) =>
      withHandle(files.openForReading(path), async (input) => {
        const member = startMember(name);
        for (let offset = 0; offset < input.size; offset += FILE_CHUNK_SIZE) {
          member.push(await input.read(offset, FILE_CHUNK_SIZE));
          await flushOutput();
        }
        member.push(new Uint8Array(), true);
        await flushOutput();
      }),
    async finish() {
      zip.end();
      await flushOutput();
    },
  };
}

/**
 * Streams the members that `addMembers` adds into a ZIP file at `path`. `onChunk` is awaited after
 * each chunk, so it can yield, report progress or throw. Throws `ArchiveTooLargeError`.
 */
export function writeZipFile(
  files: FileStore,
  path: string,
  onChunk: () => Promise<void>,
  addMembers: (zip: ZipWriter) => Promise<void>,
): Promise<void> {
  return withHandle(files.openForWriting(path), async (output) => {
    const writer = createZipWriter(output, onChunk);
    await addMembers(writer);
    await writer.finish();
  });
}
