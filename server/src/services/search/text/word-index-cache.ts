import { gt } from 'drizzle-orm';
import pLimit from 'p-limit';
import { adTitles } from '../../../models/ad-search';
import { getCatalogue } from '../../catalogue/catalogue';
import type { ServiceContext } from '../../context';
import type { Revisions } from '../revisions';
import { WordIndex } from './word-index';

/** Other requests are served between two batches. */
const LOAD_BATCH_SIZE = 2000;

/** An index with what it held at one moment; the index itself keeps growing. */
interface Snapshot extends Pick<Revisions, 'catalogue' | 'lastTitleId'> {
  index: WordIndex;
}

export interface WordIndexCache {
  getSnapshot(): Snapshot;
  /** Returns an index that has everything up to `revisions`. */
  update(revisions: Revisions): Promise<WordIndex>;
}

export function isUpToDate(snapshot: Snapshot, revisions: Revisions): boolean {
  return (
    snapshot.catalogue === revisions.catalogue && snapshot.lastTitleId >= revisions.lastTitleId
  );
}

async function loadNewTitles({ database }: ServiceContext, index: WordIndex): Promise<void> {
  for (;;) {
    const titles = await database
      .select()
      .from(adTitles)
      .where(gt(adTitles.id, index.maxIds.titleIds))
      .orderBy(adTitles.id)
      .limit(LOAD_BATCH_SIZE);
    for (const title of titles) index.addTitle(title);
    if (titles.length < LOAD_BATCH_SIZE) return;
  }
}

export function createWordIndexCache(context: ServiceContext): WordIndexCache {
  const runExclusively = pLimit(1);
  let snapshot: Snapshot = { catalogue: null, lastTitleId: 0, index: new WordIndex([]) };

  async function updateIndex(revisions: Revisions): Promise<WordIndex> {
    if (isUpToDate(snapshot, revisions)) return snapshot.index;
    const { catalogue } = revisions;
    const index =
      snapshot.catalogue === catalogue
        ? snapshot.index
        : new WordIndex((await getCatalogue(context)).versions);
    await loadNewTitles(context, index);
    snapshot = { catalogue, lastTitleId: index.maxIds.titleIds, index };
    return index;
  }

  return {
    getSnapshot: () => snapshot,
    update: (revisions) => runExclusively(updateIndex, revisions),
  };
}
