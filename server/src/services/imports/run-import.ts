import { getMaxModelYear } from '@tabelou/contract';
import { and, eq } from 'drizzle-orm';
import { importJobs, type ImportJobRow } from '../../models/imports';
import { getCatalogue } from '../catalogue/catalogue';
import type { ServiceContext } from '../context';
import { buildItems } from './build-items';
import { crawlSite } from './crawl-site';
import { IS_UNFINISHED } from './expire-imports';
import { IMPORT_TIMEOUT_MS, MAX_PAGE_BYTES } from './limits';
import { ImportError } from './page-fetcher';
import { createPageReader } from './reading/page-reader';

const PROGRESS_INTERVAL_MS = 500;

type Progress = Pick<ImportJobRow, 'foundCount' | 'readPageCount'>;

async function readSite(
  context: ServiceContext,
  url: string,
  progress: Progress,
): Promise<Partial<ImportJobRow>> {
  const session = context.pageFetcher.createSession(AbortSignal.timeout(IMPORT_TIMEOUT_MS));
  const maxModelYear = getMaxModelYear(context.getNow());
  const reader = createPageReader();
  const stock = await crawlSite(url, {
    async loadPage(pageUrl) {
      const page = await session.fetchPage(pageUrl, MAX_PAGE_BYTES);
      const content = await reader.readPage({ page, maxModelYear });
      progress.readPageCount++;
      return { ...content, url: page.url };
    },
    onProgress(foundCount) {
      progress.foundCount = foundCount;
    },
  }).finally(reader.close);

  const items = await buildItems(await getCatalogue(context), stock);
  if (items.length === 0) {
    // A broken link to the stock list does not make the site that answered unreachable.
    if (stock.listPageError && stock.listPageError.code !== 'site_unreachable')
      throw stock.listPageError;
    throw new ImportError('no_vehicles_found', 'The pages that were read list no vehicle.');
  }
  return { state: 'done', items, foundCount: items.length, isPartial: stock.isPartial };
}

/** Reads the site of an unfinished import. After a restart the job runs again from the first page. */
export async function runImport(
  context: ServiceContext,
  importId: string,
): Promise<Partial<Pick<ImportJobRow, 'state' | 'error' | 'foundCount'>>> {
  const { database, logger } = context;
  const updateJob = (fields: Partial<ImportJobRow>): Promise<{ url: string }[]> =>
    database
      .update(importJobs)
      .set(fields)
      .where(and(eq(importJobs.id, importId), IS_UNFINISHED))
      .returning({ url: importJobs.url });

  const [job] = await updateJob({ state: 'running' });
  if (!job) return {};

  const progress: Progress = { foundCount: 0, readPageCount: 0 };
  const progressTimer = setInterval(() => {
    updateJob(progress).catch((error: unknown) => {
      logger.warn({ err: error, importId }, 'Cannot store the progress of an import');
    });
  }, PROGRESS_INTERVAL_MS).unref();
  const result = await readSite(context, job.url, progress).catch(
    (error: unknown): Partial<ImportJobRow> => {
      const isExpected = error instanceof ImportError;
      logger[isExpected ? 'info' : 'error']({ err: error, importId }, 'Import failed');
      return { state: 'failed', error: isExpected ? error.code : 'interrupted', foundCount: 0 };
    },
  );
  clearInterval(progressTimer);

  await updateJob({ ...progress, ...result });
  return { state: result.state, error: result.error, foundCount: result.foundCount };
}
