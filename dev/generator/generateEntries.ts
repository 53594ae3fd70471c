import { millisecondsInDay } from 'date-fns/constants';

import { createEntry } from '../../src/domain/entryTypes';
import { formatMention } from '../../src/domain/mentions/mentionSyntax';
import type { Entry, EntryByType, EntryType } from '../../src/domain/schemas/entrySchemas';
import type { World } from '../../src/domain/schemas/worldSchemas';
import type { Period } from '../../src/domain/years';
import { TEST_TIME } from '../testing/builders';
import type { Random } from './random';
import { createTextGenerators } from './textGenerator';

export const FIRST_YEAR = -500;
export const LAST_YEAR = 1_500;
const MAX_EDIT_AGE_MS = 365 * millisecondsInDay;
const TAGS = ['main cast', 'book one', 'book two', 'secret', 'draft', 'north', 'south', 'royal'];
const FIELD_LABELS = ['Origin', 'Motto', 'Appearance', 'Rumour'];

export type EntryCollections = Pick<World, `${EntryType}s`>;

/** Returns `entryCount` entries: 50% characters, 20% events and 10% of each other type. */
export function generateEntries(
  random: Random,
  worldId: string,
  entryCount: number,
): EntryCollections {
  const textGenerators = createTextGenerators(random);
  const earlierEntries: Entry[] = [];
  const locationIds: (string | null)[] = [null];

  /** An entry refers only to earlier entries, so locations cannot form a cycle. */
  function generateEntry<Type extends EntryType>(type: Type, index: number): EntryByType[Type] {
    const text = textGenerators[index % textGenerators.length]!;
    const mentionedEntries = earlierEntries.length > 0 ? [random.pickValue(earlierEntries)] : [];
    const entry = createEntry(type, {
      id: random.createId(),
      worldId,
      name: text.createName(),
      updatedAt: TEST_TIME - random.getInteger(0, MAX_EDIT_AGE_MS),
    });
    const label = random.pickValue(FIELD_LABELS);
    const content = {
      summary: text.createSentence(),
      notes: [
        text.createNotes(random.getInteger(500, 2_450)),
        ...mentionedEntries.map(({ name }) => formatMention(name)),
      ].join(' '),
      mentions: mentionedEntries.map(({ id, name }) => ({ label: name, entryId: id })),
      customFields: [{ id: random.createId(), label, value: text.createWord(), order: 0 }],
      aliases: random.getBoolean(0.2) ? [text.createName()] : [],
      tags: random.getBoolean(0.7) ? [random.pickValue(TAGS)] : [],
      locationId: random.pickValue(locationIds),
    };
    earlierEntries.push(entry);
    if (type === 'location') {
      locationIds.push(entry.id);
    }
    return { ...entry, ...content };
  }

  /** Years increase with the index, so entries at similar relative indexes are contemporaries. */
  function generateCollection<Type extends EntryType>(
    type: Type,
    count: number,
    createFields: (year: number) => Partial<EntryByType[Type]>,
  ): EntryByType[Type][] {
    return Array.from({ length: count }, (_, index) => ({
      ...generateEntry(type, index),
      ...createFields(FIRST_YEAR + Math.floor((index / count) * (LAST_YEAR - FIRST_YEAR))),
    }));
  }

  function generatePeriod(year: number, radius: number): Period {
    if (random.getBoolean(0.1)) {
      return { startYear: null, endYear: null };
    }
    return { startYear: year - radius, endYear: year + radius };
  }

  const tenth = Math.floor(entryCount / 10);
  return {
    locations: generateCollection('location', tenth, () => ({
      category: random.pickValue(['region', 'settlement', 'building'] as const),
    })),
    characters: generateCollection('character', entryCount - 5 * tenth, (year) =>
      generatePeriod(year, random.getInteger(25, 45)),
    ),
    organisations: generateCollection('organisation', tenth, (year) => ({
      ...generatePeriod(year, random.getInteger(50, 300)),
      category: random.pickValue(['nation', 'guild', 'army'] as const),
    })),
    items: generateCollection('item', tenth, (year) => ({
      year: year - random.getInteger(0, 200),
      category: random.pickValue(['weapon', 'magic', 'treasure'] as const),
    })),
    events: generateCollection('event', 2 * tenth, (year) =>
      generatePeriod(year, random.getInteger(0, 2)),
    ),
  };
}
