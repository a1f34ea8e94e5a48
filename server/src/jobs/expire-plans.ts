import { expirePlans } from '../services/plans/expire-plans';
import type { Job } from './job';

export const expirePlansJob: Job = {
  name: 'expire-plans',
  schedule: '*/15 * * * *',
  run: expirePlans,
};
