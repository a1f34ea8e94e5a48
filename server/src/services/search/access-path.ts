import { MIN_MODEL_YEAR, vehicleTypeSchema, type SearchSort } from '@tabelou/contract';
import type { AdSearchRow } from '../../models/ad-search';
import type { AdSample, KeyField } from './ad-sample';
import type { Criteria } from './criteria';
import { hasBit } from './text/bitmap';

export const PAGE_SIZE = 20;
/** Starting an index scan takes about as long as reading this many of its entries. */
const SEEK_COST = 150;
/** Estimating further paths takes longer than a cheaper one could save. */
const NEGLIGIBLE_COST = 1000;

/** An index of `ad_search`, scanned once for each value in `keys` of its leading column. */
export interface AccessPath {
  /** Null for an index that starts with its sort order. */
  keyField: KeyField | null;
  keys: unknown[];
  indexOrder: SearchSort;
}

/** Lists the paths that hold every match. */
export function listAccessPaths(
  criteria: Criteria,
  sort: SearchSort,
  maxYear: number,
): AccessPath[] {
  const { type, modelIds, cityIds } = criteria;
  const paths: AccessPath[] = [];
  if (modelIds) paths.push({ keyField: 'modelId', keys: [...modelIds], indexOrder: sort });
  if (cityIds) paths.push({ keyField: 'cityId', keys: [...cityIds], indexOrder: 'newest' });
  paths.push(
    sort === 'price'
      ? { keyField: 'type', keys: type ? [type] : vehicleTypeSchema.options, indexOrder: sort }
      : { keyField: null, keys: [null], indexOrder: sort },
  );
  const { yearMin = MIN_MODEL_YEAR, yearMax = maxYear } = criteria;
  const years: number[] = [];
  for (let year = yearMin; year <= yearMax; year++) years.push(year);
  paths.push({ keyField: 'modelYear', keys: years, indexOrder: 'price' });
  return paths;
}

function isWithin(value: number, min = -Infinity, max = Infinity): boolean {
  return value >= min && value <= max;
}

function matchesApartFromPrice(ad: AdSearchRow, criteria: Criteria): boolean {
  const { type = ad.type, fuel = ad.fuel, titleBitmap, cityIds } = criteria;
  return (
    (!titleBitmap || hasBit(titleBitmap, ad.titleId)) &&
    isWithin(ad.modelYear, criteria.yearMin, criteria.yearMax) &&
    isWithin(ad.km, 0, criteria.kmMax) &&
    isWithin(ad.differencePercent ?? Infinity, -Infinity, criteria.differencePercentMax) &&
    (!cityIds || cityIds.has(ad.cityId)) &&
    ad.type === type &&
    ad.fuel === fuel
  );
}

/** Runs the scan of one key on the sample, and stops counting its entries at `maxCount`. */
function estimateEntryCount(
  sample: AdSample,
  { keyField, indexOrder }: AccessPath,
  key: unknown,
  criteria: Criteria,
  sort: SearchSort,
  maxCount: number,
): number {
  const { priceMinCentavos, priceMaxCentavos = Infinity } = criteria;
  const isByPrice = indexOrder === 'price';
  const endsAtFullPage = indexOrder === sort;
  // Matches cluster by price, while in the other orders each one takes as long as the first.
  const weight = endsAtFullPage && !isByPrice ? Math.min(PAGE_SIZE, sample.scale) : sample.scale;
  const groups = isByPrice ? sample.groups.byPrice : sample.groups.random;
  let readCount = 0;
  for (const ad of keyField ? (groups[keyField].get(key) ?? []) : sample.ads) {
    if (readCount * weight > maxCount) break;
    if (isByPrice && ad.askingPriceCentavos > priceMaxCentavos) break;
    const isInPriceRange = isWithin(ad.askingPriceCentavos, priceMinCentavos, priceMaxCentavos);
    if (endsAtFullPage && isInPriceRange && matchesApartFromPrice(ad, criteria)) {
      return readCount * weight;
    }
    if (isInPriceRange || !isByPrice) readCount++;
  }
  return readCount * sample.scale;
}

/**
 * Returns the path that reads the fewest index entries. PostgreSQL's planner takes filters to be
 * independent, which model, year, price and km are not, and then scans a whole index for one page.
 */
export function chooseAccessPath(
  sample: AdSample,
  criteria: Criteria,
  sort: SearchSort,
  maxModelYear: number,
): AccessPath {
  // A path with few keys is quick to estimate, and its cost then cuts the other estimates short.
  const paths = listAccessPaths(criteria, sort, maxModelYear).sort(
    (left, right) => left.keys.length - right.keys.length,
  );
  let best = { path: paths[0] as AccessPath, cost: Infinity };
  for (const path of paths) {
    let cost = path.keys.length * SEEK_COST;
    for (const key of path.keys) {
      if (cost >= best.cost) break;
      cost += estimateEntryCount(sample, path, key, criteria, sort, best.cost - cost);
    }
    if (cost <= NEGLIGIBLE_COST) return path;
    if (cost < best.cost) best = { path, cost };
  }
  return best.path;
}
