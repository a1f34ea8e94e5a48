import type { PaidPlan, Plan } from '@tabelou/contract';
import { addMonths } from 'date-fns/addMonths';
import { gt, ne, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../core/errors';
import { users, type UserRow } from '../../models/users';

const PLAN_MONTH_COUNTS: Record<PaidPlan, number> = { monthly: 1, annual: 12 };

/** A plan lapses at its expiry, whether or not `expire-plans` has run since. */
export function getCurrentPlan({ plan, planExpiresAt }: UserRow, now: Date): Plan {
  return planExpiresAt !== null && planExpiresAt > now ? plan : 'free';
}

/** Selects the rows of `users` whose `getCurrentPlan` is not `free`. */
export function buildPaidPlanCondition(now: Date): SQL {
  return sql`(${ne(users.plan, 'free')} and ${gt(users.planExpiresAt, now)})`;
}

export function assertPaidPlan(user: UserRow, now: Date): void {
  if (getCurrentPlan(user, now) === 'free') {
    throw new ApiError('plan_required', 'This request needs a monthly or annual plan.');
  }
}

export function addPlanPeriod(start: Date, plan: PaidPlan): Date {
  return addMonths(start, PLAN_MONTH_COUNTS[plan]);
}
