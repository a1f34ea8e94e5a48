import { refreshActiveAdValues } from '../services/fipe/refresh-active-ads';
import type { Job } from './job';

export const refreshReferenceValuesJob: Job = {
  name: 'refresh-reference-values',
  schedule: '20 */4 * * *',
  run: refreshActiveAdValues,
};
