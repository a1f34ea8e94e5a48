import type { UpdateProfileRequest, User } from '@tabelou/contract';
import { eq, or, sql } from 'drizzle-orm';
import { createValidationError } from '../../core/errors';
import { enqueueSingletonJob } from '../../core/job-queue';
import { users, type UserRow } from '../../models/users';
import { vehicles } from '../../models/vehicles';
import { getCity } from '../cities/cities';
import type { ServiceContext } from '../context';
import { purgeDetachedPhotos } from '../photos/photo-files';
import { buildActiveAdCondition, deleteVehicleRows } from '../vehicles/vehicle-store';
import { runWithUserLock, toUser, updateUser } from './users';

export async function updateProfile(
  context: ServiceContext,
  user: UserRow,
  changes: UpdateProfileRequest,
): Promise<User> {
  if (Object.keys(changes).length === 0) return toUser(context, user);
  const removesPhone = changes.contactPhone === null && user.contactPhone !== null;
  if (removesPhone && (await context.database.$count(vehicles, buildActiveAdCondition(user.id)))) {
    throw createValidationError({ contactPhone: 'required' });
  }
  const cityId = changes.cityId && getCity(changes.cityId).id;
  return toUser(context, await updateUser(context.database, user.id, { ...changes, cityId }));
}

/** A push token addresses a device, so it moves here from any other account that had it. */
export async function setPushToken(
  context: ServiceContext,
  userId: string,
  pushToken: string | null,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pushToken}, 1))`);
    await transaction
      .update(users)
      .set({ pushToken: sql`case when ${users.id} = ${userId} then ${pushToken} end` })
      .where(or(eq(users.id, userId), sql`${users.pushToken} = ${pushToken}`));
  });
}

/** The tables that hold a user's data cascade from `users`. */
export async function deleteAccount(context: ServiceContext, userId: string): Promise<void> {
  await runWithUserLock(context, userId, async (transaction) => {
    await deleteVehicleRows(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
    // Search shares the names that sellers typed between ads, so those rows cannot cascade.
    await enqueueSingletonJob(transaction, 'delete-unused-titles');
  });
  await purgeDetachedPhotos(context);
}
