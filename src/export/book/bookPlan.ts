import { ENTRY_TYPE_DEFINITIONS, ENTRY_TYPES } from '../../domain/entryTypes';
import { listEntriesOfType } from '../../domain/queries/entryQueries';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import type { Entry, EntryType } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import { createTagMatcher } from '../../domain/tags/tagQueries';
import { formatCount } from '../../domain/text';
import { listTimelineEntries } from '../../domain/timeline/markers';
import type { Subject } from '../utils/subjects';

export type SectionId = EntryType | 'timeline' | 'chart' | 'map';

export interface BookOptions {
  sectionIds: readonly SectionId[];
  /** Covers the notes of entries and of pins. */
  includesNotes: boolean;
  /** Covers the images of entries, but not the cover and the maps. */
  includesEntryImages: boolean;
  /** If not empty, an entry with none of these tags is left out, with every connection to it. */
  tags: readonly string[];
}

export const DEFAULT_BOOK_OPTIONS: BookOptions = {
  sectionIds: [...ENTRY_TYPES, 'timeline', 'chart', 'map'],
  includesNotes: true,
  includesEntryImages: true,
  tags: [],
};

export interface BookSection {
  id: SectionId;
  title: string;
  /** For example "12 characters". */
  caption: string;
  /** The entries or maps that have an article in this section. */
  subjects: readonly Subject[];
  /** The entries that this section shows in any form. */
  entries: readonly Entry[];
}

/** Returns the relationships that have both of their ends in `entries`. */
export function listRelationshipsAmong(world: World, entries: readonly Entry[]): Relationship[] {
  const entryIds = new Set(entries.map(({ id }) => id));
  return world.relationships.filter(
    ({ sourceCharacterId, targetCharacterId }) =>
      entryIds.has(sourceCharacterId) && entryIds.has(targetCharacterId),
  );
}

function planEntrySection(type: EntryType, entries: readonly Entry[]): BookSection {
  const { label, pluralLabel } = ENTRY_TYPE_DEFINITIONS[type];
  const caption = formatCount(entries.length, label.toLowerCase());
  return { id: type, title: pluralLabel, caption, subjects: entries, entries };
}

function planTimelineSection(entries: readonly Entry[]): BookSection {
  const caption = `${formatCount(entries.length, 'entry', 'entries')}, year by year`;
  return { id: 'timeline', title: 'Timeline', caption, subjects: [], entries };
}

/** The chart omits a character who has no relationship. */
function planChartSection(world: World, characters: readonly Entry[]): BookSection {
  const relationships = listRelationshipsAmong(world, characters);
  const relatedIds = new Set(
    relationships.flatMap(({ sourceCharacterId, targetCharacterId }) => [
      sourceCharacterId,
      targetCharacterId,
    ]),
  );
  return {
    id: 'chart',
    title: 'Relationship chart',
    caption: formatCount(relationships.length, 'relationship'),
    subjects: [],
    entries: characters.filter(({ id }) => relatedIds.has(id)),
  };
}

function planMapSection({ maps }: World): BookSection {
  const caption = `${formatCount(maps.length, 'map')} with numbered pins`;
  return { id: 'map', title: 'Maps', caption, subjects: maps, entries: [] };
}

/** Returns the sections that have content for `tags`, in the order of the book. */
export function listAvailableSections(world: World, tags: readonly string[]): BookSection[] {
  const hasTag = createTagMatcher(tags);
  return [
    ...ENTRY_TYPES.map((type) =>
      planEntrySection(type, listEntriesOfType(world, type).filter(hasTag)),
    ),
    planTimelineSection(listTimelineEntries(world).filter(hasTag)),
    planChartSection(world, world.characters.filter(hasTag)),
    planMapSection(world),
  ].filter(({ subjects, entries }) => subjects.length + entries.length > 0);
}

export function selectSections(
  sections: readonly BookSection[],
  { sectionIds }: BookOptions,
): BookSection[] {
  return sections.filter(({ id }) => sectionIds.includes(id));
}
