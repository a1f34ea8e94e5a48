import { createHash, randomBytes } from 'node:crypto';
import { profileSchema, type SignInResponse } from '@tabelou/contract';
import { addDays } from 'date-fns/addDays';
import { and, eq, getTableColumns, gt, lte } from 'drizzle-orm';
import { ApiError } from '../../core/errors';
import { sessions } from '../../models/sessions';
import { users, type UserRow } from '../../models/users';
import type { ServiceContext } from '../context';
import type { Identity } from './id-token-verifier';
import { toUser, updateUser } from './users';

const SESSION_DAY_COUNT = 90;
const TOKEN_BYTE_COUNT = 32;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

async function verifyIdentity(context: ServiceContext, idToken: string): Promise<Identity> {
  const identity = await context.idTokenVerifier.verifyIdToken(idToken).catch((error: unknown) => {
    context.logger.warn({ err: error }, 'ID token verification is unavailable');
    throw new ApiError('service_unavailable', "Google's signing keys are unavailable. Try again.");
  });
  if (!identity) throw new ApiError('unauthenticated', 'idToken is not a valid Google ID token.');
  return identity;
}

/** Creates the account at its first sign-in. */
export async function signIn(context: ServiceContext, idToken: string): Promise<SignInResponse> {
  const { authId, name } = await verifyIdentity(context, idToken);
  const displayName = profileSchema.shape.displayName.catch('').parse(name);
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const now = context.getNow();
  return context.database.transaction(async (transaction) => {
    const [user] = (await transaction
      .insert(users)
      .values({ authId, displayName, createdAt: now })
      .onConflictDoUpdate({ target: users.authId, set: { authId } })
      .returning()) as [UserRow];
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), lte(sessions.expiresAt, now)));
    await transaction.insert(sessions).values({
      tokenHash: hashToken(token),
      userId: user.id,
      expiresAt: addDays(now, SESSION_DAY_COUNT),
    });
    return { token, user: toUser(context, user) };
  });
}

export async function findSessionUser(
  context: ServiceContext,
  token: string,
): Promise<UserRow | null> {
  const [user] = await context.database
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, context.getNow())));
  return user ?? null;
}

/** Also clears the push token, so that the device's next user sees none of this account's alerts. */
export async function signOut(
  context: ServiceContext,
  userId: string,
  token: string,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await updateUser(transaction, userId, { pushToken: null });
    await transaction.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
  });
}
