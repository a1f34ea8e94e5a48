import { idParamsSchema } from '@tabelou/contract';
import { RUN_IMPORT_JOB_NAME } from '../services/imports/import-jobs';
import { runImport } from '../services/imports/run-import';
import type { Job } from './job';

export const runImportJob: Job = {
  name: RUN_IMPORT_JOB_NAME,
  run: (context, payload) => runImport(context, idParamsSchema.parse(payload).id),
};
