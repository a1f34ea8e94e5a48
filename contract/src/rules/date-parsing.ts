import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { expandYear } from './number-parsing';
import { EMPTY_RESULT, INVALID_RESULT, type ParseResult } from './parse-result';
import { cleanTypedText } from './typed-text';

const MONTH_PREFIXES = [
  ['jan'],
  ['fev', 'feb'],
  ['mar'],
  ['abr', 'apr'],
  ['mai', 'may'],
  ['jun'],
  ['jul'],
  ['ago', 'aug'],
  ['set', 'sep'],
  ['out', 'oct'],
  ['nov'],
  ['dez', 'dec'],
];
const TIME_SUFFIX_PATTERN = /[ t]\d{1,2}:\d{2}(:\d{2})?$/;
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<day>\d{1,2})[-/. ](?<month>\d{1,2}|[a-z]{3,9})\.?[-/. ](?<year>\d{4}|\d{2})$/,
  /^(?<month>[a-z]{3,9})\.? (?<day>\d{1,2}),? (?<year>\d{4})$/,
  /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4})$/,
];

/** Returns 1 to 12 for a Portuguese or English month name in normalized text, and 0 otherwise. */
export function getMonthNumber(monthName: string): number {
  return MONTH_PREFIXES.findIndex((prefixes) => prefixes.includes(monthName.slice(0, 3))) + 1;
}

/** Reads a date as `YYYY-MM-DD`. A numeric date is day-first, as in Brazil, unless it is ISO. */
export function parseTypedDate(text: string): ParseResult<string> {
  const cleaned = cleanTypedText(text)?.replace(TIME_SUFFIX_PATTERN, '').replaceAll(' de ', ' ');
  if (cleaned === undefined) return EMPTY_RESULT;
  const { year, month, day } =
    DATE_PATTERNS.map((pattern) => pattern.exec(cleaned)?.groups).find(Boolean) ?? {};
  if (!year || !month || !day) return INVALID_RESULT;
  const monthIndex = (Number(month) || getMonthNumber(month)) - 1;
  const parts = [expandYear(year), monthIndex, Number(day)] as const;
  return isExists(...parts)
    ? { value: lightFormat(new Date(...parts), 'yyyy-MM-dd') }
    : INVALID_RESULT;
}
