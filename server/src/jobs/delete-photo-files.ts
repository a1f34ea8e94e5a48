import { DELETE_PHOTO_FILES_JOB_NAME, deleteDetachedPhotos } from '../services/photos/photo-files';
import type { Job } from './job';

export const deletePhotoFilesJob: Job = {
  name: DELETE_PHOTO_FILES_JOB_NAME,
  schedule: '20 * * * *',
  run: async (context) => ({ deletedPhotoCount: await deleteDetachedPhotos(context) }),
};
