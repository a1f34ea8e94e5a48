import { LRUCache } from 'lru-cache';
import type { Database } from '../../core/database';
import { adSearch, type AdSearchRow } from '../../models/ad-search';
import { groupBy } from '../../core/group-by';

const SAMPLE_SIZE = 4000;
const SAMPLE_TTL_MS = 60_000;

export type KeyField = 'type' | 'modelId' | 'cityId' | 'modelYear';

/** A uniform sample of the ads. It only selects an index, so its age never changes a result. */
export interface AdSample {
  /** How many ads each sampled one stands for. */
  scale: number;
  ads: AdSearchRow[];
  /** In random order, or by ascending price. */
  groups: Record<'random' | 'byPrice', Record<KeyField, Map<unknown, AdSearchRow[]>>>;
}

function groupByKeyFields(ads: AdSearchRow[]): AdSample['groups']['random'] {
  return {
    type: groupBy(ads, (ad) => ad.type),
    modelId: groupBy(ads, (ad) => ad.modelId),
    cityId: groupBy(ads, (ad) => ad.cityId),
    modelYear: groupBy(ads, (ad) => ad.modelYear),
  };
}

/** Ids are random, so the lowest ones are a uniform sample and the last one gives its share. */
async function loadAdSample(database: Database): Promise<AdSample> {
  const ads = await database.select().from(adSearch).orderBy(adSearch.vehicleId).limit(SAMPLE_SIZE);
  const lastId = ads[SAMPLE_SIZE - 1]?.vehicleId;
  const byPrice = ads.toSorted(
    (left, right) => left.askingPriceCentavos - right.askingPriceCentavos,
  );
  return {
    scale: lastId ? 2 ** 32 / (Number.parseInt(lastId.slice(0, 8), 16) + 1) : 1,
    ads,
    groups: { random: groupByKeyFields(ads), byPrice: groupByKeyFields(byPrice) },
  };
}

/** Returns a getter that answers with the previous sample while an expired one is reloaded. */
export function createAdSampleCache(database: Database): () => Promise<AdSample> {
  const cache = new LRUCache<'sample', AdSample>({
    max: 1,
    ttl: SAMPLE_TTL_MS,
    allowStale: true,
    fetchMethod: () => loadAdSample(database),
  });
  return () => cache.forceFetch('sample');
}
