import { subHours } from 'date-fns/subHours';
import { count, gt, not, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { fipeApiRequests, type FipeRequestPurpose } from '../../models/fipe-providers';
import type { ServiceContext } from '../context';

/** Anyone can cause the last two kinds of request, so 60% of the quota is out of their reach. */
const QUOTA_SHARES: Record<FipeRequestPurpose, number> = {
  active_ads: 1,
  expired_value: 0.2,
  missing_value: 0.2,
};

/** The provider does not say when its day starts; a sliding window is safe for any start. */
function buildWindowCondition(context: ServiceContext): SQL {
  return gt(fipeApiRequests.requestedAt, subHours(context.getNow(), 24));
}

export async function countRemainingRequests(
  context: ServiceContext,
  executor: Executor,
  purpose: FipeRequestPurpose,
): Promise<number> {
  const usage = await executor
    .select({ purpose: fipeApiRequests.purpose, requestCount: count() })
    .from(fipeApiRequests)
    .where(buildWindowCondition(context))
    .groupBy(fipeApiRequests.purpose);
  const totalCount = usage.reduce((sum, row) => sum + row.requestCount, 0);
  const purposeCount = usage.find((row) => row.purpose === purpose)?.requestCount ?? 0;
  const limit = context.fipeValueProvider.getDailyRequestLimit();
  const purposeLimit = Math.floor(limit * QUOTA_SHARES[purpose]);
  return Math.max(0, Math.min(limit - totalCount, purposeLimit - purposeCount));
}

/** Counts one request before it is sent; false when `purpose` has no quota left. */
export function reserveRequest(
  context: ServiceContext,
  purpose: FipeRequestPurpose,
): Promise<boolean> {
  return context.database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('tabelou.fipe-quota'))`);
    if ((await countRemainingRequests(context, transaction, purpose)) === 0) return false;
    await transaction.delete(fipeApiRequests).where(not(buildWindowCondition(context)));
    await transaction.insert(fipeApiRequests).values({ requestedAt: context.getNow(), purpose });
    return true;
  });
}
