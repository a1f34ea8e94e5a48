import { MIN_MODEL_YEAR } from '@tabelou/contract';
import { intersectTerms } from './bitmap';
import { expandWord, findCompletions, findNearSpellings, isCatalogued } from './expand-word';
import { getModelWord, type Collection, type Term, type WordIndex } from './word-index';
import { splitText } from './words';

const STOP_WORDS = new Set(['ano', 'modelo', 'usado', 'usada', 'seminovo', 'seminova']);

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

/** Returns the terms that a title must all match, and the model years that `text` names. */
export function parseSearchText(index: WordIndex, text: string, maxModelYear: number): ParsedText {
  const isYear = (token: string): boolean =>
    Number(token) >= MIN_MODEL_YEAR && Number(token) <= maxModelYear;
  const allParts = splitText(text);
  if (allParts.length === 0) return { terms: [[]], modelYears: [] };
  const parts = allParts.filter((tokens) => !STOP_WORDS.has(tokens.join('')));
  const nameParts = parts.filter((tokens) => !tokens.every(isYear));
  const words = joinSplitNames(index, nameParts).flatMap((tokens) => parsePart(index, tokens));
  let terms = words.map(({ term }) => term);
  if (terms.length > 1 && !hasMatch(index, 'versionIds', terms)) terms = widenTerms(index, words);

  const modelYears: number[] = [];
  for (const year of parts.filter((tokens) => tokens.every(isYear)).flat()) {
    // The number names a model in "peugeot 2008" and a year in "peugeot 207 2008".
    const modelTerm = index.findExact(getModelWord(year));
    const termsWithModel = [modelTerm, ...terms];
    const isModel =
      modelTerm.length > 0 &&
      (hasMatch(index, 'versionIds', termsWithModel) ||
        hasMatch(index, 'titleIds', termsWithModel));
    if (isModel) terms = termsWithModel;
    else modelYears.push(Number(year));
  }
  return { terms, modelYears };
}
