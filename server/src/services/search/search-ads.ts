import { getMaxModelYear, type AdSummary, type Page, type SearchQuery } from '@tabelou/contract';
import { buildPage, decodeCursor } from '../../core/pagination';
import type { ServiceContext } from '../context';
import { buildAdSummaries } from '../vehicles/ad-summaries';
import { chooseAccessPath, PAGE_SIZE } from './access-path';
import { createAdSampleCache, type AdSample } from './ad-sample';
import { hasNameFilter, resolveColumnFilters, resolveNameFilters } from './criteria';
import { createSearchPool, type SearchPool } from './search-pool';
import { buildSearchStatement } from './search-statement';
import { SORT_ORDERS } from './sort-orders';
import type { WordIndex } from './text/word-index';
import { createWordIndexCache } from './text/word-index-cache';

/** What a process keeps between searches. None of it holds a result. */
interface SearchResources {
  pool: SearchPool;
  getWordIndex(): Promise<WordIndex>;
  getAdSample(): Promise<AdSample>;
}

export function createSearchResources(context: ServiceContext): SearchResources {
  return {
    pool: createSearchPool(context),
    getWordIndex: createWordIndexCache(context),
    getAdSample: createAdSampleCache(context.database),
  };
}

export async function searchAds(
  context: ServiceContext,
  resources: SearchResources,
  query: SearchQuery,
): Promise<Page<AdSummary>> {
  const { sort } = query;
  const cursorKey = decodeCursor(query.cursor, SORT_ORDERS[sort].cursorSchema)?.slice(1);
  const maxModelYear = getMaxModelYear(context.getNow());
  const criteria = resolveColumnFilters(query);
  if (hasNameFilter(query)) {
    const wordIndex = await resources.getWordIndex();
    Object.assign(criteria, resolveNameFilters(wordIndex, query, maxModelYear));
  }
  if (criteria.modelIds?.size === 0 || criteria.cityIds?.size === 0) {
    return { items: [], nextCursor: null };
  }

  const path = chooseAccessPath(await resources.getAdSample(), criteria, sort, maxModelYear);
  const statement = buildSearchStatement(criteria, sort, cursorKey, path);
  const rows = await resources.pool.runStatement(statement);
  const page = buildPage(rows, PAGE_SIZE, (row) => [sort, ...JSON.parse(row.sortKey)]);
  return { ...page, items: await buildAdSummaries(context, context.database, page.items) };
}
