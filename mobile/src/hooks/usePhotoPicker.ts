import { MAX_PHOTO_COUNT } from '@tabelou/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { changeVehicleFields, type VehicleDraft, type VehicleForm } from '@/lib/forms/vehicle-form';
import { pickPhotos, type PhotoSource } from '@/services/device/photo-picker';
import { storeOfflineDraft } from '@/stores/offline-draft-store';
import { showToast } from '@/stores/toast-store';

export type PhotoPicker = UseMutationResult<
  Awaited<ReturnType<typeof pickPhotos>>,
  Error,
  PhotoSource
>;

/** Android can end the app while its camera is open, so `getBackup`'s draft is stored meanwhile. */
export function usePhotoPicker(
  form: VehicleForm,
  getBackup: () => VehicleDraft | undefined,
): PhotoPicker {
  return useMutation({
    mutationFn(source: PhotoSource) {
      const backup = getBackup();
      const removeBackup = backup && storeOfflineDraft(backup);
      return pickPhotos(source, MAX_PHOTO_COUNT - form.getValues('photos').length).finally(
        removeBackup,
      );
    },
    onSuccess(result) {
      if (result === 'denied') return;
      changeVehicleFields(form, {
        photos: [...form.getValues('photos'), ...result.photoIds.map((id) => ({ id }))].slice(
          0,
          MAX_PHOTO_COUNT,
        ),
      });
      if (result.unreadableCount > 0)
        showToast(t('photos.unreadable', { count: result.unreadableCount }));
    },
  });
}
