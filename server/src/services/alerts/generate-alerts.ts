import { getBusinessDate } from '@tabelou/contract';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../core/database';
import { runConcurrently } from '../../core/run-concurrently';
import { opportunityQuotas } from '../../models/alerts';
import { users } from '../../models/users';
import type { ServiceContext } from '../context';
import { buildPaidPlanCondition } from '../plans/paid-plan';
import { buildPushMessage, type AlertCounts } from './alert-messages';
import { raiseAlerts, resolveAlerts } from './alert-transitions';
import { getDealerStock, type DealerStock } from './dealer-stock';
import { findOpportunities } from './opportunities';

const DAILY_OPPORTUNITY_LIMIT = 20;
const CONCURRENT_DEALER_COUNT = 3;

interface DealerResult {
  raisedCounts: AlertCounts;
  resolvedCount: number;
  /** Null when the dealer takes no pushes. */
  pushToken: string | null;
}

async function raiseOpportunityAlerts(
  transaction: Transaction,
  stock: DealerStock,
  profileCityId: number | null,
  now: Date,
): Promise<number> {
  const { userId } = stock;
  const businessDate = getBusinessDate(now);
  const [quota] = await transaction
    .select()
    .from(opportunityQuotas)
    .where(eq(opportunityQuotas.userId, userId));
  const usedCount = quota?.businessDate === businessDate ? quota.raisedCount : 0;
  const limit = DAILY_OPPORTUNITY_LIMIT - usedCount;
  const originCityId = profileCityId ?? stock.activeVehicles[0]?.cityId;
  if (limit <= 0 || !originCityId) return 0;

  const vehicleIds = await findOpportunities(transaction, stock, originCityId, limit);
  const newCount = await raiseAlerts(transaction, stock, { kind: 'opportunity', vehicleIds, now });
  const usage = { businessDate, raisedCount: usedCount + newCount };
  await transaction
    .insert(opportunityQuotas)
    .values({ userId, ...usage })
    .onConflictDoUpdate({ target: opportunityQuotas.userId, set: usage });
  return newCount;
}

/** Returns null when the account was deleted during the run. */
function updateDealerAlerts(context: ServiceContext, userId: string): Promise<DealerResult | null> {
  return context.database.transaction(async (transaction) => {
    // The row lock serializes concurrent runs, so that they share one daily quota and send one push.
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) return null;
    const now = context.getNow();
    const stock = await getDealerStock(context, userId, transaction);
    const resolvedCount = await resolveAlerts(transaction, stock);
    const opportunity = await raiseOpportunityAlerts(transaction, stock, user.cityId, now);
    // The list is newest first, so idle alerts raised last come before the opportunities.
    const vehicleIds = stock.idleVehicles.map(({ id }) => id);
    const idle = await raiseAlerts(transaction, stock, { kind: 'idle', vehicleIds, now });
    const pushToken = stock.settings.pushEnabled ? user.pushToken : null;
    return { raisedCounts: { idle, opportunity }, resolvedCount, pushToken };
  });
}

/** Returns whether a push was sent. A failed one is not retried: its alerts are in the app. */
async function sendPush(
  { pushSender, logger }: ServiceContext,
  { raisedCounts, pushToken }: DealerResult,
): Promise<boolean> {
  if (!pushSender || !pushToken || raisedCounts.idle + raisedCounts.opportunity === 0) return false;
  try {
    await pushSender.send(buildPushMessage(pushToken, raisedCounts));
    return true;
  } catch (error) {
    logger.warn({ err: error }, 'Push delivery failed');
    return false;
  }
}

/** Each dealer commits separately, so a repeated or resumed run does only the remaining work. */
export async function generateAlerts(context: ServiceContext): Promise<Record<string, number>> {
  const dealers = await context.database
    .select({ id: users.id })
    .from(users)
    .where(buildPaidPlanCondition(context.getNow()));
  const totals = { idleCount: 0, opportunityCount: 0, resolvedCount: 0, pushCount: 0 };
  await runConcurrently(dealers, CONCURRENT_DEALER_COUNT, async ({ id }) => {
    const result = await updateDealerAlerts(context, id);
    if (!result) return;
    totals.idleCount += result.raisedCounts.idle;
    totals.opportunityCount += result.raisedCounts.opportunity;
    totals.resolvedCount += result.resolvedCount;
    if (await sendPush(context, result)) totals.pushCount++;
  });
  return { dealerCount: dealers.length, ...totals };
}
