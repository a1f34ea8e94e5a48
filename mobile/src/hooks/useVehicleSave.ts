import type { VehicleStatus } from '@tabelou/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { ensureContactPhone } from '@/components/account/ContactPhoneSheet';
import { confirmOutlierPrices } from '@/components/fipe/confirm-outlier-prices';
import { hasErrorCode, isTransientError } from '@/lib/api-error';
import type { VehicleDraft } from '@/lib/forms/vehicle-form';
import { isOutlierPrice } from '@/lib/vehicle-checks';
import { updateVehicle } from '@/services/api/vehicles.api';
import { uploadDraft, type UploadProgress } from '@/services/draft-upload';
import { invalidateVehicleQueries, queryClient } from '@/services/query-client';
import { removeOfflineDraft, storeOfflineDraft } from '@/stores/offline-draft-store';
import { getReferenceQueryOptions } from './useReferenceValue';

interface SaveRequest {
  draft: VehicleDraft;
  shouldPublish: boolean;
}

/** The key of the message for the seller, or null when they stopped to correct the price. */
type SaveOutcome =
  | 'common.saved'
  | `editor.${'published' | 'draftSaved' | 'savedOffline' | 'savedAfterFailure'}`
  | null;

async function hasOutlierPrice({ fields }: VehicleDraft): Promise<boolean> {
  // Without a connection nothing is published, so the question waits for the next attempt.
  const reference = await queryClient
    .fetchQuery({ ...getReferenceQueryOptions(fields), retry: false })
    .catch(() => 'unavailable');
  if (typeof reference === 'string' || !fields.askingPrice) return false;
  return isOutlierPrice(fields.askingPrice, reference.value);
}

/** `onStored` runs once the server has the fields and photos, even if publishing is then refused. */
export function useVehicleSave(
  status: VehicleStatus,
  onStored: () => void,
): {
  mutation: UseMutationResult<SaveOutcome, Error, SaveRequest>;
  progress: UploadProgress | null;
} {
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  // Only a draft is kept offline: a change to a live ad must not apply unseen hours later.
  const isDraft = status === 'draft';

  async function storeVehicle(draft: VehicleDraft): Promise<void> {
    const undoStore = isDraft ? storeOfflineDraft(draft) : undefined;
    try {
      await uploadDraft(draft, setProgress);
    } catch (error) {
      if (!isTransientError(error) && !hasErrorCode(error, 'unauthenticated')) undoStore?.();
      throw error;
    } finally {
      setProgress(null);
    }
    removeOfflineDraft(draft.id);
    onStored();
  }

  async function saveVehicle({ draft, shouldPublish }: SaveRequest): Promise<SaveOutcome> {
    const isForAd = shouldPublish || status === 'active';
    if (isForAd && (await hasOutlierPrice(draft)) && !(await confirmOutlierPrices(1))) return null;
    try {
      await storeVehicle(draft);
      if (!shouldPublish || !(await ensureContactPhone()))
        return isDraft ? 'editor.draftSaved' : 'common.saved';
      await updateVehicle(draft.id, { status: 'active' });
      return 'editor.published';
    } catch (error) {
      if (!isDraft || !isTransientError(error)) throw error;
      return hasErrorCode(error, 'network_error')
        ? 'editor.savedOffline'
        : 'editor.savedAfterFailure';
    }
  }

  return {
    mutation: useMutation({ mutationFn: saveVehicle, onSettled: invalidateVehicleQueries }),
    progress,
  };
}
