import type { CatalogueVersion } from '@tabelou/contract';
import { alignWords, type WordPairing } from './align-words';
import { parseTerms, type Terms, type Word } from './parse-terms';
import { scorePrevalence } from './score-prevalence';
import { isMinorWord, type AttributeName } from './vocabulary';

/** `absent` applies when only the version has the term. */
interface Weights {
  equal: number;
  absent: number;
}

const MODEL_WORD_WEIGHTS: Weights = { equal: 4, absent: -3 };
const TRIM_WORD_WEIGHTS: Weights = { equal: 4, absent: -1.5 };
const MINOR_WORD_WEIGHTS: Weights = { equal: 0.6, absent: -0.1 };
const TURBO_WEIGHTS: Weights = { equal: 1.2, absent: -0.8 };
const CAB_WEIGHTS: Weights = { equal: 4, absent: -0.4 };
/** A truck's 2548 and a motorcycle's 1200 say more than any trim. */
const LONG_NUMBER_WEIGHTS: Weights = { equal: 9, absent: -1.5 };
/** Applies to the words of a version's other names, of which a seller writes only one. */
const ALTERNATIVE_ABSENCE_FACTOR = 0.2;

const ATTRIBUTE_WEIGHTS: Record<AttributeName, { equal: number; different: number }> = {
  displacement: { equal: 2, different: -6 },
  cylinders: { equal: 1, different: -3 },
  valves: { equal: 0.3, different: -1 },
  doors: { equal: 0.3, different: -3 },
  power: { equal: 1.5, different: -1.5 },
  drive: { equal: 1.5, different: -3 },
  transmission: { equal: 2, different: -4 },
  fuel: { equal: 1.5, different: -4 },
};

/** Many dealer systems write FIPE's own name. */
const VERBATIM_NAME_SCORE = 1.5;
/** Registration papers write 1.4 as "14". */
const UNDOTTED_DISPLACEMENT_SCORE = 1;
const MISSING_YEAR_SCORE = -7;
const YEAR_GAP_SCORE = -1;
const MAX_SCORED_YEAR_GAP = 5;

const TRAILING_YEARS_PATTERN = / (?:19|20)\d\d(?:\/\d+)?$/;

interface VersionTerms extends Terms {
  words: (Word & { weights: Weights })[];
}

interface VersionScore {
  score: number;
  /** Whether the query repeats the version's trim, engine size or another word beside its model. */
  hasEqualDetail: boolean;
}

const termsByVersion = new WeakMap<CatalogueVersion, VersionTerms>();

function getTrimWeights(text: string): Weights {
  if (['cs', 'ce', 'cd'].includes(text)) return CAB_WEIGHTS;
  if (text === 'turbo') return TURBO_WEIGHTS;
  if (/^\d{4}/.test(text)) return LONG_NUMBER_WEIGHTS;
  return isMinorWord(text) ? MINOR_WORD_WEIGHTS : TRIM_WORD_WEIGHTS;
}

function parseVersionTerms({ model, version, fuels }: CatalogueVersion): VersionTerms {
  const { normalizedText, words, attributes } = parseTerms(version);
  const modelWords = parseTerms(model).words;
  const modelPairings = alignWords(words, modelWords);
  const trimWords = words.filter(
    (word, index) =>
      !modelPairings[index] &&
      !words.some(
        (other) => other.text === word.text && other.alternativeIndex < word.alternativeIndex,
      ),
  );
  return {
    normalizedText,
    words: [
      ...modelWords.map((word) => ({ ...word, weights: MODEL_WORD_WEIGHTS })),
      ...trimWords.map((word) => ({ ...word, weights: getTrimWeights(word.text) })),
    ],
    attributes: { ...attributes, fuel: [...fuels, ...(attributes.fuel ?? [])] },
  };
}

function scoreWords({ words }: VersionTerms, pairings: (WordPairing | null)[]): number {
  const isOtherNameUsed = words.some(
    (word, index) =>
      word.alternativeIndex > 0 && word.weights === TRIM_WORD_WEIGHTS && pairings[index],
  );
  return words.reduce((score, { weights, alternativeIndex }, index) => {
    const pairing = pairings[index];
    const isModelWord = weights === MODEL_WORD_WEIGHTS;
    if (pairing) {
      // The query has the whole word: "Quat." is worth as little as "quattro".
      const { equal } = isModelWord ? weights : getTrimWeights(pairing.queryText);
      return score + equal * pairing.similarity;
    }
    const isOptional = !isModelWord && (alternativeIndex > 0 || isOtherNameUsed);
    return score + weights.absent * (isOptional ? ALTERNATIVE_ABSENCE_FACTOR : 1);
  }, 0);
}

function hasCommonValue(left: string[] = [], right: string[] = []): boolean {
  return left.some((value) => right.includes(value));
}

function scoreAttributes(version: Terms['attributes'], query: Terms['attributes']): number {
  let score = 0;
  for (const name of Object.keys(query) as AttributeName[]) {
    if (!version[name]) continue;
    if (hasCommonValue(version[name], query[name])) score += ATTRIBUTE_WEIGHTS[name].equal;
    // FIPE files many flex engines under gasoline, so the two do not contradict each other.
    else if (![version, query].every((side) => hasCommonValue(side[name], ['flex', 'gasoline']))) {
      score += ATTRIBUTE_WEIGHTS[name].different;
    }
  }
  return score;
}

function scoreYear({ modelYears }: CatalogueVersion, modelYear: number | undefined): number {
  if (modelYear === undefined || modelYears.includes(modelYear)) return 0;
  const yearGap = Math.min(...modelYears.map((year) => Math.abs(year - modelYear)));
  return MISSING_YEAR_SCORE + YEAR_GAP_SCORE * Math.min(yearGap, MAX_SCORED_YEAR_GAP);
}

function scoreSpelling(version: Terms, query: Terms): number {
  if (query.normalizedText.replace(TRAILING_YEARS_PATTERN, '').endsWith(version.normalizedText)) {
    return VERBATIM_NAME_SCORE;
  }
  const hasUndottedDisplacement =
    !query.attributes.displacement &&
    query.words.some(({ text }) => version.attributes.displacement?.includes(text));
  return hasUndottedDisplacement ? UNDOTTED_DISPLACEMENT_SCORE : 0;
}

export function scoreVersion(
  version: CatalogueVersion,
  query: Terms,
  modelYear: number | undefined,
): VersionScore {
  const terms = termsByVersion.get(version) ?? parseVersionTerms(version);
  termsByVersion.set(version, terms);
  const pairings = alignWords(terms.words, query.words);
  return {
    score:
      scoreWords(terms, pairings) +
      scoreAttributes(terms.attributes, query.attributes) +
      scoreSpelling(terms, query) +
      scoreYear(version, modelYear) +
      scorePrevalence(version, terms, query, modelYear),
    hasEqualDetail:
      hasCommonValue(terms.attributes.displacement, query.attributes.displacement) ||
      terms.words.some(
        ({ text, weights }, index) =>
          weights === TRIM_WORD_WEIGHTS && text.length > 1 && pairings[index]?.similarity === 1,
      ),
  };
}
