import { cleanUpImportsJob } from './clean-up-imports';
import { deletePhotoFilesJob } from './delete-photo-files';
import { deleteUnusedTitlesJob } from './delete-unused-titles';
import { expirePlansJob } from './expire-plans';
import { fetchImportPhotosJob } from './fetch-import-photos';
import { generateAlertsJob } from './generate-alerts';
import type { Job } from './job';
import { refreshReferenceValuesJob } from './refresh-reference-values';
import { repriceAdsJob } from './reprice-ads';
import { runImportJob } from './run-import';
import { syncFipeTableJob } from './sync-fipe-table';

export const JOBS: Job[] = [
  syncFipeTableJob,
  refreshReferenceValuesJob,
  repriceAdsJob,
  expirePlansJob,
  generateAlertsJob,
  runImportJob,
  fetchImportPhotosJob,
  cleanUpImportsJob,
  deletePhotoFilesJob,
  deleteUnusedTitlesJob,
];
