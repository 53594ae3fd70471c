import { getExcerptLead, getExcerptTail, type TextSegment } from '../excerpts';
import { joinTextRuns, listNoteTextRuns } from '../notes/entryNotes';
import { listCustomFields } from '../queries/entryQueries';
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { findFirstMatchIndex, highlightWords } from './highlightWords';
import { relabelMentions } from './renamedMentions';
import { getSearchKey, splitQuery } from './searchKeys';

/** Exceeds the length of an excerpt on each side, so markup that is cut in two is not displayed. */
const PARSED_CONTEXT_LENGTH = 300;

interface MatchDescription {
  name: TextSegment[];
  excerpt: TextSegment[];
}

/** Returns the part of `text` around the first match of `words`, or undefined without a match. */
function cutAtMatch(text: string, words: readonly string[]): string | undefined {
  const index = findFirstMatchIndex(text, words);
  return index === -1
    ? undefined
    : getExcerptLead(text.slice(0, index)) + getExcerptTail(text.slice(index));
}

function findFieldExcerpt(entry: Entry, words: readonly string[]): string | undefined {
  const field =
    [
      ...entry.aliases.map((value) => ({ label: 'Also called', value })),
      ...entry.tags.map((value) => ({ label: 'Tag', value })),
      { label: 'Category', value: entry.categoryText },
    ].find(({ value }) => findFirstMatchIndex(value, words) !== -1) ??
    listCustomFields(entry).find(
      ({ label, value }) => findFirstMatchIndex(`${label}: ${value}`, words) !== -1,
    );
  return (
    field && `${field.label}: ${cutAtMatch(field.value, words) ?? getExcerptTail(field.value)}`
  );
}

/** Parses only the text around the match, because parsing long notes for each row is slow. */
function findNotesExcerpt(
  world: World,
  entry: Entry,
  words: readonly string[],
): string | undefined {
  const index = findFirstMatchIndex(entry.notes, words);
  const notes = entry.notes.slice(
    Math.max(0, index - PARSED_CONTEXT_LENGTH),
    index + PARSED_CONTEXT_LENGTH,
  );
  const displayedText = joinTextRuns(listNoteTextRuns(world, { ...entry, notes }));
  // The match can be in markup.
  return cutAtMatch(displayedText, words) ?? cutAtMatch(notes, words);
}

function findExcerpt(world: World, entry: Entry, words: readonly string[]): string | undefined {
  return (
    findFieldExcerpt(entry, words) ??
    cutAtMatch(entry.summary, words) ??
    findNotesExcerpt(world, relabelMentions(world, entry), words)
  );
}

/** Shows why `entry` matches `query`. If the name is the whole reason, the excerpt is the summary. */
export function describeMatch(world: World, entry: Entry, query: string): MatchDescription {
  const words = splitQuery(query);
  const otherWords = words.filter((word) => !getSearchKey(entry).name.includes(word));
  const excerpt = otherWords.length > 0 ? findExcerpt(world, entry, otherWords) : undefined;
  return {
    name: highlightWords(entry.name, words),
    excerpt: highlightWords(excerpt ?? getExcerptTail(entry.summary), otherWords),
  };
}
