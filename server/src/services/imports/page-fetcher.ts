import type { ImportErrorCode } from '@tabelou/contract';

/** A failure that ends an import, or skips one of its pages or photos. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export interface FetchedPage {
  /** The address after redirects. */
  url: string;
  contentType: string;
  body: Buffer;
}

export interface FetchSession {
  /** Resolves only for a 2xx response; any other outcome is an `ImportError`. */
  fetchPage(url: string, maxBytes: number): Promise<FetchedPage>;
}

/** Fetches addresses that users supply: only public HTTPS ones that robots.txt allows. */
export interface PageFetcher {
  /** A session reads each origin's robots.txt once. `signal` aborts all of its requests. */
  createSession(signal: AbortSignal): FetchSession;
}
