const LEAD_LENGTH = 24;
const TAIL_LENGTH = 180;
/** Scripts without spaces have wide characters, so fewer of them fit before the match. */
const UNSPACED_LEAD_LENGTH = 10;

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Returns the last few words of `text`, which precedes the subject of an excerpt. */
export function getExcerptLead(text: string): string {
  const collapsedText = collapseWhitespace(text).trimStart();
  if (collapsedText.length <= LEAD_LENGTH) {
    return collapsedText;
  }
  const lead = collapsedText.slice(-LEAD_LENGTH);
  const spaceIndex = lead.indexOf(' ');
  return spaceIndex === -1
    ? `…${Array.from(lead).slice(-UNSPACED_LEAD_LENGTH).join('')}`
    : `…${lead.slice(spaceIndex + 1)}`;
}

/** Returns enough of the start of `text` to fill the rest of an excerpt. */
export function getExcerptTail(text: string): string {
  const collapsedText = collapseWhitespace(text).trimEnd();
  if (collapsedText.length <= TAIL_LENGTH) {
    return collapsedText;
  }
  // The last element can be half of a surrogate pair.
  return `${Array.from(collapsedText.slice(0, TAIL_LENGTH)).slice(0, -1).join('')}…`;
}
