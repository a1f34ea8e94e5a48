import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { MAX_SEARCH_TEXT_LENGTH, normalizeText } from '@tabelou/contract';
import type { StoredImportItem } from '../../models/imports';
import type { Catalogue } from '../catalogue/catalogue';
import { matchVersions, recognizeVehicle } from '../catalogue/match-versions';
import type { SiteStock } from './crawl-site';
import type { ListedVehicle } from './listed-vehicle';
import { addSourceKeys } from './source-keys';

const SUGGESTION_COUNT = 5;

/** A feed's title can leave out words that its brand, model or version has. */
function buildSearchText(title: string, { brand, model, version }: ListedVehicle): string {
  const isAbsent = (part: string | null): boolean =>
    !normalizeText(title).includes(normalizeText(part ?? ''));
  return [...[brand, model].filter(isAbsent), title, ...[version].filter(isAbsent)]
    .join(' ')
    .slice(0, MAX_SEARCH_TEXT_LENGTH);
}

/** Returns null for an offer that is not a vehicle: one with no known model, year or distance. */
function buildItem(
  catalogue: Catalogue,
  vehicle: ListedVehicle & { sourceKey: string },
): StoredImportItem | null {
  const { titles, platformId, url, ...fields } = vehicle;
  const candidates = titles.map((title) => {
    const q = buildSearchText(title, vehicle);
    return { title, q, knownModel: recognizeVehicle(catalogue, q) };
  });
  const candidate = candidates.find(({ knownModel }) => knownModel) ?? candidates[0];
  if (!candidate || (!candidate.knownModel && fields.modelYear === null && fields.km === null))
    return null;

  const modelYear = fields.modelYear ?? undefined;
  const codedVersion = catalogue.versionsByCode.get(fields.fipeCode ?? '');
  const statedVersion =
    !modelYear || codedVersion?.modelYears.includes(modelYear) ? codedVersion : undefined;
  const knownModel = statedVersion ?? candidate.knownModel;
  const type = knownModel?.type ?? fields.type;
  const matches = matchVersions(
    catalogue,
    { type: type ?? undefined, q: candidate.q, modelYear },
    SUGGESTION_COUNT,
  );
  const otherMatches = matches.filter(({ fipeCode }) => fipeCode !== statedVersion?.fipeCode);
  return {
    ...fields,
    id: randomUUID(),
    title: candidate.title,
    type,
    brand: knownModel?.brand ?? fields.brand,
    model: knownModel?.model ?? fields.model,
    description: fields.description ?? '',
    sourceUrl: url,
    fipeCode: statedVersion?.fipeCode ?? null,
    suggestions: (statedVersion ? [statedVersion, ...otherMatches] : matches).slice(
      0,
      SUGGESTION_COUNT,
    ),
  };
}

/** Builds the preview's rows, each with its catalogue brand, model and suggested versions. */
export async function buildItems(
  catalogue: Catalogue,
  stock: SiteStock,
): Promise<StoredImportItem[]> {
  const items: StoredImportItem[] = [];
  for (const vehicle of addSourceKeys(stock.vehicles, stock.siteUrl)) {
    const item = buildItem(catalogue, vehicle);
    if (item) items.push(item);
    // Matching is synchronous; requests are served between vehicles.
    await setImmediate();
  }
  return items;
}
