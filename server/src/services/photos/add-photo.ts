import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_COUNT, type Photo } from '@tabelou/contract';
import { addHours } from 'date-fns/addHours';
import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { ApiError } from '../../core/errors';
import { photos, type PhotoRow } from '../../models/photos';
import type { VehicleRow } from '../../models/vehicles';
import { runWithUserLock } from '../accounts/users';
import type { ServiceContext } from '../context';
import { getOwnVehicle } from '../vehicles/vehicle-store';
import { encodePhoto, type EncodedPhoto } from './encode-photo';
import { getPhotoFileName, PHOTO_VARIANTS, purgeDetachedPhotos } from './photo-files';
import { toPhoto } from './photo-urls';
import { listPhotos, setCoverPhoto } from './vehicle-photos';

const RESERVATION_HOUR_COUNT = 1;

interface PhotoUpload {
  ownerId: string;
  vehicleId: string;
  bytes: Uint8Array;
  /** A repeated upload with the same id returns the first one's photo. */
  photoId?: string;
}

interface UploadTarget {
  vehicle: VehicleRow;
  photoCount: number;
  existingPhoto?: PhotoRow;
}

async function getUploadTarget(executor: Executor, upload: PhotoUpload): Promise<UploadTarget> {
  const vehicle = await getOwnVehicle(executor, upload.ownerId, upload.vehicleId);
  const currentPhotos = await listPhotos(executor, vehicle.id);
  const existingPhoto = currentPhotos.find((photo) => photo.id === upload.photoId);
  if (!existingPhoto && currentPhotos.length >= MAX_PHOTO_COUNT) {
    throw new ApiError('photo_limit_reached', `A vehicle has at most ${MAX_PHOTO_COUNT} photos.`);
  }
  return { vehicle, photoCount: currentPhotos.length, existingPhoto };
}

/** After a failure the reservation runs out by itself, because a timed-out write can still arrive. */
async function storePhoto(
  context: ServiceContext,
  id: string,
  { files, width, height }: EncodedPhoto,
): Promise<string> {
  const storageKey = randomUUID();
  const reservedUntil = addHours(context.getNow(), RESERVATION_HOUR_COUNT);
  await context.database.insert(photos).values({ storageKey, id, width, height, reservedUntil });
  try {
    for (const variant of PHOTO_VARIANTS) {
      await context.photoStorage.writeFile(getPhotoFileName(storageKey, variant), files[variant]);
    }
  } catch (error) {
    context.logger.error({ err: error }, 'Photo storage refused a write');
    throw new ApiError('service_unavailable', 'The photo could not be stored. Upload it again.');
  }
  return storageKey;
}

function attachPhoto(
  context: ServiceContext,
  upload: PhotoUpload,
  storageKey: string,
): Promise<Photo> {
  return runWithUserLock(context, upload.ownerId, async (transaction) => {
    const { vehicle, photoCount, existingPhoto } = await getUploadTarget(transaction, upload);
    if (existingPhoto) return toPhoto(context, vehicle, existingPhoto);
    const [photo] = await transaction
      .update(photos)
      .set({ vehicleId: vehicle.id, order: photoCount, reservedUntil: null })
      .where(and(eq(photos.storageKey, storageKey), gt(photos.reservedUntil, context.getNow())))
      .returning();
    if (!photo) throw new ApiError('service_unavailable', 'The upload timed out. Upload it again.');
    const coverStorageKey = vehicle.coverStorageKey ?? storageKey;
    const savedVehicle = await setCoverPhoto(context, transaction, vehicle, coverStorageKey);
    return toPhoto(context, savedVehicle, photo);
  });
}

/** Appends a photo. No lock or connection is held while the image is encoded and stored. */
export async function addPhoto(context: ServiceContext, upload: PhotoUpload): Promise<Photo> {
  const { vehicle, existingPhoto } = await getUploadTarget(context.database, upload);
  if (existingPhoto) return toPhoto(context, vehicle, existingPhoto);

  const encodedPhoto = await encodePhoto(upload.bytes);
  const storageKey = await storePhoto(context, upload.photoId ?? randomUUID(), encodedPhoto);
  let photo: Photo | undefined;
  try {
    photo = await attachPhoto(context, upload, storageKey);
    return photo;
  } finally {
    if (photo?.storageKey !== storageKey) {
      await context.database
        .update(photos)
        .set({ reservedUntil: null })
        .where(eq(photos.storageKey, storageKey));
      await purgeDetachedPhotos(context);
    }
  }
}
