import { getMaxModelYear, type AdSummary, type Page, type SearchQuery } from '@tabelou/contract';
import { buildPage, decodeCursor } from '../../core/pagination';
import type { ServiceContext } from '../context';
import { toPriceComparison } from '../fipe/price-comparisons';
import { toVehicleSummary } from '../vehicles/ad-summaries';
import { chooseAccessPath, PAGE_SIZE } from './access-path';
import { createAdSampleCache, type AdSample } from './ad-sample';
import { hasNameFilter, resolveCriteria } from './criteria';
import { createReferenceValueCache, type FindReferenceValues } from './reference-value-cache';
import { createSearchPool, type SearchPool } from './search-pool';
import { buildSearchStatement, type SearchResult } from './search-statement';
import { SORT_ORDERS } from './sort-orders';
import type { WordIndex } from './text/word-index';
import { createWordIndexCache, isUpToDate, type WordIndexCache } from './text/word-index-cache';

/** What a process keeps between searches. None of it holds a search's result. */
interface SearchResources {
  pool: SearchPool;
  wordIndexCache: WordIndexCache;
  findReferenceValues: FindReferenceValues;
  getAdSample(): Promise<AdSample>;
}

export function createSearchResources(context: ServiceContext): SearchResources {
  return {
    pool: createSearchPool(context),
    wordIndexCache: createWordIndexCache(context),
    findReferenceValues: createReferenceValueCache(context),
    getAdSample: createAdSampleCache(context.database),
  };
}

async function findMatches(
  context: ServiceContext,
  { pool, wordIndexCache, getAdSample }: SearchResources,
  query: SearchQuery,
): Promise<SearchResult> {
  const { sort } = query;
  const cursorKey = decodeCursor(query.cursor, SORT_ORDERS[sort].cursorSchema)?.slice(1);
  const maxModelYear = getMaxModelYear(context.getNow());
  const sample = await getAdSample();
  function runSearch(wordIndex: WordIndex): Promise<SearchResult> {
    const criteria = resolveCriteria(wordIndex, query, maxModelYear);
    const path = chooseAccessPath(sample, criteria, sort, maxModelYear);
    return pool.runStatement(buildSearchStatement(criteria, sort, cursorKey, path));
  }

  // The word index is checked after its use, because a check before it would be a round trip.
  const snapshot = wordIndexCache.getSnapshot();
  const result = await runSearch(snapshot.index);
  if (!hasNameFilter(query) || isUpToDate(snapshot, result.revisions)) return result;
  return runSearch(await wordIndexCache.update(result.revisions));
}

export async function searchAds(
  context: ServiceContext,
  resources: SearchResources,
  query: SearchQuery,
): Promise<Page<AdSummary>> {
  const { rows, revisions } = await findMatches(context, resources, query);
  const { items, nextCursor } = buildPage(rows, PAGE_SIZE, (row) => [query.sort, ...row.sortKey]);
  const values = await resources.findReferenceValues(items, revisions);
  const summaries = items.map((row, index) =>
    toVehicleSummary(context, row, toPriceComparison(row.askingPriceCentavos, values[index])),
  );
  // The database guarantees the required fields of an active ad.
  return { items: summaries as AdSummary[], nextCursor };
}
