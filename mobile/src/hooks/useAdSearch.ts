import type { AdSummary, Page } from '@tabelou/contract';
import { searchAds } from '@/services/api/ads.api';
import { hasErrorCode } from '@/lib/api-error';
import { useSearchCacheStore } from '@/stores/search-cache-store';
import { useSearchStore } from '@/stores/search-store';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** Runs the search in the store. Offline, it falls back to the last stored page. */
export function useAdSearch(): PagedQuery<Page<AdSummary>> {
  const { text, sort, filter } = useSearchStore();
  const cachedAds = useSearchCacheStore((state) => state.ads);
  const searchQuery = { ...filter, sort, q: useDebouncedValue(text.trim()) || undefined };

  const search = usePagedQuery(['search', searchQuery], async (cursor) => {
    const page = await searchAds({ ...searchQuery, cursor });
    if (!cursor && page.items.length > 0) useSearchCacheStore.setState({ ads: page.items });
    return page;
  });

  const isOffline = hasErrorCode(search.query.error, 'network_error');
  return { ...search, items: search.items ?? (isOffline && cachedAds ? cachedAds : undefined) };
}
