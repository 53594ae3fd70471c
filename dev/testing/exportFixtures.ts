import { strFromU8, unzipSync } from 'fflate';

import { listImagePaths } from '../../src/domain/imagePaths';
import type { Entry } from '../../src/domain/schemas/entrySchemas';
import type { World } from '../../src/domain/schemas/worldSchemas';
import { BOOK_LIMITS } from '../../src/export/book/bookLimits';
import { exportMarkdown } from '../../src/export/markdown/exportMarkdown';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import * as builders from './builders';

/** Names that are syntax in HTML, Markdown, YAML or a file path. */
export const SYNTAX_NAMES = [
  '<script>',
  '"><img src=x>',
  '../x',
  'CON',
  'a: b',
  'a#b|c[d]^e',
  '---',
  '*&amp;*',
];

/** Returns a world in which every text field of every kind of record is `text`. */
export function buildWorldWithText(text: string): World {
  const fields = {
    name: text,
    categoryText: text,
    summary: text,
    notes: `${text} [[rival]]`,
    aliases: [text],
    tags: [text],
    customFields: [builders.buildCustomField({ label: text, value: text })],
  };
  const map = builders.buildMap({ name: text });
  const location = builders.buildLocation({ ...fields, mapId: map.id });
  const rival = builders.buildCharacter({ ...fields, locationId: location.id });
  const hero = builders.buildCharacter({
    ...fields,
    mentions: [{ label: 'rival', entryId: rival.id }],
  });
  const guild = builders.buildOrganisation(fields);
  return builders.buildWorld({
    name: text,
    yearLabel: text,
    currentYear: 200,
    characters: [hero, rival],
    organisations: [guild],
    items: [builders.buildItem(fields)],
    events: [builders.buildEvent({ ...fields, startYear: 150 })],
    locations: [location],
    maps: [map],
    memberships: [builders.buildMembership(guild, hero, { role: text })],
    relationships: [builders.buildRelationship(hero, rival, { label: text, directed: true })],
    chartPositions: [builders.buildChartPosition(hero), builders.buildChartPosition(rival, 400)],
    pins: [builders.buildPin(map, hero, { note: text })],
    eras: [builders.buildEra({ name: text })],
  });
}

/** Returns a world whose characters exceed the limit of a book, and whose one location fits. */
export function buildOversizedWorld(): World {
  const characters = Array.from({ length: BOOK_LIMITS.entryCount + 1 }, (_, index) =>
    builders.buildCharacter({ name: `Soldier ${index + 1}` }),
  );
  return builders.buildWorld({ characters, locations: [builders.buildLocation()] });
}

/** Returns the words of the text fields of `entry` that `output` does not contain. */
export function listMissingWords(entry: Entry, output: string): string[] {
  const { name, categoryText, summary, notes, aliases, tags, customFields } = entry;
  const fieldTexts = customFields.flatMap(({ label, value }) => [label, value]);
  const text = [name, categoryText, summary, notes, ...aliases, ...tags, ...fieldTexts].join(' ');
  return text.split(/[^\p{L}\p{N}]+/u).filter((word) => !output.includes(word));
}

/** Returns the content of each file in `archive` as text, by path. */
export function unzipTexts(archive: Uint8Array): Record<string, string> {
  return Object.fromEntries(
    Object.entries(unzipSync(archive)).map(([path, bytes]) => [path, strFromU8(bytes)]),
  );
}

/** Each image of `world` gets a file that the fake image processor reads as 2048 pixels square. */
export function createServicesWithImageFiles(world: World): FakeServices {
  const services = createFakeServices();
  const bytes = Buffer.from(JSON.stringify({ width: 2048, height: 2048 }));
  listImagePaths(world).forEach((imagePath) => services.documentFiles.writeBytes(imagePath, bytes));
  return services;
}

/** Returns the files of the Markdown archive of `world` as text, by path. */
export async function exportVault(
  world: World,
  services = createServicesWithImageFiles(world),
): Promise<Record<string, string>> {
  const { file } = await exportMarkdown(services, { world, includesImages: true });
  return unzipTexts(services.cacheFiles.readBytes(file.path));
}
