import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../core/database';
import { enqueueJob } from '../../core/job-queue';
import { adSearch, repricingRequests } from '../../models/ad-search';
import type { ServiceContext } from '../context';
import { lockRepricing, waitForOpenSyncs } from './advisory-locks';
import { repriceBatch } from './reprice-batch';

export const REPRICING_JOB_NAME = 'reprice-ads';
const DEFAULT_BATCH_SIZE = 5000;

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
  await enqueueJob(transaction, REPRICING_JOB_NAME, {}, { jobKey: REPRICING_JOB_NAME });
}

/** Commits one batch with its progress. Returns its update count, or null when nothing is pending. */
function runNextBatch(context: ServiceContext, batchSize: number): Promise<number | null> {
  return context.database.transaction(async (transaction) => {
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
    return result.updatedCount;
  });
}

/** Works through the queued requests, from the last batch that any earlier run committed. */
export async function runPendingRepricing(
  context: ServiceContext,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<{ repricedCount: number }> {
  let repricedCount = 0;
  for (;;) {
    const updatedCount = await runNextBatch(context, batchSize);
    if (updatedCount === null) break;
    repricedCount += updatedCount;
  }
  if (repricedCount >= batchSize) {
    // Index-only scans read the table for every page that was written since its last vacuum.
    await context.database.execute(sql`vacuum (analyze) ${adSearch}`);
  }
  return { repricedCount };
}
