import type { CatalogueVersion } from '@tabelou/contract';
import { alignWords } from './align-words';
import { parseTerms, type Terms, type Word } from './parse-terms';
import { MINOR_WORDS, type AttributeName } from './vocabulary';

/** `absent` applies when only the version has the term. */
interface Weights {
  equal: number;
  absent: number;
}

const MODEL_WORD_WEIGHTS: Weights = { equal: 4, absent: -3 };
const TRIM_WORD_WEIGHTS: Weights = { equal: 4, absent: -1.5 };
const MINOR_WORD_WEIGHTS: Weights = { equal: 0.6, absent: -0.1 };
const TURBO_WEIGHTS: Weights = { equal: 1.5, absent: -0.5 };
/** Applies to the words of a version's other names, of which a seller writes only one. */
const ALTERNATIVE_ABSENCE_FACTOR = 0.2;

const ATTRIBUTE_WEIGHTS: Record<AttributeName, { equal: number; different: number }> = {
  displacement: { equal: 2, different: -6 },
  valves: { equal: 0.4, different: -2 },
  doors: { equal: 0.3, different: -3 },
  power: { equal: 1.5, different: -1.5 },
  drive: { equal: 1.5, different: -3 },
  transmission: { equal: 2, different: -4 },
  fuel: { equal: 1.5, different: -4 },
};

const MISSING_YEAR_SCORE = -7;
const YEAR_GAP_SCORE = -1;
const MAX_SCORED_YEAR_GAP = 5;

interface VersionTerms extends Terms {
  words: (Word & { weights: Weights })[];
}

export interface VersionScore {
  score: number;
  /** Whether the query repeats the version's trim, engine size or another word beside its model. */
  hasEqualDetail: boolean;
}

const termsByVersion = new WeakMap<CatalogueVersion, VersionTerms>();

function getTrimWeights({ text }: Word): Weights {
  if (text === 'turbo') return TURBO_WEIGHTS;
  return MINOR_WORDS.has(text) ? MINOR_WORD_WEIGHTS : TRIM_WORD_WEIGHTS;
}

function parseVersionTerms({ model, version, fuels }: CatalogueVersion): VersionTerms {
  const { words, attributes } = parseTerms(version);
  const modelWords = parseTerms(model).words;
  const modelSimilarities = alignWords(words, modelWords);
  const trimWords = words.filter(
    (word, index) =>
      !modelSimilarities[index] &&
      !words.some(
        (other) => other.text === word.text && other.alternativeIndex < word.alternativeIndex,
      ),
  );
  return {
    words: [
      ...modelWords.map((word) => ({ ...word, weights: MODEL_WORD_WEIGHTS })),
      ...trimWords.map((word) => ({ ...word, weights: getTrimWeights(word) })),
    ],
    attributes: { ...attributes, fuel: [...fuels, ...(attributes.fuel ?? [])] },
  };
}

function scoreWords({ words }: VersionTerms, similarities: number[]): number {
  const isOtherNameUsed = words.some(
    (word, index) =>
      word.alternativeIndex > 0 && word.weights === TRIM_WORD_WEIGHTS && similarities[index],
  );
  return words.reduce((score, { weights, alternativeIndex }, index) => {
    const similarity = similarities[index] ?? 0;
    if (similarity > 0) return score + weights.equal * similarity;
    const isOptional = weights !== MODEL_WORD_WEIGHTS && (alternativeIndex > 0 || isOtherNameUsed);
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

/** Breaks ties towards the version that is more common on the road. */
function scorePrevalence(
  { modelYears }: CatalogueVersion,
  version: Terms['attributes'],
  query: Terms['attributes'],
): number {
  let score = 0.01 * Math.min(modelYears.length, 10);
  if (!query.doors && version.doors?.includes('2')) score -= 0.2;
  if (!query.drive && version.drive?.includes('4x4')) score -= 0.2;
  if (!query.fuel && version.fuel?.includes('hybrid')) score -= 0.5;
  return score;
}

export function scoreVersion(
  version: CatalogueVersion,
  query: Terms,
  modelYear: number | undefined,
): VersionScore {
  const terms = termsByVersion.get(version) ?? parseVersionTerms(version);
  termsByVersion.set(version, terms);
  const similarities = alignWords(terms.words, query.words);
  return {
    score:
      scoreWords(terms, similarities) +
      scoreAttributes(terms.attributes, query.attributes) +
      scoreYear(version, modelYear) +
      scorePrevalence(version, terms.attributes, query.attributes),
    hasEqualDetail:
      hasCommonValue(terms.attributes.displacement, query.attributes.displacement) ||
      terms.words.some(
        ({ text, weights }, index) =>
          weights === TRIM_WORD_WEIGHTS && text.length > 1 && similarities[index] === 1,
      ),
  };
}
