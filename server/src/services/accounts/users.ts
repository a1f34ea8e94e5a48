import type { User } from '@tabelou/contract';
import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../core/database';
import { ApiError } from '../../core/errors';
import { users, type UserRow } from '../../models/users';
import { getCity } from '../cities/cities';
import type { ServiceContext } from '../context';
import { getCurrentPlan } from '../plans/paid-plan';

/** An account can be deleted between a request's authentication and its first write. */
function requireAccount(user: UserRow | undefined): UserRow {
  if (!user) throw new ApiError('unauthenticated', 'The account was deleted.');
  return user;
}

/**
 * Serializes one user's writes until the transaction ends. Taking this lock first makes limits
 * hold under concurrent requests and keeps those requests from deadlocking on vehicle rows.
 */
async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return requireAccount(user);
}

export function runWithUserLock<Result>(
  context: ServiceContext,
  userId: string,
  operation: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction(async (transaction) =>
    operation(transaction, await lockUser(transaction, userId)),
  );
}

export async function updateUser(
  executor: Executor,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  const [user] = await executor.update(users).set(changes).where(eq(users.id, userId)).returning();
  return requireAccount(user);
}

export function toUser(context: ServiceContext, user: UserRow): User {
  const city = user.cityId === null ? null : getCity(user.cityId);
  const plan = getCurrentPlan(user, context.getNow());
  return {
    id: user.id,
    displayName: user.displayName,
    role: user.role,
    storeName: user.storeName,
    storeWebsite: user.storeWebsite,
    cityId: user.cityId,
    city: city?.name ?? null,
    state: city?.state ?? null,
    contactPhone: user.contactPhone,
    plan,
    planExpiresAt: plan === 'free' ? null : (user.planExpiresAt?.toISOString() ?? null),
    isOnboarded: user.displayName !== '' && city !== null,
    createdAt: user.createdAt.toISOString(),
  };
}
