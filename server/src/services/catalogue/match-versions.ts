import {
  MAX_SEARCH_TEXT_LENGTH,
  parseModelYear,
  type CatalogueVersion,
  type MatchesQuery,
  type VehicleType,
} from '@tabelou/contract';
import { narrowFuels, type Catalogue } from './build-catalogue';
import { findMentions, type ModelMention } from './matching/find-mentions';
import { getModelIndex } from './matching/model-index';
import { parseTerms, type Terms } from './matching/parse-terms';
import { scoreVersion } from './matching/score-version';

const YEARS_PATTERN =
  /(?<![\w.,/-])(?:(?:19|20)?\d\d ?\/ ?(?:19|20)?\d\d|(?:19[5-9]|20[0-4])\d)(?![\w/]|[.,]\d| ?km)/gi;
/** A model that is named after another is more often a trim or a year: "Gol City", "207 2008". */
const LATER_MENTION_SCORE = -6;
/** Another model is offered only when it scores nearly as well as the best. */
const OTHER_MODEL_SCORE_MARGIN = 8;
const OTHER_TYPE_SCORE_MARGIN = 2;

interface Match {
  version: CatalogueVersion;
  score: number;
}

interface RecognizedVehicle {
  /** Null when the name fits several types, as Iveco's Daily does. */
  type: VehicleType | null;
  brand: string;
  model: string;
}

/** Skips a number that is part of the version's name, as in "Peugeot 2008" and "Axor 2035". */
function chooseModelYear(yearTexts: string[], version: CatalogueVersion): number | undefined {
  const nameIndex = yearTexts.findIndex((text) => version.version.includes(text));
  const yearText = yearTexts.find((_, index) => index !== nameIndex);
  return yearText === undefined ? undefined : (parseModelYear(yearText).value ?? undefined);
}

/**
 * Many model names are ordinary words or numbers ("Master", "Fit", "500"). Without the brand or a
 * detail of the version, a name counts only where the text reads as a vehicle's description.
 */
function isSelfEvident(mention: ModelMention, terms: Terms, hasYear: boolean): boolean {
  const { key, start, end, brandRun, isMisspelled } = mention;
  if (brandRun) return true;
  if (!/[a-z]/.test(key)) return false;
  const isDescription = hasYear || Object.keys(terms.attributes).length > 0;
  if (isMisspelled) return start === 0 && isDescription && terms.words.length <= 3;
  return isDescription || /[a-z]{2}\d\d/.test(key) || end - start === terms.words.length;
}

function rankVersions(catalogue: Catalogue, { type, q, modelYear }: MatchesQuery): Match[] {
  const text = q.slice(0, MAX_SEARCH_TEXT_LENGTH);
  const terms = parseTerms(text);
  const yearTexts = text.match(YEARS_PATTERN) ?? [];
  const matchesByVersion = new Map<CatalogueVersion, Match>();
  let firstMention: ModelMention | undefined;

  for (const mention of findMentions(getModelIndex(catalogue), terms.words, type)) {
    const { brandRun } = mention;
    const words = brandRun
      ? terms.words.toSpliced(brandRun.start, brandRun.end - brandRun.start)
      : terms.words;
    const isEvident = isSelfEvident(mention, terms, Boolean(modelYear ?? yearTexts[0]));
    for (const version of mention.model.versions) {
      if (matchesByVersion.has(version)) continue;
      const { score, hasEqualDetail } = scoreVersion(
        version,
        { ...terms, words },
        modelYear ?? chooseModelYear(yearTexts, version),
      );
      if (!isEvident && !hasEqualDetail) continue;
      firstMention ??= mention;
      const positionScore = mention.start >= firstMention.end ? LATER_MENTION_SCORE : 0;
      matchesByVersion.set(version, { version, score: score + positionScore });
    }
  }
  return [...matchesByVersion.values()].sort((left, right) => right.score - left.score);
}

/** Ranks versions for free text, best first. Text that names no known model gives none. */
export function matchVersions(
  catalogue: Catalogue,
  query: MatchesQuery,
  limit: number,
): CatalogueVersion[] {
  const matches = rankVersions(catalogue, query);
  const [best] = matches;
  if (!best) return [];
  return matches
    .filter(
      ({ version, score }) =>
        version.model === best.version.model || score > best.score - OTHER_MODEL_SCORE_MARGIN,
    )
    .slice(0, limit)
    .map(({ version }) => narrowFuels(catalogue, version, query.modelYear));
}

export function recognizeVehicle(catalogue: Catalogue, text: string): RecognizedVehicle | null {
  const [best, ...others] = rankVersions(catalogue, { q: text });
  if (!best) return null;
  const { type, brand, model } = best.version;
  const isTypeAmbiguous = others.some(
    ({ version, score }) => version.type !== type && score > best.score - OTHER_TYPE_SCORE_MARGIN,
  );
  return { type: isTypeAmbiguous ? null : type, brand, model };
}
