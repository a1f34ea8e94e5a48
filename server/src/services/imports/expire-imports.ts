import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, inArray, lt } from 'drizzle-orm';
import { importJobs } from '../../models/imports';
import type { ServiceContext } from '../context';
import { MAX_UNFINISHED_MINUTE_COUNT, RETENTION_DAY_COUNT } from './limits';

export const IS_UNFINISHED = inArray(importJobs.state, ['pending', 'running']);

/** Fails the imports that downtime or a lost job left unfinished, for one user or for all. */
export async function interruptOverdueImports(
  { database, getNow }: ServiceContext,
  userId?: string,
): Promise<number> {
  const { rowCount } = await database
    .update(importJobs)
    .set({ state: 'failed', error: 'interrupted', foundCount: 0 })
    .where(
      and(
        userId ? eq(importJobs.userId, userId) : undefined,
        IS_UNFINISHED,
        lt(importJobs.createdAt, subMinutes(getNow(), MAX_UNFINISHED_MINUTE_COUNT)),
      ),
    );
  return rowCount ?? 0;
}

/** Deletes old previews. The drafts made from them stay. */
export async function deleteExpiredImports({ database, getNow }: ServiceContext): Promise<number> {
  const { rowCount } = await database
    .delete(importJobs)
    .where(lt(importJobs.lastUsedAt, subDays(getNow(), RETENTION_DAY_COUNT)));
  return rowCount ?? 0;
}
