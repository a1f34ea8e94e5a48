import type { AdDetail, AdSummary, Page, SearchQuery } from '@tabelou/contract';
import { sendRequest } from './client';

export function searchAds(params: SearchQuery): Promise<Page<AdSummary>> {
  return sendRequest('GET', '/vehicles', { params });
}

export function fetchAd(id: string): Promise<AdDetail> {
  return sendRequest('GET', `/vehicles/${encodeURIComponent(id)}`);
}
