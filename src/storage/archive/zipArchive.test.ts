import { deflateSync, strToU8, zipSync } from 'fflate/browser';

import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { readZipDirectory } from './readZipDirectory';
import { readZipMember } from './readZipMember';
import { writeZipFile, type ZipWriter } from './writeZipFile';
import { ArchiveTooLargeError, MAX_MEMBER_COUNT } from './zipLimits';
import { UnsupportedArchiveError } from './zipRecords';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const END_RECORD_SIGNATURE = 'PK\x05\x06';
/** The output of `zip -X -fz` for a file named a.txt that contains "text". */
const ZIP64_ARCHIVE = Buffer.from(
  'UEsDBC0AAAAAAKs+KV7Hp4s7//////////8FABQAYS50eHQBABAABAAAAAAAAAAEAAAAAAAAAHRleHRQSwECHgMtAAAAAACrPilex6eLOwQAAAD/////BQAMAAAAAAABAAAApIEAAAAAYS50eHQBAAgABAAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAPwAAAAAAAAA7AAAAAAAAAFBLBgcAAAAAegAAAAAAAAABAAAAUEsFBgAAAAABAAEAPwAAAP////8AAA==',
  'base64',
);

async function ignoreProgress(): Promise<void> {}

async function writeArchive(addMembers: (zip: ZipWriter) => Promise<unknown>): Promise<Uint8Array> {
  const files = createMemoryFileStore();
  await writeZipFile(files, 'archive.zip', ignoreProgress, async (zip) => {
    await addMembers(zip);
  });
  return files.readBytes('archive.zip');
}

/** Returns the text of each member by name. */
async function readArchive(archive: Uint8Array): Promise<Record<string, string>> {
  const files = createMemoryFileStore();
  files.writeBytes('archive.zip', archive);
  const input = await files.openForReading('archive.zip');
  const textByName: Record<string, string> = {};
  for (const [name, member] of await readZipDirectory(input, ignoreProgress)) {
    const chunks: Uint8Array[] = [];
    await readZipMember(input, member, async (chunk) => {
      chunks.push(chunk);
    });
    textByName[name] = Buffer.concat(chunks).toString();
  }
  return textByName;
}

function createStoredArchive(content = strToU8('text')): Buffer {
  return Buffer.from(zipSync({ 'a.txt': content }, { level: 0 }));
}

describe('a written archive', () => {
  it('keeps a file of several chunks that is full of ZIP signatures', async () => {
    const text = `PK\x07\x08PK\x03\x04${END_RECORD_SIGNATURE}`.repeat(50_000);
    const files = createMemoryFileStore();
    await files.writeText('source', text);

    const archive = await writeArchive((zip) => zip.addFile('file', files, 'source'));

    expect(await readArchive(archive)).toEqual({ file: text });
  });

  it('keeps one text whose characters span chunk boundaries', async () => {
    const text = '𠮷田'.repeat(100_000);

    const archive = await writeArchive((zip) => zip.addText('page', text));

    expect(await readArchive(archive)).toEqual({ page: text });
  });

  it('keeps text of several chunks', async () => {
    const textParts = Array.from({ length: 40_000 }, (_, index) => `𠮷田 ${index ** 2}\n`);

    const archive = await writeArchive((zip) => zip.addTextParts('text', textParts));

    expect(await readArchive(archive)).toEqual({ text: textParts.join('') });
  });

  it('keeps a non-ASCII member name', async () => {
    const archive = await writeArchive((zip) => zip.addText('人物/Иван.md', 'text'));

    expect(await readArchive(archive)).toEqual({ '人物/Иван.md': 'text' });
  });
});

describe('the archive reader', () => {
  it('inflates a member of several chunks', async () => {
    const text = Array.from({ length: 40_000 }, (_, index) => index ** 2).join();

    expect(await readArchive(zipSync({ text: strToU8(text) }))).toEqual({ text });
  });

  it('reads Zip64 records', async () => {
    expect(await readArchive(ZIP64_ARCHIVE)).toEqual({ 'a.txt': 'text' });
  });

  it('reads an archive with a comment', async () => {
    const comment = Buffer.from('a comment');
    const archive = createStoredArchive();
    archive.writeUInt16LE(comment.length, archive.length - 2);

    expect(await readArchive(Buffer.concat([archive, comment]))).toEqual({ 'a.txt': 'text' });
  });

  it('refuses content that differs from its checksum', async () => {
    const archive = createStoredArchive();
    archive.write('test', archive.indexOf('text'));

    await expect(readArchive(archive)).rejects.toThrow('CRC-32');
  });

  it('refuses a member whose two names differ', async () => {
    const archive = createStoredArchive();
    archive.write('b.txt', archive.lastIndexOf('a.txt'));

    await expect(readArchive(archive)).rejects.toThrow('differs from name b.txt');
  });

  it('refuses a name that occurs twice', async () => {
    const archive = zipSync({ 'a/b': strToU8('1'), 'a\\b': strToU8('2') });

    await expect(readArchive(archive)).rejects.toThrow('occurs twice');
  });

  it('stops at a member that inflates beyond its declared size', async () => {
    const archive = Buffer.from(zipSync({ zeros: new Uint8Array(1_000_000) }));
    const sizeOffset = archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + 24;
    archive.writeUInt32LE(100, sizeOffset);

    await expect(readArchive(archive)).rejects.toThrow('exceeds its declared size 100');
  });

  it('stops at a large amount of data after a deflate stream', async () => {
    const archive = createStoredArchive(
      Buffer.concat([deflateSync(strToU8('text')), Buffer.alloc(2_000_000)]),
    );
    const compressionMethodOffset = archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + 10;
    archive.writeUInt16LE(8, compressionMethodOffset);

    await expect(readArchive(archive)).rejects.toThrow('data after its deflate stream');
  });

  it('refuses a member count above the limit', async () => {
    const archive = createStoredArchive();
    const memberCountOffset = archive.lastIndexOf(END_RECORD_SIGNATURE) + 10;
    archive.writeUInt16LE(MAX_MEMBER_COUNT + 1, memberCountOffset);

    await expect(readArchive(archive)).rejects.toThrow(ArchiveTooLargeError);
  });

  it('refuses an encrypted member', async () => {
    const archive = createStoredArchive();
    const flagsOffset = archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + 8;
    archive.writeUInt16LE(1, flagsOffset);

    await expect(readArchive(archive)).rejects.toThrow(UnsupportedArchiveError);
  });
});
