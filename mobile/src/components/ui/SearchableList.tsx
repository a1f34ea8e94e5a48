import { getNameKey, type Page } from '@tabelou/contract';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { openSheet } from '@/stores/sheet-store';
import { EmptyState } from './EmptyState';
import { ListRow, type ListRowContent } from './ListRow';
import { QueryPlaceholder } from './QueryState';
import { SearchInput } from './SearchInput';
import { VirtualList } from './VirtualList';

interface ListSource<Item> {
  queryKey: QueryKey;
  fetchItems(text: string): Promise<Pick<Page<Item>, 'items'>>;
  /** Whether `fetchItems` applies the text; otherwise the whole list is fetched once and filtered. */
  isSearchedRemotely?: boolean;
  describeItem?(item: Item): ListRowContent;
  searchLabel?: string;
  initialText?: string;
}

function SearchableList<Item>({
  queryKey,
  fetchItems,
  isSearchedRemotely,
  describeItem = (item) => ({ label: String(item) }),
  searchLabel,
  initialText = '',
  onSelect,
}: ListSource<Item> & { onSelect(item: Item): void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const remoteText = useDebouncedValue(isSearchedRemotely ? text.trim() : '');
  const query = useQuery({
    queryKey: [...queryKey, remoteText],
    queryFn: () => fetchItems(remoteText),
    placeholderData: keepPreviousData,
  });
  const words = isSearchedRemotely ? [] : text.split(' ').map(getNameKey);
  const items = query.data?.items.filter((item) =>
    words.every((word) => getNameKey(describeItem(item).label).includes(word)),
  );

  return (
    <View className="flex-1 gap-2 px-4">
      <SearchInput label={searchLabel ?? t('common.search')} value={text} onChange={setText} />
      <VirtualList
        data={items}
        renderItem={({ item }) => (
          <ListRow {...describeItem(item)} onPress={() => onSelect(item)} />
        )}
        ListEmptyComponent={
          items ? (
            <EmptyState
              icon="search"
              title={t(text || !isSearchedRemotely ? 'common.nothingFound' : 'common.typeToSearch')}
            />
          ) : (
            <QueryPlaceholder query={query} skeletonClassName="h-12" />
          )
        }
      />
    </View>
  );
}

/** Opens a long or remote list with a search field. Resolves to undefined when it is dismissed. */
export function chooseFromList<Item>(
  title: string,
  source: ListSource<Item>,
): Promise<Item | undefined> {
  return openSheet<Item>({
    title,
    isTall: true,
    renderContent: (close) => <SearchableList {...source} onSelect={close} />,
  });
}
