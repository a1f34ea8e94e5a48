import { setTimeout } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../core/database';
import { enqueueSingletonJob } from '../../core/job-queue';
import { adSearch, repricingRequests } from '../../models/ad-search';
import type { ServiceContext } from '../context';
import { lockRepricing, waitForOpenSyncs } from './advisory-locks';
import { repriceBatch } from './reprice-batch';

export const REPRICING_JOB_NAME = 'reprice-ads';
/** Bounds how long a batch holds row locks and the event loop. */
const DEFAULT_BATCH_SIZE = 1000;
/** A batch fills PostgreSQL's buffers with dirty pages, which slow the searches beside it. */
const BATCH_DELAY_MS = 40;
/** A shutdown waits for the running job, so a job takes only a few seconds' worth of batches. */
const JOB_BATCH_COUNT = 20;

interface RepricingSummary {
  repricedCount: number;
}

/**
 * Queues the repricing of the ads with the codes in `keys`, or of every ad without `keys`. Call it
 * in the transaction that stores the reference values.
 */
export async function requestRepricing(
  transaction: Transaction,
  keys?: { fipeCode: string }[],
): Promise<void> {
  if (keys?.length === 0) return;
  const fipeCodes = keys ? [...new Set(keys.map((key) => key.fipeCode))] : null;
  await transaction.insert(repricingRequests).values({ fipeCodes });
  await enqueueSingletonJob(transaction, REPRICING_JOB_NAME);
}

/** Commits one batch with its progress. Returns its update count, or null when nothing is pending. */
async function runNextBatch(context: ServiceContext, batchSize: number): Promise<number | null> {
  const batch = await context.database.transaction(async (transaction) => {
    await lockRepricing(transaction);
    const [request] = await transaction
      .select()
      .from(repricingRequests)
      .orderBy(repricingRequests.id)
      .limit(1);
    if (!request) return null;
    if (request.lastVehicleId === null) await waitForOpenSyncs(transaction);

    const result = await repriceBatch(context, transaction, request, batchSize);
    const skippedKeys = result.skippedFipeCodes.map((fipeCode) => ({ fipeCode }));
    await requestRepricing(transaction, skippedKeys);
    const isRequest = eq(repricingRequests.id, request.id);
    await (result.nextPosition
      ? transaction.update(repricingRequests).set(result.nextPosition).where(isRequest)
      : transaction.delete(repricingRequests).where(isRequest));
    return { ...result, endsFullPass: !request.fipeCodes && !result.nextPosition };
  });
  if (batch?.endsFullPass) {
    // An index-only scan reads the table for every page that was written since its last vacuum.
    await context.database.execute(sql`vacuum (analyze, parallel 0, truncate false) ${adSearch}`);
  }
  return batch?.updatedCount ?? null;
}

/**
 * Works through the queued requests, from the last batch that any earlier run committed. What
 * remains after `maxBatchCount` batches is left to a new job.
 */
export async function runPendingRepricing(
  context: ServiceContext,
  batchSize = DEFAULT_BATCH_SIZE,
  maxBatchCount = Infinity,
): Promise<RepricingSummary> {
  let repricedCount = 0;
  for (let batchCount = 0; batchCount < maxBatchCount; batchCount++) {
    const updatedCount = await runNextBatch(context, batchSize);
    if (updatedCount === null) return { repricedCount };
    repricedCount += updatedCount;
    if (updatedCount > 0) await setTimeout(BATCH_DELAY_MS);
  }
  await enqueueSingletonJob(context.database, REPRICING_JOB_NAME);
  return { repricedCount };
}

export function runRepricingJob(context: ServiceContext): Promise<RepricingSummary> {
  return runPendingRepricing(context, DEFAULT_BATCH_SIZE, JOB_BATCH_COUNT);
}
