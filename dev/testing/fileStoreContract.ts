import type { FileStore } from '../../src/services/fileStore';
import { withHandle } from '../../src/storage/archive/withHandle';

/** Declares the tests that every `FileStore` passes. `createStore` returns an empty store. */
export function testFileStoreContract(createStore: () => FileStore): void {
  let files: FileStore;

  beforeEach(() => {
    files = createStore();
  });

  it('reads text from a directory that the write created', async () => {
    await files.writeText('notes/day/one.txt', '𠮷田 Иван');

    expect(await files.readText('notes/day/one.txt')).toBe('𠮷田 Иван');
  });

  it('replaces a longer text', async () => {
    await files.writeText('note.txt', 'a long text');

    await files.writeText('note.txt', 'short');

    expect(await files.readText('note.txt')).toBe('short');
  });

  it('rejects a read of a missing file', async () => {
    await expect(files.readText('missing.txt')).rejects.toBeDefined();
  });

  it('reads a file as base64', async () => {
    await files.writeText('note.txt', 'é');

    expect(await files.readBase64('note.txt')).toBe('w6k=');
  });

  it.each([
    ['a file in bytes', 'notes/text.txt', 3],
    ['an empty file as 0', 'notes/empty.txt', 0],
    ['a missing file as null', 'notes/missing.txt', null],
    ['a directory as null', 'notes', null],
  ])('reports the size of %s', async (_description, path, expectedSize) => {
    await files.writeText('notes/text.txt', '我');
    await files.writeText('notes/empty.txt', '');

    expect(await files.getSize(path)).toBe(expectedSize);
  });

  it('lists only the direct children of a directory', async () => {
    await files.writeText('notes/我 one.txt', '1');
    await files.writeText('notes/day/two.txt', '2');
    await files.writeText('notes-old/three.txt', '3');

    const names = await files.listNames('notes');

    expect(names.sort()).toEqual(['day', '我 one.txt']);
  });

  it('lists a missing directory as empty', async () => {
    expect(await files.listNames('missing')).toEqual([]);
  });

  it('replaces a file with the chunks written to a handle', async () => {
    await files.writeText('note.txt', 'a long text');

    await withHandle(files.openForWriting('note.txt'), async (output) => {
      await output.write(Uint8Array.of(97, 98));
      await output.write(Uint8Array.of(99));
    });

    expect(await files.readText('note.txt')).toBe('abc');
  });

  it('reads a range that stops at the end of the file', async () => {
    await files.writeText('note.txt', 'abc');

    const bytes = await withHandle(files.openForReading('note.txt'), (input) => input.read(1, 10));

    expect([...bytes]).toEqual([98, 99]);
  });

  it('copies from one of its own URIs into a new directory', async () => {
    await files.writeText('note.txt', 'text');

    await files.copyFromUri(files.getUri('note.txt'), 'copies/note.txt');

    expect(await files.readText('copies/note.txt')).toBe('text');
  });

  it('moves a file into a new directory', async () => {
    await files.writeText('note.txt', 'text');

    await files.move('note.txt', 'moved/note.txt');

    expect(await files.readText('moved/note.txt')).toBe('text');
    expect(await files.getSize('note.txt')).toBeNull();
  });

  it('rejects a move onto an existing file', async () => {
    await files.writeText('source.txt', 'source');
    await files.writeText('target.txt', 'target');

    await expect(files.move('source.txt', 'target.txt')).rejects.toBeDefined();

    expect(await files.readText('target.txt')).toBe('target');
  });

  it.each([
    ['a file', 'notes/day/one.txt'],
    ['a directory recursively', 'notes'],
  ])('removes %s', async (_description, path) => {
    await files.writeText('notes/day/one.txt', '1');
    await files.writeText('notes-old/two.txt', '2');

    await files.remove(path);

    expect(await files.getSize('notes/day/one.txt')).toBeNull();
    expect(await files.getSize('notes-old/two.txt')).toBe(1);
  });

  it('resolves the removal of a missing path', async () => {
    await expect(files.remove('missing')).resolves.toBeUndefined();
  });
}
