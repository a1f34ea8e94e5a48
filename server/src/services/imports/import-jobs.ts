import { randomUUID } from 'node:crypto';
import { toReais, type ImportJob } from '@tabelou/contract';
import { and, count, eq, isNotNull } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { ApiError, createNotFoundError } from '../../core/errors';
import { enqueueJob } from '../../core/job-queue';
import {
  importJobs,
  importPhotos,
  type ImportJobRow,
  type StoredImportItem,
} from '../../models/imports';
import { vehicles } from '../../models/vehicles';
import { runWithUserLock } from '../accounts/users';
import type { ServiceContext } from '../context';
import { interruptOverdueImports, IS_UNFINISHED } from './expire-imports';
import { MAX_UNFINISHED_IMPORT_COUNT } from './limits';
import { getUrlKey } from './page-urls';

export const RUN_IMPORT_JOB_NAME = 'run-import';

export async function getImportJobRow(
  executor: Executor,
  userId: string,
  importId: string,
): Promise<ImportJobRow> {
  const [job] = await executor
    .select()
    .from(importJobs)
    .where(and(eq(importJobs.id, importId), eq(importJobs.userId, userId)));
  if (!job) throw createNotFoundError('import', importId);
  return job;
}

/**
 * Returns the items that the user's inventory lacks. The URL is compared as well as the key, since
 * one vehicle has a platform id in a feed and only a URL in a stock list.
 */
export async function filterNewItems(
  executor: Executor,
  userId: string,
  items: StoredImportItem[],
): Promise<StoredImportItem[]> {
  if (items.length === 0) return [];
  const sources = await executor
    .select({ key: vehicles.sourceKey, url: vehicles.sourceUrl })
    .from(vehicles)
    .where(and(eq(vehicles.ownerId, userId), isNotNull(vehicles.sourceKey)));
  const sourceKeys = new Set(sources.map(({ key }) => key));
  const urlKeys = new Set(sources.flatMap(({ url }) => (url ? getUrlKey(url) : [])));
  return items.filter(
    ({ sourceKey, sourceUrl }) =>
      !sourceKeys.has(sourceKey) && !(sourceUrl && urlKeys.has(getUrlKey(sourceUrl))),
  );
}

export async function getImport(
  context: ServiceContext,
  userId: string,
  importId: string,
): Promise<ImportJob> {
  const { database } = context;
  await interruptOverdueImports(context, userId);
  const { id, url, state, foundCount, readPageCount, isPartial, error, items } =
    await getImportJobRow(database, userId, importId);
  const newItems = new Set(await filterNewItems(database, userId, items));
  const photoGroups = await database
    .select({ hasFailed: importPhotos.hasFailed, photoCount: count() })
    .from(importPhotos)
    .where(eq(importPhotos.importId, id))
    .groupBy(importPhotos.hasFailed);
  return {
    id,
    url,
    state,
    foundCount,
    readPageCount,
    isPartial,
    error,
    items: items.map((item) => {
      const { askingPriceCentavos, description, sourceKey, ...fields } = item;
      return {
        ...fields,
        askingPrice: toReais(askingPriceCentavos),
        isImported: !newItems.has(item),
      };
    }),
    pendingPhotoCount: photoGroups.find(({ hasFailed }) => !hasFailed)?.photoCount ?? 0,
    failedPhotoCount: photoGroups.find(({ hasFailed }) => hasFailed)?.photoCount ?? 0,
  };
}

/** Queues an import. A repeated request for a `url` that is still being read returns the same job. */
export async function createImport(
  context: ServiceContext,
  userId: string,
  url: string,
): Promise<ImportJob> {
  await interruptOverdueImports(context, userId);
  const importId = await runWithUserLock(context, userId, async (transaction) => {
    const unfinishedJobs = await transaction
      .select({ id: importJobs.id, url: importJobs.url })
      .from(importJobs)
      .where(and(eq(importJobs.userId, userId), IS_UNFINISHED));
    const repeatedJob = unfinishedJobs.find((job) => job.url === url);
    if (repeatedJob) return repeatedJob.id;
    if (unfinishedJobs.length >= MAX_UNFINISHED_IMPORT_COUNT) {
      throw new ApiError(
        'limit_reached',
        `A user can have ${MAX_UNFINISHED_IMPORT_COUNT} unfinished imports at a time.`,
      );
    }
    const id = randomUUID();
    const now = context.getNow();
    await transaction
      .insert(importJobs)
      .values({ id, userId, url, createdAt: now, lastUsedAt: now });
    await enqueueJob(transaction, RUN_IMPORT_JOB_NAME, { id });
    return id;
  });
  return getImport(context, userId, importId);
}
