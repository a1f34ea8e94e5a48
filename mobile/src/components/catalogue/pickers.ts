import {
  fuelSchema,
  vehicleTypeSchema,
  type CatalogueVersion,
  type Fuel,
  type MatchesQuery,
  type Page,
  type VehicleType,
  type VersionsQuery,
  type YearsQuery,
} from '@tabelou/contract';
import { t } from 'i18next';
import type { ListRowContent } from '@/components/ui/ListRow';
import { chooseOption, type Option } from '@/components/ui/prompts';
import { chooseFromList } from '@/components/ui/SearchableList';
import {
  fetchBrands,
  fetchMatches,
  fetchModels,
  fetchModelYears,
  fetchVersions,
} from '@/services/api/catalogue.api';

/** Without a type, merges the names of all three. */
async function fetchNames(
  type: VehicleType | null,
  fetchOfType: (type: VehicleType) => Promise<Page<string>>,
): Promise<{ items: string[] }> {
  if (type) return fetchOfType(type);
  const pages = await Promise.all(vehicleTypeSchema.options.map(fetchOfType));
  return {
    items: [...new Set(pages.flatMap(({ items }) => items))].sort(
      new Intl.Collator('pt-BR').compare,
    ),
  };
}

export function chooseBrand(type: VehicleType | null): Promise<string | undefined> {
  return chooseFromList(t('fields.brand'), {
    queryKey: ['brands', type],
    fetchItems: () => fetchNames(type, fetchBrands),
  });
}

export function chooseModel(type: VehicleType | null, brand: string): Promise<string | undefined> {
  return chooseFromList(t('fields.model'), {
    queryKey: ['models', type, brand],
    fetchItems: () => fetchNames(type, (value) => fetchModels({ type: value, brand })),
  });
}

export function chooseModelYear(query: YearsQuery): Promise<number | undefined> {
  return chooseFromList(t('fields.modelYear'), {
    queryKey: ['model-years', query],
    fetchItems: () => fetchModelYears(query),
  });
}

function describeVersion({
  version,
  brand,
  fipeCode,
  modelYears,
}: CatalogueVersion): ListRowContent {
  const yearRange = [...new Set([modelYears.at(-1), modelYears[0]])].join('–');
  return { label: version, detail: `${brand} · ${yearRange} · FIPE ${fipeCode}` };
}

export function chooseVersion(query: VersionsQuery): Promise<CatalogueVersion | undefined> {
  return chooseFromList(t('fields.version'), {
    queryKey: ['versions', query],
    fetchItems: () => fetchVersions(query),
    describeItem: describeVersion,
  });
}

export function chooseVersionByText({
  q: initialText,
  ...query
}: MatchesQuery): Promise<CatalogueVersion | undefined> {
  return chooseFromList(t('fields.fipeCode'), {
    queryKey: ['matches', query],
    fetchItems: async (q) => (q ? fetchMatches({ ...query, q }) : { items: [] }),
    isSearchedRemotely: true,
    searchLabel: t('versions.findPlaceholder'),
    describeItem: describeVersion,
    initialText,
  });
}

export function chooseFuel(): Promise<Fuel | undefined> {
  return chooseOption(
    t('fields.fuel'),
    fuelSchema.options.map((value) => ({ value, label: t(`fuels.${value}`) })),
  );
}

export function getVehicleTypeOptions(): Option<VehicleType>[] {
  return vehicleTypeSchema.options.map((value) => ({ value, label: t(`vehicleTypes.${value}`) }));
}
