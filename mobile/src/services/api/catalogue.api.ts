import type {
  BatchMatchesResponse,
  CatalogueVersion,
  MatchesQuery,
  ModelsQuery,
  Page,
  ReferenceQuery,
  ReferenceValue,
  VehicleType,
  VersionsQuery,
  YearsQuery,
} from '@tabelou/contract';
import { sendRequest } from './client';

export function fetchBrands(type: VehicleType): Promise<Page<string>> {
  return sendRequest('GET', '/catalogue/brands', { params: { type } });
}

export function fetchModels(params: ModelsQuery): Promise<Page<string>> {
  return sendRequest('GET', '/catalogue/models', { params });
}

export function fetchModelYears(params: YearsQuery): Promise<Page<number>> {
  return sendRequest('GET', '/catalogue/years', { params });
}

export function fetchVersions(params: VersionsQuery): Promise<Page<CatalogueVersion>> {
  return sendRequest('GET', '/catalogue/versions', { params });
}

export function fetchMatches(params: MatchesQuery): Promise<Page<CatalogueVersion>> {
  return sendRequest('GET', '/catalogue/matches', { params });
}

export function fetchBatchMatches(queries: MatchesQuery[]): Promise<BatchMatchesResponse> {
  return sendRequest('POST', '/catalogue/matches', { data: { queries } });
}

export function fetchReferenceValue(params: ReferenceQuery): Promise<ReferenceValue> {
  return sendRequest('GET', '/reference', { params });
}
