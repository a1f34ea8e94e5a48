import { normalizeWebAddress } from '@tabelou/contract';

const MAX_URL_LENGTH = 2000;
const TRACKING_PARAMETER_PATTERN = /^(utm_.*|fbclid|gclid|srsltid|phpsessid|jsessionid)$/i;

/** Returns the absolute HTTPS form of a link, or null when it is not a web address. */
export function resolveUrl(link: string | null | undefined, baseUrl: string): string | null {
  const href = link?.trim() ? URL.parse(link, baseUrl)?.href : undefined;
  return href && href.length <= MAX_URL_LENGTH ? normalizeWebAddress(href) : null;
}

export function getSiteName(url: string): string {
  return new URL(url).host.replace(/^www\./, '');
}

/** Whether `url` is on the host of `siteUrl` or on one of its subdomains. */
export function isOnSite(url: string, siteUrl: string): boolean {
  return `.${getSiteName(url)}`.endsWith(`.${getSiteName(siteUrl)}`);
}

export function isHomePage(url: string): boolean {
  return /^[^/?]+(\/(index|home|inicio)(\.\w+)?)?$/i.test(getUrlKey(url));
}

/** Equal for addresses that differ only in `www.`, a final slash, tracking or parameter order. */
export function getUrlKey(url: string): string {
  const { pathname, searchParams } = new URL(url);
  const query = new URLSearchParams(
    [...searchParams].filter(([name]) => !TRACKING_PARAMETER_PATTERN.test(name)),
  );
  query.sort();
  const path = pathname.replace(/;jsessionid=.*|\/$/i, '');
  return getSiteName(url) + path + (query.size > 0 ? `?${query}` : '');
}
