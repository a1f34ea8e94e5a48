import { hasErrorCode, isTransientError } from '@/lib/api-error';
import {
  findOfflineDraft,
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
      if (findOfflineDraft(id) === draft) removeOfflineDraft(id);
      invalidateVehicleQueries();
    } catch (error) {
      if (isTransientError(error) || hasErrorCode(error, 'unauthenticated')) throw error;
      if (findOfflineDraft(id) === draft) storeOfflineDraft({ ...draft, isRefused: true });
    }
  }
  return useOfflineDraftStore.getState().drafts.length;
}
