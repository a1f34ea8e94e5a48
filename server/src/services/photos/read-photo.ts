import { and, eq, or, sql } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../core/errors';
import { photos } from '../../models/photos';
import { vehicles } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import { getPhotoFileName, type PhotoVariant } from './photo-files';

/** A photo of a vehicle that is not public needs that vehicle's `accessKey`. */
export async function readPhoto(
  context: ServiceContext,
  storageKey: string,
  variant: PhotoVariant,
  accessKey = '',
): Promise<{ bytes: Uint8Array; isPublic: boolean }> {
  const hasAccessKey = sql`${vehicles.photoAccessKey}::text = ${accessKey}`;
  const [vehicle] = await context.database
    .select({ isPublic: vehicles.isPublic })
    .from(photos)
    .innerJoin(vehicles, eq(vehicles.id, photos.vehicleId))
    .where(and(eq(photos.storageKey, storageKey), or(vehicles.isPublic, hasAccessKey)));
  if (!vehicle) throw createNotFoundError('photo', storageKey);
  try {
    const bytes = await context.photoStorage.readFile(getPhotoFileName(storageKey, variant));
    return { bytes, isPublic: vehicle.isPublic };
  } catch (error) {
    context.logger.error({ err: error }, 'Photo storage refused a read');
    throw new ApiError('service_unavailable', `Photo ${storageKey} could not be read.`);
  }
}
