/** One letter, digit or emoji, with its combining marks, modifiers and joined emoji. */
const FIRST_SYMBOL_PATTERN =
  /\p{Regional_Indicator}{2}|[\p{L}\p{N}\p{Extended_Pictographic}](?:[\p{M}\p{Emoji_Modifier}]|\u200D\p{Extended_Pictographic})*/u;

/** Returns the first symbol of each of the first `maxCount` words of `name`. */
export function getInitials(name: string, maxCount: number): string {
  return name
    .split(/\s+/)
    .flatMap((word) => word.match(FIRST_SYMBOL_PATTERN) ?? [])
    .slice(0, maxCount)
    .join('')
    .toUpperCase();
}
