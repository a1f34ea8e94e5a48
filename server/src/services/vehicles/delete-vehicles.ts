import { createNotFoundError } from '../../core/errors';
import { runWithUserLock } from '../accounts/users';
import type { ServiceContext } from '../context';
import { purgeDetachedPhotos } from '../photos/photo-files';
import { deleteVehicleRows } from './vehicle-store';

/** Returns the ids that were the owner's and are now deleted, photo files included. */
export async function deleteVehicles(
  context: ServiceContext,
  ownerId: string,
  vehicleIds: string[],
): Promise<Set<string>> {
  const deletedIds = await runWithUserLock(context, ownerId, (transaction) =>
    deleteVehicleRows(transaction, ownerId, vehicleIds),
  );
  await purgeDetachedPhotos(context);
  return deletedIds;
}

export async function deleteVehicle(
  context: ServiceContext,
  ownerId: string,
  vehicleId: string,
): Promise<void> {
  const deletedIds = await deleteVehicles(context, ownerId, [vehicleId]);
  if (deletedIds.size === 0) throw createNotFoundError('vehicle', vehicleId);
}
