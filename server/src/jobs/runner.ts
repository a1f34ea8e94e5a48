import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type Runner, type Task, type WorkerEvents } from 'graphile-worker';
import { createWorkerLogger, enqueueSingletonJob, getSingletonOptions } from '../core/job-queue';
import { serializeError } from '../core/logger';
import type { ServiceContext } from '../services/context';
import { recordHeartbeat, unlockAbandonedJobs } from '../services/job-queue/job-locks';
import type { Job } from './job';

const CONCURRENT_JOB_COUNT = 4;
const CATCH_UP_PERIOD_MS = 25 * 60 * 60 * 1000;
const LOCK_TIMEOUT_MS = 30_000;
const HEARTBEATS_PER_TIMEOUT = 6;

interface JobRunner {
  /** Takes no further job and waits for the running ones. */
  stop(): Promise<void>;
}

/** Runs queued and scheduled jobs, and takes over those of an instance that died. */
export async function startJobRunner(
  context: ServiceContext,
  jobs: Job[],
  lockTimeoutMs = LOCK_TIMEOUT_MS,
): Promise<JobRunner> {
  const { database, logger } = context;
  const stopController = new AbortController();
  const events: WorkerEvents = new EventEmitter();
  let runner: Runner | null = null;
  let workerId = '';
  let activeJobCount = 0;
  events.on('pool:create', ({ workerPool }) => (workerId = workerPool.id));
  events.on('stop', () => (runner = null));

  function createTask(job: Job): Task {
    return async (payload) => {
      activeJobCount++;
      try {
        const summary = await job.run(context, payload);
        logger.info({ job: job.name, summary }, 'Job completed');
      } catch (error) {
        logger.error({ job: job.name, err: error }, 'Job failed');
        // graphile-worker stores and logs the message and the stack of what it catches.
        throw new Error(serializeError(error).message);
      } finally {
        activeJobCount--;
      }
    };
  }

  function startWorker(): Promise<Runner> {
    const cronItems = jobs.flatMap((job) => {
      const options = { ...getSingletonOptions(job.name), backfillPeriod: CATCH_UP_PERIOD_MS };
      return job.schedule ? [{ task: job.name, match: job.schedule, options }] : [];
    });
    return run({
      pgPool: database.$client,
      taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job)])),
      parsedCronItems: parseCronItems(cronItems),
      concurrency: CONCURRENT_JOB_COUNT,
      noHandleSignals: true,
      logger: createWorkerLogger(logger),
      events,
      // Unbatched, a failure to record a job's end is an unhandled rejection that ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  async function superviseWorker(): Promise<void> {
    const intervalMs = lockTimeoutMs / HEARTBEATS_PER_TIMEOUT;
    while (await sleep(intervalMs, true, { signal: stopController.signal }).catch(() => false)) {
      try {
        // An idle worker records none, which also frees a job whose assignment it never received.
        if (activeJobCount > 0) await recordHeartbeat(context, workerId);
        const workerCount = await unlockAbandonedJobs(context, lockTimeoutMs);
        if (workerCount > 0) logger.warn({ workerCount }, 'Unlocked the jobs of silent workers');
        // graphile-worker stops itself when it cannot record a job's end.
        if (activeJobCount === 0) runner ??= await startWorker();
      } catch (error) {
        logger.warn({ err: error }, 'Job supervision failed');
      }
    }
  }

  for (const job of jobs.filter(({ runsAtStart }) => runsAtStart)) {
    await enqueueSingletonJob(database, job.name);
  }
  runner = await startWorker();
  const supervision = superviseWorker();
  return {
    async stop() {
      stopController.abort();
      await supervision;
      await runner?.stop();
    },
  };
}
