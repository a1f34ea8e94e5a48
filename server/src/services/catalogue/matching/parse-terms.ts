import { normalizeText } from '@tabelou/contract';
import { expandTemplate } from '../expand-template';
import { ATTRIBUTE_RULES, MEASUREMENT_PATTERN, SYNONYMS, type AttributeName } from './vocabulary';

export interface Word {
  text: string;
  /** Written with a final dot, as in `Comfort.` */
  isAbbreviated: boolean;
  /** The count of slashes before the word: FIPE joins a version's several names with them. */
  alternativeIndex: number;
}

export interface Terms {
  normalizedText: string;
  words: Word[];
  attributes: Partial<Record<AttributeName, string[]>>;
}

/**
 * Separates a vehicle's description into technical attributes and the remaining words. Words also
 * end between a letter and a digit, so that `CG160`, `CG-160` and `CG 160` are equal.
 */
export function parseTerms(description: string): Terms {
  const attributes: Terms['attributes'] = {};
  const normalizedText = normalizeText(description);
  let text = normalizedText.replace(MEASUREMENT_PATTERN, ' ');
  for (const [name, pattern, template, isTextKept] of ATTRIBUTE_RULES) {
    text = text.replace(pattern, (...match: string[]) => {
      (attributes[name] ??= []).push(expandTemplate(template, match));
      return isTextKept ? ` ${match[0]} ` : ' ';
    });
  }
  // "Flex Hybrid" must not agree with the flex version.
  if (attributes.fuel?.includes('hybrid')) attributes.fuel = ['hybrid'];
  for (const [pattern, replacement] of SYNONYMS) text = text.replace(pattern, ` ${replacement} `);

  const words = text.split('/').flatMap((alternative, alternativeIndex) =>
    (alternative.match(/[a-z]+\.?|\d+/g) ?? []).map((word) => ({
      text: word.replace('.', ''),
      isAbbreviated: word.endsWith('.'),
      alternativeIndex,
    })),
  );
  return { normalizedText, words, attributes };
}
