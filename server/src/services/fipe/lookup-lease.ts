import { setTimeout as sleep } from 'node:timers/promises';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { fipeLookups, type FipeLookupRow } from '../../models/fipe-providers';
import type { ServiceContext } from '../context';
import type { ValueKey } from './value-key';

export type LookupOutcome = Exclude<FipeLookupRow['outcome'], 'pending'>;

/** `pending` outlasts the slowest lookup and frees the key if its process dies. */
const LOCK_SECONDS: Record<FipeLookupRow['outcome'], number> = {
  pending: 60,
  refreshed: 60,
  not_found: 600,
  older_month: 600,
  failed: 0,
};
const POLL_INTERVAL_MS = 50;

function buildKeyCondition({ fipeCode, modelYear }: ValueKey): SQL | undefined {
  return and(eq(fipeLookups.fipeCode, fipeCode), eq(fipeLookups.modelYear, modelYear));
}

/** False while any instance is looking `key` up, or its last answer is still cached. */
export async function acquireLease(context: ServiceContext, key: ValueKey): Promise<boolean> {
  const now = context.getNow();
  const lockedUntil = addSeconds(now, LOCK_SECONDS.pending);
  const lease = { outcome: 'pending', startedAt: now, lockedUntil } as const;
  const { rowCount } = await context.database
    .insert(fipeLookups)
    .values({ fipeCode: key.fipeCode, modelYear: key.modelYear, ...lease })
    .onConflictDoUpdate({
      target: [fipeLookups.fipeCode, fipeLookups.modelYear],
      set: lease,
      setWhere: lte(fipeLookups.lockedUntil, now),
    });
  return rowCount === 1;
}

/** Records `outcome`, or with null forgets a lookup that got no answer to record. */
export async function releaseLease(
  context: ServiceContext,
  key: ValueKey,
  outcome: LookupOutcome | null,
): Promise<void> {
  if (outcome === null) {
    await context.database.delete(fipeLookups).where(buildKeyCondition(key));
    return;
  }
  await context.database
    .update(fipeLookups)
    .set({ outcome, lockedUntil: addSeconds(context.getNow(), LOCK_SECONDS[outcome]) })
    .where(buildKeyCondition(key));
}

export async function waitForLeaseRelease(
  context: ServiceContext,
  key: ValueKey,
  signal: AbortSignal,
): Promise<void> {
  const isPending = and(
    buildKeyCondition(key),
    eq(fipeLookups.outcome, 'pending'),
    gt(fipeLookups.lockedUntil, context.getNow()),
  );
  while (!signal.aborted && (await context.database.$count(fipeLookups, isPending)) > 0) {
    await sleep(POLL_INTERVAL_MS);
  }
}
