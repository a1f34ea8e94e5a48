import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { VehicleDraft } from '@/lib/forms/vehicle-form';

export interface OfflineDraft extends VehicleDraft {
  /** The server refused it, so it waits for the seller's correction instead of another sync. */
  isRefused?: boolean;
}

interface OfflineDraftState {
  drafts: OfflineDraft[];
  /** The vehicle that is open in the editor, which background sync leaves alone. */
  editingId: string | null;
}

export const useOfflineDraftStore = create<OfflineDraftState>()(
  persist((): OfflineDraftState => ({ drafts: [], editingId: null }), {
    name: 'offline-drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ drafts }) => ({ drafts }),
    skipHydration: true,
  }),
);

export function findOfflineDraft(id: string): OfflineDraft | undefined {
  return useOfflineDraftStore.getState().drafts.find((draft) => draft.id === id);
}

export function removeOfflineDraft(id: string): void {
  useOfflineDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter((draft) => draft.id !== id),
  }));
}

export function storeOfflineDraft(draft: OfflineDraft): void {
  useOfflineDraftStore.setState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
  }));
}
