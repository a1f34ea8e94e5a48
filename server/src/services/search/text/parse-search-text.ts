import {
  MAX_SEARCH_TEXT_LENGTH,
  MIN_MODEL_YEAR,
  normalizeText,
  parseModelYear,
} from '@tabelou/contract';
import { intersectTerms } from './bitmap';
import { expandWord, findCompletions, findNearSpellings, isCatalogued } from './expand-word';
import { isGeneration, isStopWord, removeConnectors } from './stop-words';
import { getModelWord, type Collection, type Term, type WordIndex } from './word-index';
import { splitText } from './words';

const YEAR_PAIR_PATTERN = /\b\d{2,4}\/\d{2,4}\b/g;

interface ParsedText {
  terms: Term[];
  modelYears: number[];
}

interface ParsedWord {
  word: string;
  term: Term;
}

function hasMatch(index: WordIndex, collection: Collection, terms: Term[]): boolean {
  return intersectTerms(index, collection, terms).some((byte) => byte > 0);
}

/** True for "t cross" and "eco sport"; false where the catalogue has the words apart: "onix plus". */
function isSplitName(index: WordIndex, tokens: string[]): boolean {
  if (!index.entriesByWord.get(tokens.join(''))?.isName) return false;
  const terms = tokens.map((token) => index.findExact(token));
  return tokens.some((token) => /^\D$/.test(token)) || !hasMatch(index, 'versionIds', terms);
}

function joinSplitNames(index: WordIndex, parts: string[][]): string[][] {
  const joinedParts: string[][] = [];
  for (const tokens of parts) {
    const previous = joinedParts.at(-1);
    if (previous && isSplitName(index, [...previous, ...tokens])) previous.push(...tokens);
    else joinedParts.push([...tokens]);
  }
  return joinedParts;
}

/** "hr-v" and "4x4" are one word, as the catalogue knows them; "gs1200" is two. */
function parsePart(index: WordIndex, tokens: string[]): ParsedWord[] {
  const word = tokens.join('');
  const completions = tokens.length > 1 ? findCompletions(index, word) : [];
  if (completions.some(isCatalogued)) return [{ word, term: expandWord(index, word) }];
  return tokens.map((token) => ({
    word: token,
    term: [...completions, ...expandWord(index, token)],
  }));
}

/** For text that names no catalogued version: "kia sport" is half-typed, "fiat palo" mistyped. */
function widenTerms(index: WordIndex, words: ParsedWord[]): Term[] {
  return words.map(({ word, term }, position) => [
    ...term,
    ...(position === words.length - 1 ? findCompletions(index, word) : []),
    ...(index.findExact(word).some(isCatalogued) ? [] : findNearSpellings(index, word)),
  ]);
}

function parseNameParts(index: WordIndex, parts: string[][]): Term[] {
  const words = joinSplitNames(index, parts).flatMap((tokens) => parsePart(index, tokens));
  const terms = words.map(({ term }) => term);
  if (terms.length < 2 || hasMatch(index, 'versionIds', terms)) return terms;
  const otherParts = parts.filter((tokens) => !isGeneration(tokens));
  const hasGeneration = otherParts.length > 0 && otherParts.length < parts.length;
  return hasGeneration ? parseNameParts(index, otherParts) : widenTerms(index, words);
}

function hasAnyMatch(index: WordIndex, terms: Term[]): boolean {
  return hasMatch(index, 'versionIds', terms) || hasMatch(index, 'titleIds', terms);
}

function splitSearchText(text: string): string[][] {
  // Normalization expands some characters into many, so the length limit is applied again.
  const normalized = removeConnectors(normalizeText(text).slice(0, MAX_SEARCH_TEXT_LENGTH));
  return splitText(
    normalized.replace(YEAR_PAIR_PATTERN, (pair) => String(parseModelYear(pair).value ?? pair)),
  );
}

/**
 * Returns the terms that a title must all match, and the model years that `text` spans.
 * `filterTerms`, those of the search's filters, only help to tell a model's number from a year.
 */
export function parseSearchText(
  index: WordIndex,
  text: string,
  filterTerms: Term[],
  maxModelYear: number,
): ParsedText {
  const isYear = (token: string): boolean =>
    Number(token) >= MIN_MODEL_YEAR && Number(token) <= maxModelYear;
  const allParts = splitSearchText(text);
  if (allParts.length === 0) return { terms: [[]], modelYears: [] };
  const parts = allParts.filter((tokens) => !isStopWord(tokens));
  const nameParts = parts.filter((tokens) => !tokens.every(isYear));
  let terms = parseNameParts(index, nameParts);

  const modelYears: number[] = [];
  const decade = `${nameParts.at(-1)?.join(' ')}0`;
  if (isYear(decade) && !hasAnyMatch(index, terms)) {
    // The last word of "gol 201" is a half-typed year.
    terms = parseNameParts(index, nameParts.slice(0, -1));
    modelYears.push(Number(decade), Number(decade) + 9);
  }
  for (const year of parts.filter((tokens) => tokens.every(isYear)).flat()) {
    // The number names a model in "peugeot 2008" and a year in "peugeot 207 2008".
    const modelTerm = index.findExact(getModelWord(year));
    const isModel =
      modelTerm.length > 0 && hasAnyMatch(index, [modelTerm, ...terms, ...filterTerms]);
    if (isModel) terms.push(modelTerm);
    else modelYears.push(Number(year));
  }
  return { terms, modelYears };
}
