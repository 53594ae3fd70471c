import * as builders from '../../../dev/testing/builders';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../../dev/testing/connectedWorld';
import {
  buildWorldWithText,
  listMissingWords,
  SYNTAX_NAMES,
} from '../../../dev/testing/exportFixtures';
import { loadSampleWorld } from '../../../dev/testing/loadSampleWorld';
import { listEntries } from '../../domain/queries/entryQueries';
import type { World } from '../../domain/schemas/worldSchemas';
import { moveToTrash } from '../../domain/trash/moveToTrash';
import { DEFAULT_BOOK_OPTIONS, type BookOptions } from './bookPlan';
import { buildBookHtml } from './buildBookHtml';

const { world: sampleWorld } = loadSampleWorld();
const { hero, rival, guild, map } = CONNECTED_RECORDS;

function buildHtml(world: World, options: Partial<BookOptions> = {}): Promise<string> {
  return buildBookHtml(
    world,
    { ...DEFAULT_BOOK_OPTIONS, ...options },
    { fontFaces: [], imageUris: new Map() },
  );
}

function listMatches(html: string, pattern: RegExp): string[] {
  return html.match(pattern) ?? [];
}

function getVisibleText(html: string): string {
  return html
    .replace(/<[^>]*>/g, '')
    .replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)));
}

describe('buildBookHtml', () => {
  it('has every section in order', async () => {
    const html = await buildHtml(sampleWorld);

    expect(listMatches(html, /(?<=<h2>)[^<]+/g)).toEqual([
      'Contents',
      'Characters',
      'Organisations',
      'Items',
      'Events',
      'Locations',
      'Timeline',
      'Relationship chart',
      'Maps',
    ]);
  });

  it('has only the selected sections', async () => {
    const html = await buildHtml(sampleWorld, { sectionIds: ['map', 'item'] });

    expect(listMatches(html, /(?<=<section id=")\w+/g)).toEqual(['item', 'map']);
  });

  it('omits a section that has no content', async () => {
    const html = await buildHtml(builders.buildWorld({ locations: [builders.buildLocation()] }));

    expect(listMatches(html, /(?<=<section id=")\w+/g)).toEqual(['location']);
  });

  it('has every word of each entry in its article', async () => {
    const articles = listMatches(await buildHtml(sampleWorld), /<article.*?<\/article>/gs);

    const missingWords = listEntries(sampleWorld).flatMap((entry) => {
      const article = articles.find((html) => html.includes(`>${entry.name}</h3>`));
      return listMissingWords(entry, getVisibleText(article ?? ''));
    });
    expect(missingWords).toEqual([]);
  });

  it('links only to articles that the book has', async () => {
    const html = await buildHtml(sampleWorld, { sectionIds: ['character', 'timeline'] });

    expect(new Set(listMatches(html, /(?<=href="#)[^"]+/g))).toEqual(
      new Set(listMatches(html, /(?<= id=")[^"]+/g)),
    );
  });

  it('gives entries with equal names separate articles', async () => {
    const html = await buildHtml(buildWorldWithText('Wren'), { sectionIds: ['character'] });

    expect(listMatches(html, /(?<=<article id=")[^"]+/g)).toEqual(['article-1.1', 'article-1.2']);
  });

  it.each(SYNTAX_NAMES)('shows the name %s unchanged', async (name) => {
    const html = await buildHtml(buildWorldWithText(name));

    expect(
      new Set(listMatches(html, /<h[13][^>]*dir="auto">.*?<\/h[13]>/g).map(getVisibleText)),
    ).toEqual(new Set([name]));
  });

  it.each(['<script>', '"><img src=x>', '</title></style>'])(
    'creates no element from %s in any field',
    async (text) => {
      const expectedTags = listMatches(await buildHtml(buildWorldWithText('Plain')), /<\/?\w+/g);

      const html = await buildHtml(buildWorldWithText(text));

      expect(listMatches(html, /<\/?\w+/g).sort()).toEqual(expectedTags.sort());
    },
  );

  it('formats notes', async () => {
    const world = builders.buildWorld({
      characters: [builders.buildCharacter({ notes: '> **Never** again' })],
    });

    const html = await buildHtml(world);

    expect(html).toMatch(/<blockquote><p[^>]*><strong>Never<\/strong> again/);
  });

  it('omits every note when includesNotes is false', async () => {
    const spy = builders.buildCharacter({ notes: 'Secret' });
    const world = builders.buildWorld({
      characters: [spy],
      maps: [map],
      pins: [builders.buildPin(map, spy, { note: 'Secret' })],
    });

    const html = await buildHtml(world, { includesNotes: false });

    expect(html).not.toContain('Secret');
  });

  it('leaves no trace of an entry in the trash', async () => {
    const html = await buildHtml(moveToTrash(CONNECTED_WORLD, [hero.id], 0));

    expect(html).not.toContain(hero.name);
  });

  it('omits every connection to an entry without the selected tag', async () => {
    const tags = ['public'];
    const world = {
      ...CONNECTED_WORLD,
      characters: [hero, { ...rival, tags }],
      organisations: [{ ...guild, tags }],
    };

    const html = await buildHtml(world, { tags });

    expect(html).toContain(rival.name);
    expect(html).not.toContain(hero.name);
  });

  it('numbers the pins of a map from top to bottom', async () => {
    const pins = [
      builders.buildPin(map, hero, { y: 0.75 }),
      builders.buildPin(map, rival, { y: 0.25 }),
    ];

    const html = await buildHtml({ ...CONNECTED_WORLD, pins }, { sectionIds: ['map'] });

    expect(html).toContain('top: 25.00%">1<');
    expect(listMatches(html, /<li>.*?<\/li>/g).map(getVisibleText)).toEqual([
      '1Corin Hale',
      '2Maren Voss',
    ]);
  });

  it('draws the label of a relationship on the chart', async () => {
    const html = await buildHtml(sampleWorld, { sectionIds: ['chart'] });

    expect(html).toContain('>rivals</text>');
  });
});
