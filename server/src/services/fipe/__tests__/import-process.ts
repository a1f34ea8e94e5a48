// Usage: import-process.ts DATABASE_URL TABLE_JSON. Imports the table and reprices the ads.
import { pino } from 'pino';
import { connectDatabase } from '../../../core/database';
import { runPendingRepricing } from '../../search/repricing';
import { importFipeTable } from '../import-table';

const [url, tableJson] = process.argv.slice(2);
const logger = pino();
const database = await connectDatabase({ url }, logger);
const context = { database, logger, getNow: () => new Date() };
await importFipeTable(context, JSON.parse(tableJson), 'child process');
await runPendingRepricing(context);
await database.$client.end();
