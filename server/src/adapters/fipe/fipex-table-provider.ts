import type { HttpsClient } from '../../core/https-client';
import { FipeTableFileError } from '../../services/fipe-table-file/fipe-table';
import { parseFipeTableInSlices } from '../../services/fipe-table-file/parse-fipe-table';
import { FipeProviderError, type FipeTableProvider } from '../../services/fipe/providers';
import { sendProviderRequest } from './provider-request';

/** About four times the size of a real table. */
const MAX_TABLE_BYTES = 20 * 1024 * 1024;

interface FipexOptions {
  httpsClient: HttpsClient;
  /** The table's address, with `{YYYY}` and `{MM}` placeholders. */
  urlTemplate: string;
  timeoutMs?: number;
}

export function createFipexTableProvider(options: FipexOptions): FipeTableProvider {
  const { httpsClient, urlTemplate, timeoutMs = 60_000 } = options;
  return {
    async fetchTable(month) {
      const url = urlTemplate
        .replaceAll('{YYYY}', month.slice(0, 4))
        .replaceAll('{MM}', month.slice(5));
      const { status, headers, body } = await sendProviderRequest(httpsClient, url, {
        timeoutMs,
        maxBytes: MAX_TABLE_BYTES,
      });
      if (status === 404) return null;
      // Without either header, a dropped connection looks like the end of the file.
      if (!headers['content-length'] && !headers['transfer-encoding']) {
        throw new FipeProviderError(
          'The response has neither Content-Length nor chunked encoding, so it may be truncated.',
        );
      }
      try {
        return await parseFipeTableInSlices(body);
      } catch (error) {
        throw error instanceof FipeTableFileError ? new FipeProviderError(error.message) : error;
      }
    },
  };
}
