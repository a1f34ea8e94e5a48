import { deleteExpiredImports, interruptOverdueImports } from '../services/imports/expire-imports';
import type { Job } from './job';

export const cleanUpImportsJob: Job = {
  name: 'clean-up-imports',
  schedule: '20 * * * *',
  runsAtStart: true,
  run: async (context) => ({
    interruptedCount: await interruptOverdueImports(context),
    deletedCount: await deleteExpiredImports(context),
  }),
};
