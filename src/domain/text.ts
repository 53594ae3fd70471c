const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const DIACRITIC_PATTERN = /[\u0300-\u036F]/g;
const KATAKANA_PATTERN = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Characters that have no Unicode decomposition but that users type in a simpler form. */
const CHARACTER_FOLDS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ß: 'ss',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

/** Returns at most `maxLength` code points of `text`, the last being an ellipsis if it is cut. */
export function truncateText(text: string, maxLength: number): string {
  if (!exceedsLength(text, maxLength)) {
    return text;
  }
  const codePoints = [...text.slice(0, 2 * maxLength)];
  return `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

/** Removes differences of case, diacritics, character width, kana script and quote style. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => CHARACTER_FOLDS[character] ?? character)
    .replace(KATAKANA_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Returns a key that is equal for texts that differ only in case or surrounding whitespace. */
export function toMatchKey(text: string): string {
  return text.trim().normalize('NFC').toLowerCase();
}

/** Compares by UTF-16 code unit. `localeCompare` crosses into native code on every call. */
export function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns for example "1 map" or "1,200 maps". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `details`, for example "Warden · 139 – 180". */
export function joinDetails(details: readonly string[]): string {
  return details.filter((detail) => detail !== '').join(' · ');
}
