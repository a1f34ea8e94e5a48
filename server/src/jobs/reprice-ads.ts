import { REPRICING_JOB_NAME, runRepricingJob } from '../services/search/repricing';
import type { Job } from './job';

/** Each request queues this job; the start and the schedule resume the work of a killed process. */
export const repriceAdsJob: Job = {
  name: REPRICING_JOB_NAME,
  schedule: '*/5 * * * *',
  runsAtStart: true,
  run: runRepricingJob,
};
