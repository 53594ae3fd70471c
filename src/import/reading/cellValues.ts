import { MAX_DATE_PART, MAX_YEAR, MIN_YEAR } from '../../domain/limits';
import { toMatchKey } from '../../domain/text';
import { parseInteger } from '../../domain/years';

/** Excludes the ideographic space, which is part of the spelling of a Japanese name. */
const WHITESPACE_PATTERN = /[ \t\n\u00A0]+/g;
const EMPTY_VALUE_PATTERN = /^(none|null|#?n\/a|\[\]|[-–—?]*)$/i;
/** Case-sensitive, because "Nan" is a name. */
const NOT_A_NUMBER_PATTERN = /^(NaN|nan)$/;
const PLACEHOLDER_NAME_PATTERN = /^(no|nobody|no one|nil|unknown|unaffiliated|tbd|tbc)$/i;
const PARENTHESES_PATTERN = /[(（][^()（）\n]*[)）]/;
const TRUE_PATTERN = /^(yes|y|true|1|alive|living|✓|✔)$/i;
const FALSE_PATTERN = /^(no|n|false|0|dead|deceased)$/i;
/** Excludes three zeros, because "1.000" is one thousand in many countries. */
const ZERO_FRACTION_PATTERN = /\.00?$/;

export function collapseWhitespace(text: string): string {
  return text.replace(WHITESPACE_PATTERN, ' ').trim();
}

/** Returns whether `text` is empty or a word for "no value", such as "None" or "n/a". */
export function isEmptyValue(text: string): boolean {
  return EMPTY_VALUE_PATTERN.test(text) || NOT_A_NUMBER_PATTERN.test(text);
}

/** Also covers words such as "Nobody", which name no entry but are valid as an alias or a tag. */
export function isPlaceholderName(text: string): boolean {
  return isEmptyValue(text) || PLACEHOLDER_NAME_PATTERN.test(text);
}

/** Returns a function that splits text at each character of `separators` outside parentheses. */
export function createSplitter(separators: string): (text: string) => string[] {
  const partPattern = new RegExp(
    `(?:${PARENTHESES_PATTERN.source}|[^${separators}][^${separators}(（]*)+`,
    'g',
  );
  return (text) => (text.match(partPattern) ?? []).map(collapseWhitespace);
}

const splitAtListSeparators = createSplitter(',;|\n，；、');

/** Returns the aliases or tags that one cell lists, without empty values. */
export function splitList(text: string): string[] {
  return splitAtListSeparators(text).filter((value) => !isEmptyValue(value));
}

function parseIntegerInRange(text: string, minimum: number, maximum: number): number | null {
  const value = parseInteger(text.replace(ZERO_FRACTION_PATTERN, ''));
  return value !== null && value >= minimum && value <= maximum ? value : null;
}

function removeYearLabel(text: string, yearLabel: string): string {
  const textKey = toMatchKey(text);
  const labelKey = toMatchKey(yearLabel);
  if (textKey.endsWith(labelKey)) {
    return textKey.slice(0, textKey.length - labelKey.length);
  }
  return textKey.startsWith(`${labelKey} `) ? textKey.slice(labelKey.length) : text;
}

/** Reads an integer with or without `yearLabel`. Returns null for any other `text`. */
export function parseYear(text: string, yearLabel: string): number | null {
  return (
    parseIntegerInRange(text, MIN_YEAR, MAX_YEAR) ??
    parseIntegerInRange(removeYearLabel(text, yearLabel), MIN_YEAR, MAX_YEAR)
  );
}

/** Reads the number of a month or a day. Returns null for any other `text`. */
export function parseDatePart(text: string): number | null {
  return parseIntegerInRange(text, 1, MAX_DATE_PART);
}

/** Returns null if `text` says neither that a character is alive nor that they are dead. */
export function parseAlive(text: string): boolean | null {
  if (TRUE_PATTERN.test(text)) {
    return true;
  }
  return FALSE_PATTERN.test(text) ? false : null;
}
