/** One letter, digit or emoji, with its combining marks, modifiers and joined emoji. */
const FIRST_SYMBOL_PATTERN =
  /\p{Regional_Indicator}{2}|[\p{L}\p{N}\p{Extended_Pictographic}](?:[\p{M}\p{Emoji_Modifier}]|\u200D\p{Extended_Pictographic})*/u;

/** Two kana or ideographs would read as an unrelated word. */
const SYLLABIC_NAME_PATTERN = /^[\u3041-\u9FFF\u{20000}-\u{3FFFF}]/u;

/** Returns the first symbol of each of the first `maxCount` words of `name`. */
export function getInitials(name: string, maxCount: number): string {
  return name
    .split(/\s+/)
    .flatMap((word) => word.match(FIRST_SYMBOL_PATTERN) ?? [])
    .slice(0, SYLLABIC_NAME_PATTERN.test(name) ? 1 : maxCount)
    .join('')
    .toUpperCase();
}
