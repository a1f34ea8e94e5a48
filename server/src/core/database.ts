import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { CommandError } from './errors';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Code inside a transaction queries only through it: a second connection could exhaust the pool. */
export type Executor = Database | Transaction;

export interface DatabaseConfig {
  url: string;
}

export async function connectDatabase(config: DatabaseConfig, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({ connectionString: config.url });
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new CommandError(
      `Cannot connect to PostgreSQL (${String(error)}). Start it or correct DATABASE_URL.`,
    );
  }
  return drizzle({ client: pool, casing: 'snake_case' });
}
