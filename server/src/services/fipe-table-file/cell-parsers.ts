import {
  expandYear,
  getMonthNumber,
  isValidFipeCode,
  MAX_PRICE_REAIS,
  MIN_MODEL_YEAR,
  normalizeText,
  parseFuel,
  parseTypedDate,
  parseTypedNumber,
  parseVehicleType,
  toCentavos,
  type Fuel,
  type VehicleType,
} from '@tabelou/contract';

export interface CellParser<Value> {
  /** Completes "is not ..." in the error message. */
  expected: string;
  /** Returns undefined for invalid text; null is a valid value. */
  parse(text: string): Value | undefined;
}

export const PROVIDER_ZERO_KM_YEAR = 32000;
const MAX_YEAR = 2999;
const BOOLEAN_PATTERN = /^(?:(true|verdadeiro|sim|yes|1)|false|falso|nao|no|0)$/;
const MONTH_PATTERNS = [
  /^(?<month>[a-z]{3,9}|\d{1,2})\.?(?: de |[ /-])(?<year>\d{4})$/,
  /^(?<year>\d{4})-(?<month>\d{2})(?:-01)?$/,
  // Excel reads "agosto de 2026" as a date and saves it as "ago/26".
  /^(?<month>[a-z]{3})\.?[/-](?<year>\d{2})$/,
];

function parseInteger(text: string, min: number, max: number): number | undefined {
  const value = /^\d+$/.test(text) ? Number(text) : parseTypedNumber(text).value;
  return value !== null && Number.isInteger(value) && value >= min && value <= max
    ? value
    : undefined;
}

export function formatReferenceMonth(year: number, monthNumber: number): string {
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

export function createNameParser(maxLength: number): CellParser<string> {
  return {
    expected: `a name of 1 to ${maxLength} characters without "?", which marks a lost accent`,
    parse(text) {
      const name = text
        .normalize()
        .replace(/[\s\u200b]+/g, ' ')
        .replace(/[–—]/g, '-')
        .replace(/[‘’]/g, "'")
        .trim();
      return name && name.length <= maxLength && !name.includes('?') ? name : undefined;
    },
  };
}

export const vehicleTypeParser: CellParser<VehicleType> = {
  expected: 'a vehicle type',
  parse: (text) => parseVehicleType(text) ?? undefined,
};

export const fuelParser: CellParser<Fuel> = {
  expected: 'the name of a fuel',
  parse: (text) => parseFuel(text) ?? undefined,
};

export const fipeCodeParser: CellParser<string> = {
  expected: 'a FIPE code (six digits, a hyphen and the right check digit)',
  parse: (text) => (isValidFipeCode(text) ? text : undefined),
};

export const booleanParser: CellParser<boolean> = {
  expected: 'true or false',
  parse(text) {
    const match = BOOLEAN_PATTERN.exec(normalizeText(text));
    return match ? match[1] !== undefined : undefined;
  },
};

export const yearParser: CellParser<number> = {
  expected: 'a four-digit year',
  parse: (text) => parseInteger(text, MIN_MODEL_YEAR, MAX_YEAR),
};

/** Reads `2020` or `2020 Flex`; the 0 km year gives null. */
export const modelYearParser: CellParser<number | null> = {
  expected: `a four-digit model year, or ${PROVIDER_ZERO_KM_YEAR} for 0 km`,
  parse(text) {
    const digits = text.replace(/\s+\p{L}[\p{L}\p{M}\s]*$/u, '');
    return parseInteger(digits, PROVIDER_ZERO_KM_YEAR, PROVIDER_ZERO_KM_YEAR)
      ? null
      : yearParser.parse(digits);
  },
};

export const optionalModelYearParser: CellParser<number | null> = {
  expected: 'a four-digit model year, or empty for 0 km',
  parse: (text) => (text === '' ? null : modelYearParser.parse(text)),
};

export const monthNumberParser: CellParser<number> = {
  expected: 'a month from 1 to 12',
  parse: (text) => parseInteger(text, 1, 12),
};

export const referenceMonthParser: CellParser<string> = {
  expected: 'an unambiguous month, such as "agosto de 2026"',
  parse(text) {
    // Only day 1 stands for a month: "08/01/2026" may be a month-first date.
    const monthText = parseTypedDate(text).value ?? normalizeText(text);
    const { month = '', year = '' } =
      MONTH_PATTERNS.map((pattern) => pattern.exec(monthText)?.groups).find(Boolean) ?? {};
    const monthNumber = monthNumberParser.parse(month) ?? getMonthNumber(month);
    const fullYear = yearParser.parse(String(expandYear(year)));
    return monthNumber && fullYear ? formatReferenceMonth(fullYear, monthNumber) : undefined;
  },
};

export const centavosParser: CellParser<number> = {
  expected: 'a positive whole number of centavos',
  parse: (text) => parseInteger(text, 1, toCentavos(MAX_PRICE_REAIS)),
};

/** Reads reais and returns centavos. */
export const priceParser: CellParser<number> = {
  expected: 'a positive price, such as "R$ 10.063,00"',
  parse(text) {
    const { value } = parseTypedNumber(text);
    return value && value <= MAX_PRICE_REAIS ? toCentavos(value) : undefined;
  },
};
