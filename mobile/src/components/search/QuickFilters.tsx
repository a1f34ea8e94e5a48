import { searchSortSchema } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { chooseOption } from '@/components/ui/prompts';
import { setSearchType, updateSearchFilter, useSearchStore } from '@/stores/search-store';
import { TypeFilter } from './TypeFilter';

export function QuickFilters(): ReactNode {
  const { t } = useTranslation();
  const { sort, filter } = useSearchStore();

  async function chooseSort(): Promise<void> {
    const options = searchSortSchema.options.map((value) => ({
      value,
      label: t(`search.sorts.${value}`),
      isSelected: value === sort,
    }));
    useSearchStore.setState({ sort: (await chooseOption(t('search.sortTitle'), options)) ?? sort });
  }

  return (
    <>
      <TypeFilter value={filter.type} onChange={setSearchType} />
      <ChipRow>
        <Chip icon="swap-vertical" label={t(`search.sorts.${sort}`)} onPress={chooseSort} />
        <Chip
          icon="arrow-down-circle"
          label={t('search.belowFipeOnly')}
          isSelected={filter.belowFipeOnly === true}
          onPress={() => updateSearchFilter({ belowFipeOnly: !filter.belowFipeOnly || undefined })}
        />
      </ChipRow>
    </>
  );
}
