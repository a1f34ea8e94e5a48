import { getNameKey, normalizeText, type VehicleType } from '@tabelou/contract';
import { BRAND_ALIASES, getBrandKey } from '../../catalogue/brands';

/** An engine size such as 1.6, a run of digits or a run of letters. */
const TOKEN_PATTERN = /\d[.,]\d(?!\d)|\d+|\p{L}+/gu;
const ABBREVIATION_PATTERN = /\p{L}{3,}\./gu;
const MAX_JOINED_TOKEN_COUNT = 4;
export const TYPE_WORDS: Record<VehicleType, string> = {
  car: 'carro',
  motorcycle: 'moto',
  truck: 'caminhao',
};

/** What people write, and how FIPE does. "Pick-Up" is one word, so that "up" finds no pick-up. */
const SYNONYMS: [RegExp, string][] = [
  [/\bp(ic?k)?[ .-]+up\b|\bpicape\b/g, 'pickup'],
  [/\b([2-5]) ?portas\b/g, '$1p'],
  [/\bcabine (?=dupla|simples|estendida)(.)\w+/g, 'c$1'],
  [/\b(manual|mecanic[oa])\b/g, 'mec'],
  [/\bautom(a|at|ati|atic[ao]?)?\b/g, 'aut'],
  [/(?<![a-z])tb\b/g, 'turbo'],
  [/\b(carro|moto)s\b/g, '$1'],
  [/\bcaminhoes\b/g, 'caminhao'],
];

/** Returns the tokens of each whitespace-separated part: "HR-V 1,8" is [[hr, v], [1.8]]. */
export function splitText(text: string): string[][] {
  return SYNONYMS.reduce((result, synonym) => result.replace(...synonym), normalizeText(text))
    .split(' ')
    .map((part) => (part.match(TOKEN_PATTERN) ?? []).map((token) => token.replace(',', '.')))
    .filter((tokens) => tokens.length > 0);
}

/** Returns each token and each run of adjacent ones, so that "HR-V" is also found as "hrv". */
function listTokenRuns(tokens: string[]): string[] {
  return tokens.flatMap((_, start) => {
    let run = '';
    return tokens.slice(start, start + MAX_JOINED_TOKEN_COUNT).map((token) => (run += token));
  });
}

/** Has one bit for each distinct letter of `word`. */
export function getLetterMask(word: string): number {
  return [...word].reduce((mask, letter) => mask | (1 << (letter.charCodeAt(0) % 32)), 0);
}

const BRAND_KEYS_BY_ALIAS = new Map(
  [...BRAND_ALIASES].map(([alias, brand]) => [getNameKey(alias), getBrandKey(brand)]),
);

export function listNameWords(type: VehicleType, brand: string, model: string): string[] {
  const brandKey = getBrandKey(brand);
  return [
    TYPE_WORDS[type],
    brandKey,
    ...[...BRAND_KEYS_BY_ALIAS].flatMap(([alias, key]) => (key === brandKey ? alias : [])),
    ...[brand, model].flatMap((name) => listTokenRuns(splitText(name).flat())),
  ];
}

/** An abbreviation is listed a second time with its full stop, as "aut.". */
export function listVersionWords(modelKey: string, version: string): string[] {
  const parts = splitText(version);
  const firstToken = parts[0]?.[0] ?? '';
  return [
    ...parts.flatMap(listTokenRuns),
    ...(normalizeText(version).match(ABBREVIATION_PATTERN) ?? []),
    // A seller may split "CG 160 Fan" into the model "CG" and the version "160 Fan".
    ...(/^\d+$/.test(firstToken) ? [modelKey + firstToken] : []),
  ];
}
