import { pino } from 'pino';
import { connectDatabase } from '../../../core/database';
import { runPendingRepricing } from '../repricing';

const [url, batchSize] = process.argv.slice(2);
const logger = pino({ level: 'error' });
const database = await connectDatabase({ url }, logger);
await runPendingRepricing({ database, logger, getNow: () => new Date() }, Number(batchSize));
await database.$client.end();
