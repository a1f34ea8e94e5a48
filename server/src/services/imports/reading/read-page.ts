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
  vehicles: ListedVehicle[];
}

const NO_LINKS: PageLinks = { paginationUrls: [], stockListUrl: null };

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

function readHtmlVehicles($: CheerioAPI, page: PageContext): ListedVehicle[] {
  const getKey = ({ url }: ListedVehicle): string => getUrlKey(url ?? page.pageUrl);
  const [body] = $('body');
  const cards = normalizeVehicles(body ? readCards(body, $('title').first().text(), page) : []);
  const jsonLdRecords = readRecords(listJsonLdValues($), page);
  const records = normalizeVehicles(
    jsonLdRecords.length > 0 ? jsonLdRecords : readRecords(listEmbeddedValues($), page),
  );

  const canonicalUrl = resolveUrl($('link[rel=canonical]').attr('href'), page.baseUrl);
  const ownKeys = [page.pageUrl, canonicalUrl ?? page.pageUrl].map(getUrlKey);
  const ownRecord = records.find((record) => record.url && ownKeys.includes(getKey(record)));
  // Structured data sometimes covers only the featured part of a list.
  if (!ownRecord && cards.length > records.length) return cards;

  const cardsByKey = new Map(
    cards.filter((card) => card.url || cards.length === 1).map((card) => [getKey(card), card]),
  );
  return (ownRecord ? [ownRecord] : records).map((record, _index, { length: recordCount }) => {
    const card =
      (record.url && cardsByKey.get(getKey(record))) ||
      (recordCount === 1 && cardsByKey.get(getUrlKey(page.pageUrl)));
    return card && !hasConflictingFields(record, card) ? fillMissingFields(record, card) : record;
  });
}

function readContent(fetchedPage: FetchedPage, maxModelYear: number): PageContent {
  const { url, body, contentType } = fetchedPage;
  const readFeed = (value: unknown): PageContent => ({
    ...NO_LINKS,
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
  return { ...findPageLinks($, page), vehicles: readHtmlVehicles($, page) };
}

/** Returns one vehicle and link more than an import takes, so that the caller sees the excess. */
export function readPage(fetchedPage: FetchedPage, maxModelYear: number): PageContent {
  const { vehicles, paginationUrls, stockListUrl } = readContent(fetchedPage, maxModelYear);
  return {
    vehicles: vehicles.slice(0, MAX_VEHICLE_COUNT + 1),
    paginationUrls: paginationUrls.slice(0, MAX_LIST_PAGE_COUNT + 1),
    stockListUrl,
  };
}
