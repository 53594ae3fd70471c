import type { MarkedToken, Token } from 'marked';

import { MENTION_PATTERN } from '../mentions/mentionSyntax';
import { lexNotes } from './lexNotes';
import { createPlainSpan, type NoteBlock, type NoteSpan } from './noteTree';

/** Deeper quotes and lists would leave no width for their text on a phone. */
const MAX_BLOCK_DEPTH = 6;
const MAX_LINE_COUNT = 1_000;
const MAX_INLINE_MARK_COUNT = 2_000;
const LIST_NUMBER_PATTERN = /\d+[.)]/;
const PLAIN_STYLE = createPlainSpan('');

function hasType<Type extends MarkedToken['type']>(
  token: Token,
  type: Type,
): token is Extract<MarkedToken, { type: Type }> {
  return token.type === type;
}

function splitAtMentions(text: string, style = PLAIN_STYLE): NoteSpan[] {
  // `split` puts the captured labels at the odd indexes.
  return text
    .split(MENTION_PATTERN)
    .map((part, index) =>
      index % 2 === 1 ? { ...style, text: part.trim(), isMention: true } : { ...style, text: part },
    )
    .filter((span) => span.text !== '');
}

function convertInlineTokens(tokens: readonly Token[], style = PLAIN_STYLE): NoteSpan[] {
  return tokens.flatMap((token) => {
    if (hasType(token, 'strong')) {
      return convertInlineTokens(token.tokens, { ...style, isBold: true });
    }
    if (hasType(token, 'em')) {
      return convertInlineTokens(token.tokens, { ...style, isItalic: true });
    }
    return splitAtMentions(hasType(token, 'escape') ? token.text : token.raw, style);
  });
}

function createPlainBlock(text: string): NoteBlock {
  return { kind: 'paragraph', spans: splitAtMentions(text) };
}

function convertBlockToken(token: Token, depth: number): NoteBlock {
  if (hasType(token, 'heading') && token.text !== '') {
    return { kind: 'heading', level: token.depth, spans: convertInlineTokens(token.tokens) };
  }
  if ((hasType(token, 'paragraph') || hasType(token, 'text')) && token.tokens) {
    return { kind: 'paragraph', spans: convertInlineTokens(token.tokens) };
  }
  if (hasType(token, 'blockquote') && depth < MAX_BLOCK_DEPTH) {
    return { kind: 'quote', blocks: convertBlockTokens(token.tokens, depth + 1) };
  }
  if (hasType(token, 'list') && depth < MAX_BLOCK_DEPTH) {
    const items = token.items.map((item) => ({
      marker: (token.ordered && LIST_NUMBER_PATTERN.exec(item.raw)?.[0]) || '•',
      blocks: convertBlockTokens(item.tokens, depth + 1),
    }));
    return { kind: 'list', items };
  }
  return token.type === 'hr' ? { kind: 'rule' } : createPlainBlock(token.raw.trimEnd());
}

function convertBlockTokens(tokens: readonly Token[], depth: number): NoteBlock[] {
  return tokens
    .filter((token) => token.type !== 'space')
    .map((token) => convertBlockToken(token, depth));
}

/** Such notes need too many views, or take the lexer quadratic time. */
function isTooComplex(notes: string): boolean {
  return (
    (notes.match(/[\r\n]+/g)?.length ?? 0) > MAX_LINE_COUNT ||
    (notes.match(/[*_\\]/g)?.length ?? 0) > MAX_INLINE_MARK_COUNT
  );
}

/** Notes that are too complex to format become one paragraph, in which mentions still work. */
export function parseNotes(notes: string): NoteBlock[] {
  const tokens = isTooComplex(notes) ? null : lexNotes(notes);
  return tokens ? convertBlockTokens(tokens, 0) : [createPlainBlock(notes)];
}
