import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { VehicleDraft } from '@/lib/forms/vehicle-form';

export interface OfflineDraft extends VehicleDraft {
  /** The server refused it, so it waits for the seller's correction instead of another sync. */
  isRefused?: boolean;
  /** Only photos are left to send. Sending the fields again could undo a later price change. */
  areFieldsSent?: boolean;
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

/** Returns a function that restores what was stored for the vehicle before. */
export function storeOfflineDraft(draft: OfflineDraft): () => void {
  const previousDraft = findOfflineDraft(draft.id);
  useOfflineDraftStore.setState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
  }));
  return () => (previousDraft ? storeOfflineDraft(previousDraft) : removeOfflineDraft(draft.id));
}

/** Whether the store holds this save of the vehicle, and not a later one. */
export function isStoredDraft({ id, fields }: VehicleDraft): boolean {
  return findOfflineDraft(id)?.fields === fields;
}
