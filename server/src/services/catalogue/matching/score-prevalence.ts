import type { CatalogueVersion } from '@tabelou/contract';
import type { Terms } from './parse-terms';
import { AUTOMATED_MANUAL_PATTERN } from './vocabulary';

/** The model year from which most advertised cars of an engine size are automatic. */
const AUTOMATIC_MAJORITY_YEARS = [
  { minDecilitres: 20, modelYear: 2004 },
  { minDecilitres: 17, modelYear: 2008 },
  { minDecilitres: 14, modelYear: 2018 },
];
/** A 1.0 turbo is sold where a 1.6 was. */
const TURBO_DECILITRES = 6;
/** Brands that sold even their small engines mostly as automatics, where they offered both. */
const EARLY_AUTOMATIC_BRANDS = ['Honda', 'Hyundai', 'Kia', 'Toyota'];

/** Values that a seller nearly always mentions, so that their absence suggests the other version. */
const NOTABLE_VALUES = [
  { name: 'doors', value: '2', score: -0.2 },
  { name: 'drive', value: '4x4', score: -0.2 },
  { name: 'fuel', value: 'diesel', score: -0.1 },
  { name: 'fuel', value: 'hybrid', score: -0.5 },
  { name: 'fuel', value: 'electric', score: -0.5 },
] as const;

const UNUSUAL_TRANSMISSION_SCORE = -0.6;
const DECILITRE_SCORE = -0.02;
const MODEL_YEAR_COUNT_SCORE = 0.01;

function hasUnusualTransmission(brand: string, terms: Terms, modelYear: number): boolean {
  const { normalizedText, words, attributes } = terms;
  if (normalizedText.search(AUTOMATED_MANUAL_PATTERN) >= 0) return true;
  const isTurbo = words.some(({ text }) => text === 'turbo');
  const decilitres = Number(attributes.displacement?.[0] ?? 0) + (isTurbo ? TURBO_DECILITRES : 0);
  const isUsuallyAutomatic = AUTOMATIC_MAJORITY_YEARS.some(
    (entry) =>
      modelYear >= entry.modelYear &&
      (decilitres >= entry.minDecilitres || EARLY_AUTOMATIC_BRANDS.includes(brand)),
  );
  return attributes.transmission?.includes(isUsuallyAutomatic ? 'automatic' : 'manual') === false;
}

/** Where the query is silent, breaks ties towards the version that is more common on the road. */
export function scorePrevalence(
  { brand, modelYears }: CatalogueVersion,
  versionTerms: Terms,
  { attributes: queryAttributes }: Terms,
  modelYear: number = modelYears[0] ?? 0,
): number {
  const { attributes } = versionTerms;
  let score = MODEL_YEAR_COUNT_SCORE * modelYears.length;
  for (const { name, value, score: valueScore } of NOTABLE_VALUES) {
    if (!queryAttributes[name] && attributes[name]?.includes(value)) score += valueScore;
  }
  if (!queryAttributes.displacement) {
    score += DECILITRE_SCORE * Number(attributes.displacement?.[0] ?? 0);
  }
  if (!queryAttributes.transmission && hasUnusualTransmission(brand, versionTerms, modelYear)) {
    score += UNUSUAL_TRANSMISSION_SCORE;
  }
  return score;
}
