import { eq } from 'drizzle-orm';
import { createNotFoundError } from '../../core/errors';
import { vehicles } from '../../models/vehicles';
import { runWithUserLock } from '../accounts/users';
import type { ServiceContext } from '../context';
import { getOwnVehicle, saveVehicles } from './vehicle-store';

/** The operator's takedown. The owner keeps the vehicle and its figures but cannot publish it again. */
export async function removeAd(context: ServiceContext, vehicleId: string): Promise<void> {
  const [ad] = await context.database
    .select({ ownerId: vehicles.ownerId })
    .from(vehicles)
    .where(eq(vehicles.id, vehicleId));
  if (!ad) throw createNotFoundError('vehicle', vehicleId);
  await runWithUserLock(context, ad.ownerId, async (transaction) => {
    const vehicle = await getOwnVehicle(transaction, ad.ownerId, vehicleId);
    const status = vehicle.status === 'sold' ? 'sold' : 'archived';
    await saveVehicles(context, transaction, [{ ...vehicle, status, removedAt: context.getNow() }]);
  });
}
