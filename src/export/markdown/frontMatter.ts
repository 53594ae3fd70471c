import { dump } from 'js-yaml';

import { ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import type { Entry } from '../../domain/schemas/entrySchemas';
import { describeCategory } from '../utils/entryProfile';

type Properties = Record<string, string | number | boolean | string[] | null>;

const INVALID_TAG_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}\p{Extended_Pictographic}_/-]+/gu;

/** An Obsidian tag has no spaces or punctuation, and is not a number. */
function toObsidianTag(tag: string): string {
  return tag.replace(INVALID_TAG_CHARACTERS_PATTERN, '-').replace(/^\d+$/, '_$&');
}

function getYearProperties(entry: Entry): Properties {
  switch (entry.type) {
    case 'character':
      return { born: entry.startYear, died: entry.endYear, alive: entry.alive || null };
    case 'organisation':
      return { founded: entry.startYear, dissolved: entry.endYear };
    case 'event':
      return { year: entry.startYear, month: entry.month, day: entry.day, ends: entry.endYear };
    case 'item':
      return { year: entry.year };
    case 'location':
      return {};
  }
}

export function getEntryProperties(entry: Entry): Properties {
  const { name, type, aliases, tags } = entry;
  const category = describeCategory(entry);
  return {
    name,
    type,
    category: category === ENTRY_TYPE_DEFINITIONS[type].label ? null : category,
    aliases: aliases.length > 0 ? aliases : null,
    tags: tags.length > 0 ? tags.map(toObsidianTag) : null,
    ...getYearProperties(entry),
  };
}

/** Omits each property whose value is null. */
export function formatFrontMatter(properties: Properties): string {
  const knownProperties = Object.entries(properties).filter(([, value]) => value !== null);
  return `---\n${dump(Object.fromEntries(knownProperties), { lineWidth: -1 })}---`;
}
