import { gt, max, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { adTitles } from '../../../models/ad-search';
import { catalogueRevision } from '../../../models/fipe-versions';
import { getCatalogue } from '../../catalogue/catalogue';
import type { ServiceContext } from '../../context';
import { WordIndex } from './word-index';

/** Other requests are served between two batches. */
const LOAD_BATCH_SIZE = 2000;

interface Revision {
  catalogue: string | null;
  lastTitleId: number | null;
}

/** Returns a getter of an index that has everything committed, by any process, before the call. */
export function createWordIndexCache(context: ServiceContext): () => Promise<WordIndex> {
  const { database } = context;
  const revisionStatement = database
    .select({
      catalogue: sql<string | null>`(select revision from ${catalogueRevision})`,
      lastTitleId: max(adTitles.id),
    })
    .from(adTitles)
    .prepare('get_word_index_revision');
  const runExclusively = pLimit(1);
  let cached: { catalogue: string | null; index: WordIndex } | undefined;

  function findCurrentIndex({ catalogue, lastTitleId }: Revision): WordIndex | undefined {
    if (cached?.catalogue !== catalogue) return undefined;
    return cached.index.maxIds.titleIds >= (lastTitleId ?? 0) ? cached.index : undefined;
  }

  async function updateIndex({ catalogue }: Revision): Promise<WordIndex> {
    if (cached?.catalogue !== catalogue) {
      cached = { catalogue, index: new WordIndex((await getCatalogue(context)).versions) };
    }
    const { index } = cached;
    for (;;) {
      const titles = await database
        .select()
        .from(adTitles)
        .where(gt(adTitles.id, index.maxIds.titleIds))
        .orderBy(adTitles.id)
        .limit(LOAD_BATCH_SIZE);
      for (const title of titles) index.addTitle(title);
      if (titles.length < LOAD_BATCH_SIZE) return index;
    }
  }

  return async () => {
    const [revision] = (await revisionStatement.execute()) as [Revision];
    return (
      findCurrentIndex(revision) ??
      runExclusively(() => findCurrentIndex(revision) ?? updateIndex(revision))
    );
  };
}
