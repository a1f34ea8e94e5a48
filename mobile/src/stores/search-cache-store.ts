import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AdSummary } from '@tabelou/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SearchCacheState {
  /** The first page of the last search that found ads. */
  ads: AdSummary[] | null;
}

export const useSearchCacheStore = create<SearchCacheState>()(
  persist((): SearchCacheState => ({ ads: null }), {
    name: 'search-cache',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
