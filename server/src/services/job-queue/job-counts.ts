import { sql } from 'drizzle-orm';
import type { ServiceContext } from '../context';

type JobCounts = Record<'runningCount' | 'dueCount' | 'failedCount', number>;

export async function countJobs(context: ServiceContext): Promise<JobCounts> {
  const { rows } = await context.database.execute(sql`
    select
      count(locked_at)::int as "runningCount",
      count(*) filter (
        where locked_at is null and run_at <= now() and attempts < max_attempts
      )::int as "dueCount",
      count(last_error)::int as "failedCount"
    from graphile_worker.jobs`);
  return rows[0] as JobCounts;
}
