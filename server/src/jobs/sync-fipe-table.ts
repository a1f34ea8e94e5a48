import { addHours } from 'date-fns/addHours';
import { enqueueJob } from '../core/job-queue';
import { syncFipeTables } from '../services/fipe/sync-tables';
import type { Job } from './job';

const JOB_NAME = 'sync-fipe-table';

export const syncFipeTableJob: Job = {
  name: JOB_NAME,
  // 04:00 in São Paulo, so that repricing ends before the alerts are generated.
  schedule: '0 7 * * *',
  runsAtStart: true,
  async run(context) {
    const summary = await syncFipeTables(context);
    if (!summary.isCheckComplete) {
      const options = {
        jobKey: `${JOB_NAME}:retry`,
        queueName: JOB_NAME,
        runAt: addHours(context.getNow(), 1),
      };
      await enqueueJob(context.database, JOB_NAME, {}, options);
    }
    return summary;
  },
};
