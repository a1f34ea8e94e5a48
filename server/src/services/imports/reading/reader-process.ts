import type { ImportErrorCode } from '@tabelou/contract';
import { ImportError, type FetchedPage } from '../page-fetcher';
import { readPage, type PageContent } from './read-page';

export interface ReadRequest {
  page: FetchedPage;
  maxModelYear: number;
}

export type ReadResponse =
  | { content: PageContent }
  | { refusal: { code: ImportErrorCode; message: string } }
  | { error: unknown };

function handleRequest({ page, maxModelYear }: ReadRequest): ReadResponse {
  try {
    return { content: readPage(page, maxModelYear) };
  } catch (error) {
    if (error instanceof ImportError)
      return { refusal: { code: error.code, message: error.message } };
    // JSON that is nested too deeply overflows the stack.
    if (error instanceof RangeError)
      return { refusal: { code: 'page_too_large', message: error.message } };
    return { error };
  }
}

process.on('message', (request: ReadRequest) => process.send?.(handleRequest(request)));
