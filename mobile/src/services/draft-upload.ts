import { MAX_PHOTO_COUNT, type OwnVehicle } from '@tabelou/contract';
import { isTransientError } from '@/lib/api-error';
import type { VehicleDraft } from '@/lib/forms/vehicle-form';
import { isStoredDraft, storeOfflineDraft, type OfflineDraft } from '@/stores/offline-draft-store';
import {
  createVehicle,
  deletePhoto,
  fetchOwnVehicle,
  setPhotoOrder,
  updateVehicle,
  uploadPhoto,
} from './api/vehicles.api';
import { getAppServices } from './app-services';

const UPLOAD_RETRY_DELAYS_MS = [500, 1000, 2000];

export interface UploadProgress {
  position: number;
  total: number;
  fraction: number;
}
type ProgressHandler = (progress: UploadProgress) => void;

/** The client-generated photo id makes a retry store the photo once. */
async function uploadPhotoWithRetries(
  vehicleId: string,
  photoId: string,
  onProgress: (fraction: number) => void,
): Promise<unknown> {
  const file = await getAppServices().photoFiles.getUploadPart(photoId);
  for (const delayMs of UPLOAD_RETRY_DELAYS_MS) {
    try {
      return await uploadPhoto(vehicleId, photoId, file, onProgress);
    } catch (error) {
      if (!isTransientError(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return uploadPhoto(vehicleId, photoId, file, onProgress);
}

async function uploadPhotos(
  draft: VehicleDraft,
  vehicle: OwnVehicle,
  onProgress?: ProgressHandler,
): Promise<void> {
  const draftIds = draft.photos.map(({ id }) => id);
  const storedIds = vehicle.photos.map(({ id }) => id);
  const removedIds = storedIds.filter((id) => draft.removedPhotoIds.includes(id));
  const newPhotos = draft.photos.filter(
    ({ id, thumbnailUrl }) => !thumbnailUrl && !storedIds.includes(id),
  );

  for (const [index, photo] of newPhotos.entries()) {
    // Removal waits until room is needed, because an active ad cannot lose its last photo.
    const replacedId = storedIds.length + index >= MAX_PHOTO_COUNT ? removedIds.pop() : undefined;
    if (replacedId) await deletePhoto(draft.id, replacedId);
    await uploadPhotoWithRetries(draft.id, photo.id, (fraction) =>
      onProgress?.({
        position: index + 1,
        total: newPhotos.length,
        fraction: (index + fraction) / newPhotos.length,
      }),
    );
  }
  if (draftIds.join() === storedIds.join()) return;

  // A website import or another device can add photos while the editor is open; they go last.
  const currentIds = (await fetchOwnVehicle(draft.id)).photos.map(({ id }) => id);
  const orderedIds = [...new Set([...draftIds, ...currentIds])];
  await setPhotoOrder(
    draft.id,
    orderedIds.filter((id) => currentIds.includes(id) && !draft.removedPhotoIds.includes(id)),
  );
}

async function sendFields(draft: VehicleDraft): Promise<OwnVehicle> {
  const { id, isNew } = draft;
  // The server takes a coded vehicle's names from its catalogue, which can be newer than the draft.
  const fields = draft.fields.fipeCode
    ? { ...draft.fields, brand: null, model: null, version: null }
    : draft.fields;
  // A repeated creation returns the vehicle unchanged, so the update follows in every case.
  if (isNew) await createVehicle({ ...fields, id });
  const vehicle = await updateVehicle(id, fields);
  if (isStoredDraft(draft)) storeOfflineDraft({ ...draft, areFieldsSent: true });
  return vehicle;
}

const lastUploads = new Map<string, Promise<void>>();

/** Stores a draft's fields and photos on the server without changing its status. Safe to repeat. */
export function uploadDraft(draft: OfflineDraft, onProgress?: ProgressHandler): Promise<void> {
  // Uploads of one vehicle run in order, so that a slow sync cannot overwrite a newer save.
  const upload = Promise.allSettled([lastUploads.get(draft.id)])
    .then(() => (draft.areFieldsSent ? fetchOwnVehicle(draft.id) : sendFields(draft)))
    .then((vehicle) => uploadPhotos(draft, vehicle, onProgress));
  lastUploads.set(draft.id, upload);
  return upload;
}
