import { createRecordingLogger } from '@tabelou/dev/testing/recording-logger';
import { createTestContext } from '@tabelou/dev/testing/test-context';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { enqueueJob } from '../../core/job-queue';
import { recordHeartbeat, unlockAbandonedJobs } from '../../services/job-queue/job-locks';
import { startJobRunner } from '../runner';

const POLLING = { timeout: 30_000 };
const { logger, readLog } = createRecordingLogger();
const { context, close } = await createTestContext({ logger });
afterAll(close);

const queryRows = async (query) => (await context.database.execute(query)).rows;
const listJobs = () => queryRows(sql`select * from graphile_worker.jobs`);
beforeEach(() => queryRows(sql`delete from graphile_worker._private_jobs`).then(() => {}));

async function startRunner(job, lockTimeoutMs = undefined) {
  const runner = await startJobRunner(context, [job], lockTimeoutMs);
  onTestFinished(() => runner.stop());
  return runner;
}

/** Leaves a job and its queue as an instance does when it is killed in mid-run. */
async function insertLockedJob(name, workerId) {
  await enqueueJob(context.database, name, {}, { queueName: name });
  const lock = sql`locked_by = ${workerId}, locked_at = now() - interval '1 hour'`;
  await queryRows(sql`update graphile_worker._private_jobs set attempts = 1, ${lock}`);
  await queryRows(
    sql`update graphile_worker._private_job_queues set ${lock} where queue_name = ${name}`,
  );
}

it('makes up a missed daily run once across two instances', async () => {
  const hour = (new Date().getUTCHours() + 12) % 24;
  const job = { name: 'daily', schedule: `0 ${hour} * * *`, run: vi.fn(async () => ({})) };
  await queryRows(sql`
    insert into graphile_worker._private_known_crontabs (identifier, known_since, last_execution)
    values ('daily', now() - interval '9 days', now() - interval '5 days')`);
  const runners = await Promise.all([startRunner(job), startRunner(job)]);
  await vi.waitFor(() => expect(job.run).toHaveBeenCalled(), POLLING);
  await Promise.all(runners.map((runner) => runner.stop()));
  expect(await listJobs()).toEqual([]);
  expect(job.run).toHaveBeenCalledOnce();
});

it('takes over the job and the queue of a dead worker', async () => {
  await insertLockedJob('abandoned', 'dead-worker');
  const job = { name: 'abandoned', run: vi.fn(async () => ({})) };
  await startRunner(job, 3000);
  await expect.poll(listJobs, POLLING).toEqual([]);
  expect(job.run).toHaveBeenCalledOnce();
});

it('leaves a long job with a worker that records heartbeats', async () => {
  await insertLockedJob('long', 'live-worker');
  await recordHeartbeat(context, 'live-worker');
  expect(await unlockAbandonedJobs(context, 10_000)).toBe(0);
  expect(await listJobs()).toMatchObject([{ locked_by: 'live-worker' }]);
});

it('records heartbeats during a job, and waits for it on stop', async () => {
  let finishJob;
  const run = () => new Promise((resolve) => (finishJob = () => resolve({})));
  const runner = await startRunner({ name: 'running', runsAtStart: true, run }, 6000);
  const listLiveJobs = () =>
    queryRows(
      sql`select from graphile_worker.jobs join worker_heartbeats on worker_id = locked_by`,
    );
  await expect.poll(listLiveJobs, POLLING).toHaveLength(1);
  const stopping = runner.stop();
  setTimeout(finishJob, 100);
  await stopping;
  expect(await listJobs()).toEqual([]);
});

it("keeps a failed job for a retry, without its query's parameters", async () => {
  const plate = 'ABC1D23';
  await enqueueJob(context.database, 'failing', { plate });
  await startRunner({ name: 'failing', run: () => queryRows(sql`select ${plate}::int`) });
  await expect
    .poll(listJobs, POLLING)
    .toMatchObject([{ last_error: 'Failed query: select $1::int' }]);
  expect(readLog()).toContain('Job failed');
  expect(readLog()).not.toContain(plate);
});
