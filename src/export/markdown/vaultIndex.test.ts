import { buildCharacter, buildItem, buildWorld } from '../../../dev/testing/builders';
import { buildWorldWithText, exportVault, SYNTAX_NAMES } from '../../../dev/testing/exportFixtures';
import { loadSampleWorld } from '../../../dev/testing/loadSampleWorld';

const WIKILINK_TARGET_PATTERN = /(?<=\[\[)[^\]|#^]*/g;

function listLinkTargets(vault: Record<string, string>): string[] {
  return Object.values(vault).flatMap((text) => text.match(WIKILINK_TARGET_PATTERN) ?? []);
}

/** Obsidian resolves a target as a path, or as the name of a note in any directory, ignoring case. */
function listUnresolvedTargets(vault: Record<string, string>): string[] {
  const paths = Object.keys(vault).map((path) => `/${path.toLowerCase()}`);
  return listLinkTargets(vault)
    .map((target) => `/${target.toLowerCase()}`)
    .filter(
      (target) =>
        paths.filter((path) => path === target || path.endsWith(`${target}.md`)).length !== 1,
    );
}

async function listCharacterFileNames(names: string[]): Promise<string[]> {
  const vault = await exportVault(
    buildWorld({ characters: names.map((name) => buildCharacter({ name })) }),
  );
  return Object.keys(vault).flatMap((path) => path.match(/(?<=^Characters\/).*/) ?? []);
}

describe('links in the vault', () => {
  it('resolves every link of the sample world to one file', async () => {
    const vault = await exportVault(loadSampleWorld().world);

    expect(listLinkTargets(vault).length).toBeGreaterThan(300);
    expect(listUnresolvedTargets(vault)).toEqual([]);
  });

  it.each([...SYNTAX_NAMES, 'Timeline'])(
    'resolves every link when each name is %s',
    async (name) => {
      const vault = await exportVault(buildWorldWithText(name));

      expect(listUnresolvedTargets(vault)).toEqual([]);
    },
  );

  it('shows the reserved characters of a name in its link', async () => {
    const world = buildWorld({ characters: [buildCharacter({ name: 'a#b|c[d]^e' })] });

    const vault = await exportVault(world);

    expect(vault['Test World.md']).toContain('[[a b c d e|a#b｜c［d］^e]]');
  });
});

describe('file names in the vault', () => {
  it.each([
    ['<script>', 'script.md'],
    ['../x', 'x.md'],
    ['CON', 'CON_.md'],
    ['COM¹', 'COM¹_.md'],
    ['nul.txt', 'nul txt.md'],
    ['a: b', 'a b.md'],
    ['a#b|c[d]^e', 'a b c d e.md'],
    ['???', 'Untitled.md'],
    ['佐藤 花子', '佐藤 花子.md'],
  ])('stores %s as %s', async (name, expectedFileName) => {
    const fileNames = await listCharacterFileNames([name]);

    expect(fileNames).toEqual([expectedFileName]);
  });

  it('numbers names that differ only in case', async () => {
    const fileNames = await listCharacterFileNames(['Wren', 'WREN', 'wren']);

    expect(fileNames).toEqual(['WREN.md', 'Wren (2).md', 'wren (3).md']);
  });

  it('numbers names that differ only in Unicode normalisation', async () => {
    const fileNames = await listCharacterFileNames(['Ren\u00E9', 'Rene\u0301']);

    expect(fileNames).toEqual(['René.md', 'René (2).md']);
  });

  it('numbers a name that equals a numbered name', async () => {
    const fileNames = await listCharacterFileNames(['Wren', 'Wren', 'Wren (2)']);

    expect(fileNames).toEqual(['Wren.md', 'Wren (2).md', 'Wren (2) (2).md']);
  });

  it('numbers equal names in different directories', async () => {
    const world = buildWorld({
      characters: [buildCharacter({ name: 'Wren' })],
      items: [buildItem({ name: 'Wren' })],
    });

    const vault = await exportVault(world);

    expect(Object.keys(vault)).toContain('Items/Wren (2).md');
  });

  it('keeps the longest name within 255 bytes', async () => {
    const fileNames = await listCharacterFileNames(['𠮷'.repeat(100)]);

    expect(fileNames.map((fileName) => Buffer.byteLength(fileName) <= 255)).toEqual([true]);
  });
});
