import { desc, eq, lt } from 'drizzle-orm';
import { adSearch, adTitles } from '../../models/ad-search';
import { groupBy } from '../catalogue/group-by';
import { findCityIdsWithin, getCity } from '../cities/cities';
import type { ServiceContext } from '../context';
import { AD_BRAND_KEY, getStockBrandKeys } from './alert-conditions';
import type { DealerStock } from './dealer-stock';

/** More than the distance between any two Brazilian cities. */
const NATIONWIDE_RADIUS_KM = 6000;

interface Candidate {
  vehicleId: string;
  brandKey: string;
  differencePercent: number | null;
}

/** Each city's ads in the order of the best-deal sort, which puts outliers last. */
export type CandidatesByCity = Map<number, Candidate[]>;

/** Reads every ad priced under FIPE, so that a run scans `ad_search` once and not once per dealer. */
export async function loadCandidates({ database }: ServiceContext): Promise<CandidatesByCity> {
  const { vehicleId, cityId, differencePercent } = adSearch;
  const rows = await database
    .select({ vehicleId, cityId, differencePercent, brandKey: AD_BRAND_KEY })
    .from(adSearch)
    .innerJoin(adTitles, eq(adTitles.id, adSearch.modelId))
    .where(lt(differencePercent, 0))
    .orderBy(cityId, desc(adSearch.dealScore), desc(adSearch.publishedAtMs));
  return groupBy(rows, (row) => row.cityId);
}

interface OpportunityQuery {
  stock: DealerStock;
  originCityId: number;
  alertedVehicleIds: string[];
  limit: number;
}

/** Returns the ids of other sellers' ads that match the dealer's stock and threshold, nearest first. */
export function selectOpportunities(
  candidatesByCity: CandidatesByCity,
  { stock, originCityId, alertedVehicleIds, limit }: OpportunityQuery,
): string[] {
  const brandKeys = getStockBrandKeys(stock);
  const maxDifferencePercent = -stock.settings.opportunityPct;
  const excludedIds = new Set([...alertedVehicleIds, ...stock.activeVehicles.map(({ id }) => id)]);
  const vehicleIds: string[] = [];
  for (const cityId of findCityIdsWithin(getCity(originCityId), NATIONWIDE_RADIUS_KM)) {
    for (const { vehicleId, brandKey, differencePercent } of candidatesByCity.get(cityId) ?? []) {
      if (vehicleIds.length >= limit) return vehicleIds;
      const isMatch = (differencePercent ?? 0) <= maxDifferencePercent && brandKeys.has(brandKey);
      if (isMatch && !excludedIds.has(vehicleId)) vehicleIds.push(vehicleId);
    }
  }
  return vehicleIds;
}
