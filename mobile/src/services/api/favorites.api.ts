import type { Favorite, FavoriteIds, Page } from '@tabelou/contract';
import { sendRequest } from './client';

export function fetchFavorites(cursor?: string): Promise<Page<Favorite>> {
  return sendRequest('GET', '/favorites', { params: { cursor } });
}

export function fetchFavoriteIds(): Promise<FavoriteIds> {
  return sendRequest('GET', '/favorites/ids');
}

export function setFavorite(vehicleId: string, isFavorite: boolean): Promise<void> {
  const url = `/favorites/${encodeURIComponent(vehicleId)}`;
  return isFavorite ? sendRequest('PUT', url, { data: {} }) : sendRequest('DELETE', url);
}
