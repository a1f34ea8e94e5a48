import { expect, it } from 'vitest';
import { crawlSite } from '../crawl-site';
import { MAX_LIST_PAGE_COUNT, MAX_VEHICLE_COUNT } from '../limits';
import { ImportError } from '../page-fetcher';
import { readPage } from '../reading/read-page';
import { addSourceKeys } from '../source-keys';

const ORIGIN = 'https://loja.example';

/** Cards that need no detail page. */
function renderCards(firstId, cardCount) {
  const ids = Array.from({ length: cardCount }, (_, index) => firstId + index);
  return ids
    .map(
      (id) =>
        `<div><a href="/v/${id}"><img src="/a.jpg"><img src="/b.jpg"></a><h3>Ford Ka</h3>2018 · 900 km · R$ 39.900</div>`,
    )
    .join('');
}

async function crawlPages(startPath, pages) {
  const requestedPaths = [];
  const stock = await crawlSite(ORIGIN + startPath, {
    onProgress() {},
    async loadPage(url) {
      const path = url.replace(ORIGIN, '');
      requestedPaths.push(path);
      const markup = typeof pages === 'function' ? pages(path) : pages[path];
      if (!markup) throw new ImportError('site_unreachable', `No page has the path ${path}.`);
      return {
        url,
        ...readPage({ url, contentType: 'text/html', body: Buffer.from(markup) }, 2028),
      };
    },
  });
  return { ...stock, requestedPaths };
}

function createEndlessList(renderPage) {
  return (path) => {
    const pageNumber = Number(path.split('=')[1]);
    return `${renderPage(pageNumber)}<a href="?page=${pageNumber + 1}">Próxima</a>`;
  };
}

it.each([0, 2])('follows the stock link of a home page with %d vehicles', async (featuredCount) => {
  const stock = await crawlPages('/', {
    '/': `<nav><a href="/venda">Venda seu carro</a><a href="/lista">Estoque</a></nav>${renderCards(1, featuredCount)}`,
    '/lista': `${renderCards(1, 2)}<a href="/lista?page=2">2</a>`,
    '/lista?page=2': renderCards(3, 1),
  });
  expect(stock.vehicles.map(({ url }) => url)).toEqual([1, 2, 3].map((id) => `${ORIGIN}/v/${id}`));
  expect(stock.isPartial).toBe(false);
});

it.each([
  '<link rel="next" href="/lista/2">',
  '<a href="/lista/2">Próxima »</a>',
  '<a href="/lista/2" aria-label="Next page"><svg></svg></a>',
  '<a href="/lista/2">2</a><a href="/lista?modelo=208">208</a>',
])('follows only the pagination link in %s', async (links) => {
  const stock = await crawlPages('/lista', {
    '/lista': renderCards(1, 2) + links,
    '/lista/2': renderCards(3, 2),
  });
  expect(stock.vehicles).toHaveLength(4);
  expect(stock.requestedPaths).toEqual(['/lista', '/lista/2']);
});

it('reports a list page that fails and keeps the others', async () => {
  const stock = await crawlPages('/lista', {
    '/lista': `${renderCards(1, 2)}<a href="?page=2">2</a><a href="?page=3">3</a>`,
    '/lista?page=3': renderCards(5, 2),
  });
  expect(stock).toMatchObject({ isPartial: true, vehicles: { length: 4 } });
});

it.each([
  [2, 2 * MAX_LIST_PAGE_COUNT],
  [70, MAX_VEHICLE_COUNT],
])('cuts an endless list of %d vehicles a page at %d', async (pageSize, expectedCount) => {
  const pages = createEndlessList((pageNumber) => renderCards(pageNumber * pageSize, pageSize));
  const stock = await crawlPages('/lista?page=1', pages);
  expect(stock).toMatchObject({ isPartial: true, vehicles: { length: expectedCount } });
});

it('stops at a page that repeats the previous one', async () => {
  const stock = await crawlPages(
    '/lista?page=1',
    createEndlessList(() => renderCards(1, 2)),
  );
  expect(stock).toMatchObject({ isPartial: false, requestedPaths: { length: 2 } });
});

it('fills missing fields only from the page of the same vehicle on the same site', async () => {
  const links = ['/v/1', '/v/2', '/v/3', 'https://portal.example/v/4'];
  const stock = await crawlPages('/lista', {
    '/lista': links.map((link) => `<p><a href="${link}">Ford Ka 2018</a> R$ 39.900</p>`).join(''),
    '/v/1': '<h1>Ford Ka 2018</h1><img src="/1.jpg"><p>61.000 km</p><p>R$ 39.900</p>',
    '/v/2': '<h1>Fiat Uno 2012</h1><p>140.000 km</p><p>R$ 21.000</p>',
  });
  expect(stock.vehicles.map(({ km }) => km)).toEqual([61_000, null, null, null]);
  expect(stock.vehicles[0].photoUrls).toEqual([`${ORIGIN}/1.jpg`]);
  expect(stock.requestedPaths).toEqual(['/lista', '/v/1', '/v/2', '/v/3']);
});

it('keeps the keys of vehicles without a link when their prices change', async () => {
  async function listKeys(...prices) {
    const markup = prices.map((price) => `<div><h3>Fiat Mobi 2026</h3>0 km · R$ ${price}</div>`);
    const { vehicles, siteUrl } = await crawlPages('/', { '/': markup.join('') });
    return addSourceKeys(vehicles, siteUrl).map(({ sourceKey }) => sourceKey);
  }
  const keys = await listKeys(70_000, 72_000);
  expect(new Set(keys).size).toBe(2);
  expect(await listKeys(68_000, 71_000)).toEqual(keys);
});
