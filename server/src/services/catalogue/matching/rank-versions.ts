import {
  MAX_SEARCH_TEXT_LENGTH,
  parseModelYear,
  type CatalogueVersion,
  type MatchesQuery,
} from '@tabelou/contract';
import type { Catalogue } from '../build-catalogue';
import { findMentions, type ModelMention } from './find-mentions';
import { parseTerms, type Terms } from './parse-terms';
import { scoreVersion } from './score-version';

const YEARS_PATTERN =
  /(?<![\w.,/-])(?:(?:19|20)?\d\d ?\/ ?(?:19|20)?\d\d|(?:19[5-9]|20[0-4])\d)(?![\w/]|[.,]\d| ?km)/gi;
/** A model that is named after another is more often a trim, as in "Gol City". */
const LATER_MENTION_SCORE = -3;
/** Room for "Vendo lindo" before a model without its brand. */
const MAX_LEADING_WORD_COUNT = 2;

interface RankedVersion {
  version: CatalogueVersion;
  score: number;
}

/** Skips a number that is part of the version's name, as in "Peugeot 2008" and "Axor 2035". */
function chooseModelYear(yearTexts: string[], version: CatalogueVersion): number | undefined {
  const nameIndex = yearTexts.findIndex((text) => version.version.includes(text));
  const yearText = yearTexts.find((_, index) => index !== nameIndex);
  return yearText === undefined ? undefined : (parseModelYear(yearText).value ?? undefined);
}

/**
 * Many model names are ordinary words, trims or numbers ("Master", "GT", "500"). Without its brand,
 * a name is `certain` only where the text starts like a vehicle's description; a `possible` one
 * counts for the versions whose engine size or trim the text also gives.
 */
function classifyMention(
  { key, start, end, brandRun, isMisspelled }: ModelMention,
  { words, attributes }: Terms,
  { hasType, hasYear }: { hasType: boolean; hasYear: boolean },
): 'certain' | 'possible' | 'unlikely' {
  if (brandRun) return 'certain';
  if (start > MAX_LEADING_WORD_COUNT) {
    return isMisspelled || /^(?:[a-z]{1,2}|\d+)$/.test(key) ? 'unlikely' : 'possible';
  }
  const isDescription = hasYear || Object.keys(attributes).length > 0;
  const isExpected = hasType && start === 0;
  let isCertain: boolean;
  if (isMisspelled) isCertain = key.length > 5 && start === 0 && (hasType || isDescription);
  else if (/^\d+$/.test(key)) isCertain = isExpected && (words.length > 1 || !hasYear);
  else
    isCertain =
      isExpected || isDescription || /[a-z]{2}\d\d/.test(key) || end - start === words.length;
  return isCertain ? 'certain' : 'possible';
}

/** Scores the versions of every model that the query names, best first. */
export function rankVersions(
  catalogue: Catalogue,
  { type, q, modelYear }: MatchesQuery,
): RankedVersion[] {
  const text = q.slice(0, MAX_SEARCH_TEXT_LENGTH);
  const terms = parseTerms(text);
  const yearTexts: string[] = text.match(YEARS_PATTERN) ?? [];
  const hints = { hasType: Boolean(type), hasYear: Boolean(modelYear ?? yearTexts[0]) };
  const scoresByVersion = new Map<CatalogueVersion, number>();
  let firstMention: ModelMention | undefined;

  for (const mention of findMentions(catalogue.modelIndex, terms.words, type)) {
    const { key, start, model, brandRun } = mention;
    const certainty = classifyMention(mention, terms, hints);
    const isLater = firstMention !== undefined && start >= firstMention.end;
    // In "Peugeot 207 2008" the second number is the year.
    const isYear = isLater && yearTexts.some((yearText) => yearText.includes(key));
    if (certainty === 'unlikely' || isYear) continue;
    const words = brandRun
      ? terms.words.toSpliced(brandRun.start, brandRun.end - brandRun.start)
      : terms.words;
    for (const version of model.versions.filter((item) => !scoresByVersion.has(item))) {
      const year = modelYear ?? chooseModelYear(yearTexts, version);
      const { score, hasEqualDetail } = scoreVersion(version, { ...terms, words }, year);
      if (certainty === 'possible' && !hasEqualDetail) continue;
      firstMention ??= mention;
      scoresByVersion.set(version, score + (isLater ? LATER_MENTION_SCORE : 0));
    }
  }
  return [...scoresByVersion]
    .map(([version, score]) => ({ version, score }))
    .sort((left, right) => right.score - left.score);
}
