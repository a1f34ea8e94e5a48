import { and, inArray, isNull, lte, or } from 'drizzle-orm';
import { enqueueSingletonJob } from '../../core/job-queue';
import { photos } from '../../models/photos';
import type { ServiceContext } from '../context';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export const DELETE_PHOTO_FILES_JOB_NAME = 'delete-photo-files';
const DELETION_BATCH_SIZE = 25;
const INLINE_DELETION_TIMEOUT_MS = 4000;

export function getPhotoFileName(storageKey: string, variant: PhotoVariant): string {
  // The prefix spreads the files over 256 directories.
  return `${storageKey.slice(0, 2)}/${storageKey}-${variant}.jpg`;
}

async function deletePhotoFiles(context: ServiceContext, storageKey: string): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    await context.photoStorage.deleteFile(getPhotoFileName(storageKey, variant));
  }
}

/** Deletes the files and rows of removed photos and of abandoned uploads. Returns their count. */
export async function deleteDetachedPhotos(
  context: ServiceContext,
  signal?: AbortSignal,
): Promise<number> {
  const isDetached = and(
    isNull(photos.vehicleId),
    or(isNull(photos.reservedUntil), lte(photos.reservedUntil, context.getNow())),
  );
  let deletedCount = 0;
  for (;;) {
    const batch = await context.database
      .select({ storageKey: photos.storageKey })
      .from(photos)
      .where(isDetached)
      .limit(DELETION_BATCH_SIZE);
    if (batch.length === 0) return deletedCount;
    signal?.throwIfAborted();
    const storageKeys = batch.map((photo) => photo.storageKey);
    await Promise.all(storageKeys.map((storageKey) => deletePhotoFiles(context, storageKey)));
    await context.database.delete(photos).where(inArray(photos.storageKey, storageKeys));
    deletedCount += batch.length;
  }
}

/** Follows a commit that detached photos. A slow or failing store leaves the rest to the job. */
export async function purgeDetachedPhotos(context: ServiceContext): Promise<void> {
  try {
    await deleteDetachedPhotos(context, AbortSignal.timeout(INLINE_DELETION_TIMEOUT_MS));
  } catch (error) {
    context.logger.warn({ err: error }, 'Photo file deletion continues in a job');
    await enqueueSingletonJob(context.database, DELETE_PHOTO_FILES_JOB_NAME);
  }
}
