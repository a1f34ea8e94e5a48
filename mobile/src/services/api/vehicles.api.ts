import type {
  BulkRequest,
  BulkResponse,
  CreateVehicleRequest,
  InventoryPage,
  InventoryQuery,
  OwnVehicle,
  Photo,
  UpdateVehicleRequest,
} from '@tabelou/contract';
import { sendRequest } from './client';

const LONG_TIMEOUT_MS = 60_000;

export function fetchInventory(params: InventoryQuery): Promise<InventoryPage> {
  return sendRequest('GET', '/me/vehicles', { params });
}

export function fetchOwnVehicle(id: string): Promise<OwnVehicle> {
  return sendRequest('GET', `/vehicles/${encodeURIComponent(id)}`);
}

export function createVehicle(data: CreateVehicleRequest): Promise<OwnVehicle> {
  return sendRequest('POST', '/vehicles', { data });
}

export function updateVehicle(id: string, data: UpdateVehicleRequest): Promise<OwnVehicle> {
  return sendRequest('PATCH', `/vehicles/${id}`, { data });
}

export function runBulkAction(data: BulkRequest): Promise<BulkResponse> {
  return sendRequest('POST', '/vehicles/bulk', { data, timeout: LONG_TIMEOUT_MS });
}

export function uploadPhoto(
  vehicleId: string,
  photoId: string,
  file: Blob,
  onProgress: (fraction: number) => void,
): Promise<Photo> {
  const data = new FormData();
  data.append('photo', file);
  return sendRequest('POST', `/vehicles/${vehicleId}/photos`, {
    data,
    params: { photoId },
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: LONG_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

export function deletePhoto(vehicleId: string, photoId: string): Promise<void> {
  return sendRequest('DELETE', `/vehicles/${vehicleId}/photos/${photoId}`);
}

export function setPhotoOrder(vehicleId: string, photoIds: string[]): Promise<OwnVehicle> {
  return sendRequest('PUT', `/vehicles/${vehicleId}/photos`, { data: { photoIds } });
}
