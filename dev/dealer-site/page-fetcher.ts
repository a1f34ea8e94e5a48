import { createPageFetcher } from '@tabelou/server/adapters/pages/https-page-fetcher';
import { ImportError, type PageFetcher } from '@tabelou/server/services/imports/page-fetcher';

/** The production fetcher, restricted to the local dealer site at `siteUrl`. */
export function createDevPageFetcher({
  siteUrl,
  ca,
}: {
  siteUrl: string;
  ca: string;
}): PageFetcher {
  const { port } = new URL(siteUrl);
  const allowedOrigins = [`https://localhost:${port}`, `https://127.0.0.1:${port}`];
  const pageFetcher = createPageFetcher({ ca, allowedAddresses: ['127.0.0.1', '::1'] });
  return {
    createSession(signal) {
      const session = pageFetcher.createSession(signal);
      return {
        async fetchPage(url, maxBytes) {
          const { origin } = new URL(url);
          if (!allowedOrigins.includes(origin)) {
            throw new ImportError('address_not_allowed', `${origin} is not the local dealer site.`);
          }
          return session.fetchPage(url, maxBytes);
        },
      };
    },
  };
}
