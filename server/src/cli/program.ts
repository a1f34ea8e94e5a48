import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { idSchema, paidPlanSchema, type PaidPlan } from '@tabelou/contract';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { readDatabaseConfig, readLogLevel } from '../core/config';
import { connectDatabase } from '../core/database';
import { CommandError } from '../core/errors';
import { createLogger } from '../core/logger';
import { migrateDatabase } from '../core/migrations';
import { JOBS } from '../jobs';
import type { Job } from '../jobs/job';
import { createProductionContext } from '../production-context';
import type { ServiceContext } from '../services/context';
import { parseFipeTable } from '../services/fipe-table-file/parse-fipe-table';
import { importFipeTable } from '../services/fipe/import-table';
import { grantPlan } from '../services/plans/subscriptions';
import { runPendingRepricing } from '../services/search/repricing';
import { removeAd } from '../services/vehicles/remove-ad';
import { describeStatus } from './status';

/** The other jobs need a payload. */
const SCHEDULED_JOBS = JOBS.filter((job) => job.schedule);
const JOB_NAMES = SCHEDULED_JOBS.map((job) => job.name).join(', ');

function parseId(value: string): string {
  const result = idSchema.safeParse(value);
  if (!result.success) throw new InvalidArgumentError('Pass a UUID.');
  return result.data;
}

function parseJobName(name: string): Job {
  const job = SCHEDULED_JOBS.find((candidate) => candidate.name === name);
  if (!job) throw new InvalidArgumentError(`Allowed choices are ${JOB_NAMES}.`);
  return job;
}

async function importTableFile(context: ServiceContext, file: string): Promise<string> {
  // npm runs a script in the repository's root and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', file);
  const bytes = await readFile(filePath).catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandError(
      `Cannot read ${filePath} (${code}). Pass the path of a FIPE table file.`,
    );
  });
  const table = await importFipeTable(context, parseFipeTable(bytes), path.basename(file));
  await runPendingRepricing(context);
  const role = table.isCurrent ? 'the current table' : 'history';
  return `Imported ${table.rowCount} rows of ${table.referenceMonth} as ${role}.`;
}

async function runJob(context: ServiceContext, job: Job): Promise<string> {
  const summary: { failures?: unknown[] } = await job.run(context, {});
  await runPendingRepricing(context);
  if (summary.failures?.length)
    throw new CommandError(`${job.name} failed: ${JSON.stringify(summary)}`);
  return `${job.name} completed: ${JSON.stringify(summary)}`;
}

/** Each command migrates the database and passes its result to `printResult`. The log goes to stderr. */
export function createProgram(
  env: NodeJS.ProcessEnv,
  printResult: (text: string) => void,
): Command {
  async function runOperation(
    operation: (context: ServiceContext) => Promise<string>,
  ): Promise<void> {
    const logger = createLogger(readLogLevel(env, 'error'), process.stderr);
    const database = await connectDatabase(readDatabaseConfig(env), logger);
    try {
      await migrateDatabase(database);
      printResult(await operation(createProductionContext(env, database, logger)));
    } finally {
      await database.$client.end();
    }
  }

  const program = new Command('admin').description('Tabelou operator commands');

  program
    .command('status')
    .description("show the FIPE data, the job queue and the certificate's expiry")
    .action(() => runOperation((context) => describeStatus(context, env.TLS_CERT_FILE)));

  program
    .command('import-fipe-table')
    .description('import a monthly table and reprice the ads')
    .argument('<file>', 'a fipeX or Parallelum table file')
    .action((file: string) => runOperation((context) => importTableFile(context, file)));

  program
    .command('run-job')
    .description('run a scheduled job now')
    .argument('<name>', JOB_NAMES, parseJobName)
    .action((job: Job) => runOperation((context) => runJob(context, job)));

  program
    .command('grant-plan')
    .description('add one period of a paid plan to an account')
    .argument('<user-id>', "the account's id", parseId)
    .addArgument(new Argument('<plan>').choices(paidPlanSchema.options))
    .action((userId: string, plan: PaidPlan) =>
      runOperation(async (context) => {
        const { planExpiresAt } = await grantPlan(context, userId, plan);
        return `User ${userId} has the ${plan} plan until ${planExpiresAt}.`;
      }),
    );

  program
    .command('remove-ad')
    .description('take an ad down; its owner cannot publish it again')
    .argument('<id>', "the ad's id", parseId)
    .action((id: string) =>
      runOperation(async (context) => {
        await removeAd(context, id);
        return `Removed ad ${id}.`;
      }),
    );

  return program;
}
