import { lt, sql } from 'drizzle-orm';
import { workerHeartbeats } from '../../models/worker-heartbeats';
import type { ServiceContext } from '../context';

// Both functions use the database's clock, which all instances share.

export async function recordHeartbeat(context: ServiceContext, workerId: string): Promise<void> {
  await context.database
    .insert(workerHeartbeats)
    .values({ workerId })
    .onConflictDoUpdate({ target: workerHeartbeats.workerId, set: { recordedAt: sql`now()` } });
}

/**
 * Unlocks the jobs of every worker with no heartbeat for `timeoutMs`, which graphile-worker alone
 * does only after four hours. Returns the number of such workers.
 */
export async function unlockAbandonedJobs(
  context: ServiceContext,
  timeoutMs: number,
): Promise<number> {
  const cutoff = sql`now() - ${timeoutMs} * interval '1 millisecond'`;
  await context.database.delete(workerHeartbeats).where(lt(workerHeartbeats.recordedAt, cutoff));
  // No worker could record a heartbeat while PostgreSQL was down, so a restart resets the timeout.
  const { rows } = await context.database.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by is not null
      and locked_by not in (select ${workerHeartbeats.workerId} from ${workerHeartbeats})
    group by locked_by
    having greatest(max(locked_at), pg_postmaster_start_time()) < ${cutoff}`);
  return rows.length;
}
