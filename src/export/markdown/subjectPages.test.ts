import { load } from 'js-yaml';
import { marked } from 'marked';

import * as builders from '../../../dev/testing/builders';
import {
  buildWorldWithText,
  exportVault,
  listMissingWords,
  SYNTAX_NAMES,
} from '../../../dev/testing/exportFixtures';
import { loadSampleWorld } from '../../../dev/testing/loadSampleWorld';
import { ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import { listEntries } from '../../domain/queries/entryQueries';
import type { Character } from '../../domain/schemas/entrySchemas';

const FRONT_MATTER_PATTERN = /^---\n(.*?)\n---\n/s;
const RIVAL = builders.buildCharacter({ name: 'Corin Hale' });
const RIVAL_MENTIONS = [{ label: 'Corin', entryId: RIVAL.id }];

/** Exports a world that also has `RIVAL`. */
async function exportCharacterPage(overrides: Partial<Character>): Promise<string> {
  const vault = await exportVault(
    builders.buildWorld({ characters: [builders.buildCharacter(overrides), RIVAL] }),
  );
  return Object.entries(vault).find(([path]) => /^Characters\/(?!Corin)/.test(path))?.[1] ?? '';
}

function parseFrontMatter(page: string): unknown {
  return load(FRONT_MATTER_PATTERN.exec(page)?.[1] ?? '');
}

function renderBody(page: string): string {
  return marked(page.replace(FRONT_MATTER_PATTERN, ''), { async: false });
}

function renderVisibleText(page: string): string {
  return renderBody(page)
    .replace(/<[^>]*>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&quot;', '"')
    .replaceAll('&amp;', '&');
}

describe('the front matter of an entry', () => {
  it('holds the properties that have a value', async () => {
    const page = await exportCharacterPage({ aliases: ['The Inkhand'], startYear: 0, alive: true });

    expect(parseFrontMatter(page)).toEqual({
      name: 'Maren Voss',
      type: 'character',
      aliases: ['The Inkhand'],
      born: 0,
      alive: true,
    });
  });

  it.each([...SYNTAX_NAMES, 'null', '1984', 'a\n---\nb'])(
    'keeps the name %j as a string',
    async (name) => {
      const page = await exportCharacterPage({ name });

      expect(parseFrontMatter(page)).toMatchObject({ name });
    },
  );

  it('converts tags to the form that Obsidian accepts', async () => {
    const page = await exportCharacterPage({ tags: ['book one', '1984'] });

    expect(parseFrontMatter(page)).toMatchObject({ tags: ['book-one', '_1984'] });
  });
});

describe('the page of an entry', () => {
  it('has every word of each entry of the sample world', async () => {
    const { world } = loadSampleWorld();

    const vault = await exportVault(world);

    const missingWords = listEntries(world).flatMap((entry) => {
      const path = `${ENTRY_TYPE_DEFINITIONS[entry.type].pluralLabel}/${entry.name}.md`;
      return listMissingWords(entry, vault[path] ?? '');
    });
    expect(missingWords).toEqual([]);
  });

  it.each(SYNTAX_NAMES)('renders the name %s as text', async (name) => {
    const page = await exportCharacterPage({ name });

    expect(renderVisibleText(page).trim()).toBe(name);
  });

  it('renders an HTML tag in any field as text', async () => {
    const vault = await exportVault(buildWorldWithText('<script>'));

    expect(Object.values(vault).map(renderBody).join('')).not.toContain('<script');
  });

  it.each([
    '<!-- secret -->',
    '[aside]: quietly',
    '![map](map.png)',
    'C:\\<maps>',
    '`tick`',
    '&amp;',
  ])('renders the notes %s as text, as the app does', async (notes) => {
    const page = await exportCharacterPage({ notes });

    expect(renderVisibleText(page)).toContain(notes);
  });

  it('escapes the comment syntax of Obsidian', async () => {
    const page = await exportCharacterPage({ notes: '%%hidden%%' });

    expect(page).toContain('\\%\\%hidden\\%\\%');
  });

  it('keeps the formatting of notes', async () => {
    const notes = '## Youth\n\n**Bold** & *italic*!\n\n- one\n  - two\n\n> A quote, 2 \\* 3';

    const page = await exportCharacterPage({ notes });

    expect(page).toContain(notes);
  });

  it.each([
    '\tFirst.\n\n\tSecond.',
    '## Youth\n\tShe sailed.',
    'First.\n \n\tSecond.',
    'First.\n\n\t1066 was cold.',
    'First.\n\n\t*Never*, she said.',
    '* * *\n\tLater.',
  ])('keeps the indented paragraph of %j out of a code block', async (notes) => {
    const page = await exportCharacterPage({ notes });

    expect(renderBody(page)).not.toContain('<code>');
  });

  it('keeps a list item that is nested with a tab', async () => {
    const page = await exportCharacterPage({ notes: '- one\n\t- two\n\t1. three' });

    expect(page).toContain('- one\n\t- two\n\t1. three');
  });

  it.each(['---', '--', '='])(
    'keeps a paragraph above %j from becoming a heading',
    async (line) => {
      const page = await exportCharacterPage({ notes: `She sailed.\n${line}\nLater.` });

      expect(renderBody(page)).toContain('<p>She sailed.');
    },
  );

  it('keeps each line of a custom field in its list item', async () => {
    const customFields = [builders.buildCustomField({ value: 'Green\n1. by day' })];

    const page = await exportCharacterPage({ customFields });

    expect(renderBody(page)).toContain('Green<br>1. by day</li>');
  });

  it('links a mention under the current name of its target', async () => {
    const page = await exportCharacterPage({ notes: 'Met [[Corin]].', mentions: RIVAL_MENTIONS });

    expect(page).toContain('Met [[Corin Hale]].');
  });

  it('keeps a mention after an exclamation mark from becoming an embed', async () => {
    const page = await exportCharacterPage({ notes: 'Run![[Corin]]', mentions: RIVAL_MENTIONS });

    expect(page).toContain('Run\\![[Corin Hale]]');
  });

  it('writes a mention without a target as text', async () => {
    const page = await exportCharacterPage({ notes: 'Met [[Nobody]].' });

    expect(page).toContain('Met Nobody.');
  });
});
