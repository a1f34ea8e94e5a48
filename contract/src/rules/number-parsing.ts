import { MIN_MODEL_YEAR } from '../limits';
import { AMBIGUOUS_RESULT, EMPTY_RESULT, INVALID_RESULT, type ParseResult } from './parse-result';
import { cleanTypedText } from './typed-text';

const QUANTITY_PATTERN =
  /^(?:r\$|brl)? ?(\d(?:[\d., ]*\d)?) ?(mil|k|mi|milhao|milhoes)? ?(?:kms?|reais|brl|r\$|%)?$/;
const PLAIN_DIGITS_PATTERN = /^(?<whole>\d+)(?:[.,](?<fraction>\d{1,2}))?$/;
const GROUPED_DIGITS_PATTERN =
  /^(?<whole>[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](?<fraction>\d{1,2}))?$/;
const YEARS_PATTERN = /^(?:(\d{4}|\d{2}) ?[/-] ?)?(\d{4}|\d{2})$/;

/**
 * Reads a price, distance or percentage as Brazilians type it: `R$ 89.900,00`, `233000.00`,
 * `45 mil km`. No such quantity has three decimals, so three digits after a separator are thousands.
 */
export function parseTypedNumber(text: string): ParseResult<number> {
  const cleaned = cleanTypedText(text);
  if (cleaned === null) return EMPTY_RESULT;
  const [, digits = '', multiplier] = QUANTITY_PATTERN.exec(cleaned) ?? [];
  const plainMatch = PLAIN_DIGITS_PATTERN.exec(digits);
  const { whole, fraction = '0' } =
    (plainMatch ?? GROUPED_DIGITS_PATTERN.exec(digits))?.groups ?? {};
  if (whole === undefined) return INVALID_RESULT;
  // "1,250 mil" is 1,250 or 1,250,000.
  if (multiplier && !plainMatch) return AMBIGUOUS_RESULT;
  const exponent = multiplier ? (['mil', 'k'].includes(multiplier) ? 3 : 6) : 0;
  return { value: Number(`${whole.replace(/\D/g, '')}.${fraction}e${exponent}`) };
}

/** Expands a two-digit year into the century that starts at `MIN_MODEL_YEAR`. */
export function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year + (year >= MIN_MODEL_YEAR % 100 ? 1900 : 2000);
}

/** In `2019/2020` and `19/20` the first year is that of manufacture and the second the model year. */
export function parseModelYear(text: string): ParseResult<number> {
  const cleaned = cleanTypedText(text);
  if (cleaned === null) return EMPTY_RESULT;
  const [, manufactureDigits, modelDigits] = YEARS_PATTERN.exec(cleaned) ?? [];
  if (modelDigits === undefined) {
    // A spreadsheet's number format turns 2020 into "2.020" or "2020,00".
    const { value } = parseTypedNumber(cleaned);
    return /^[\d., ]+$/.test(cleaned) && /^\d{4}$/.test(String(value)) ? { value } : INVALID_RESULT;
  }
  const modelYear = expandYear(modelDigits);
  const yearGap = modelYear - expandYear(manufactureDigits ?? modelDigits);
  return yearGap === 0 || yearGap === 1 ? { value: modelYear } : AMBIGUOUS_RESULT;
}
