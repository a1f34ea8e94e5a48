import type { PaidPlan, PlanOptions, User } from '@tabelou/contract';
import { max } from 'date-fns/max';
import { eq } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../core/errors';
import { purchases } from '../../models/purchases';
import { users } from '../../models/users';
import { runWithUserLock, toUser, updateUser } from '../accounts/users';
import type { ServiceContext } from '../context';
import { addPlanPeriod } from './paid-plan';

/** WhatsApp links and mail links each prefill a message from their own query parameter. */
function buildSupportUrl(supportUrl: string, userId: string): string {
  const url = new URL(supportUrl);
  const message = `Quero assinar um plano do Tabelou. Minha conta: ${userId}`;
  if (url.protocol === 'mailto:') url.searchParams.set('body', message);
  else if (url.hostname === 'wa.me') url.searchParams.set('text', message);
  else url.searchParams.set('accountId', userId);
  // Mail clients do not read `+` as a space.
  url.search = url.search.replaceAll('+', '%20');
  return url.href;
}

export function getPlanOptions(context: ServiceContext, userId: string): PlanOptions {
  return {
    acceptsReceipts: context.receiptVerifier !== null,
    supportUrl: context.supportUrl && buildSupportUrl(context.supportUrl, userId),
  };
}

/** The expiry is the receipt's own, so a replay extends nothing; nor does a receipt shorten a plan. */
export async function redeemReceipt(
  context: ServiceContext,
  userId: string,
  receipt: string,
): Promise<User> {
  if (!context.receiptVerifier) {
    throw new ApiError('invalid_receipt', 'This server has no billing vendor to verify receipt.');
  }
  const purchase = await context.receiptVerifier.verifyReceipt(receipt);
  if (!purchase) throw new ApiError('invalid_receipt', 'The billing vendor did not issue receipt.');
  const { purchaseId, plan, expiresAt } = purchase;
  if (expiresAt <= context.getNow()) {
    throw new ApiError('invalid_receipt', `receipt expired at ${expiresAt.toISOString()}.`);
  }
  return runWithUserLock(context, userId, async (transaction, user) => {
    const [storedPurchase] = await transaction
      .insert(purchases)
      .values({ purchaseId, userId })
      .onConflictDoUpdate({ target: purchases.purchaseId, set: { purchaseId } })
      .returning();
    if (storedPurchase?.userId !== userId) {
      throw new ApiError('invalid_receipt', 'receipt belongs to another account.');
    }
    if (user.planExpiresAt && user.planExpiresAt >= expiresAt) return toUser(context, user);
    const changes = { plan, planExpiresAt: expiresAt };
    return toUser(context, await updateUser(transaction, userId, changes));
  });
}

/** Adds one period of `plan` to whatever time the user has left. */
export async function grantPlan(
  context: ServiceContext,
  userId: string,
  plan: PaidPlan,
): Promise<User> {
  const userCount = await context.database.$count(users, eq(users.id, userId));
  if (userCount === 0) throw createNotFoundError('user', userId);
  return runWithUserLock(context, userId, async (transaction, user) => {
    const now = context.getNow();
    const planExpiresAt = addPlanPeriod(max([now, user.planExpiresAt ?? now]), plan);
    return toUser(context, await updateUser(transaction, userId, { plan, planExpiresAt }));
  });
}
