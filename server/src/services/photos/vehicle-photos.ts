import { and, eq, notInArray, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../core/database';
import { createValidationError } from '../../core/errors';
import { photos, type PhotoRow } from '../../models/photos';
import type { VehicleRow } from '../../models/vehicles';
import { runWithUserLock } from '../accounts/users';
import type { ServiceContext } from '../context';
import { getOwnVehicle, saveVehicles } from '../vehicles/vehicle-store';
import { purgeDetachedPhotos } from './photo-files';

export function listPhotos(executor: Executor, vehicleId: string): Promise<PhotoRow[]> {
  return executor
    .select()
    .from(photos)
    .where(eq(photos.vehicleId, vehicleId))
    .orderBy(photos.order);
}

export async function setCoverPhoto(
  context: ServiceContext,
  transaction: Transaction,
  vehicle: VehicleRow,
  coverStorageKey: string | null,
): Promise<VehicleRow> {
  const [savedVehicle] = await saveVehicles(context, transaction, [
    { ...vehicle, coverStorageKey },
  ]);
  return savedVehicle as VehicleRow;
}

/** Keeps the photos whose ids `selectPhotoIds` returns, in that order, and removes the others. */
export async function arrangePhotos(
  context: ServiceContext,
  ownerId: string,
  vehicleId: string,
  selectPhotoIds: (currentPhotoIds: string[]) => string[],
): Promise<VehicleRow> {
  const savedVehicle = await runWithUserLock(context, ownerId, async (transaction) => {
    const vehicle = await getOwnVehicle(transaction, ownerId, vehicleId);
    const currentPhotos = await listPhotos(transaction, vehicleId);
    const storageKeysById = new Map(currentPhotos.map((photo) => [photo.id, photo.storageKey]));
    const photoIds = selectPhotoIds([...storageKeysById.keys()]);
    const storageKeys = [...new Set(photoIds)].flatMap((id) => storageKeysById.get(id) ?? []);
    if (storageKeys.length < photoIds.length) throw createValidationError({ photoIds: 'invalid' });
    if (storageKeys.length === 0 && vehicle.status === 'active') {
      throw createValidationError({ photos: 'required' });
    }
    await transaction
      .update(photos)
      .set({ vehicleId: null })
      .where(and(eq(photos.vehicleId, vehicleId), notInArray(photos.storageKey, storageKeys)));
    await transaction
      .update(photos)
      .set({
        order: sql`array_position(${sql.param(storageKeys)}::text[], ${photos.storageKey}) - 1`,
      })
      .where(eq(photos.vehicleId, vehicleId));
    return setCoverPhoto(context, transaction, vehicle, storageKeys[0] ?? null);
  });
  await purgeDetachedPhotos(context);
  return savedVehicle;
}

/** Also succeeds when the vehicle has no such photo, so that a retry is not an error. */
export async function deletePhoto(
  context: ServiceContext,
  ownerId: string,
  vehicleId: string,
  photoId: string,
): Promise<void> {
  await arrangePhotos(context, ownerId, vehicleId, (ids) => ids.filter((id) => id !== photoId));
}
