import {
  kmSchema,
  MIN_MODEL_YEAR,
  parseFuel,
  parseModelYear,
  parseTypedNumber,
  type Fuel,
} from '@tabelou/contract';

const YEAR = String.raw`(?:19|20)\d\d`;
const YEARS = String.raw`(?:(?:${YEAR}|\d\d)\s?[/-]\s?(?:${YEAR}|\d\d)|${YEAR})`;
const NUMBER_START = String.raw`(?<![\w$]|\d[.,/-])`;
const NUMBER_END = String.raw`(?!\w|[.,/-]\d)`;
const DISTANCE = String.raw`(?:\d{1,3}(?:,\d)? ?mil|\d{1,3}(?:[.,]\d{3})+|\d+)`;
const FUEL_WORD = String.raw`(?:flex|gasolina|[áa]lcool|etanol|diesel|el[ée]trico|h[íi]brido|gnv)`;
const COLOUR_WORD = String.raw`(?:(?:branc|pret|vermelh|amarel|dourad|rox)[ao]|prata|cinza|azul|verde|marrom|bege|vinho|laranja|grafite)`;

function compilePatterns(...sources: string[]): RegExp[] {
  return sources.map((source) => new RegExp(source, 'gimu'));
}

// Each list starts with its strongest evidence.
const STATED_YEAR_PATTERNS = compilePatterns(
  String.raw`\bano(?: do | ?/ ?| )mod(?:elo|\.)?\s?:?\s?(${YEARS})${NUMBER_END}`,
  String.raw`${NUMBER_START}(${YEAR}\s?[/-]\s?(?:${YEAR}|\d\d))${NUMBER_END}`,
  String.raw`\bmodelo\s?:?\s(${YEAR})${NUMBER_END}`,
  String.raw`\bano\s?:?\s?(${YEARS})${NUMBER_END}`,
  String.raw`(?<!(?:fabricação|ipva):?\n)^(${YEARS})$`,
);
const UNLABELLED_YEAR_PATTERNS = compilePatterns(
  String.raw`(?<!(?:ipva|licenci|\bdoc|garantia|revis|fabrica|desde|até|\bem |©)[^\d\n]{0,20}\n?|R\$\s)${NUMBER_START}(${YEAR})${NUMBER_END}(?! ?(?:cc|kg|rpm|km(?!:? ?\d)))`,
);
const TITLE_YEAR_PATTERNS = [
  ...UNLABELLED_YEAR_PATTERNS,
  ...compilePatterns(String.raw`${NUMBER_START}(\d\d/\d\d)${NUMBER_END}`),
];
const KM_PATTERNS = compilePatterns(
  String.raw`\b(?:kms?(?: rodados| atual)?\s?:\s?|[qk]u?ilometragem(?:\s?:\s?| |\n(?=.* km$)))(${DISTANCE})(?:km|${NUMBER_END})`,
  String.raw`(?<!(?:garantia|revis|autonomia|troca|até|cada|raio|franquia)[^\n,]{0,25})${NUMBER_START}(?!${YEAR} km \d)(${DISTANCE}) ?kms?\b(?!/[lh]|\sde (?:autonomia|garantia|dist|você)|\spor litro)`,
  String.raw`(?<=^|[^\d ] ?|\b${YEAR} )\bkm (${DISTANCE})${NUMBER_END}`,
  // A label that stands alone can belong to the value above it or to the value below it.
  String.raw`(?<=^(?:kms?|[qk]u?ilometragem)\n)(?!${YEAR}$|[1-9]$)(${DISTANCE})$|(?<!R\$\n)^(?!${YEAR}$|[1-9]$)(${DISTANCE})(?=\n(?:kms?|[qk]u?ilometragem)$)`,
);
const FUEL_PATTERNS = compilePatterns(
  String.raw`combust[íi]vel\s?:?\s(${FUEL_WORD}(?:[ /+,e]+${FUEL_WORD})*)`,
  String.raw`(?<!(?:direção|vidro|trio):?\n)^(${FUEL_WORD}(?:[ /+,e]+${FUEL_WORD})*)$`,
  String.raw`\d\.\d (?:turbo )?(${FUEL_WORD})(?:,|$)`,
);
const COLOUR_PATTERNS = compilePatterns(
  String.raw`\bcor(?: externa)?\s?:?\s(${COLOUR_WORD}(?: \p{L}+$)?)`,
  String.raw`(?<!(?:interior|interna|bancos):?\n)^(${COLOUR_WORD})$`,
);
const PEUGEOT_2008_PATTERN = /peugeot\W+(novo )?2008|^2008 (allure|griffe|crossway|style|gt)/im;

/** Returns the value on which all non-null `values` agree, or null. */
export function getUniqueValue<Value>(values: (Value | null)[]): Value | null {
  const [value = null, ...otherValues] = new Set(values.filter((value) => value !== null));
  return otherValues.length === 0 ? value : null;
}

/** The first pattern with a parsable match decides; matches that disagree give null. */
function findValue<Value>(
  text: string,
  patterns: RegExp[],
  parseValue: (match: string) => Value | null,
): Value | null {
  const segments = text.replace(
    / ?[\t\n·•|\p{Extended_Pictographic}]\ufe0f?[\s·•|]*| [-–] (?!\d{4}\b)/gu,
    '\n',
  );
  for (const pattern of patterns) {
    const values = [...segments.matchAll(pattern)].map((match) =>
      parseValue(match[1] ?? match[2] ?? ''),
    );
    if (values.some((value) => value !== null)) return getUniqueValue(values);
  }
  return null;
}

export function parseYear(text: string, maxModelYear: number): number | null {
  const { value } = parseModelYear(text);
  return value && value >= MIN_MODEL_YEAR && value <= maxModelYear ? value : null;
}

export function parseKm(text: string): number | null {
  return kmSchema.safeParse(parseTypedNumber(text).value).data ?? null;
}

/** A year inside a sentence counts only in `title` and `nearbyText`. */
export function findModelYear(
  text: string,
  title: string,
  maxModelYear: number,
  nearbyText = text,
): number | null {
  const isPeugeot2008 = PEUGEOT_2008_PATTERN.test(text);
  const findYear = (source: string, patterns: RegExp[]): number | null =>
    findValue(isPeugeot2008 ? source.replaceAll('2008', '') : source, patterns, (match) =>
      parseYear(match, maxModelYear),
    );
  return (
    findYear(text, STATED_YEAR_PATTERNS) ??
    findYear(title, TITLE_YEAR_PATTERNS) ??
    findYear(nearbyText, UNLABELLED_YEAR_PATTERNS)
  );
}

export function findKm(text: string): number | null {
  return findValue(text, KM_PATTERNS, parseKm);
}

export function findFuel(text: string, title: string): Fuel | null {
  return (
    findValue(text, FUEL_PATTERNS, parseFuel) ??
    parseFuel(title.replace(/(trio|direção|vidros?|travas?|teto|partida) el[ée]tric/gi, ''))
  );
}

export function findColour(text: string): string | null {
  return findValue(text, COLOUR_PATTERNS, (match) => match);
}
