import { sql } from 'drizzle-orm';
import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Executor } from './database';

interface JobOptions {
  /** A waiting job with the same key is replaced instead of duplicated. */
  jobKey?: string;
  /** Jobs of one queue run one at a time across all instances. */
  queueName?: string;
  maxAttempts?: number;
  runAt?: Date;
}

/** Queues a job. Inside a transaction, the job exists exactly when the transaction commits. */
export async function enqueueJob(
  executor: Executor,
  jobName: string,
  payload: object = {},
  { jobKey, queueName, maxAttempts, runAt }: JobOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.add_job(
      ${jobName},
      ${JSON.stringify(payload)}::json,
      queue_name => ${queueName ?? null},
      run_at => ${runAt ?? null},
      max_attempts => ${maxAttempts ?? null},
      job_key => ${jobKey ?? null}
    )`);
}

/** Forwards graphile-worker's messages without their metadata, which holds job payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    logger[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
  });
}

/** The key merges runs that wait; the queue keeps two instances from running one job at once. */
export function getSingletonOptions(jobName: string): { jobKey: string; queueName: string } {
  return { jobKey: jobName, queueName: jobName };
}

export function enqueueSingletonJob(executor: Executor, jobName: string): Promise<void> {
  return enqueueJob(executor, jobName, {}, getSingletonOptions(jobName));
}
