import { distance } from 'fastest-levenshtein';
import type { Term, WordEntry, WordIndex } from './word-index';
import { getLetterMask } from './words';

/** Shorter words are trim codes, where one letter makes another version: LT, LTZ, XEi, XLi. */
const MIN_INEXACT_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 7;

export function isCatalogued(entry: WordEntry): boolean {
  return entry.versionIds.length > 0;
}

/** Returns the entries that start with `word`, its own included. */
export function findCompletions(index: WordIndex, word: string): Term {
  const candidates = index.entriesByInitial.get(word.charAt(0)) ?? [];
  return candidates.filter((entry) => entry.word.startsWith(word));
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

function hasMoreBitsThan(mask: number, bitCount: number): boolean {
  return mask !== 0 && (bitCount === 0 || hasMoreBitsThan(mask & (mask - 1), bitCount - 1));
}

/** Returns the entries one edit away, or two where no catalogued word is nearer. */
export function findNearSpellings(index: WordIndex, word: string): Term {
  if (word.length < MIN_INEXACT_LENGTH || /\d/.test(word)) return [];
  const maxDistance = word.length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
  const nearest = listTranspositions(word).flatMap((variant) => index.findExact(variant));
  const farther: Term = [];
  const letterMask = getLetterMask(word);
  for (let length = word.length - maxDistance; length <= word.length + maxDistance; length++) {
    for (const entry of index.alphabeticEntriesByLength.get(length) ?? []) {
      // Each letter that `word` lacks takes an edit, which rules out most entries cheaply.
      if (hasMoreBitsThan(entry.letterMask & ~letterMask, maxDistance)) continue;
      const editCount = distance(word, entry.word);
      if (editCount <= maxDistance) (editCount > 1 ? farther : nearest).push(entry);
    }
  }
  return nearest.some(isCatalogued) ? nearest : [...nearest, ...farther];
}

/** FIPE shortens long trim names: "Highline" is also written "High." and "Highl.". */
function findAbbreviations(index: WordIndex, word: string): Term {
  return [...word].flatMap((_, end) => index.findExact(`${word.slice(0, end)}.`));
}

/**
 * Returns the entries that `word` stands for: itself, else its completions, else its near
 * spellings. Only the catalogue stops the widening, so a seller's "Corola" hides no Corolla.
 */
export function expandWord(index: WordIndex, word: string): Term {
  const exact = index.entriesByWord.get(word);
  if (exact?.isName) return [exact];
  const completions = findCompletions(index, word);
  if (exact && isCatalogued(exact)) {
    if (/^[\d.]+$/.test(word)) return [exact];
    if (word.length < MIN_INEXACT_LENGTH) {
      return [exact, ...completions.filter((entry) => entry.isName)];
    }
  }

  const isSpelledRight = completions.some(isCatalogued);
  const corrections = isSpelledRight ? [] : findNearSpellings(index, word);
  const entries = [...completions, ...corrections];
  if (entries.some((entry) => entry.isName)) return entries;
  const fullWords = isSpelledRight
    ? [word]
    : corrections.filter(isCatalogued).map((entry) => entry.word);
  return [...entries, ...fullWords.flatMap((fullWord) => findAbbreviations(index, fullWord))];
}
