import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../app-services';

// iOS moves the document directory on updates, so drafts store photo ids and never a URI.
function getDirectory(): Directory {
  const directory = new Directory(Paths.document, 'pending-photos');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(photoId: string): File {
  return new File(getDirectory(), `${photoId}.jpg`);
}

export const photoFiles: PhotoFiles = {
  store: (photoId, temporaryUri) => new File(temporaryUri).move(getFile(photoId)),
  getUri: async (photoId) => getFile(photoId).uri,
  async getUploadPart(photoId) {
    const { uri, name } = getFile(photoId);
    // React Native's XMLHttpRequest streams a form part of this shape from disk.
    return { uri, name, type: 'image/jpeg' } as unknown as Blob;
  },
  async removeAllExcept(photoIds) {
    for (const entry of getDirectory().list()) {
      if (!photoIds.some((photoId) => entry.name.startsWith(photoId))) entry.delete();
    }
  },
  removePickedCopy(uri) {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  },
};
