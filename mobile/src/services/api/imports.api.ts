import type { ImportDraftsRequest, ImportDraftsResponse, ImportJob } from '@tabelou/contract';
import { sendRequest } from './client';

export function startImport(url: string): Promise<ImportJob> {
  return sendRequest('POST', '/imports', { data: { url } });
}

export function fetchImport(id: string): Promise<ImportJob> {
  return sendRequest('GET', `/imports/${id}`);
}

export function createImportDrafts(
  id: string,
  data: ImportDraftsRequest,
): Promise<ImportDraftsResponse> {
  return sendRequest('POST', `/imports/${id}/drafts`, { data });
}
