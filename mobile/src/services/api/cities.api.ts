import type { City, Coordinates, Page } from '@tabelou/contract';
import { sendRequest } from './client';

export function searchCities(q: string): Promise<Page<City>> {
  return sendRequest('GET', '/cities', { params: { q } });
}

export function fetchNearestCity(params: Coordinates): Promise<City> {
  return sendRequest('GET', '/cities/nearest', { params });
}
