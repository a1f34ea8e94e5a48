import { generateAlerts } from '../services/alerts/generate-alerts';
import type { Job } from './job';

export const generateAlertsJob: Job = {
  name: 'generate-alerts',
  // 06:00 in São Paulo, which has no daylight saving time.
  schedule: '0 9 * * *',
  run: generateAlerts,
};
