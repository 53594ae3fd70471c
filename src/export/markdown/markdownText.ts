/** Markdown and Obsidian syntax that notes do not support, and that the app shows as text. */
const UNSUPPORTED_SYNTAX_PATTERN = /[<[\]`|$^~]|&(?=#?\w+;)|%(?=%)|(?<=%)%|=(?==)/;
const NOTES_SYNTAX_PATTERN = new RegExp(
  String.raw`${UNSUPPORTED_SYNTAX_PATTERN.source}|\\(?![*_#>+.-])|!$`,
  'g',
);
const TEXT_SYNTAX_PATTERN = new RegExp(
  String.raw`${UNSUPPORTED_SYNTAX_PATTERN.source}|[\\*_#>]|^[-+=]`,
  'g',
);
const LIST_NUMBER_PATTERN = /^(\d+)([.)])(?=\s|$)/;
const LIST_ITEM_PATTERN = /^\s*([-+*]|\d+[.)])\s/;
const CODE_INDENT_PATTERN = /^( {4}| *\t)[ \t]*/;
const HEADING_UNDERLINE_PATTERN = /^\s*(-+|=+)\s*$/;
const LINK_LABEL_SYNTAX_PATTERN = /[[\]|<>\\`*]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Returns Markdown that renders as `text`, on one line. */
export function escapeLine(text: string): string {
  return text
    .trim()
    .replace(/[\r\n]+/g, ' ')
    .replace(TEXT_SYNTAX_PATTERN, '\\$&')
    .replace(LIST_NUMBER_PATTERN, '$1\\$2');
}

/** Keeps the line breaks of `text`. The indentation continues a list item or a paragraph. */
export function escapeLines(text: string): string {
  return text
    .trim()
    .split(/\r\n|\r|\n/)
    .map(escapeLine)
    .join('  \n  ');
}

/**
 * Keeps paragraphs as the app shows them. Markdown reads an indented one as a code block, in which
 * links do not work, and one directly above a line of "-" or "=" as a heading.
 */
export function normalizeNoteLines(notes: string): string {
  const lines: string[] = [];
  let isInList = false;
  for (const line of notes.trim().split(/\r\n|\r|\n/)) {
    if (HEADING_UNDERLINE_PATTERN.test(line) && lines.at(-1)) {
      lines.push('');
    }
    const isListItem = LIST_ITEM_PATTERN.test(line);
    lines.push(isListItem && isInList ? line : line.replace(CODE_INDENT_PATTERN, ''));
    isInList = isListItem || (isInList && line.trim() === '');
  }
  return lines.join('\n');
}

/**
 * Escapes the part of some notes between two mentions, and keeps its headings, emphasis, lists and
 * quotes. A final "!" would turn the link that follows into an embed.
 */
export function escapeNotesPart(text: string): string {
  return text.replace(NOTES_SYNTAX_PATTERN, '\\$&');
}

/** A wikilink has no escape syntax, so each reserved character becomes its full-width form. */
export function toLinkLabel(name: string): string {
  return name
    .replace(/\s+/g, ' ')
    .replace(LINK_LABEL_SYNTAX_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
    );
}

export function formatList(items: readonly string[]): string {
  return items.map((item) => `- ${item}`).join('\n');
}

/** Returns "" if `body` is empty. */
export function formatSection(title: string, body: string): string {
  return body === '' ? '' : `## ${title}\n\n${body}`;
}

export function joinBlocks(blocks: readonly string[]): string {
  return `${blocks.filter((block) => block !== '').join('\n\n')}\n`;
}
