import type { City, LocationQuery, Page } from '@tabelou/contract';
import { sendRequest } from './client';

export function searchCities(q: string): Promise<Page<City>> {
  return sendRequest('GET', '/cities', { params: { q } });
}

export function fetchNearestCity(params: LocationQuery): Promise<City> {
  return sendRequest('GET', '/cities/nearest', { params });
}
