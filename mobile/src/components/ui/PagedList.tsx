import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Page } from '@tabelou/contract';
import { useEffect, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { QueryPlaceholder, StaleNotice } from './QueryState';
import { Spinner } from './Spinner';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };
const FOLLOW_DATA_ORDER = { disabled: true };

function ItemSeparator(): ReactNode {
  return <View className="h-3" />;
}

/** A virtualized list of cards with the screen's padding. */
export function CardList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      ItemSeparatorComponent={ItemSeparator}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_DATA_ORDER}
      {...listProps}
    />
  );
}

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
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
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
            <StaleNotice query={{ error: query.error, refetch: query.fetchNextPage }} />
          )}
        </View>
      }
    />
  );
}
