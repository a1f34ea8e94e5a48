import { idParamsSchema } from '@tabelou/contract';
import { FETCH_PHOTOS_JOB_NAME, fetchPhotoBatch } from '../services/imports/fetch-photos';
import type { Job } from './job';

export const fetchImportPhotosJob: Job = {
  name: FETCH_PHOTOS_JOB_NAME,
  run: (context, payload) => fetchPhotoBatch(context, idParamsSchema.parse(payload).id),
};
