import { MAX_MENTION_LABEL_LENGTH } from '../limits';

/** `[[label]]`, where the label is one line that is not blank and has no square bracket. */
export const MENTION_PATTERN = new RegExp(
  String.raw`\[\[(?!\s*\])([^[\]\r\n]{1,${MAX_MENTION_LABEL_LENGTH}})\]\]`,
  'gu',
);

interface MentionSpan {
  /** `start` and `end` are UTF-16 indexes that include the brackets. */
  start: number;
  end: number;
  label: string;
}

export function findMentionSpans(notes: string): MentionSpan[] {
  return Array.from(notes.matchAll(MENTION_PATTERN), (match) => {
    const [mentionText, label = ''] = match;
    return { start: match.index, end: match.index + mentionText.length, label: label.trim() };
  });
}

export function formatMention(label: string): string {
  return `[[${label}]]`;
}

/** Replaces the characters of `name` that a label cannot contain. */
export function toMentionLabel(name: string): string {
  return name.replaceAll('[', '(').replaceAll(']', ')').replace(/\s+/g, ' ');
}
