import type { ImportErrorCode } from '@tabelou/contract';
import robotsParser from 'robots-parser';
import {
  createHttpsClient,
  HttpsError,
  type HttpsClientOptions,
  type HttpsErrorReason,
} from '../../core/https-client';
import { MAX_PAGE_BYTES } from '../../services/imports/limits';
import {
  ImportError,
  type FetchedPage,
  type FetchSession,
  type PageFetcher,
} from '../../services/imports/page-fetcher';

const ROBOT_NAME = 'TabelouBot';
const HEADERS = {
  'user-agent': `Mozilla/5.0 (compatible; ${ROBOT_NAME}/1.0)`,
  accept: 'text/html, application/xml;q=0.9, */*;q=0.8',
  'accept-language': 'pt-BR',
};
const REQUEST_TIMEOUT_MS = 15_000;
/** RFC 9309 requires crawlers to parse at least 500 KiB. */
const MAX_ROBOTS_BYTES = 512 * 1024;
/** Matching is synchronous and takes up to one step per pair of robots.txt and URL characters. */
const MAX_MATCH_STEP_COUNT = 100_000_000;

const ERROR_CODES: Record<HttpsErrorReason, ImportErrorCode> = {
  insecure_url: 'address_not_allowed',
  forbidden_address: 'address_not_allowed',
  invalid_certificate: 'site_unreachable',
  too_many_redirects: 'site_unreachable',
  network: 'site_unreachable',
  too_large: 'page_too_large',
  timeout: 'timed_out',
  aborted: 'timed_out',
};

interface RobotsRules {
  parser: ReturnType<typeof robotsParser>;
  textLength: number;
}

interface PageFetcherOptions extends Omit<HttpsClientOptions, 'publicAddressesOnly'> {
  timeoutMs?: number;
}

function createStatusError(url: string, status: number): ImportError {
  return new ImportError('site_unreachable', `${new URL(url).host} answered HTTP ${status}.`);
}

export function createPageFetcher({
  timeoutMs = REQUEST_TIMEOUT_MS,
  ...clientOptions
}: PageFetcherOptions = {}): PageFetcher {
  const httpsClient = createHttpsClient({ ...clientOptions, publicAddressesOnly: true });

  function createSession(signal: AbortSignal): FetchSession {
    const requestOptions = { headers: HEADERS, timeoutMs, signal };
    const rulesByUrl = new Map<string, Promise<RobotsRules>>();

    // RFC 9309: a 4xx status allows every path, and a 5xx status allows none.
    async function fetchRules(robotsUrl: string): Promise<RobotsRules> {
      const { status, body } = await httpsClient.get(robotsUrl, {
        ...requestOptions,
        maxBytes: MAX_PAGE_BYTES,
      });
      if (status >= 500) throw createStatusError(robotsUrl, status);
      const text = status < 300 ? body.toString('utf8', 0, MAX_ROBOTS_BYTES) : '';
      return { parser: robotsParser(robotsUrl, text), textLength: text.length };
    }

    async function assertAllowed(url: string): Promise<void> {
      const { href: robotsUrl, host } = new URL('/robots.txt', url);
      const rules = rulesByUrl.get(robotsUrl) ?? fetchRules(robotsUrl);
      rulesByUrl.set(robotsUrl, rules);
      const { parser, textLength } = await rules;
      if (textLength * url.length > MAX_MATCH_STEP_COUNT) {
        throw new ImportError('page_too_large', `robots.txt of ${host} is too long for this URL.`);
      }
      if (!parser.isAllowed(url, ROBOT_NAME)) {
        throw new ImportError('blocked_by_robots', `robots.txt of ${host} disallows the path.`);
      }
    }

    async function fetchPage(url: string, maxBytes: number): Promise<FetchedPage> {
      try {
        await assertAllowed(url);
        const response = await httpsClient.get(url, {
          ...requestOptions,
          maxBytes,
          onRedirect: assertAllowed,
        });
        if (response.status >= 300) throw createStatusError(response.url, response.status);
        const contentType = response.headers['content-type'] ?? '';
        return { url: response.url, contentType, body: response.body };
      } catch (error) {
        if (!(error instanceof HttpsError)) throw error;
        throw new ImportError(ERROR_CODES[error.reason], error.message);
      }
    }

    return { fetchPage };
  }

  return { createSession };
}
