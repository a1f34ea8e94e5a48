import {
  BELOW_THRESHOLD_PERCENT,
  toCentavos,
  type Fuel,
  type SearchQuery,
  type VehicleType,
} from '@tabelou/contract';
import { resolveCityIds } from './city-filter';
import { intersectTerms, listBits, type Bitmap } from './text/bitmap';
import { parseSearchText } from './text/parse-search-text';
import { getBrandWord, getModelWord, type Term, type WordIndex } from './text/word-index';
import { TYPE_WORDS } from './text/words';

/** A search in terms of `ad_search` columns. An undefined member restricts nothing. */
export interface Criteria {
  type?: VehicleType;
  fuel?: Fuel;
  yearMin?: number;
  yearMax?: number;
  priceMinCentavos?: number;
  priceMaxCentavos?: number;
  kmMax?: number;
  differencePercentMax?: number;
  cityIds?: Set<number>;
  titleBitmap?: Bitmap;
  /** The models of the titles in `titleBitmap`. */
  modelIds?: Set<number>;
}

export function hasNameFilter({ q, brand, model }: SearchQuery): boolean {
  return Boolean(q || brand || model);
}

function listModelIds(index: WordIndex, titleBitmap: Bitmap, type?: VehicleType): Set<number> {
  const modelIds = new Set<number>();
  for (const titleId of listBits(titleBitmap)) {
    const model = index.modelsByTitleId[titleId];
    if (model?.id && model.type === (type ?? model.type)) modelIds.add(model.id);
  }
  return modelIds;
}

export function resolveCriteria(
  index: WordIndex,
  query: SearchQuery,
  maxModelYear: number,
): Criteria {
  const nameTerms: Term[] = [];
  if (query.brand) nameTerms.push(index.findExact(getBrandWord(query.brand)));
  if (query.model) nameTerms.push(index.findExact(getModelWord(query.model)));
  const typeTerms = query.type ? [index.findExact(TYPE_WORDS[query.type])] : [];
  const { terms, modelYears } = query.q
    ? parseSearchText(index, query.q, [...nameTerms, ...typeTerms], maxModelYear)
    : { terms: [], modelYears: [] };
  const allTerms = [...terms, ...nameTerms];
  const titleBitmap = allTerms.length > 0 ? intersectTerms(index, 'titleIds', allTerms) : undefined;

  let { yearMin, yearMax } = query;
  if (modelYears.length > 0) {
    yearMin = Math.max(Math.min(...modelYears), yearMin ?? 0);
    yearMax = Math.min(Math.max(...modelYears), yearMax ?? Infinity);
  }
  return {
    type: query.type,
    fuel: query.fuel,
    yearMin,
    yearMax,
    priceMinCentavos: query.priceMin && toCentavos(query.priceMin),
    priceMaxCentavos: query.priceMax && toCentavos(query.priceMax),
    kmMax: query.kmMax,
    differencePercentMax: query.belowFipeOnly ? BELOW_THRESHOLD_PERCENT : undefined,
    cityIds: resolveCityIds(query),
    titleBitmap,
    modelIds: titleBitmap && listModelIds(index, titleBitmap, query.type),
  };
}
