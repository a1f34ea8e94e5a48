import { MAX_PHOTO_BYTES } from '@tabelou/contract';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { ApiError } from '../../core/errors';
import { enqueueJob } from '../../core/job-queue';
import { runConcurrently } from '../../core/run-concurrently';
import { importJobs, importPhotos, type ImportPhotoRow } from '../../models/imports';
import { groupBy } from '../../core/group-by';
import type { ServiceContext } from '../context';
import { addPhoto } from '../photos/add-photo';
import { IMPORT_TIMEOUT_MS, MAX_CONCURRENT_REQUEST_COUNT } from './limits';
import { ImportError, type FetchSession } from './page-fetcher';

export const FETCH_PHOTOS_JOB_NAME = 'fetch-import-photos';
/** Small, so that other jobs run between batches and a shutdown waits for little. */
const BATCH_SIZE = 16;

export async function enqueuePhotoFetch(executor: Executor, importId: string): Promise<void> {
  const jobKey = `${FETCH_PHOTOS_JOB_NAME}:${importId}`;
  await enqueueJob(executor, FETCH_PHOTOS_JOB_NAME, { id: importId }, { jobKey });
}

/** Returns whether the photo was stored. A storage failure rejects, so that the job is retried. */
async function fetchPhoto(
  context: ServiceContext,
  session: FetchSession,
  ownerId: string,
  { id, url, vehicleId }: ImportPhotoRow,
): Promise<boolean> {
  const { database } = context;
  try {
    const { body } = await session.fetchPage(url, MAX_PHOTO_BYTES);
    await addPhoto(context, { ownerId, vehicleId, bytes: body, photoId: id });
  } catch (error) {
    const isRefused = error instanceof ApiError && error.code !== 'service_unavailable';
    if (!isRefused && !(error instanceof ImportError)) throw error;
    await database.update(importPhotos).set({ hasFailed: true }).where(eq(importPhotos.id, id));
    return false;
  }
  await database.delete(importPhotos).where(eq(importPhotos.id, id));
  return true;
}

/**
 * Fetches an import's next photos and queues the following batch. Every draft gets its first photo
 * before any gets its second, because one photo is enough to publish.
 */
export async function fetchPhotoBatch(
  context: ServiceContext,
  importId: string,
): Promise<{ storedCount: number; failedCount: number }> {
  const rows = await context.database
    .select({ photo: importPhotos, ownerId: importJobs.userId })
    .from(importPhotos)
    .innerJoin(importJobs, eq(importJobs.id, importPhotos.importId))
    .where(and(eq(importPhotos.importId, importId), eq(importPhotos.hasFailed, false)))
    .orderBy(importPhotos.position, importPhotos.id)
    .limit(BATCH_SIZE);

  const session = context.pageFetcher.createSession(AbortSignal.timeout(IMPORT_TIMEOUT_MS));
  let storedCount = 0;
  // One vehicle's photos are added in sequence, which keeps the site's order.
  const rowGroups = groupBy(rows, ({ photo }) => photo.vehicleId).values();
  await runConcurrently(rowGroups, MAX_CONCURRENT_REQUEST_COUNT, async (vehicleRows) => {
    for (const { photo, ownerId } of vehicleRows) {
      if (await fetchPhoto(context, session, ownerId, photo)) storedCount++;
    }
  });

  if (rows.length === BATCH_SIZE) await enqueuePhotoFetch(context.database, importId);
  return { storedCount, failedCount: rows.length - storedCount };
}
