import type { PhotoFiles } from '@/services/app-services';

const CACHE_NAME = 'pending-photos';

async function readPhoto(photoId: string): Promise<Blob> {
  const response = await caches.match(`/${photoId}`, { cacheName: CACHE_NAME });
  if (!response) throw new Error(`No pending photo has id ${photoId}.`);
  return response.blob();
}

export const browserPhotoFiles: PhotoFiles = {
  async store(photoId, temporaryUri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${photoId}`, await fetch(temporaryUri));
  },
  getUri: async (photoId) => URL.createObjectURL(await readPhoto(photoId)),
  getUploadPart: readPhoto,
  removePickedCopy: (uri) => URL.revokeObjectURL(uri),
  async removeAllExcept(photoIds) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (!photoIds.some((photoId) => request.url.endsWith(photoId))) await cache.delete(request);
    }
  },
};
