import { Hooks, Lexer, Tokenizer, type Token, type Tokens } from 'marked';

import { MENTION_PATTERN } from '../mentions/mentionSyntax';

/** Deeper nesting overflows the lexer's stack, or takes it exponential time. */
const MAX_NESTING_DEPTH = 10;

const URL_PATTERN = /https?:\/\/[^\s*[]*[^\s*_[]/;
/** Text in which `*` and `_` are not emphasis. */
const VERBATIM_PATTERN = new RegExp(`${MENTION_PATTERN.source}|${URL_PATTERN.source}`, 'gu');
/** Text up to the next mark. Only `[` and `h` can start verbatim text, so other runs are skipped. */
const TEXT_PATTERN = new RegExp(
  String.raw`^(?:${VERBATIM_PATTERN.source}|[^*_\\][^*_\\[h]*)+`,
  'u',
);
const SUPPORTED_ESCAPE_PATTERN = /^\\[*_#>+.-]/;
/** Markdown requires a space outside `**「text」**`, which Japanese and Chinese do not write. */
const UNSPACED_SCRIPT_PATTERN = /[\u3005-\u9FFF]/;
const WIDE_PUNCTUATION_BEFORE_MARK_PATTERN = /[」』）】》〉。、，：！？](?=\*)/g;

class NestingDepthError extends Error {}

function matchNothing(): undefined {
  return undefined;
}

class NotesTokenizer extends Tokenizer {
  private depth = 0;

  override autolink = matchNothing;
  override br = matchNothing;
  override code = matchNothing;
  override codespan = matchNothing;
  override def = matchNothing;
  override fences = matchNothing;
  override html = matchNothing;
  override lheading = matchNothing;
  override link = matchNothing;
  override reflink = matchNothing;
  override tag = matchNothing;

  override blockquote(source: string): Tokens.Blockquote | undefined {
    return this.limitDepth(() => super.blockquote(source));
  }

  override list(source: string): Tokens.List | undefined {
    return this.limitDepth(() => super.list(source));
  }

  override emStrong(
    source: string,
    maskedSource: string,
    previousCharacter = '',
  ): Tokens.Em | Tokens.Strong | undefined {
    const isBoundary = source.startsWith('*') && UNSPACED_SCRIPT_PATTERN.test(previousCharacter);
    return this.limitDepth(() =>
      super.emStrong(source, maskedSource, isBoundary ? '' : previousCharacter),
    );
  }

  override escape(source: string): Tokens.Escape | undefined {
    return SUPPORTED_ESCAPE_PATTERN.test(source) ? super.escape(source) : undefined;
  }

  override inlineText(source: string): Tokens.Text {
    const raw = TEXT_PATTERN.exec(source)?.[0] ?? source.charAt(0);
    return { type: 'text', raw, text: raw };
  }

  private limitDepth<Result>(runRule: () => Result): Result {
    if (this.depth > MAX_NESTING_DEPTH) {
      throw new NestingDepthError(`depth exceeds MAX_NESTING_DEPTH ${MAX_NESTING_DEPTH}`);
    }
    this.depth += 1;
    const result = runRule();
    this.depth -= 1;
    return result;
  }
}

class NotesHooks extends Hooks {
  override emStrongMask(source: string): string {
    return source
      .replace(VERBATIM_PATTERN, (text) => 'a'.repeat(text.length))
      .replace(WIDE_PUNCTUATION_BEFORE_MARK_PATTERN, 'a');
  }
}

/**
 * Lexes headings, emphasis, lists, quotes and rules; all other Markdown remains text. Returns null
 * if `notes` are nested too deeply.
 */
export function lexNotes(notes: string): Token[] | null {
  try {
    return Lexer.lex(notes, {
      gfm: false,
      tokenizer: new NotesTokenizer(),
      hooks: new NotesHooks(),
    });
  } catch (error) {
    if (error instanceof NestingDepthError) {
      return null;
    }
    throw error;
  }
}
