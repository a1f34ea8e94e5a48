import { ACTIVE_AD_LIMITS } from '@tabelou/contract';
import { desc, lte } from 'drizzle-orm';
import { users } from '../../models/users';
import { vehicles, type VehicleRow } from '../../models/vehicles';
import { updateUser } from '../accounts/users';
import type { ServiceContext } from '../context';
import { buildActiveAdCondition, saveVehicles } from '../vehicles/vehicle-store';

/** Returns the ads that it archived, or null when no lapsed plan is left. */
function expireNextPlan(context: ServiceContext): Promise<VehicleRow[] | null> {
  return context.database.transaction(async (transaction) => {
    // The user's lock. PostgreSQL tests the condition again after a wait, so a renewal is skipped.
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(lte(users.planExpiresAt, context.getNow()))
      .limit(1)
      .for('no key update');
    if (!user) return null;
    await updateUser(transaction, user.id, { plan: 'free', planExpiresAt: null });
    const excessAds = await transaction
      .select()
      .from(vehicles)
      .where(buildActiveAdCondition(user.id))
      .orderBy(desc(vehicles.publishedAt), desc(vehicles.createdAt), desc(vehicles.id))
      .offset(ACTIVE_AD_LIMITS.free);
    const archivedAds = excessAds.map((ad) => ({ ...ad, status: 'archived' as const }));
    return saveVehicles(context, transaction, archivedAds);
  });
}

/** Returns each lapsed account to the free plan and archives all but its newest active ads. */
export async function expirePlans(
  context: ServiceContext,
): Promise<{ expiredPlanCount: number; archivedAdCount: number }> {
  const summary = { expiredPlanCount: 0, archivedAdCount: 0 };
  for (;;) {
    const archivedAds = await expireNextPlan(context);
    if (!archivedAds) return summary;
    summary.expiredPlanCount += 1;
    summary.archivedAdCount += archivedAds.length;
  }
}
