import type { FlashListRef } from '@shopify/flash-list';
import type { Page } from '@tabelou/contract';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { QueryPlaceholder, StaleNotice } from './QueryState';
import { Spinner } from './Spinner';
import { CardList } from './VirtualList';

interface PagedListProps<Item> extends PagedQuery<Page<Item>> {
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactNode;
  emptyState: ReactElement | null;
  skeletonClassName?: string;
}

/** Adds endless scrolling, pull to refresh and the loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  items,
  queryHash,
  loadNextPage,
  getKey,
  renderItem,
  header,
  emptyState,
  skeletonClassName,
}: PagedListProps<Item>): ReactNode {
  const refreshProps = usePullToRefresh(query.refetch);
  const hasHeader = Boolean(header || (items && query.error));
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [queryHash]);
  return (
    <CardList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      {...refreshProps}
      onEndReachedThreshold={1.5}
      onEndReached={() => {
        if (query.hasNextPage) void loadNextPage();
      }}
      ListHeaderComponent={
        <View className={hasHeader ? 'gap-2 pb-3' : ''}>
          {header}
          {items && <StaleNotice query={query} />}
        </View>
      }
      ListEmptyComponent={
        items ? (
          emptyState
        ) : (
          <QueryPlaceholder query={query} skeletonClassName={skeletonClassName} />
        )
      }
      ListFooterComponent={
        <View className="pt-4">
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && (
            <StaleNotice query={{ error: query.error, refetch: loadNextPage }} />
          )}
        </View>
      }
    />
  );
}
