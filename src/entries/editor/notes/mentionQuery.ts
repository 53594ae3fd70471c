import { MAX_NAME_LENGTH } from '../../../domain/limits';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import { getSearchKey, splitQuery } from '../../../domain/search/searchKeys';

/** An "@" after a letter or digit belongs to an address, and starts no mention. */
const TRIGGER_PATTERN = /(?:\[\[|(?<!\w)[@＠])(?!\s)([^[\]@＠\n]*)$/;
const MENTION_END_PATTERN = /^[^[\]\n]*\]\]/;
const MAX_QUERY_WORD_COUNT = 5;
const MAX_SUGGESTION_COUNT = 10;

/** UTF-16 indexes; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface MentionQuery {
  text: string;
  /** The text that a chosen suggestion replaces. */
  range: TextRange;
}

/** Returns the name that is being typed after "@" or "[[" at `caretIndex`, or null. */
export function findMentionQuery(notes: string, caretIndex: number): MentionQuery | null {
  const searchStart = Math.max(0, caretIndex - MAX_NAME_LENGTH);
  const match = TRIGGER_PATTERN.exec(notes.slice(searchStart, caretIndex));
  if (!match) {
    return null;
  }
  const [typedText, text = ''] = match;
  if (text.split(' ').length > MAX_QUERY_WORD_COUNT) {
    return null;
  }
  const mentionEnd = typedText.startsWith('[[')
    ? MENTION_END_PATTERN.exec(notes.slice(caretIndex))
    : null;
  const end = caretIndex + (mentionEnd?.[0].length ?? 0);
  return { text, range: { start: searchStart + match.index, end } };
}

/** Returns the best of the ranked search `matches` whose name or aliases contain `queryText`. */
export function selectMentionTargets(
  matches: readonly Entry[],
  queryText: string,
  excludedId: string,
): Entry[] {
  const words = splitQuery(queryText);
  return matches.slice(0, MAX_SUGGESTION_COUNT).filter((entry) => {
    const { text, detailsIndex } = getSearchKey(entry);
    const names = text.slice(0, detailsIndex);
    return entry.id !== excludedId && words.every((word) => names.includes(word));
  });
}
