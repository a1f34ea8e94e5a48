import type { Photo } from '@tabelou/contract';
import type { PhotoRow } from '../../models/photos';
import type { VehicleRow } from '../../models/vehicles';
import type { ServiceContext } from '../context';

export function getThumbnailUrl(context: ServiceContext, storageKey: string): string {
  return `${context.publicUrl}/photos/${storageKey}/thumbnail`;
}

/** Image components send no bearer token, so the URL of a private photo carries its own credential. */
export function getAccessQuery({ isPublic, photoAccessKey }: VehicleRow): string {
  return isPublic ? '' : `?access=${photoAccessKey}`;
}

export function toPhoto(context: ServiceContext, vehicle: VehicleRow, photo: PhotoRow): Photo {
  const { id, storageKey, order, width, height } = photo;
  const accessQuery = getAccessQuery(vehicle);
  return {
    id,
    storageKey,
    order,
    width,
    height,
    url: `${context.publicUrl}/photos/${storageKey}${accessQuery}`,
    thumbnailUrl: getThumbnailUrl(context, storageKey) + accessQuery,
  };
}
