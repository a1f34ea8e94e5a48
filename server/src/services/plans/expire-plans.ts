import { ACTIVE_AD_LIMITS } from '@tabelou/contract';
import { desc, lte } from 'drizzle-orm';
import { users } from '../../models/users';
import { vehicles } from '../../models/vehicles';
import { runWithUserLock, updateUser } from '../accounts/users';
import type { ServiceContext } from '../context';
import { buildActiveAdCondition, saveVehicles } from '../vehicles/vehicle-store';

interface ExpirySummary {
  expiredPlanCount: number;
  archivedAdCount: number;
}

/** Returns each lapsed account to the free plan and archives all but its newest active ads. */
export async function expirePlans(context: ServiceContext): Promise<ExpirySummary> {
  const now = context.getNow();
  const lapsedUsers = await context.database
    .select({ id: users.id })
    .from(users)
    .where(lte(users.planExpiresAt, now));
  const summary = { expiredPlanCount: 0, archivedAdCount: 0 };
  for (const { id } of lapsedUsers) {
    await runWithUserLock(context, id, async (transaction, { planExpiresAt }) => {
      // A renewal or another run can come between the query and the lock.
      if (planExpiresAt === null || planExpiresAt > now) return;
      const excessAds = await transaction
        .select()
        .from(vehicles)
        .where(buildActiveAdCondition(id))
        .orderBy(desc(vehicles.publishedAt), desc(vehicles.createdAt), desc(vehicles.id))
        .offset(ACTIVE_AD_LIMITS.free);
      const archivedAds = excessAds.map((ad) => ({ ...ad, status: 'archived' as const }));
      await saveVehicles(context, transaction, archivedAds);
      await updateUser(transaction, id, { plan: 'free', planExpiresAt: null });
      summary.expiredPlanCount += 1;
      summary.archivedAdCount += archivedAds.length;
    });
  }
  return summary;
}
