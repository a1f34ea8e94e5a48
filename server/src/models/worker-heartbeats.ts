import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';

/** One row per graphile-worker pool that is running a job. */
export const workerHeartbeats = pgTable('worker_heartbeats', {
  workerId: text().primaryKey(),
  recordedAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
});
