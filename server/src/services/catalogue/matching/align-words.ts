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
  if (left.text < 'a' || right.text < 'a') return 0;
  const [shorter, longer] = left.text.length <= right.text.length ? [left, right] : [right, left];
  const maxEditCount = shorter.text.length >= 8 ? 2 : shorter.text.length >= 5 ? 1 : 0;
  return (
    rateAbbreviation(shorter, longer.text) ||
    (maxEditCount > 0 && distance(left.text, right.text) <= maxEditCount ? 0.8 : 0)
  );
}

/**
 * Pairs each version word with at most one unused query word: equal ones first, then those split
 * differently ("hrv", "hr v"), then similar ones. Returns each version word's similarity, 0 to 1.
 */
export function alignWords(versionWords: Word[], queryWords: Word[]): number[] {
  const unusedWords: (Word | null)[] = [...queryWords];

  function takeText(text: string): boolean {
    const index = unusedWords.findIndex((word) => word?.text === text);
    if (index >= 0) unusedWords[index] = null;
    return index >= 0;
  }

  function takeSplitText(text: string): boolean {
    const index = unusedWords.findIndex((word, wordIndex) => {
      const nextWord = unusedWords[wordIndex + 1];
      return word && nextWord && text.startsWith(word.text) && word.text + nextWord.text === text;
    });
    if (index >= 0) unusedWords.fill(null, index, index + 2);
    return index >= 0;
  }

  function takeSimilarWord(versionWord: Word): number {
    const ratings = unusedWords.map((word) => (word ? rateSimilarity(versionWord, word) : 0));
    const bestRating = Math.max(0, ...ratings);
    if (bestRating > 0) unusedWords[ratings.indexOf(bestRating)] = null;
    return bestRating;
  }

  const similarities = versionWords.map(({ text }) => Number(takeText(text)));
  for (const [index, { text }] of versionWords.entries()) {
    if (similarities[index]) continue;
    if (similarities[index + 1] === 0 && takeText(text + versionWords[index + 1]?.text)) {
      similarities.fill(1, index, index + 2);
    } else if (takeSplitText(text)) {
      similarities[index] = 1;
    }
  }
  return versionWords.map((word, index) => similarities[index] || takeSimilarWord(word));
}
