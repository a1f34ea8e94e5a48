import { MIN_MODEL_YEAR, vehicleTypeSchema, type SearchSort } from '@tabelou/contract';
import type { AdSearchRow } from '../../models/ad-search';
import type { AdSample, KeyField } from './ad-sample';
import type { Criteria } from './criteria';
import { hasBit } from './text/bitmap';

export const PAGE_SIZE = 20;
/** Starting an index scan takes about as long as reading this many of its entries. */
const SEEK_COST = 150;

/** An index of `ad_search`, scanned once for each value in `keys` of its leading column. */
export interface AccessPath {
  /** Null for an index that starts with its sort order. */
  keyField: KeyField | null;
  keys: unknown[];
  indexOrder: SearchSort;
}

/** Lists the paths that hold every match, the usually cheapest first. */
export function listAccessPaths(
  criteria: Criteria,
  sort: SearchSort,
  maxYear: number,
): AccessPath[] {
  const { type, modelIds, cityIds } = criteria;
  const paths: AccessPath[] = [];
  if (modelIds) paths.push({ keyField: 'modelId', keys: [...modelIds], indexOrder: sort });
  paths.push(
    sort === 'price'
      ? { keyField: 'type', keys: type ? [type] : vehicleTypeSchema.options, indexOrder: sort }
      : { keyField: null, keys: [null], indexOrder: sort },
  );
  if (cityIds) paths.push({ keyField: 'cityId', keys: [...cityIds], indexOrder: 'newest' });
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

/** Estimates how many index entries the scan of one key reads, by running it on the sample. */
function estimateEntryCount(
  sample: AdSample,
  { keyField, indexOrder }: AccessPath,
  key: unknown,
  criteria: Criteria,
  sort: SearchSort,
): number {
  const isByPrice = indexOrder === 'price';
  const groups = sample.groups[isByPrice ? 'byPrice' : 'random'];
  let readCount = 0;
  for (const ad of keyField ? (groups[keyField].get(key) ?? []) : sample.ads) {
    const { priceMinCentavos, priceMaxCentavos } = criteria;
    const isInPriceRange = isWithin(ad.askingPriceCentavos, priceMinCentavos, priceMaxCentavos);
    if (indexOrder === sort && isInPriceRange && matchesApartFromPrice(ad, criteria)) {
      // Matches cluster by price, while in the other orders each one takes as long as the first.
      return readCount * (isByPrice ? sample.scale : Math.min(PAGE_SIZE, sample.scale));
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
  const paths = listAccessPaths(criteria, sort, maxModelYear);
  let best = { path: paths[0] as AccessPath, cost: Infinity };
  for (const path of paths) {
    let cost = path.keys.length * SEEK_COST;
    for (const key of path.keys) {
      if (cost >= best.cost) break;
      cost += estimateEntryCount(sample, path, key, criteria, sort);
    }
    if (cost < best.cost) best = { path, cost };
  }
  return best.path;
}
