import { HttpsError, type HttpsClient, type HttpsResponse } from '../../core/https-client';
import { FipeProviderError } from '../../services/fipe/providers';

/** The pause after an HTTP 429 that has no usable `Retry-After`. */
const DEFAULT_RETRY_AFTER_SECONDS = 600;

function parseRetryAfter(header = ''): number | Date | undefined {
  if (/^\d+$/.test(header)) return Number(header);
  return header.endsWith(' GMT') && Date.parse(header) ? new Date(header) : undefined;
}

/** Resolves with a 200 or 404 response. Errors quote no response body, which could echo the token. */
export async function sendProviderRequest(
  httpsClient: HttpsClient,
  ...[url, options]: Parameters<HttpsClient['get']>
): Promise<HttpsResponse> {
  const response = await httpsClient.get(url, options).catch((error: unknown) => {
    if (!(error instanceof HttpsError)) throw error;
    throw new FipeProviderError(error.message, { isTransient: error.reason === 'network' });
  });
  const { status, headers } = response;
  if (status === 200 || status === 404) return response;
  const retryAfter =
    parseRetryAfter(headers['retry-after']) ??
    (status === 429 ? DEFAULT_RETRY_AFTER_SECONDS : undefined);
  throw new FipeProviderError(`${new URL(response.url).host} answered HTTP ${status}.`, {
    isTransient: status >= 500 && retryAfter === undefined,
    retryAfter,
  });
}
