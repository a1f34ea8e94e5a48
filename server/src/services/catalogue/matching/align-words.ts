import { distance } from 'fastest-levenshtein';
import type { Word } from './parse-terms';

function isSubsequence(letters: string, text: string): boolean {
  let offset = 0;
  return [...letters].every((letter) => (offset = text.indexOf(letter, offset) + 1) > 0);
}

/** FIPE cuts words to fit 40 characters, with or without a dot: `Comfort.`, `Allspac`, `Spb.` */
function rateAbbreviation({ text, isAbbreviated }: Word, fullText: string): number {
  if (fullText.length < 4 || text[0] !== fullText[0]) return 0;
  if (fullText.startsWith(text)) {
    if (isAbbreviated) return text.length >= 3 ? 1 : 0.8;
    return text.length >= 4 ? 0.8 : text.length === 3 && fullText.length >= 5 ? 0.6 : 0;
  }
  const isContraction = isAbbreviated || /^[^aeiou]{2,}$/.test(text);
  return isContraction && fullText.length >= 5 && isSubsequence(text, fullText) ? 0.5 : 0;
}

function rateSimilarity(left: Word, right: Word): number {
  if (/\d/.test(left.text) || /\d/.test(right.text)) return 0;
  const [shorter, longer] = left.text.length <= right.text.length ? [left, right] : [right, left];
  const maxEditCount = shorter.text.length >= 8 ? 2 : shorter.text.length >= 5 ? 1 : 0;
  return (
    rateAbbreviation(shorter, longer.text) ||
    (maxEditCount > 0 && distance(left.text, right.text) <= maxEditCount ? 0.8 : 0)
  );
}

export interface WordPairing {
  queryText: string;
  /** Above 0 and at most 1. */
  similarity: number;
}

/**
 * Pairs each version word with at most one unused query word: equal ones first, then those split
 * differently ("hrv", "hr v"), then abbreviated and misspelled ones.
 */
export function alignWords(versionWords: Word[], queryWords: Word[]): (WordPairing | null)[] {
  const unusedWords: (Word | null)[] = [...queryWords];

  function takeText(queryText: string): WordPairing | null {
    const index = unusedWords.findIndex((word) => word?.text === queryText);
    if (index < 0) return null;
    unusedWords[index] = null;
    return { queryText, similarity: 1 };
  }

  function takeSplitText(queryText: string): WordPairing | null {
    const index = unusedWords.findIndex(
      (word, wordIndex) =>
        word &&
        queryText.startsWith(word.text) &&
        queryText.slice(word.text.length) === unusedWords[wordIndex + 1]?.text,
    );
    if (index < 0) return null;
    unusedWords.fill(null, index, index + 2);
    return { queryText, similarity: 1 };
  }

  function takeSimilarWord(versionWord: Word): WordPairing | null {
    const similarities = unusedWords.map((word) => (word ? rateSimilarity(versionWord, word) : 0));
    const similarity = Math.max(0, ...similarities);
    const index = similarities.indexOf(similarity);
    const queryWord = unusedWords[index];
    if (!queryWord || similarity === 0) return null;
    unusedWords[index] = null;
    return { queryText: queryWord.text, similarity };
  }

  const pairings = versionWords.map(({ text }) => takeText(text));
  for (const [index, { text }] of versionWords.entries()) {
    if (pairings[index]) continue;
    const nextWord = pairings[index + 1] ? undefined : versionWords[index + 1];
    const joinedPairing = nextWord && takeText(text + nextWord.text);
    if (joinedPairing) pairings.fill(joinedPairing, index, index + 2);
    else pairings[index] = takeSplitText(text);
  }
  return versionWords.map((word, index) => pairings[index] ?? takeSimilarWord(word));
}
