import type { SearchFilter, SearchSort, VehicleType } from '@tabelou/contract';
import { create } from 'zustand';
import type { CityChoice } from '@/lib/forms/fields';

interface SearchState {
  text: string;
  sort: SearchSort;
  filter: SearchFilter;
  /** The city of `filter.cityId`, for display. */
  city: CityChoice | null;
}

export const useSearchStore = create<SearchState>(() => ({
  text: '',
  sort: 'newest',
  filter: {},
  city: null,
}));

export function updateSearchFilter(changes: SearchFilter): void {
  useSearchStore.setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
}

/** Brands and models belong to one type, so a new type clears them. */
export function setSearchType(type: VehicleType | undefined): void {
  updateSearchFilter({ type, brand: undefined, model: undefined });
}

export function clearSearchFilters(): void {
  useSearchStore.setState({ text: '', filter: {}, city: null });
}
