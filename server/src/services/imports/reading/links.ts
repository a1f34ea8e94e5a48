import { normalizeText } from '@tabelou/contract';
import type { CheerioAPI } from 'cheerio';
import { getUrlKey, isOnSite, resolveUrl } from '../page-urls';
import type { PageContext } from './page-context';

export interface PageLinks {
  paginationUrls: string[];
  stockListUrl: string | null;
}

interface Link {
  url: string;
  text: string;
  rel: string;
}

const NEXT_PAGE_PATTERN =
  /^([›»>→]+|\W*((pagina )?(proxim[ao]|seguinte)( pagina)?|next( page)?|(carregar|mostrar) mais.*)\W*)$/;
const PAGE_ADDRESS_PATTERN =
  /(page|paged|pagina|pag|pg|\bp|offset|start|inicio)[=/_:-]?\d|[/_-]\d\d?(\/|\.\w+)?$/i;
/** Strongest evidence first. */
const STOCK_LIST_PATTERNS = [
  /\bestoque\b/,
  /^((ver|veja|todos|os|nossos|comprar) )*(veiculos|seminovos|usados|carros|motos|caminhoes|showroom|catalogo)( (seminov|usad)[ao]s| disponiveis)?$/,
];

/** Returns the address of a link that leads to another page of the same site. */
export function resolveSiteLink(href: string | undefined, page: PageContext): string | null {
  const url = href?.startsWith('#') ? null : resolveUrl(href, page.baseUrl);
  const isOtherPage =
    url && isOnSite(url, page.pageUrl) && getUrlKey(url) !== getUrlKey(page.pageUrl);
  return isOtherPage ? url : null;
}

function isPaginationLink({ url, text, rel }: Link): boolean {
  const isPageNumber = /^(pagina |page )?\d{1,3}$/.test(text) && PAGE_ADDRESS_PATTERN.test(url);
  const isIconLink = text === '' && /[?&](page|pagina)=\d/i.test(url);
  return /\bnext\b/i.test(rel) || NEXT_PAGE_PATTERN.test(text) || isPageNumber || isIconLink;
}

export function findPageLinks($: CheerioAPI, page: PageContext): PageLinks {
  const links = $('a[href], link[rel~=next]')
    .toArray()
    .flatMap((element): Link[] => {
      const { href, rel = '', title = '', 'aria-label': label = title } = element.attribs;
      const url = resolveSiteLink(href, page);
      return url ? [{ url, rel, text: normalizeText($(element).text().trim() || label) }] : [];
    });
  // Of several links to the stock list, the shortest address is the one without a filter.
  const [stockListLink] = STOCK_LIST_PATTERNS.flatMap((pattern) =>
    links
      .filter(({ text }) => pattern.test(text))
      .sort((first, second) => first.url.length - second.url.length),
  );
  return {
    paginationUrls: [...new Set(links.filter(isPaginationLink).map(({ url }) => url))],
    stockListUrl: stockListLink?.url ?? null,
  };
}
