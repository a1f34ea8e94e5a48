import { loadBuffer, type CheerioAPI } from 'cheerio';
import { hasChildren, type AnyNode } from 'domhandler';
import { MAX_LIST_PAGE_COUNT, MAX_NESTING_DEPTH, MAX_VEHICLE_COUNT } from '../limits';
import { fillMissingFields, hasConflictingFields, type ListedVehicle } from '../listed-vehicle';
import { ImportError, type FetchedPage } from '../page-fetcher';
import { getUrlKey, resolveUrl } from '../page-urls';
import { listEmbeddedValues, listJsonLdValues, parseJson } from './embedded-json';
import { convertXmlElement } from './feed';
import { findPageLinks, type PageLinks } from './links';
import { normalizeVehicles } from './normalize-vehicles';
import type { PageContext } from './page-context';
import { readCards } from './read-cards';
import { readRecords } from './records';

export interface PageContent extends PageLinks {
  isFeed: boolean;
  vehicles: ListedVehicle[];
}

/** Scripts that generate a feed often leave the content type at `text/html`. */
function detectFormat({ body, contentType }: FetchedPage): 'html' | 'xml' | 'json' {
  const start = body.toString('utf8', 0, 1024).trimStart();
  if (/^[[{]/.test(start)) return 'json';
  if (/<(!doctype )?html/i.test(start)) return 'html';
  return /xml/.test(contentType) || /^<(\?xml|ads|listings)\b/i.test(start) ? 'xml' : 'html';
}

function assertNestingDepth(nodes: AnyNode[], depth = 0): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ImportError('page_too_large', `Elements are nested over ${MAX_NESTING_DEPTH} deep.`);
  }
  for (const node of nodes) if (hasChildren(node)) assertNestingDepth(node.children, depth + 1);
}

function readStructuredData($: CheerioAPI, page: PageContext): ListedVehicle[] {
  const jsonLdRecords = readRecords(listJsonLdValues($), page);
  return jsonLdRecords.length > 0 ? jsonLdRecords : readRecords(listEmbeddedValues($), page);
}

function addCardFields(record: ListedVehicle, card: ListedVehicle | undefined): ListedVehicle {
  return card && !hasConflictingFields(record, card) ? fillMissingFields(record, card) : record;
}

function readHtmlVehicles($: CheerioAPI, page: PageContext): ListedVehicle[] {
  const [body] = $('body');
  const cards = normalizeVehicles(body ? readCards(body, $('title').first().text(), page) : []);
  const records = normalizeVehicles(readStructuredData($, page));
  const findByUrl = (vehicles: ListedVehicle[], url: string | null): ListedVehicle | undefined =>
    vehicles.find((vehicle) => url && vehicle.url && getUrlKey(vehicle.url) === getUrlKey(url));

  const canonicalUrl = resolveUrl($('link[rel=canonical]').attr('href'), page.baseUrl);
  const pageRecord =
    findByUrl(records, page.pageUrl) ??
    findByUrl(records, canonicalUrl) ??
    (records.length === 1 && cards.length === 1 ? records[0] : undefined);
  if (pageRecord)
    return [addCardFields(pageRecord, cards.length === 1 && !cards[0]?.url ? cards[0] : undefined)];

  // Structured data sometimes covers only the featured part of a list.
  if (cards.length > records.length) return cards;
  return records.map((record) => addCardFields(record, findByUrl(cards, record.url)));
}

function readContent(fetchedPage: FetchedPage, maxModelYear: number): PageContent {
  const { url, body, contentType } = fetchedPage;
  const readFeed = (value: unknown): PageContent => ({
    isFeed: true,
    paginationUrls: [],
    stockListUrl: null,
    vehicles: normalizeVehicles(readRecords(value, { pageUrl: url, baseUrl: url, maxModelYear })),
  });
  const format = detectFormat(fetchedPage);
  if (format === 'json') return readFeed(parseJson(body.toString()));

  const $ = loadBuffer(body, {
    xml: format === 'xml',
    scriptingEnabled: false,
    encoding: {
      transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
      defaultEncoding: 'utf-8',
    },
  });
  const rootElements = $.root().children().toArray();
  assertNestingDepth(rootElements);
  if (format === 'xml') return readFeed(rootElements.map((root) => convertXmlElement($, root)));

  const baseUrl = resolveUrl($('base').attr('href'), url) ?? url;
  const page = { pageUrl: url, baseUrl, maxModelYear };
  return { ...findPageLinks($, page), isFeed: false, vehicles: readHtmlVehicles($, page) };
}

/** Returns one vehicle and link more than an import takes, so that the caller sees the excess. */
export function readPage(fetchedPage: FetchedPage, maxModelYear: number): PageContent {
  const content = readContent(fetchedPage, maxModelYear);
  return {
    ...content,
    vehicles: content.vehicles.slice(0, MAX_VEHICLE_COUNT + 1),
    paginationUrls: content.paginationUrls.slice(0, MAX_LIST_PAGE_COUNT + 1),
  };
}
