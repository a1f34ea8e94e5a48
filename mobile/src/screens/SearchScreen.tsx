import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdCard } from '@/components/ads/AdCard';
import { openFilterSheet } from '@/components/search/FilterSheet';
import { QuickFilters } from '@/components/search/QuickFilters';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { useAdSearch } from '@/hooks/useAdSearch';
import { countSheetFilters } from '@/lib/forms/filter-form';
import { clearSearchFilters, useSearchStore } from '@/stores/search-store';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { text, filter } = useSearchStore();
  const search = useAdSearch();
  const isFiltered = text !== '' || Object.values(filter).some((value) => value !== undefined);

  return (
    <Screen
      isTab
      title={t('common.appName')}
      subtitle={t('search.tagline')}
      leading={<Logo size={48} />}
    >
      <View className="flex-row gap-2 px-4 pb-2">
        <View className="flex-1">
          <SearchInput
            label={t('search.placeholder')}
            value={text}
            onChange={(value) => useSearchStore.setState({ text: value })}
          />
        </View>
        <IconButton
          icon="options-outline"
          label={t('filters.title')}
          count={countSheetFilters(filter)}
          onPress={openFilterSheet}
        />
      </View>
      <PagedList
        {...search}
        header={<QuickFilters />}
        getKey={(ad) => ad.id}
        renderItem={(ad) => <AdCard ad={ad} />}
        skeletonClassName="h-80"
        emptyState={
          isFiltered ? (
            <EmptyState
              icon="search"
              title={t('search.empty')}
              action={{ label: t('search.clearFilters'), onPress: clearSearchFilters }}
            />
          ) : (
            <EmptyState
              icon="car-outline"
              title={t('search.noAds')}
              message={t('search.noAdsHint')}
            />
          )
        }
      />
    </Screen>
  );
}
