import pLimit from 'p-limit';
import { MAX_CONCURRENT_REQUEST_COUNT, MAX_LIST_PAGE_COUNT, MAX_VEHICLE_COUNT } from './limits';
import { fillMissingFields, hasConflictingFields, type ListedVehicle } from './listed-vehicle';
import { ImportError } from './page-fetcher';
import { getUrlKey, isHomePage, isOnSite } from './page-urls';
import type { PageContent } from './reading/read-page';
import { mergeDuplicates } from './source-keys';

interface LoadedPage extends PageContent {
  /** The address after redirects. */
  url: string;
}

interface CrawlOptions {
  loadPage(url: string): Promise<LoadedPage>;
  onProgress(foundCount: number): void;
}

export interface SiteStock {
  siteUrl: string;
  vehicles: ListedVehicle[];
  isPartial: boolean;
  /** Why a list page after the first was not read. */
  listPageError: ImportError | null;
}

function catchImportError(error: unknown): ImportError {
  if (error instanceof ImportError) return error;
  throw error;
}

/** A home page shows only featured vehicles, so its link to the stock list is followed too. */
function listFollowedUrls(page: LoadedPage): string[] {
  const paginationUrls = page.vehicles.length > 0 ? page.paginationUrls : [];
  const needsStockList = page.vehicles.length === 0 || isHomePage(page.url);
  return needsStockList && page.stockListUrl
    ? [page.stockListUrl, ...paginationUrls]
    : paginationUrls;
}

async function readListPages(firstPage: LoadedPage, options: CrawlOptions): Promise<SiteStock> {
  const knownKeys = new Set([getUrlKey(firstPage.url)]);
  const queue: string[] = [];
  let { vehicles } = firstPage;
  let listPageError: ImportError | null = null;

  function enqueueUrls(urls: string[]): void {
    for (const url of urls) {
      if (!knownKeys.has(getUrlKey(url))) queue.push(url);
      knownKeys.add(getUrlKey(url));
    }
  }

  enqueueUrls(listFollowedUrls(firstPage));
  for (let pageCount = 1; pageCount < MAX_LIST_PAGE_COUNT; pageCount++) {
    options.onProgress(Math.min(vehicles.length, MAX_VEHICLE_COUNT));
    const url = queue.shift();
    if (url === undefined || vehicles.length > MAX_VEHICLE_COUNT) break;
    const page = await options.loadPage(url).catch(catchImportError);
    if (page instanceof ImportError) {
      listPageError = page;
      continue;
    }
    const previousCount = vehicles.length;
    vehicles = mergeDuplicates([...vehicles, ...page.vehicles]);
    // A page that adds nothing ends a list that links to a next page forever.
    if (vehicles.length > previousCount || url === firstPage.stockListUrl) {
      enqueueUrls(page.paginationUrls);
    }
  }
  return {
    siteUrl: firstPage.url,
    vehicles: vehicles.slice(0, MAX_VEHICLE_COUNT),
    isPartial: listPageError !== null || queue.length > 0 || vehicles.length > MAX_VEHICLE_COUNT,
    listPageError,
  };
}

function isIncomplete({ modelYear, km, askingPriceCentavos, photoUrls }: ListedVehicle): boolean {
  return [modelYear, km, askingPriceCentavos].includes(null) || photoUrls.length < 2;
}

/** Returns the vehicles that `page` is about, as opposed to those that it links to. */
function listOwnVehicles(page: LoadedPage): ListedVehicle[] {
  return page.vehicles.filter(({ url }) => !url || getUrlKey(url) === getUrlKey(page.url));
}

/** Keeps `vehicle` as it is when its page fails or is about another vehicle. */
async function addDetails(
  vehicle: ListedVehicle,
  siteUrl: string,
  { loadPage }: CrawlOptions,
): Promise<ListedVehicle> {
  if (!vehicle.url || !isOnSite(vehicle.url, siteUrl) || !isIncomplete(vehicle)) return vehicle;
  const page = await loadPage(vehicle.url).catch(catchImportError);
  if (page instanceof ImportError) return vehicle;
  const [details, ...others] = page.vehicles.length === 1 ? page.vehicles : listOwnVehicles(page);
  if (!details || others.length > 0) return vehicle;
  // The source key must not depend on whether the detail page could be read.
  const source = { ...details, platformId: null };
  return hasConflictingFields(vehicle, source) ? vehicle : fillMissingFields(vehicle, source);
}

/** Reads the stock that `url` leads to. Only a failure of the first page rejects. */
export async function crawlSite(url: string, options: CrawlOptions): Promise<SiteStock> {
  const firstPage = await options.loadPage(url);
  const siteUrl = firstPage.url;
  const isDetailPage = firstPage.vehicles.length === 1 && listOwnVehicles(firstPage).length === 1;
  if (isDetailPage && !isHomePage(siteUrl) && !firstPage.isFeed) {
    const vehicles = firstPage.vehicles.map((vehicle) => ({ ...vehicle, url: siteUrl }));
    return { siteUrl, vehicles, isPartial: false, listPageError: null };
  }

  const stock = await readListPages(firstPage, options);
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
  const vehicles = await Promise.all(
    stock.vehicles.map((vehicle) => limitConcurrency(addDetails, vehicle, siteUrl, options)),
  ).finally(limitConcurrency.clearQueue);
  return { ...stock, vehicles };
}
