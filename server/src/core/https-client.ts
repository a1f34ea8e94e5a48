import { Agent } from 'node:https';
import type { LookupFunction } from 'node:net';
import type { TLSSocket } from 'node:tls';
import axios, { isAxiosError, type AxiosError, type AxiosHeaders } from 'axios';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { TLS_CLIENT_POLICY } from './tls-policy';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
/** Any other request header may hold a credential, so it does not follow a redirect to another origin. */
const CROSS_ORIGIN_HEADERS = new Set(['accept', 'accept-language', 'user-agent']);

export type HttpsErrorReason =
  /** The address or a redirect's target is malformed, is not HTTPS or contains credentials. */
  | 'insecure_url'
  | 'forbidden_address'
  | 'invalid_certificate'
  | 'too_many_redirects'
  | 'too_large'
  | 'timeout'
  | 'aborted'
  | 'network';

/** Carries no header, path or query of the request, so it is safe to log. */
export class HttpsError extends Error {
  constructor(
    readonly reason: HttpsErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export interface HttpsClientOptions {
  /** PEM certificates to trust instead of Node's root store. */
  ca?: string;
  lookup?: LookupFunction;
  /** Refuses every IP address that is neither public nor in `allowedAddresses`, after DNS lookup. */
  publicAddressesOnly?: boolean;
  allowedAddresses?: string[];
}

interface HttpsRequestOptions {
  headers?: Record<string, string>;
  /** Covers the whole exchange, including redirects and the body. */
  timeoutMs: number;
  /** Applies to the decompressed body. */
  maxBytes: number;
  signal?: AbortSignal;
  /** Awaited before each redirect is followed. An error that it throws rejects the request. */
  onRedirect?(url: string): void | Promise<void>;
}

export interface HttpsResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  body: Buffer;
  /** The address that answered, after redirects. */
  url: string;
}

export interface HttpsClient {
  /** Resolves with any HTTP status; rejects with an `HttpsError`. */
  get(url: string, options: HttpsRequestOptions): Promise<HttpsResponse>;
}

function parseHttpsUrl(address: string, baseUrl?: URL): URL {
  const url = URL.parse(address, baseUrl?.href);
  if (url?.protocol !== 'https:' || url.username || url.password) {
    const subject = baseUrl ? `The redirect target from ${baseUrl.host}` : 'The address';
    throw new HttpsError('insecure_url', `${subject} is not an HTTPS URL without credentials.`);
  }
  return url;
}

function getFailureReason(error: AxiosError): HttpsErrorReason {
  const socket: TLSSocket | undefined = error.request?.socket;
  if (socket?.authorizationError) return 'invalid_certificate';
  // Neither axios nor request-filtering-agent gives these failures a code of their own.
  if (error.message.startsWith('maxContentLength')) return 'too_large';
  if (/^DNS lookup .* is not allowed/.test(error.message)) return 'forbidden_address';
  return 'network';
}

export function createHttpsClient(options: HttpsClientOptions = {}): HttpsClient {
  const { ca, lookup, publicAddressesOnly, allowedAddresses } = options;
  const agentOptions = { ...TLS_CLIENT_POLICY, ca, lookup };
  const transport = axios.create({
    httpsAgent: publicAddressesOnly
      ? new RequestFilteringHttpsAgent({ ...agentOptions, allowIPAddressList: allowedAddresses })
      : new Agent(agentOptions),
    // A proxy from HTTPS_PROXY would replace the agent, with its TLS policy and address filter.
    proxy: false,
    maxRedirects: 0,
    responseType: 'arraybuffer',
    validateStatus: null,
  });

  async function sendRequest(
    url: URL,
    { headers, maxBytes, timeoutMs, signal }: HttpsRequestOptions,
    timeoutSignal: AbortSignal,
  ): Promise<HttpsResponse> {
    try {
      const response = await transport.get<Buffer>(url.href, {
        headers,
        maxContentLength: maxBytes,
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
      const responseHeaders = (response.headers as AxiosHeaders).toJSON(true);
      return {
        status: response.status,
        headers: responseHeaders,
        body: response.data,
        url: url.href,
      };
    } catch (error) {
      if (signal?.aborted)
        throw new HttpsError('aborted', `The request to ${url.host} was aborted.`);
      if (timeoutSignal.aborted) {
        throw new HttpsError('timeout', `The request to ${url.host} exceeded ${timeoutMs} ms.`);
      }
      if (!isAxiosError(error)) throw error;
      // An axios error holds the request's headers, so it is not kept as the cause.
      const detail = error.message || error.code;
      throw new HttpsError(getFailureReason(error), `The request to ${url.host} failed: ${detail}`);
    }
  }

  return {
    async get(address, requestOptions) {
      const timeoutSignal = AbortSignal.timeout(Math.ceil(requestOptions.timeoutMs));
      let url = parseHttpsUrl(address);
      let headers = requestOptions.headers ?? {};
      for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
        const response = await sendRequest(url, { ...requestOptions, headers }, timeoutSignal);
        const { location } = response.headers;
        if (!REDIRECT_STATUSES.has(response.status) || !location) return response;

        const targetUrl = parseHttpsUrl(location, url);
        if (targetUrl.origin !== url.origin) {
          headers = Object.fromEntries(
            Object.entries(headers).filter(([name]) =>
              CROSS_ORIGIN_HEADERS.has(name.toLowerCase()),
            ),
          );
        }
        await requestOptions.onRedirect?.(targetUrl.href);
        url = targetUrl;
      }
      throw new HttpsError(
        'too_many_redirects',
        `The request to ${url.host} exceeded ${MAX_REDIRECT_COUNT} redirects.`,
      );
    },
  };
}
