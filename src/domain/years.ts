import { MIN_YEAR } from './limits';

/** An inclusive range of years. A null bound is unknown or open. */
export interface Period {
  startYear: number | null;
  endYear: number | null;
}

/** The years of a membership or a relationship. */
interface ConnectionYears {
  fromYear: number | null;
  toYear: number | null;
}

const MINUS_SIGN = '−';
const LEADING_DASH_PATTERN = /^[-\u2010-\u2015\u2212]\s*/;
/** NFKC turns a footnote mark such as "¹" into a digit. */
const NON_DIGIT_NUMERAL_PATTERN = /\p{No}/u;
const INTEGER_PATTERN = /^[+-]?(\d+|\d{1,3}([, ]\d{3})+)$/;

function normalizeIntegerText(text: string): string {
  return text.normalize('NFKC').trim().replace(LEADING_DASH_PATTERN, '-');
}

/**
 * Parses an integer as users type it: full-width digits, any dash as the sign, and thousands
 * separators. Returns null for any other `text`.
 */
export function parseInteger(text: string): number | null {
  const normalizedText = normalizeIntegerText(text);
  if (!INTEGER_PATTERN.test(normalizedText) || NON_DIGIT_NUMERAL_PATTERN.test(text)) {
    return null;
  }
  const value = Number(normalizedText.replace(/[, ]/g, ''));
  return Object.is(value, -0) ? 0 : value;
}

export function toggleIntegerSign(text: string): string {
  const normalizedText = normalizeIntegerText(text).replace(/^\+/, '');
  return normalizedText.startsWith('-') ? normalizedText.slice(1) : `-${normalizedText}`;
}

/** Returns the text of an input field that holds `value`. */
export function toIntegerText(value: number | null): string {
  return value === null ? '' : String(value);
}

/** Returns for example "−300 AE". */
export function formatYear(year: number, yearLabel = ''): string {
  const digits = year < 0 ? `${MINUS_SIGN}${-year}` : String(year);
  return yearLabel === '' ? digits : `${digits} ${yearLabel}`;
}

/** Returns for example "120 – 180 AE", "from 120", "until 180", or "" if both bounds are null. */
export function formatPeriod({ startYear, endYear }: Period, yearLabel = ''): string {
  if (startYear === null) {
    return endYear === null ? '' : `until ${formatYear(endYear, yearLabel)}`;
  }
  if (endYear === null) {
    return `from ${formatYear(startYear, yearLabel)}`;
  }
  if (startYear === endYear) {
    return formatYear(startYear, yearLabel);
  }
  return `${formatYear(startYear)} – ${formatYear(endYear, yearLabel)}`;
}

export function getConnectionPeriod({ fromYear, toYear }: ConnectionYears): Period {
  return { startYear: fromYear, endYear: toYear };
}

export function isConnectionDated({ fromYear, toYear }: ConnectionYears): boolean {
  return fromYear !== null || toYear !== null;
}

/** A null `fromYear` sorts first. */
export function compareByFromYear(first: ConnectionYears, second: ConnectionYears): number {
  return (first.fromYear ?? MIN_YEAR) - (second.fromYear ?? MIN_YEAR);
}

export function isPeriodOrdered({ startYear, endYear }: Period): boolean {
  return startYear === null || endYear === null || startYear <= endYear;
}

export function isYearInPeriod(year: number, { startYear, endYear }: Period): boolean {
  return (startYear ?? -Infinity) <= year && year <= (endYear ?? Infinity);
}

export function doPeriodsOverlap(first: Period, second: Period): boolean {
  return (
    (first.startYear ?? -Infinity) <= (second.endYear ?? Infinity) &&
    (second.startYear ?? -Infinity) <= (first.endYear ?? Infinity)
  );
}

/** Returns the first known bound of `period` that is outside `outerPeriod`, or null. */
export function findYearOutsidePeriod(period: Period, outerPeriod: Period): number | null {
  const bounds = [period.startYear, period.endYear];
  return bounds.find((year) => year !== null && !isYearInPeriod(year, outerPeriod)) ?? null;
}
