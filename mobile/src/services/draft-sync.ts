import { hasErrorCode, isTransientError } from '@/lib/api-error';
import {
  findOfflineDraft,
  isStoredDraft,
  removeOfflineDraft,
  storeOfflineDraft,
  useOfflineDraftStore,
} from '@/stores/offline-draft-store';
import { uploadDraft } from './draft-upload';
import { invalidateVehicleQueries } from './query-client';

/** Sends the offline drafts as drafts; it never publishes. Resolves to the number that remain. */
export async function syncOfflineDrafts(): Promise<number> {
  for (const { id } of useOfflineDraftStore.getState().drafts) {
    const draft = findOfflineDraft(id);
    if (!draft || draft.isRefused || id === useOfflineDraftStore.getState().editingId) continue;
    try {
      await uploadDraft(draft);
      if (isStoredDraft(draft)) removeOfflineDraft(id);
      invalidateVehicleQueries();
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) throw error;
      if (!isTransientError(error) && isStoredDraft(draft)) {
        storeOfflineDraft({ ...draft, isRefused: true });
      }
    }
  }
  return useOfflineDraftStore.getState().drafts.length;
}
